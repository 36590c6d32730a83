import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { subjectKey, subjectNameIn } from '#/application/rules/subjectNames';
import { categoryOf } from '#/application/selectors/boards';
import { selectHistory } from '#/application/selectors/history';
import {
  selectSubjectBoards,
  selectSubjectHeadlines,
  selectSubjectPreviews,
} from '#/application/selectors/subjectBoards';
import {
  CHORES,
  classPaperBetweenTerms,
  day,
  finishedPaper,
  member,
  misdated,
  paper,
  profiles,
  scopeOf,
  slippingMaths,
  sweeping,
  terms,
} from '../support/boardFamilies';
import { secondYear } from '../support/secondYear';

const boardsOf = (family, chosen) => selectSubjectBoards(scopeOf(family, chosen));
const rowsOf = (family, chosen) =>
  Object.values(boardsOf(family, chosen)).flatMap((cards) => cards.flatMap(({ rows }) => rows));
const lineOf = (family, subject, category) =>
  selectHistory(profiles(family)[0], { subject, category }, family.today);
/** The best, the latest and the change, of a row or of the page that it opens. */
const figures = ({ value, best, latest, change }) => [value ?? best, latest?.value, change];
const values = (results) => results.map(({ value }) => value);
const names = (rows) => rows.map(({ name }) => name);

describe('a subject’s row', () => {
  it('gives Maths at 55, 80 and 62, under any spelling, best 80, latest 62 and −18', () => {
    const family = slippingMaths();
    expect(rowsOf(family).map(figures)).toEqual([
      [80, 62, -18],
      [75, 72, -3],
      [73, 73, 12],
    ]);
    expect(values(lineOf(family, 'கணிதம்').trend.results)).toEqual([55, 80, 62]);
    expect(values(lineOf(family, 'English').entries)).toEqual([72, 75, 70]);
    expect(lineOf(family, 'Dancing')).toMatchObject({ entries: [], trend: { latest: undefined } });
  });

  it('ranks by the best, from each paper’s latest entry only', () => {
    const family = member('Unmarked');
    ['Maths', ' maths ', 'Mathematics', 'ගණිතය', 'கணிதம்'].forEach((name, index) => {
      family.child(`Child ${index}`).challenge(`T${index}`, { subjects: { [name]: 50, Art: 10 } });
      family.marks(`T${index}`, { [name]: 50 }).marks(`T${index}`, { [name]: 36 + index });
      paper(family, `Later ${index}`, { Maths: 10 - index });
    });
    expect(boardsOf(family).shared.map(({ rows }) => values(rows))).toEqual([[80, 78, 76, 74, 72]]);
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
      fc.property(year, (results) => {
        const family = member();
        for (const { month, mark } of results) {
          paper(family, `T${month}`, { Maths: mark }).finish(`T${month}`, {
            day: day(2025, month),
          });
        }
        const marks = results
          .filter(({ mark }) => mark !== '')
          .sort((a, b) => a.month - b.month)
          .map(({ mark }) => mark);
        fc.pre(marks.length > 0);
        const [row] = rowsOf(family);
        const change = marks.length > 1 ? marks.at(-1) - marks.at(-2) : undefined;
        expect(figures(row)).toEqual([Math.max(...marks), marks.at(-1), change]);
        expect(row.recent).toEqual(marks.slice(-5));
        expect(values(lineOf(family, 'Maths').trend.results)).toEqual(marks);
      }),
      { seed: 11, numRuns: 60 },
    );
  });

  it('compares a term’s Maths with the last term’s, not with the class paper between', () => {
    const [maths] = rowsOf(classPaperBetweenTerms());
    expect([figures(maths), maths.recent]).toEqual([
      [95, 72, 12],
      [60, 72],
    ]);
  });

  it('leaves a running habit out, as its page does: both say 50', () => {
    const family = sweeping();
    expect([...rowsOf(family), lineOf(family, 'Sweep').trend].map(figures)).toEqual([
      [50, 50, undefined],
      [50, 50, undefined],
    ]);
  });

  it('keeps to the chosen category, as its page does', () => {
    const family = slippingMaths().result('Tuition', 99, { category: 'other' });
    const page = lineOf(family, 'Maths', 'term_test').trend;
    expect([rowsOf(family, 'term_test')[0], page].map(figures)).toEqual([
      [80, 62, -18],
      [80, 62, -18],
    ]);
  });

  it('has the figures of the page that it opens, for a whole family under any chip', () => {
    const family = secondYear(day(2027, 12));
    const counts = ['like', 'all', 'ol', 'other', 'chores'].map((chosen) => {
      const rows = rowsOf(family, chosen);
      const pages = rows.map(({ child, name }) => {
        const query = { subject: name, category: categoryOf(chosen) };
        return selectHistory(family.profile(child.id), query, family.today).trend;
      });
      expect(pages.map(figures)).toEqual(rows.map(figures));
      return rows.length;
    });
    expect(counts).toEqual([16, 16, 9, 1, 3]);
  });

  it('flags a result dated 2099, which counts for the best but is not the latest', () => {
    const family = slippingMaths();
    const [maths, english] = rowsOf(misdated(family, 'Wrong', 90));
    expect([figures(maths), maths.misdated, english.misdated]).toEqual([
      [90, 62, -18],
      true,
      false,
    ]);
  });
});

describe('siblings’ subjects', () => {
  function siblings(mark) {
    const family = finishedPaper(member(), 'Test', { Dancing: 50, Maths: 50, English: mark });
    finishedPaper(family.child('Kavi'), 'Quiz', { English: 50, Mathematics: 50 });
    return terms({ English: [50, 50], Art: [50, 50], ICT: [50, mark] }, family.child('Sanduni'));
  }
  const outline = ({ shared, own }) => [
    ...shared.map(({ name, rows }) => [name, ...rows.map(({ child }) => child.name)]),
    ...own.map(({ child, rows }) => [child.name, ...names(rows)]),
  ];

  it('are ranked where there is a rival, and otherwise fold into one card for each child', () => {
    const boards = boardsOf(siblings(10));
    expect(outline(boards)).toEqual([
      ['English', 'Kavi', 'Sanduni', 'Nimal'],
      ['Maths', 'Nimal', 'Kavi'],
      ['Nimal', 'Dancing'],
      ['Sanduni', 'ICT', 'Art'],
    ]);
    expect(boards.shared[0].rows.map(({ rank }) => rank)).toEqual([1, 1, 3]);
    expect(boards.own[0].rows[0]).not.toHaveProperty('rank');
  });

  it('put the biggest fall first on a child’s card, and a dropped subject last', () => {
    const family = terms({ Art: [90, 20], ICT: [50, 50], Maths: [50, 50], Science: [50, 50] });
    finishedPaper(family.later(365), 'Term 3', { ICT: 60, Maths: 45, Science: 30 });
    expect(rowsOf(family).map(({ name, change, dropped }) => [name, change, dropped])).toEqual([
      ['Science', -20, false],
      ['Maths', -5, false],
      ['ICT', 10, false],
      ['Art', -70, true],
    ]);
  });

  it('give the free plan the same names in the same order, whatever the marks', () => {
    const [behind, ahead, absent] = [10, 90, ''].map((mark) =>
      selectSubjectPreviews(profiles(siblings(mark))),
    );
    expect([ahead, absent]).toEqual([behind, behind]);
    expect(outline(behind)).toEqual([
      ['English', 'Nimal', 'Kavi', 'Sanduni'],
      ['Maths', 'Nimal', 'Kavi'],
      ['Nimal', 'Dancing'],
      ['Sanduni', 'Art', 'ICT'],
    ]);
  });
});

describe('the headline', () => {
  const runs = (list) => list.map(({ name, values }) => `${name} ${values.join(' → ')}`);
  const headlines = (family, chosen) =>
    selectSubjectHeadlines(scopeOf(family, chosen)).map(({ falls, rises }) => ({
      falls: runs(falls),
      rises: runs(rises),
    }));

  it('names each child’s biggest fall and rise, and needs a second result', () => {
    const family = finishedPaper(member(), 'One', { A: 50, B: 50, C: 50, D: 50, E: 50, F: 50 });
    paper(family, 'Two', { A: 53, B: 62, C: 55, D: 47, E: 32, F: 45 });
    family.child('Steady').result('S1', 70).result('S2', 70).child('New').result('N1', 40);
    expect(headlines(misdated(family, 'Wrong', 50))).toEqual([
      { falls: ['E 50 → 32'], rises: ['B 50 → 62'] },
      { falls: [], rises: [] },
    ]);
  });

  it('has Maths rising past a class paper of 95, with all of a tie', () => {
    expect(headlines(classPaperBetweenTerms())).toEqual([
      { falls: [], rises: ['Maths 60 → 72', 'English 60 → 72', 'Science 60 → 72'] },
    ]);
  });

  it('reads an unbroken fall over the last three results', () => {
    const family = terms({ English: [70, 70, 80, 75], Science: [74, 66, 54, 52] });
    expect(headlines(family)).toEqual([{ falls: ['Science 66 → 54 → 52'], rises: [] }]);
  });

  it('names Maths, and never Art that was dropped a year ago', () => {
    const family = terms({ Maths: [70, 78], English: [70, 70], Art: [80, 55] }).later(365);
    finishedPaper(family, 'Term 3', { Maths: 58, English: 70 });
    expect(headlines(family)).toEqual([{ falls: ['Maths 78 → 58'], rises: [] }]);
  });

  it('follows the marks that are back of a term, as the rows below it do', () => {
    const family = terms({ Science: [76, 64, 53], ICT: [63, 73, 82], Art: [80, 70, 60] });
    paper(family, 'Term 4', { Science: 90, ICT: 80, Art: '' });
    expect(headlines(family)).toEqual([
      { falls: ['Art 80 → 70 → 60'], rises: ['Science 53 → 90'] },
    ]);
  });

  it('takes an absence for no mark, not for a fall to 0', () => {
    const family = terms({ Maths: [60, '', 65], English: [70, 70, ''] });
    expect(headlines(family)).toEqual([{ falls: [], rises: ['Maths 60 → 65'] }]);
  });

  it('reads the series with the most subjects, until its last result is six months behind', () => {
    const family = terms({ Maths: [60, 50], English: [70, 70], Science: [70, 70] });
    const quiz = { category: 'other' };
    finishedPaper(family, 'Quiz 1', { Art: 90 }, quiz);
    finishedPaper(family.later(120), 'Quiz 2', { Art: 40 }, quiz);
    expect(headlines(family)[0].falls).toEqual(['Maths 60 → 50']);
    expect(headlines(family, 'other')[0].falls).toEqual(['Art 90 → 40']);
    finishedPaper(family, 'Quiz 3', { Art: 30 }, quiz);
    expect(headlines(family)[0].falls).toEqual(['Art 90 → 40 → 30']);
  });

  it('never names a task', () => {
    const family = member().result('One', 60).result('Two', 62);
    terms({ Sweep: [10, 90], Dishes: [90, 10] }, family, CHORES);
    expect([headlines(family), headlines(family, 'chores')]).toEqual([
      [{ falls: [], rises: ['Maths 60 → 62'] }],
      [],
    ]);
  });
});
