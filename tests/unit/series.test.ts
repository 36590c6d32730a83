import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  allSeries,
  averageChange,
  lastTimeOf,
  seriesName,
  subjectChange,
} from '#/application/rules/series';
import {
  allAt,
  CHORES,
  classPaperBetweenTerms,
  day,
  finishedPaper,
  member,
  paper,
  terms,
} from '../support/boardFamilies';

const lastTime = (family, title) => lastTimeOf(family.select(title).profile, family.summary(title));
const lastTitle = (family, title) => lastTime(family, title)?.challenge.title;

/** The change of the average, and then of each subject. */
function changes(family, title) {
  const [summary, before] = [family.summary(title), lastTime(family, title)];
  return [
    averageChange(summary, before),
    ...summary.lines.map((line) => subjectChange(line, before)),
  ];
}

describe('a series', () => {
  /** Each title spells its challenge's subjects. Gives the last one's last time. */
  function joined(titles) {
    const family = member();
    for (const title of titles)
      finishedPaper(family, title, Object.fromEntries([...title].map((name) => [name, 50])));
    return lastTitle(family, titles.at(-1));
  }

  it.each([
    ['takes half of its subjects', ['ABCD', 'AB'], 'ABCD'],
    ['takes a list twice as long', ['AB', 'ABCD'], 'AB'],
    ['refuses under half of its subjects', ['ABCDE', 'AB'], undefined],
    ['refuses a list over twice as long', ['AB', 'ABCDE'], undefined],
    ['is matched by its newest challenge', ['AB', 'BC', 'CD'], 'BC'],
    ['is not matched by an older one', ['AB', 'BC', 'CD', 'BA'], undefined],
    ['that is the closest match wins', ['ABC', 'CDE', 'ABCD'], 'ABC'],
    ['that is the most recent wins a tie', ['AB', 'CD', 'BC'], 'CD'],
    ['is as recent as its newest challenge', ['AB', 'CD', 'BA', 'BC'], 'BA'],
  ])('%s', (_, titles, expected) => expect(joined(titles)).toBe(expected));

  it('holds one category and one child', () => {
    const family = member().result('Term', 60).result('Mock', 70, { category: 'ol' });
    family.child('Kavi').result('Sibling', 80);
    expect([lastTitle(family, 'Mock'), lastTitle(family, 'Sibling')]).toEqual([
      undefined,
      undefined,
    ]);
  });

  it('is named by its newest title, without the counter', () => {
    const family = finishedPaper(classPaperBetweenTerms(), 'Tuition maths 12', { Maths: 50 });
    expect(allSeries(family.profile('Nimal')).map(seriesName)).toEqual([
      'Tuition maths',
      'Term test',
    ]);
  });
});

describe('last time', () => {
  it.each([
    ['a fully marked paper that is still running', allAt(70), false, 'Between'],
    ['a paper finished with an absence', { ...allAt(70), Maths: '' }, true, 'Between'],
    ['never a partly marked paper', { ...allAt(70), Maths: '' }, false, 'First'],
    ['never one finished with no marks', allAt(''), true, 'First'],
  ])('is %s', (_, marks, finished, expected) => {
    const family = paper(finishedPaper(member(), 'First', allAt(60)), 'Between', marks);
    if (finished) family.finish('Between');
    expect(lastTitle(paper(family, 'Last', allAt(80)), 'Last')).toBe(expected);
  });

  it('is never a habit that is still being counted', () => {
    const family = paper(member(), 'Week 1', { Sweep: 100 }, CHORES);
    paper(family, 'Week 2', { Sweep: 10 }, CHORES);
    expect(lastTitle(family, 'Week 2')).toBeUndefined();
    expect(lastTitle(family.finish('Week 1'), 'Week 2')).toBe('Week 1');
  });

  it('follows a changed date', () => {
    const family = terms({ Maths: [60, 75] });
    family.do({ type: 'challenge/setDate', id: 'Term 2', day: day(2025, 8) });
    expect([changes(family, 'Term 1'), changes(family, 'Term 2')]).toEqual([
      [-15, -15],
      [undefined, undefined],
    ]);
  });

  it('gives +12 for terms of 60 and 72, and compares the class paper between with nothing', () => {
    const family = classPaperBetweenTerms();
    expect(changes(family, 'Term 2 test')).toEqual([12, 12, 12, 12]);
    expect(changes(family, 'Class paper 1')).toEqual([undefined, undefined]);
  });

  it('is the term before, whatever class papers and chores come between', () => {
    const mark = fc.integer({ min: 0, max: 100 });
    const other = fc.record({
      mark,
      name: fc.constantFrom('Maths', 'Science', 'Sweep'),
      category: fc.constantFrom('term_test', 'other', 'chores'),
      finished: fc.boolean(),
    });
    const term = fc.record({ mark, others: fc.array(other, { maxLength: 4 }) });
    fc.assert(
      fc.property(term, term, (first, second) => {
        const family = member();
        for (const [title, { mark, others }] of Object.entries({ first, second })) {
          finishedPaper(family, title, allAt(mark));
          others.forEach(({ mark, name, category, finished }, index) => {
            const add = finished ? finishedPaper : paper;
            add(family, `${title} ${index}`, { [name]: mark }, { category });
          });
        }
        expect(changes(family, 'second')).toEqual(Array(4).fill(second.mark - first.mark));
      }),
      { seed: 7, numRuns: 60 },
    );
  });
});

describe('a subject’s change', () => {
  it('is in points, under any of its names and any max mark', () => {
    const family = finishedPaper(member(), 'Term 1', { Mathematics: 60 })
      .challenge('Term 2', { subjects: { ගණිතය: 40 } })
      .marks('Term 2', { ගණිතය: 30 });
    expect(changes(family, 'Term 2')).toEqual([15, 15]);
  });

  it('needs a mark both times, and 0 is a mark', () => {
    const family = terms({ Maths: [0, 40], English: ['', 70], Science: [60, ''], ICT: [null, 70] });
    expect(changes(family, 'Term 2')).toEqual([30, 40, undefined, undefined, undefined]);
  });
});
