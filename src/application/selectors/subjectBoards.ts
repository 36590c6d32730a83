import type { Category } from '../catalogue';
import { groupBy, uniqueBy } from '../lists';
import type { Child } from '../records';
import { daysBetween } from '../rules/dates';
import { allSeries, lineIn, resultsOf, seriesOf } from '../rules/series';
import { subjectKey } from '../rules/subjectNames';
import {
  hasResult,
  isFutureDated,
  isSchool,
  isStillCounting,
  isWhole,
  type ChallengeSummary,
} from '../rules/summary';
import { trendOf, type ResultValue, type Trend } from '../rules/trend';
import { categoryOf, rank, resultsIn, type BoardScope } from './boards';
import type { Profile } from './family';

const HALF_YEAR_DAYS = 183;
const HEADLINE_RESULTS = 3;
const LINE_RESULTS = 5;

/** One child in one subject. */
export interface SubjectBoardRow extends Pick<Trend, 'latest' | 'change'> {
  child: Child;
  name: string;
  /** The child's best percentage. */
  value: number;
  /** The last marks of the latest one's series, oldest first. */
  recent: number[];
  /** Whether the child has had no mark in it for half a year, while they have had others. */
  dropped: boolean;
  /** Whether any of the results is dated after today. */
  misdated: boolean;
}

/** A subject's unbroken fall or rise, as its marks from first to last. */
export interface SubjectRun {
  name: string;
  values: number[];
}

/** A child's results by subject, newest first. A running habit's count is not a result yet. */
export function resultsBySubject(profile: Profile, category?: Category) {
  const bySubject = new Map<string, { name: string; results: ResultValue[] }>();
  for (const summary of resultsIn(profile, category)) {
    if (isStillCounting(summary)) continue;
    for (const line of summary.lines) {
      if (!line.entry) continue;
      const { name } = line.subject;
      const key = subjectKey(name);
      if (!bySubject.has(key)) bySubject.set(key, { name, results: [] });
      bySubject.get(key)?.results.push({ value: line.points, summary, line });
    }
  }
  return bySubject;
}

/** Tests whether a result is within six months of the child's newest. */
function recentFor(profile: Profile, category: Category | undefined, today: number) {
  const newest = resultsIn(profile, category).find((summary) => !isFutureDated(summary, today));
  return ({ date }: ChallengeSummary) => daysBetween(date, newest?.date ?? date) <= HALF_YEAR_DAYS;
}

function rowsOf(profile: Profile, { filter, today }: BoardScope): SubjectBoardRow[] {
  const isRecent = recentFor(profile, categoryOf(filter), today);
  return [...resultsBySubject(profile, categoryOf(filter)).values()].map(({ name, results }) => {
    const { best, latest, change, results: dated } = trendOf(profile, results, today);
    const series = new Set(latest && seriesOf(profile, latest.summary)?.challenges);
    return {
      child: profile.child,
      name,
      value: best,
      latest,
      change,
      recent: dated
        .filter(({ summary }) => series.has(summary))
        .slice(-LINE_RESULTS)
        .map(({ value }) => value),
      dropped: latest !== undefined && !isRecent(latest.summary),
      misdated: dated.length < results.length,
    };
  });
}

/** Splits rows into the subjects that two or more children take, and each child's other ones. */
function splitByRivals<Row extends { child: Child; name: string }>(family: Profile[], rows: Row[]) {
  const bySubject = [...groupBy(rows, ({ name }) => subjectKey(name)).values()];
  const alone = bySubject.filter((takers) => takers.length === 1).flat();
  const shared = bySubject
    .filter((takers) => takers.length > 1)
    .sort((a, b) => b.length - a.length);
  return {
    shared: shared.map((takers) => ({ name: takers[0].name, rows: takers })),
    own: family
      .map(({ child }) => ({
        child,
        rows: alone.filter((row) => row.child === child),
        sharesAny: shared.flat().some((row) => row.child === child),
      }))
      .filter((card) => card.rows.length > 0),
  };
}

const fallOf = ({ change = 0 }: SubjectBoardRow) => Math.min(change, 0);

/** A ranked board for each subject that has a rival, and a card of each child's others, falls first. */
export function selectSubjectBoards(scope: BoardScope) {
  const { shared, own } = splitByRivals(
    scope.family,
    scope.family.flatMap((profile) => rowsOf(profile, scope)),
  );
  for (const { rows } of own)
    rows.sort((a, b) => Number(a.dropped) - Number(b.dropped) || fallOf(a) - fallOf(b));
  return { shared: shared.map(({ name, rows }) => ({ name, rows: rank(rows) })), own };
}

/** What the free plan sees. The order ignores marks, so the locked preview shows none. */
export function selectSubjectPreviews(family: Profile[]) {
  const rows = family.flatMap(({ child, challenges }) => {
    const names = challenges.flatMap(({ subjects }) => subjects.map(({ name }) => name));
    return uniqueBy(names, subjectKey).map((name) => ({ child, name }));
  });
  return splitByRivals(family, rows);
}

/** The end of these values that moves one way at every step: -1 for a fall, 1 for a rise. */
function unbrokenRun(values: number[], direction: number): number[] {
  const run = values.slice(-1);
  for (const value of values.slice(0, -1).reverse()) {
    if (Math.sign((run[0] ?? value) - value) !== direction) break;
    run.unshift(value);
  }
  return run;
}

const sizeOf = ({ values }: SubjectRun) => Math.max(...values) - Math.min(...values);

function biggestRuns(subjects: SubjectRun[], direction: number): SubjectRun[] {
  const runs = subjects
    .map(({ name, values }) => ({ name, values: unbrokenRun(values, direction) }))
    .filter(({ values }) => values.length > 1);
  const biggest = Math.max(...runs.map(sizeOf));
  return runs.filter((run) => sizeOf(run) === biggest);
}

/** Each child's biggest fall and rise, in the recent school series that has the most subjects. */
export const selectSubjectHeadlines = ({ family, filter, today }: BoardScope) =>
  family.flatMap((profile) => {
    const category = categoryOf(filter);
    const isRecent = recentFor(profile, category, today);
    const [main] = allSeries(profile)
      .filter(
        ({ newest }) => isSchool(newest) && (!category || newest.challenge.category === category),
      )
      .filter((series) => resultsOf(series, today).slice(-1).some(isRecent))
      .sort((a, b) => b.subjectKeys.size - a.subjectKeys.size);
    const results =
      main?.challenges.filter((summary) => hasResult(summary) && !isFutureDated(summary, today)) ??
      [];
    if (!main || results.length < 2) return [];

    // A mark counts as soon as it is back, or the headline would contradict the subject's row.
    const subjects = main.newest.subjects.map(({ name }) => ({
      name,
      values: results
        .filter((result) => isWhole(result) || lineIn(result, name)?.entry)
        .slice(-HEADLINE_RESULTS)
        .map((result) => lineIn(result, name))
        .flatMap((line) => (line?.entry ? line.points : [])),
    }));
    return {
      child: profile.child,
      falls: biggestRuns(subjects, -1),
      rises: biggestRuns(subjects, 1),
    };
  });
