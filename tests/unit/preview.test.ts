import { describe, expect, it } from 'vitest';
import { Family } from '../support/family';

const TERM = { goal: 150, subjects: { Maths: 50, English: 100 }, rewards: ['Bike', 'Cake'] };
const nimal = () => new Family().child('Nimal');

it('tells of unlocks and a new level', () => {
  const family = nimal();
  for (const title of ['A', 'B', 'C', 'D']) family.result(title, 90);
  expect(
    family.challenge('Term', TERM).preview('Term', { Maths: 40, English: 75 }).effects,
  ).toEqual({
    reachesGoal: true,
    unlocks: 2,
    relocks: 0,
    removesMarks: 0,
    level: 2,
    levelChange: 1,
    bestYet: false,
  });
});

it('tells of a removed mark and rewards locked again, but not of a given one', () => {
  const family = nimal().challenge('Term', TERM).marks('Term', { Maths: 40, English: 75 });
  const effects = () => family.preview('Term', { Maths: '' }).effects;
  expect(effects()).toMatchObject({ unlocks: 0, relocks: 2, removesMarks: 1, levelChange: 0 });
  expect(family.preview('Term', { Maths: 41 }).effects).toMatchObject({
    reachesGoal: false,
    unlocks: 0,
    relocks: 0,
  });
  family.give('Term/Bike');
  expect(effects().relocks).toBe(1);
  expect(family.marks('Term', { Maths: 1 }).preview('Term', { Maths: 40 }).effects.unlocks).toBe(1);
});

it('leaves a refused subject out, and promises nothing', () => {
  const family = nimal().challenge('Term', TERM);
  expect([{}, { Maths: 55 }].map((marks) => family.preview('Term', marks).changed)).toEqual([
    false,
    true,
  ]);
  expect(
    family.marks('Term', { Maths: 40 }).preview('Term', { Maths: 55, English: 75 }),
  ).toMatchObject({
    after: { total: 75, reached: false },
    effects: undefined,
  });
});

it('tells that correcting 520 XP to 480 costs a level, where a new paper costs none', () => {
  const family = nimal();
  for (const title of ['A', 'B', 'C', 'D', 'E']) family.result(title, 90);
  family.challenge('Term').marks('Term', { Maths: 70 });
  const effects = (target) => family.preview('Term', { Maths: 30 }, target).effects;
  expect(effects('current')).toMatchObject({ level: 1, levelChange: -1, removesMarks: 0 });
  expect(effects('next')).toMatchObject({ level: 2, levelChange: 0 });
});

describe('the best yet', () => {
  const sit = (family, title, Maths, English) =>
    family.challenge(title, TERM).marks(title, { Maths, English }).finish(title);
  const bestYet = (family, Maths, English = '', target = 'current') =>
    family.preview('Term', { Maths, English }, target).effects.bestYet;

  it('is named once, when the result is whole and beats the others of its series', () => {
    const family = sit(sit(nimal(), 'High', 40, 80), 'Low', 20, 40)
      .result('Jobs', 100, { category: 'chores' })
      .challenge('Term', TERM);
    expect([bestYet(family, 50), bestYet(family, 40, 80)]).toEqual([false, false]);
    expect(bestYet(family, 40, 81)).toBe(true);
    expect(bestYet(family.marks('Term', { Maths: 45, English: 90 }), 45, 91)).toBe(false);
  });

  it('is not a first result that beats its own uncorrected marks, but a new paper that does', () => {
    const family = nimal().challenge('Term', TERM).marks('Term', { Maths: 35 });
    expect([bestYet(family, 40, 80), bestYet(family, 40, 80, 'next')]).toEqual([false, true]);
  });

  it('must also beat a result that came in since the challenge was set up', () => {
    const family = sit(nimal(), 'Old', 30, 60).challenge('Term', TERM);
    sit(family.later(30), 'Monthly test', 45, 90).later(30);
    expect([bestYet(family, 35, 70), bestYet(family, 46, 90)]).toEqual([false, true]);
  });

  it('is judged for a corrected result against those before it', () => {
    const family = sit(nimal(), 'Old', 30, 60).challenge('Term', TERM);
    sit(family.marks('Term', { Maths: 20, English: 40 }).later(30), 'Later', 45, 90);
    expect(bestYet(family, 35, 70)).toBe(true);
  });
});

it('offers a change of goal only for a miss that is surely this paper’s', () => {
  const saved = (marks) => nimal().challenge('Term', TERM).marks('Term', marks);
  const offers = (family, typed, target) => family.preview('Term', typed, target).offersGoalChange;
  expect(offers(saved({}), { Maths: 10 })).toBe(true);
  expect([
    offers(saved({}), { Maths: 45 }),
    offers(saved({}), { Maths: 10, English: 'x' }),
    offers(saved({ Maths: 45 }), { Maths: 10 }),
    offers(saved({ Maths: 45 }), { Maths: 10 }, 'next'),
    offers(saved({}).finish('Term'), { Maths: 10 }),
  ]).toEqual(Array(5).fill(false));
});
