import { describe, expect, it } from 'vitest';
import { formOf } from '#/application/forms/challengeForm';
import {
  BLANK_REWARD,
  editReward,
  givenTimeOf,
  rewardRowsOf,
  withReward,
} from '#/application/forms/rewardsForm';
import { rewardState } from '#/application/rules/settle';
import { selectRewardIdeas } from '#/application/selectors/suggestions';
import { term } from '../support/family';

const won = (rewards) => term({ rewards }).marks('Term 1', { Maths: 50, English: 90 });
const stored = (family) => family.summary('Term 1').rewards;
const states = (family) => stored(family).map((row) => `${row.title}: ${rewardState(row)}`);

const saveRewards = (family, rewards) =>
  family.try({ type: 'rewards/save', id: 'Term 1', rewards });
const saveEditor = (family, rewards) =>
  family.try({ type: 'challenge/save', form: { ...formOf(family.summary('Term 1')), rewards } });

it.each([
  [{ title: 'New bicycle' }, false, 'New bicycle: unlocked'],
  [{ title: ' ice  Cream' }, true, 'ice  Cream: given'],
  [{ icon: '🍦' }, true, 'Ice cream: given'],
])(
  '%j on a given Ice cream leaves its tick %s, in the form and once saved',
  (edit, tick, state) => {
    for (const save of [saveRewards, saveEditor]) {
      const family = won(['Ice cream', 'Kite']).give('Term 1/Ice cream').give('Term 1/Kite');
      const rows = editReward('Term 1/Ice cream', edit)(rewardRowsOf(stored(family)));
      expect(givenTimeOf(rows[0], stored(family)) !== undefined).toBe(tick);
      save(family, rows);
      expect(states(family)).toEqual([state, 'Kite: given']);
    }
  },
);

it('an idea fills a blank row, and otherwise adds one', () => {
  const kite = { id: 'a', title: 'Kite', icon: '🎁' };
  const blank = { ...kite, id: 'b', title: ' ' };
  const cake = { id: 'c', title: 'Cake', icon: '🎂' };
  const added = (rows, row) => withReward(rows, row, [], 'free');
  expect(added([blank, kite], cake)).toEqual([{ ...cake, id: 'b' }, kite]);
  expect(added([kite], cake)).toEqual([kite, cake]);
  expect(added([blank], { id: 'd', ...BLANK_REWARD })).toHaveLength(2);
});

describe('after a lapse, a fourth reward that is removed', () => {
  function removed() {
    const family = won(['A', 'B', 'C', 'Zoo']).give('Term 1/Zoo').premium(false);
    const add = (rows, idea) => withReward(rows, { id: 'new', ...idea }, stored(family), 'free');
    return { family, add, three: rewardRowsOf(stored(family)).slice(0, 3) };
  }

  it('is the first idea offered, and comes back as it was', () => {
    const { family, add, three } = removed();
    const before = stored(family);
    const [idea] = selectRewardIdeas(family.profile('Nimal'), three, before, String);
    expect(saveRewards(family.later(1), add(three, idea)).ok).toBe(true);
    expect(stored(family)).toEqual(before);
  });

  it.each([
    ['Zoo', 'Zoo: given'],
    ['Circus', 'Circus: unlocked'],
  ])('can be typed in again as %s', (title, state) => {
    const { family, add, three } = removed();
    const rows = add(three, BLANK_REWARD);
    expect(saveRewards(family, editReward(rows[3].id, { title })(rows)).ok).toBe(true);
    expect(states(family).at(-1)).toBe(state);
  });

  it('makes no room for a fifth, nor for itself once the form is saved', () => {
    const { family, add, three } = removed();
    const [zoo, circus] = ['Zoo', 'Circus'].map((title) => ({ title, icon: '🎁' }));
    expect(saveRewards(family, add(add(three, zoo), circus)).error.limit).toBe('rewards');
    saveRewards(family, three);
    expect(saveRewards(family, add(three, zoo)).error.limit).toBe('rewards');
  });
});
