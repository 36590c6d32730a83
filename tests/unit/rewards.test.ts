import { describe, expect, it } from 'vitest';
import { formOf } from '#/application/forms/challengeForm';
import { rewardState } from '#/application/rules/settle';
import {
  selectGallery,
  selectLatestResult,
  selectPrizes,
  selectUncelebrated,
} from '#/application/selectors/childView';
import { selectFamily } from '#/application/selectors/family';
import { selectRewardsToGive } from '#/application/selectors/rewardsToGive';
import { Family, subjectsNamed } from '../support/family';

const nimal = () => new Family().premium().child('Nimal');
const toGive = (family) =>
  selectRewardsToGive(selectFamily(family.state.records), family.today).map(
    ({ child, reward, old }) => [child.name, reward.title, old],
  );

describe('a given reward', () => {
  const won = () =>
    nimal()
      .challenge('Term', { goal: 80, rewards: ['Kite', 'Cake'] })
      .marks('Term', { Maths: 90 });
  const states = (family) => family.summary('Term').rewards.map(rewardState);

  it('outlasts an edit and a re-lock, and is not asked for again', () => {
    const family = won().give('Term/Kite');
    const givenAt = new Date(family.now).toISOString();
    family.do({ type: 'challenge/save', form: formOf(family.summary('Term')) });
    expect(states(family.marks('Term', { Maths: 10 }))).toEqual(['given', 'locked']);
    expect(toGive(family.marks('Term', { Maths: 90 }))).toEqual([['Nimal', 'Cake', false]]);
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

it('lists rewards to give newest first, and calls only long-finished ones old', () => {
  const family = nimal()
    .challenge('Running', { goal: 1, rewards: ['Bike'] })
    .marks('Running', { Maths: 5 })
    .result('A', 100, { rewards: ['Kite'] })
    .child('Kavi')
    .later(1)
    .result('B', 100, { rewards: ['Cake'] })
    .result('C', 10, { rewards: ['Phone'] })
    .later(14);
  expect(toGive(family)).toEqual([
    ['Kavi', 'Cake', false],
    ['Nimal', 'Kite', true],
    ['Nimal', 'Bike', false],
  ]);
});

it('leads the gallery with what is owed or can be won, and merges repeats', () => {
  const family = nimal();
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

it('celebrates each goal once, even if it was finished first', () => {
  const family = nimal().result('Won', 100).result('Lost', 10).challenge('Now');
  const waiting = () =>
    selectUncelebrated(family.profile('Nimal')).map(({ challenge }) => challenge.id);
  expect(waiting()).toEqual(['Won']);
  family.do({ type: 'childView/celebrate', challengeIds: waiting() });
  expect(waiting()).toEqual([]);
});

describe('the latest result', () => {
  const latest = (family) => selectLatestResult(family.profile('Nimal'), family.today);
  function mock(family, total) {
    const marks = { ...subjectsNamed(9, 68), 'Paper 9': total - 8 * 68 };
    return family
      .challenge(`Mock ${total}`, { goal: 640, subjects: subjectsNamed(9) })
      .marks(`Mock ${total}`, marks);
  }

  it('tells of the rise from 626 to 634, before and after the finish', () => {
    const family = nimal();
    for (const total of [580, 626]) mock(family, total).finish(`Mock ${total}`).later(30);
    const expected = {
      summary: { total: 634, reached: false },
      rise: { unit: 'points', amount: 8 },
      newBest: true,
      newLevel: 4,
    };
    expect(latest(mock(family, 634))).toMatchObject(expected);
    expect(latest(family.finish('Mock 634'))).toMatchObject(expected);
  });

  it('compares averages where the subjects differ, and tells of no fall', () => {
    const family = mock(nimal(), 580);
    expect(latest(family)).toMatchObject({ rise: undefined, newBest: false });
    expect(latest(family.result('Quiz', 70))).toMatchObject({
      rise: { unit: 'average', amount: 6 },
      newLevel: undefined,
    });
    expect(latest(family.result('Same', 70))).toMatchObject({ rise: undefined, newBest: false });
    expect(latest(family.result('Lower', 66))).toMatchObject({ rise: undefined, newBest: false });
  });

  it('is never partial, a running count or dated after today, and keeps kinds apart', () => {
    const family = nimal();
    expect(latest(family)).toBeUndefined();
    family
      .result('Test', 60)
      .later(31)
      .result('Books', 20, { category: 'reading' })
      .result('Jobs', 89, { category: 'chores' });
    family.challenge('Early', { subjects: subjectsNamed(2) }).marks('Early', { 'Paper 1': 99 });
    family.challenge('Daily', { category: 'chores' }).marks('Daily', { Maths: 1 });
    family.later(9).result('Future', 99).later(-9);
    expect(latest(family)).toMatchObject({
      summary: { total: 89 },
      rise: undefined,
      newBest: false,
    });
  });
});
