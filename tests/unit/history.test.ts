import { describe, expect, it } from 'vitest';
import { selectHistory, selectLatestResult } from '#/application/selectors/history';
import { layOutChart } from '#/screens/history/chartLayout';
import {
  allAt,
  CHORES,
  classPaperBetweenTerms,
  finishedPaper,
  member,
  misdated,
  paper,
  weeklyPapers,
} from '../support/boardFamilies';

const history = (family, query = {}) => selectHistory(family.profile('Nimal'), query, family.today);
const values = (results) => results.map(({ value }) => value);

describe('the chips', () => {
  function page(family, query) {
    const { chips, seriesId, trend } = history(family, query);
    return {
      chips: chips.map(({ name }) => name),
      open: chips.find(({ id }) => id === seriesId)?.name ?? 'All',
      chart: values(trend.results),
    };
  }
  const twoSeries = () => paper(classPaperBetweenTerms(), 'Class paper 2', { Maths: 80 });

  it('are the series that have two results', () => {
    const family = classPaperBetweenTerms().challenge('Class paper 2').finish('Class paper 2');
    expect(page(family)).toEqual({ chips: ['Term test'], open: 'Term test', chart: [60, 72] });
  });

  it('open on the newest result’s series', () => {
    const family = paper(twoSeries(), 'Term 3 test', { ...allAt(''), Maths: 10 });
    expect(page(family)).toEqual({
      chips: ['Class paper', 'Term test'],
      open: 'Class paper',
      chart: [95, 80],
    });
  });

  it('open on All if that has no chip, and then claim no change', () => {
    const family = finishedPaper(classPaperBetweenTerms(), 'Quiz', { Art: 30 });
    expect(page(family)).toEqual({ chips: ['Term test'], open: 'All', chart: [60, 95, 72, 30] });
    expect(history(family).trend.change).toBeUndefined();
  });

  it('give way to the parent’s choice', () => {
    expect(page(twoSeries(), { seriesId: 'Term 1 test' }).chart).toEqual([60, 72]);
    expect(page(twoSeries(), { seriesId: null }).chart).toEqual([60, 95, 72, 80]);
  });
});

describe('the list', () => {
  it('holds a fully marked paper before it is finished: 79 and −15 after 70 and 94', () => {
    const { entries, trend } = history(weeklyPapers([70, 94, 79]));
    expect(values(entries)).toEqual([79, 94, 70]);
    expect(trend).toMatchObject({ best: 94, latest: { value: 79 }, change: -15 });
  });

  it('holds no partly marked paper or running habit, and charts none that has no marks', () => {
    const family = member().result('Test', 60).challenge('Blank').finish('Blank');
    paper(paper(family, 'Early', { Maths: 90, Art: '' }), 'Jobs', { Sweep: 100 }, CHORES);
    const { entries, trend } = history(family);
    expect(entries.map(({ summary }) => summary.challenge.title)).toEqual(['Blank', 'Test']);
    expect(values(trend.results)).toEqual([60]);
  });
});

describe('the latest result, on a child’s card', () => {
  const latest = (family) => selectLatestResult(family.profile('Nimal'), family.today);

  it('is compared with its last time, finished or not', () => {
    expect(latest(classPaperBetweenTerms())).toMatchObject({
      summary: { average: 72 },
      change: 12,
    });
    expect(latest(weeklyPapers([94, 79]))).toMatchObject({ summary: { average: 79 }, change: -15 });
  });

  it('is never partly marked, a running count or dated after today', () => {
    const family = paper(member(), 'Early', { Maths: 90, Art: '' });
    misdated(paper(family, 'Jobs', { Sweep: 100 }, CHORES), 'Wrong', 99);
    expect(latest(family)).toBeUndefined();
  });
});

describe('the chart', () => {
  const FRAME = { left: 0, right: 300, top: 0, bottom: 100, labelWidth: 30 };
  const chart = (list) =>
    layOutChart(
      list.map((value) => ({ value })),
      FRAME,
    );

  it.each([
    [95, [100, 75, 50]],
    [50, [100, 75, 50]],
    [49, [100, 75, 50, 25]],
    [0, [100, 75, 50, 25, 0]],
  ])('has a scale that reaches down to %i', (lowest, scale) =>
    expect(values(chart([100, lowest]).scale)).toEqual(scale),
  );

  it('puts each result on that scale', () => {
    const { scale, points } = chart([100, 75, 50]);
    expect(scale.map(({ y }) => y)).toEqual([0, 50, 100]);
    expect(points).toMatchObject([
      { x: 15, y: 0 },
      { x: 150, y: 50 },
      { x: 285, y: 100 },
    ]);
  });

  it('labels only the first, the best and the latest of 300 results', () => {
    const { points } = chart([61, ...Array(149).fill(70), 98, ...Array(148).fill(70), 83]);
    expect(points.flatMap(({ hasDot, result }) => (hasDot ? result.value : []))).toEqual([
      61, 98, 83,
    ]);
  });
});
