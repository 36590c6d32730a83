import { describe, expect, it } from 'vitest';
import { markNeededInEach } from '#/application/rules/need';
import { levelOf, pointsFor, progressOf, averageOf } from '#/application/rules/points';
import { averageInTenths } from '#/application/rules/summary';
import { formatAverage, formatPoints } from '#/i18n/format';
import { translatorFor } from '#/i18n/translator';
import { Family, subjectsNamed } from '../support/family';

const { t } = translatorFor('en');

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
});

describe('the mark that is still needed is the first whole one that is enough', () => {
  it.each([
    [1, Array.from({ length: 1000 }, (_, index) => index + 1)],
    ...[2, 3, 9].map((papers) => [papers, [1, 3, 7, 10, 25, 40, 50, 60, 100, 150, 200, 1000]]),
  ])('over %i papers', (papers, maxMarks) => {
    const wrong = [];
    for (const max of maxMarks) {
      const totals = Array.from({ length: max + 1 }, (_, mark) => papers * pointsFor(mark, max));
      for (let points = 1; points <= papers * 100; points += 1) {
        const { mark } = markNeededInEach(points, Array(papers).fill(max));
        if (mark !== totals.findIndex((total) => total >= points)) wrong.push([points, max]);
      }
    }
    expect(wrong.slice(0, 10)).toEqual([]);
  });
});

describe('progress and average', () => {
  it.each([
    [299, 300, 99],
    [29, 100, 29],
    [300, 300, 100],
    [450, 300, 100],
    [0, 1, 0],
  ])('%d of %d is %d%% progress', (total, goal, percent) =>
    expect(progressOf(total, goal)).toBe(percent),
  );

  it('rounds an average’s half up', () => {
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

  it.each([
    [9, [88, 82, 85], 'Average 85% so far, 3 of 9', 'Average 85%'],
    [3, [60, 68], 'Average 64% so far, 2 of 3', 'Average 64%'],
    [3, [60, 68, 0], 'Average 43%', 'Average 43%'],
    [3, [], undefined, undefined],
  ])('of %d papers, %j reads %s, and once finished %s', (papers, marks, running, finished) => {
    const family = new Family()
      .premium()
      .child('Nimal')
      .challenge('Term', { subjects: subjectsNamed(papers) });
    marks.forEach((mark, index) => family.marks('Term', { [`Paper ${index + 1}`]: mark }));
    const words = () => formatAverage(t, family.summary('Term'));
    expect(words()).toBe(running);
    family.finish('Term');
    expect(words()).toBe(finished);
  });

  it.each([
    [[100, 99], 200, 'Average 99.5%', 1],
    [[75, 75, 75, 75, 75, 75, 75, 75, 71], 675, 'Average 74.6%', 4],
    [[75, 75, 75, 72], 300, 'Average 74.3%', 3],
    [[60, 68, ''], 150, 'Average 64.0% so far, 2 of 3', 22],
  ])('on Detail, %j towards %i reads "%s" beside %i short', (marks, goal, words, toGo) => {
    const family = new Family().premium().child('Nimal');
    family.challenge('Term', { goal, subjects: subjectsNamed(marks.length) });
    marks.forEach((mark, index) => family.marks('Term', { [`Paper ${index + 1}`]: mark }));
    const term = family.summary('Term');
    expect([formatAverage(t, term, averageInTenths(term)), term.toGo]).toEqual([words, toGo]);
  });

  it('groups large numbers, and words a passed goal as passed', () => {
    const family = new Family()
      .child('Nimal')
      .challenge('Term', { goal: 250, subjects: { A: 100, B: 100, C: 100 } });
    const points = (C) =>
      formatPoints(t, family.marks('Term', { A: 100, B: 100, C }).summary('Term'));
    expect([points(50), points(86)]).toEqual(['250 of 250 points', '286 points, goal\u00a0250']);
    expect(t('childView.xp', { xp: 25_854 })).toBe('25,854 XP');
  });
});

describe('XP', () => {
  it('counts only the latest entry, and is not capped at the goal', () => {
    const family = new Family().child('Nimal').challenge('Term', { goal: 10 });
    const xp = [80, 20, 80].map((Maths) => family.marks('Term', { Maths }).profile('Nimal').xp);
    expect(xp).toEqual([80, 20, 80]);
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
