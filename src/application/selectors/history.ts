import type { Category } from '../catalogue';
import { groupBy, uniqueBy } from '../lists';
import { gradeFor, hasGrades } from '../rules/goal';
import {
  averageChange,
  earlierResults,
  lastTimeOf,
  lineIn,
  resultsOf,
  seriesName,
  seriesOf,
  subjectChange,
} from '../rules/series';
import { subjectKey, withoutTaken } from '../rules/subjectNames';
import { hasResult, isFutureDated, isWhole, type ChallengeSummary } from '../rules/summary';
import { averageValue, trendOf, type ResultValue } from '../rules/trend';
import type { Profile } from './family';
import { resultsBySubject } from './subjectBoards';

export interface HistoryQuery {
  /** Shows this subject's results in place of the averages. */
  subject?: string;
  /** The category that the subject's board was narrowed to. */
  category?: Category;
  /** The chosen chip: a series' id, or null for All. */
  seriesId?: string | null;
}

/** The child's newest whole result, with its change. */
export function selectLatestResult(profile: Profile, today: number) {
  const summary = profile.challenges.find(
    (result) => isWhole(result) && !isFutureDated(result, today),
  );
  return summary && { summary, change: averageChange(summary, lastTimeOf(profile, summary)) };
}

/** A child's results, or their marks in one subject, newest first, and the chips that narrow them. */
export function selectHistory(
  profile: Profile,
  { subject, category, seriesId }: HistoryQuery,
  today: number,
) {
  const all = subject
    ? (resultsBySubject(profile, category).get(subjectKey(subject))?.results ?? [])
    : profile.challenges
        .filter((summary) => isWhole(summary) || summary.challenge.status === 'finished')
        .map(averageValue);
  const marked = (entries: ResultValue[]) => entries.filter(({ summary }) => hasResult(summary));

  const chips = [...groupBy(all, ({ summary }) => seriesOf(profile, summary))].flatMap(
    ([series, entries]) =>
      series && marked(entries).length > 1
        ? { id: series.id, name: seriesName(series), date: entries[0].summary.date, entries }
        : [],
  );
  // A subject opens on All, whose figures are those of its row on the boards.
  const latest = subject ? undefined : selectLatestResult(profile, today);
  const wanted =
    seriesId === undefined ? latest && seriesOf(profile, latest.summary)?.id : seriesId;
  const chosen = chips.find(({ id }) => id === wanted);
  const entries = chosen?.entries ?? all;
  return {
    chips,
    seriesId: chosen?.id ?? null,
    entries,
    trend: trendOf(profile, marked(entries), today),
  };
}

export interface ReportCardCell {
  /** Undefined for an absence, or where the subject was not taken. */
  value: number | undefined;
  taken: boolean;
  grade?: string;
}

export interface ReportCardRow {
  name: string;
  cells: ReportCardCell[];
  /** The last column against its last time. */
  change: number | undefined;
}

/** Subjects by results, for the `columns` results of a series that end with this one. */
export function selectReportCard(
  profile: Profile,
  last: ChallengeSummary,
  columns: number,
  today: number,
) {
  const earlier = earlierResults(profile, last);
  const lastTime = earlier.at(-1);
  const results = [...earlier, last].slice(-columns);
  const graded = hasGrades(last.challenge.category);

  // The last column's subjects keep their order, and any that it no longer has follow them.
  const others = results.flatMap(({ subjects }) => subjects.map(({ name }) => name));
  const names = [
    ...last.subjects.map(({ name }) => name),
    ...uniqueBy(withoutTaken(others, last.subjects), subjectKey),
  ];
  const rows = names.map((name): ReportCardRow => {
    const lines = results.map((result) => lineIn(result, name));
    const newest = lines.at(-1);
    return {
      name,
      cells: lines.map((line) => ({
        value: line?.entry && line.points,
        taken: line !== undefined,
        grade: graded && line?.entry ? gradeFor(line.points) : undefined,
      })),
      change: newest && subjectChange(newest, lastTime),
    };
  });

  return {
    results,
    rows,
    averages: {
      cells: results.map(({ average }) => ({ value: average, taken: true })),
      change: averageChange(last, lastTime),
    },
    previous: lastTime,
    next: resultsOf(seriesOf(profile, last), today)[earlier.length + 1],
  };
}
