import { describe, expect, it } from 'vitest';
import { formOf } from '#/application/forms/challengeForm';
import { rewardState } from '#/application/rules/settle';
import { selectGallery, selectPrizes } from '#/application/selectors/childView';
import { selectRewardsToGive } from '#/application/selectors/todos';
import { member, profiles, weeklyPapers } from '../support/boardFamilies';

const toGive = (family) =>
  selectRewardsToGive(profiles(family)).map(({ child, title, ids }) => [
    child.name,
    title,
    ids.length,
  ]);

describe('a given reward', () => {
  const won = () =>
    member()
      .challenge('Term', { goal: 80, rewards: ['Kite', 'Cake'] })
      .marks('Term', { Maths: 90 });
  const states = (family) => family.summary('Term').rewards.map(rewardState);

  it('outlasts an edit and a re-lock, and is not asked for again', () => {
    const family = won().give('Term/Kite');
    const givenAt = new Date(family.now).toISOString();
    family.do({ type: 'challenge/save', form: formOf(family.summary('Term')) });
    expect(states(family.marks('Term', { Maths: 10 }))).toEqual(['given', 'locked']);
    expect(toGive(family.marks('Term', { Maths: 90 }))).toEqual([['Nimal', 'Cake', 1]]);
    expect(family.give('Term/Kite').summary('Term').rewards[0].givenAt).toBe(givenAt);
    expect(selectPrizes(family.summary('Term'))).toMatchObject([{ title: 'Cake' }]);
  });

  it('can be marked and unmarked after the finish, but not while locked', () => {
    const family = won()
      .finish('Term')
      .give('Term/Kite')
      .give('Term/Cake')
      .give('Term/Kite', false);
    expect(states(family)).toEqual(['unlocked', 'given']);
    const locked = won().marks('Term', { Maths: 10 });
    const { state } = locked;
    expect(locked.give('Term/Kite').state).toBe(state);
  });
});

describe('the rewards to give', () => {
  it('are grouped by child and prize, newest first, and hold none that was missed', () => {
    const family = member()
      .challenge('Running', { goal: 1, rewards: ['Bike'] })
      .marks('Running', { Maths: 5 })
      .result('A', 100, { rewards: ['rs. 200'] })
      .result('B', 100, { rewards: ['Rs. 200'] })
      .child('Kavi')
      .result('C', 100, { rewards: ['Rs. 200'] })
      .result('D', 10, { rewards: ['Phone'] });
    expect(toGive(family)).toEqual([
      ['Nimal', 'Rs. 200', 2],
      ['Nimal', 'Bike', 1],
      ['Kavi', 'Rs. 200', 1],
    ]);
  });

  it('are given one at a time, oldest first, or all at once', () => {
    const family = weeklyPapers([90, 90, 90, 90, 90], { goal: 80, rewards: ['Rs. 200'] });
    const [{ ids }] = selectRewardsToGive(profiles(family));
    const give = (count) => toGive(family.do({ type: 'rewards/give', ids, count }));
    expect([give(1), give(1)]).toEqual([[['Nimal', 'Rs. 200', 4]], [['Nimal', 'Rs. 200', 3]]]);
    expect(
      [1, 2, 3].map((week) => rewardState(family.summary(`Practice ${week}`).rewards[0])),
    ).toEqual(['given', 'given', 'unlocked']);
    expect(give(5)).toEqual([]);
  });
});

it('leads the gallery with what is owed or can be won, and merges repeats', () => {
  const family = member();
  for (let week = 1; week <= 21; week += 1) {
    const title = week % 2 ? 'ice cream' : 'Ice cream';
    family.result(`Week ${week}`, 100, { rewards: [title] });
    if (week <= 20) family.give(`Week ${week}/${title}`);
  }
  family
    .result('Lost', 10, { rewards: ['Phone'] })
    .challenge('Now', { rewards: ['Bike'] })
    .challenge('Missed', { rewards: ['Kite'] })
    .marks('Missed', { Maths: 5 });
  expect(
    selectGallery(family.profile('Nimal')).map(({ reward, count }) => [
      reward.title,
      rewardState(reward),
      count,
    ]),
  ).toEqual([
    ['ice cream', 'unlocked', 1],
    ['Bike', 'locked', 1],
    ['Ice cream', 'given', 20],
    ['Kite', 'locked', 1],
  ]);
});
