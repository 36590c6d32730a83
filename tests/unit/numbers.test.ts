import { describe, expect, it } from 'vitest';
import {
  levelOf,
  pointsFor,
  progressOf,
  averageOf,
  smallestMarkFor,
} from '#/application/rules/points';
import { Family } from '../support/family';

describe('points', () => {
  it('equal exact arithmetic for every legal pair of mark and max mark', () => {
    const counts = { pairs: 0, wrong: 0, wrongInFloatingPoint: 0 };
    for (let max = 1; max <= 1000; max += 1) {
      const divisor = BigInt(max);
      for (let tenths = 0; tenths <= max * 10; tenths += 1) {
        const dividend = BigInt(tenths * 10);
        const exact = Number(dividend / divisor) + ((dividend % divisor) * 2n >= divisor ? 1 : 0);
        counts.pairs += 1;
        if (pointsFor(tenths / 10, max) !== exact) counts.wrong += 1;
        if (Math.round((tenths / 10 / max) * 100) !== exact) counts.wrongInFloatingPoint += 1;
      }
    }
    expect(counts).toEqual({ pairs: 5_006_000, wrong: 0, wrongInFloatingPoint: 830 });
  });

  it.each([
    [23, 40, 58],
    [57.5, 100, 58],
    [115, 200, 58],
    [19.9, 20, 100],
    [40, 50, 80],
  ])('%d of %d is %d points', (mark, max, points) => expect(pointsFor(mark, max)).toBe(points));

  it('have a smallest mark for every max, of which a tenth less falls short', () => {
    const wrong = [];
    for (let max = 1; max <= 1000; max += 1) {
      for (let points = 1; points <= 100; points += 1) {
        const mark = smallestMarkFor(points, max);
        if (mark > max || pointsFor(mark, max) < points || pointsFor(mark - 0.1, max) >= points)
          wrong.push([points, max]);
      }
    }
    expect(wrong).toEqual([]);
  });
});

describe('progress and score', () => {
  it.each([
    [299, 300, 99],
    [29, 100, 29],
    [300, 300, 100],
    [450, 300, 100],
    [0, 1, 0],
  ])('%d of %d is %d%% progress', (total, goal, percent) =>
    expect(progressOf(total, goal)).toBe(percent),
  );

  it('rounds a score’s half up', () => {
    expect([averageOf(149, 2), averageOf(148, 2), averageOf(200, 3)]).toEqual([75, 74, 67]);
  });

  it('leaves 299 of 300 locked, with 1 to go', () => {
    const family = new Family()
      .child('Nimal')
      .challenge('Term', { goal: 300, subjects: { A: 100, B: 100, C: 100 }, rewards: ['Bike'] })
      .marks('Term', { A: 100, B: 100, C: 99 });
    expect(family.summary('Term')).toMatchObject({
      progress: 99,
      toGo: 1,
      rewards: [{ unlockedAt: undefined }],
    });
  });

  it('leaves a subject with no mark out of the average', () => {
    const family = new Family()
      .child('Nimal')
      .challenge('Term', { subjects: { A: 100, B: 100 } })
      .marks('Term', { A: 80 });
    expect(family.summary('Term')).toMatchObject({ total: 80, average: 80, marked: 1 });
  });
});

describe('XP', () => {
  it('counts only the latest entry, and is not capped at the goal', () => {
    const family = new Family().child('Nimal').challenge('Term', { goal: 10 });
    for (const Maths of [80, 20, 80]) family.marks('Term', { Maths });
    expect(family.profile('Nimal').xp).toBe(80);
  });

  it('falls with a correction, and the level with it', () => {
    const family = new Family().child('Nimal');
    for (const title of ['A', 'B', 'C', 'D', 'E']) family.result(title, 90);
    family.challenge('Term').marks('Term', { Maths: 70 });
    expect(family.profile('Nimal')).toMatchObject({ xp: 520, level: { number: 2 } });
    family.marks('Term', { Maths: 30 });
    expect(family.profile('Nimal')).toMatchObject({
      xp: 480,
      level: { number: 1, toNext: 20, progress: 96 },
    });
  });

  it('starts a level at each 500', () => {
    expect([0, 499, 500, 1000].map((xp) => levelOf(xp).number)).toEqual([1, 1, 2, 3]);
  });
});
