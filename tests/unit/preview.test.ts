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
    newBest: false,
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

it('names a new personal best once the result is whole and beats the other tests', () => {
  const family = nimal().challenge('Term', TERM);
  const newBest = (marks) => family.preview('Term', marks).effects.newBest;
  expect(newBest({ Maths: 50, English: 100 })).toBe(false);
  family.result('Low', 40).result('Old', 80).result('Jobs', 100, { category: 'chores' });
  expect(
    [{ Maths: 50 }, { Maths: 40, English: 80 }, { Maths: 40, English: 81 }].map(newBest),
  ).toEqual([false, false, true]);
  family.marks('Term', { Maths: 45, English: 90 });
  expect(newBest({ English: 89 })).toBe(false);
});

describe('the next paper', () => {
  const PAPERS = { goal: 150, subjects: { I: 100, II: 100 }, rewards: ['Kite'] };
  const sat = (marks, options) =>
    nimal()
      .challenge('Practice 7', { ...PAPERS, ...options })
      .marks('Practice 7', marks);
  const asks = (family, marks = { I: 80 }) => family.preview('Practice 7', marks).asksIfNewPaper;
  const saveAsNext = (family, marks) =>
    family.try({
      type: 'marks/saveAsNext',
      id: 'Practice 7',
      nextId: 'next',
      edits: family.edits('Practice 7', marks),
    });

  it('is asked about when a whole school result changes three days on', () => {
    const both = { I: 95, II: 93 };
    expect([2, 3, 7].map((days) => asks(sat(both).later(days)))).toEqual([false, true, true]);
    expect([
      asks(sat({ I: 95 }).later(7)),
      asks(sat({ I: 95 }).later(7).marks('Practice 7', { II: 93 })),
      asks(sat(both, { category: 'reading' }).later(7)),
      asks(sat(both).later(7), { I: 95 }),
      asks(sat(both).later(7), { I: 'x' }),
    ]).toEqual([false, false, false, false, false]);
  });

  it('keeps the 94% when 80 and 78 come a week later', () => {
    const family = sat({ I: 95, II: 93 });
    const { today } = family;
    saveAsNext(family.later(7), { I: 80, II: 78 });
    expect(family.profile('Nimal').challenges).toMatchObject([
      {
        challenge: { title: 'Practice 8', status: 'goal_reached' },
        average: 79,
        date: family.today,
      },
      { challenge: { title: 'Practice 7', status: 'finished' }, average: 94, date: today },
    ]);
  });

  it('starts with only the fields typed this time, and changes nothing if one is bad', () => {
    const family = sat({ I: 95, II: 93 }).later(7);
    expect(saveAsNext(family, { II: 101 }).error.kind).toBe('invalid');
    saveAsNext(family, { II: 93 });
    expect(family.summary('next').lines.map(({ entry }) => entry?.mark)).toEqual([undefined, 93]);
    expect(saveAsNext(family, { II: 90 }).error.kind).toBe('readOnly');
  });
});
