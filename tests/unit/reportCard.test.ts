import { expect, it } from 'vitest';
import { selectReportCard } from '#/application/selectors/history';
import {
  allAt,
  classPaperBetweenTerms,
  finishedPaper,
  member,
  misdated,
  paper,
  slippingMaths,
  terms,
  weeklyPapers,
} from '../support/boardFamilies';
import { subjectsNamed } from '../support/family';

const cardAt = (family, title, columns = 3) =>
  selectReportCard(family.profile('Nimal'), family.summary(title), columns, family.today);

/** Each row as its name, its cells and its change. */
const table = ({ rows, averages }) =>
  [...rows, { name: 'Average', ...averages }].map(({ name, cells, change }) => [
    name,
    ...cells.map(({ value, taken }) => value ?? (taken ? 'absent' : 'not taken')),
    change,
  ]);

const titles = (...results) => results.map((summary) => summary?.challenge.title);

it('lays the terms side by side, without the class paper between', () => {
  const family = paper(classPaperBetweenTerms(), 'Term 3 test', { ...allAt(72), Maths: 63 });
  expect(table(cardAt(family, 'Term 3 test'))).toEqual([
    ['Maths', 60, 72, 63, -9],
    ['English', 60, 72, 72, 0],
    ['Science', 60, 72, 72, 0],
    ['Average', 60, 72, 69, -3],
  ]);
});

it('tells an absence from a 0, and leaves it out of the average and the change', () => {
  const family = terms({ Maths: [60, 60, ''], English: [68, '', 70], Science: ['', 10, 0] });
  expect(table(cardAt(family, 'Term 3'))).toEqual([
    ['Maths', 60, 60, 'absent', undefined],
    ['English', 68, 'absent', 70, undefined],
    ['Science', 'absent', 10, 0, -10],
    ['Average', 64, 35, 35, 0],
  ]);
});

it('keeps a dropped subject below the others while a column has it', () => {
  const family = terms({ Art: [80, null, null], Maths: [60, 70, 80], ICT: [null, null, 50] });
  expect(table(cardAt(family, 'Term 3'))).toEqual([
    ['Maths', 60, 70, 80, 10],
    ['ICT', 'not taken', 'not taken', 50, undefined],
    ['Art', 80, 'not taken', 'not taken', undefined],
    ['Average', 70, 70, 65, -5],
  ]);
  expect(cardAt(family, 'Term 3', 2).rows.map(({ name }) => name)).toEqual(['Maths', 'ICT']);
});

it('gives a subject one row under all its spellings', () => {
  const rows = table(cardAt(slippingMaths(), 'Term 3'));
  expect([rows[0], rows.length]).toEqual([['maths', 55, 80, 62, -18], 4]);
});

it('shows the change where only one column fits', () => {
  expect(table(cardAt(terms({ Maths: [60, 75] }), 'Term 2', 1))).toEqual([
    ['Maths', 75, 15],
    ['Average', 75, 15],
  ]);
});

it.each([
  ['term_test', 'ABBCCSSWW-'],
  ['ol', 'ABBCCSSWW-'],
  ['scholarship', '----------'],
  ['al', '----------'],
  ['chores', '----------'],
])('grades %s marks as %s', (category, letters) => {
  const marks = [75, 74, 65, 64, 50, 49, 35, 34, 0, ''].map((mark, index) => [`S${index}`, mark]);
  const family = finishedPaper(member(), 'Test', Object.fromEntries(marks), { category });
  const grades = cardAt(family, 'Test').rows.map(({ cells }) => cells[0].grade ?? '-');
  expect(grades.join('')).toBe(letters);
});

it('holds 30 subjects in their order', () => {
  const family = finishedPaper(member(), 'Mock 1', subjectsNamed(30, 60));
  paper(family, 'Mock 2', subjectsNamed(30, 70));
  expect(table(cardAt(family, 'Mock 2'))).toEqual(
    [...Object.keys(subjectsNamed(30)), 'Average'].map((name) => [name, 60, 70, 10]),
  );
});

it('is a window on 300 weekly papers, which steps from the first to the last', () => {
  const family = weeklyPapers(Array.from({ length: 300 }, (_, index) => (index + 1) % 97));
  misdated(family, 'Wrong', 99);
  const at = (week) => {
    const card = cardAt(family, `Practice ${week}`);
    return [table(card)[0], titles(card.previous, card.next)];
  };
  expect([1, 150, 300].map(at)).toEqual([
    [
      ['Maths', 1, undefined],
      [undefined, 'Practice 2'],
    ],
    [
      ['Maths', 51, 52, 53, 1],
      ['Practice 149', 'Practice 151'],
    ],
    [
      ['Maths', 7, 8, 9, 1],
      ['Practice 299', undefined],
    ],
  ]);
});
