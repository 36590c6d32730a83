import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { startOfDay } from '#/application/rules/dates';
import { subjectKey, subjectNameIn } from '#/application/rules/subjectNames';
import { selectFamily } from '#/application/selectors/family';
import { selectHistory } from '#/application/selectors/history';
import {
  selectBiggestChanges,
  selectSubjectBoards,
  selectSubjectPreviews,
} from '#/application/selectors/subjectBoards';
import {
  day,
  finishedPaper,
  member,
  misdated,
  paper,
  slippingMaths,
} from '../support/boardFamilies';

const profiles = (family) => selectFamily(family.state.records);
const boardsOf = (family, filter = 'all') =>
  selectSubjectBoards({ family: profiles(family), filter, today: startOfDay(family.now) });
const lineOf = (family, subject) =>
  selectHistory(profiles(family)[0], { subject, today: startOfDay(family.now) });
const figures = ({ value, trend }) => [value, trend?.latest.value, trend?.sinceLast?.value];
const values = (results) => results.map(({ value }) => value);
const CHORES = { category: 'chores' };

describe('a subject’s board', () => {
  it('gives Maths at 55, 80 and 62, under any spelling, best 80, latest 62 and −18', () => {
    const family = slippingMaths();
    expect(boardsOf(family).map(({ rows }) => figures(rows[0]))).toEqual([
      [80, 62, -18],
      [73, 73, 12],
      [75, 72, -3],
    ]);
    expect(values(lineOf(family, 'கணிதம்').trend.results)).toEqual([55, 80, 62]);
    expect(values(lineOf(family, 'English').entries)).toEqual([72, 75, 70]);
    expect(lineOf(family, 'Dancing')).toMatchObject({ entries: [], trend: undefined });
  });

  it('ranks by the best, from each paper’s latest entry only', () => {
    const family = member('Unmarked');
    ['Maths', ' maths ', 'Mathematics', 'ගණිතය', 'கணிதம்'].forEach((name, index) => {
      family.child(`Child ${index}`).challenge(`T${index}`, { subjects: { [name]: 50, Art: 10 } });
      family.marks(`T${index}`, { [name]: 50 }).marks(`T${index}`, { [name]: 36 + index });
      paper(family, `Later ${index}`, { Maths: 10 - index });
    });
    expect(boardsOf(family).map(({ rows }) => values(rows))).toEqual([[80, 78, 76, 74, 72]]);
  });

  it('matches names whatever their joiners, composition or case', () => {
    expect(subjectKey('ඉංග්රීසි')).toBe(subjectKey('ENGLISH'));
    expect(subjectKey('Cafe\u0301  French')).toBe(subjectKey('café french'));
    expect([subjectNameIn('ta', 'Mathematics'), subjectNameIn('ta', 'constructor')]).toEqual([
      'கணிதம்',
      'constructor',
    ]);
  });

  it('follows the results’ dates, in whatever order they were typed, and skips an absence', () => {
    const term = fc.record({
      month: fc.integer({ min: 1, max: 12 }),
      mark: fc.option(fc.integer({ min: 0, max: 100 }), { nil: '' }),
    });
    const year = fc.uniqueArray(term, { selector: ({ month }) => month, maxLength: 6 });
    fc.assert(
      fc.property(year, (terms) => {
        const family = member();
        for (const { month, mark } of terms) {
          paper(family, `T${month}`, { Maths: mark }).finish(`T${month}`, {
            day: day(2025, month),
          });
        }
        const marks = terms
          .filter(({ mark }) => mark !== '')
          .sort((a, b) => a.month - b.month)
          .map(({ mark }) => mark);
        fc.pre(marks.length > 0);
        const [row] = boardsOf(family)[0].rows;
        const change = marks.length > 1 ? marks.at(-1) - marks.at(-2) : undefined;
        expect(figures(row)).toEqual([Math.max(...marks), marks.at(-1), change]);
        expect(values(row.trend.results)).toEqual(marks);
      }),
      { seed: 11, numRuns: 60 },
    );
  });

  it('shows the newer of two running counts, and no change between them', () => {
    const family = paper(member(), 'Week 1', { Sweep: 90 }, CHORES);
    paper(family, 'Week 2', { Sweep: 10 }, CHORES);
    expect(figures(boardsOf(family)[0].rows[0])).toEqual([90, 10, undefined]);
  });

  it('flags a result dated 2099, which counts for the best but is not the latest', () => {
    const family = slippingMaths();
    const [maths, science] = boardsOf(misdated(family, 'Wrong', 90)).map(({ rows }) => rows[0]);
    expect([figures(maths), maths.misdated, science.misdated]).toEqual([
      [90, 62, -18],
      true,
      false,
    ]);
  });
});

describe('the order of the boards', () => {
  function mixedFamily(mark) {
    const family = finishedPaper(member(), 'Test', { Dancing: 50, English: mark, Unmarked: '' });
    paper(family, 'Jobs', { 'Make bed': 90, English: 1 }, CHORES).child('Kavi');
    finishedPaper(family, 'Quiz', { English: 50 });
    paper(family, 'Tidy', { 'Make bed': 90 }, CHORES).child('Sanduni');
    return paper(family, 'Help', { 'Make bed': 90 }, CHORES);
  }

  it('puts shared subjects first, and tasks last however many share them', () => {
    const names = (filter) => boardsOf(mixedFamily(70), filter).map(({ name }) => name);
    expect([names('all'), names('school')]).toEqual([
      ['English', 'Dancing', 'Make bed'],
      ['English', 'Dancing'],
    ]);
  });

  it('gives the free plan the same names in the same order, whatever the marks', () => {
    const [behind, ahead] = [10, 90].map((mark) =>
      selectSubjectPreviews(profiles(mixedFamily(mark))),
    );
    expect(behind).toEqual(ahead);
    expect(
      behind.map(({ name, children }) => [name, ...children.map((child) => child.name)]),
    ).toEqual([
      ['English', 'Nimal', 'Kavi'],
      ['Dancing', 'Nimal'],
      ['Unmarked', 'Nimal'],
      ['Make bed', 'Nimal', 'Kavi', 'Sanduni'],
    ]);
  });
});

describe('the biggest rise and fall', () => {
  const biggest = (family, filter) =>
    selectBiggestChanges(profiles(family), boardsOf(family, filter)).map(
      ({ child, rise, fall }) => [child.name, rise, fall],
    );

  it('are each child’s own, and need a second mark', () => {
    const family = finishedPaper(member(), 'One', { A: 50, B: 50, C: 50, D: 50, E: 50, F: 50 });
    paper(family, 'Two', { A: 53, B: 62, C: 55, D: 47, E: 32, F: 45 });
    family.child('Steady').result('S1', 70).result('S2', 70).child('New').result('N1', 40);
    expect(biggest(misdated(family.child('Misdated'), 'Wrong', 50))).toEqual([
      ['Nimal', { name: 'B', value: 12 }, { name: 'E', value: -18 }],
      ['Steady', undefined, undefined],
    ]);
  });

  it('name a task only where there is no school subject', () => {
    const family = member().result('One', 60).result('Two', 62);
    finishedPaper(family, 'Week 1', { Sweep: 10 }, CHORES);
    finishedPaper(family, 'Week 2', { Sweep: 90 }, CHORES);
    expect([biggest(family), biggest(family, 'chores')]).toEqual([
      [['Nimal', { name: 'Maths', value: 2 }, undefined]],
      [['Nimal', { name: 'Sweep', value: 80 }, undefined]],
    ]);
  });
});
