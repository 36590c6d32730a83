import { expect, it } from 'vitest';
import { previewNextPaper } from '#/application/forms/marksForm';
import { mayBeNextPaper, wasReopened } from '#/application/rules/nextPaper';
import { nextTitle } from '#/application/rules/nextTitle';
import { selectLatestResult } from '#/application/selectors/childView';
import { selectFamily } from '#/application/selectors/family';
import { selectSubjectBoards } from '#/application/selectors/subjectBoards';
import { formatLastCounted } from '#/i18n/formatDates';
import { translatorFor } from '#/i18n/translator';
import { Family, weeklyFamily } from '../support/family';

const CHORES = { category: 'chores', subjects: { Dishes: 7 } };
const nimal = () => new Family().child('Nimal');
const paper = (marks) =>
  nimal()
    .challenge('Paper', { goal: 250, subjects: { A: 100, B: 100, C: 100 } })
    .marks('Paper', marks)
    .later(7);

it('runs thirty weeks of papers and chores on the free plan', () => {
  const family = weeklyFamily(30);
  expect(
    selectFamily(family.state.records).map(({ running, finished }) => [
      running.map(({ challenge }) => challenge.title).sort(),
      finished.length,
    ]),
  ).toEqual([
    [['Chores 31', 'Practice 31'], 60],
    [['Week 31'], 30],
  ]);
});

it.each([
  ['1st term test', '2nd term test'],
  ['2nd Term Test', '3rd Term Test'],
  ['3rd paper', '4th paper'],
  ['9th paper', '10th paper'],
  ['10th paper', '11th paper'],
  ['20th paper', '21st paper'],
  ['Paper 1 first', 'Paper 2 first'],
  ['Read 15 books', 'Read 15 books 2'],
  ['Practice 7 (12 Jan)', 'Practice 8 (12 Jan)'],
  ['Practice 7, 12 March', 'Practice 8, 12 March'],
  ['Term 1 Year 5', 'Term 2 Year 5'],
  ['5ஆம் தரம் பயிற்சி', '5ஆம் தரம் பயிற்சி 2'],
  ['5 වසර පුහුණුව', '5 වසර පුහුණුව 2'],
])('the title after %s is %s', (title, next) => expect(nextTitle(title, [])).toBe(next));

it('guards a result with an absence when all its marks are typed over', () => {
  const asks = (saved, typed) => paper(saved).preview('Paper', typed).asksIfNewPaper;
  expect([
    asks({ A: 95, B: 93 }, { A: 80, B: 78 }),
    asks({ A: 95, B: 93 }, { A: 80, B: '', C: 70 }),
    asks({ A: 95, B: 93 }, { A: 96, C: 70 }),
    asks({ A: 95 }, { A: 59 }),
  ]).toEqual([true, true, false, false]);
  expect(
    [{ A: 1 }, { A: 1, B: 1, C: 1 }]
      .map(paper)
      .map((family) => mayBeNextPaper(family.summary('Paper'), family.today)),
  ).toEqual([false, true]);
});

it('previews a new paper from the typed fields alone, against the last one', () => {
  const family = paper({ A: 90, B: 90, C: 90 });
  const preview = (marks) =>
    previewNextPaper(family.select('Paper'), family.edits('Paper', marks), family.today);
  expect(preview({ A: 99 })).toMatchObject({
    after: { total: 99 },
    effects: { reachesGoal: false, newBest: false },
  });
  expect(preview({ A: 99, B: 90, C: 90 }).effects).toMatchObject({
    reachesGoal: true,
    newBest: true,
  });
});

it('offers a change of goal only for a miss that is this paper’s', () => {
  const offers = (saved, typed) => paper(saved).preview('Paper', typed).offersGoalChange;
  expect([
    offers({}, { A: 10 }),
    offers({}, { A: 90 }),
    offers({}, { A: 10, B: 'x' }),
    offers({ A: 90, B: 90, C: 90 }, { A: 10 }),
  ]).toEqual([true, false, false, false]);
});

it('takes the week’s first tick for no fall from last week’s total', () => {
  const family = nimal().challenge('Week 1', CHORES).marks('Week 1', { Dishes: 7 });
  const trend = () =>
    selectSubjectBoards({
      family: selectFamily(family.state.records),
      filter: 'all',
      today: family.today,
    })[0].rows[0].trend;
  expect(trend()).toMatchObject({ latest: { value: 100 } });
  family.finish('Week 1').later(1).challenge('Week 2', CHORES).marks('Week 2', { Dishes: 1 });
  expect(trend()).toMatchObject({ latest: { value: 100 }, sinceLast: undefined });
});

it('keeps a school result’s good news for a month, whatever the chores do', () => {
  const family = nimal()
    .result('A', 60)
    .result('B', 95)
    .later(30)
    .result('Jobs', 70, { category: 'chores' });
  const latest = () => selectLatestResult(family.profile('Nimal'), family.today);
  expect(latest()).toMatchObject({ rise: { amount: 35 }, newBest: true });
  family.later(1);
  expect(latest()).toMatchObject({ summary: { total: 70 }, rise: undefined });
});

it('knows when a reopened habit was last counted', () => {
  const family = nimal().challenge('Week', CHORES).marks('Week', { Dishes: 1 });
  expect(wasReopened(family.summary('Week'))).toBe(false);
  family
    .finish('Week')
    .later(10)
    .do({ type: 'challenge/reopen', id: 'Week' })
    .marks('Week', { Dishes: 2 });
  expect([
    wasReopened(family.summary('Week')),
    formatLastCounted(translatorFor('en').t, family.summary('Week'), family.today),
  ]).toEqual([true, 'Last counted today']);
});
