import { isFutureDated, isStillCounting, type ChallengeSummary } from './summary';

/** A percentage and the challenge that it comes from: its average, or one subject's points. */
export interface ResultValue {
  value: number;
  summary: ChallengeSummary;
}

/** How a result differs from an earlier one, in percentage points. */
export interface Change {
  value: number;
  from: ResultValue;
}

export interface Trend {
  /** Oldest first. */
  results: ResultValue[];
  first: ResultValue;
  latest: ResultValue;
  best: number;
  /** It needs two results. */
  sinceLast: Change | undefined;
  sinceFirst: number;
}

export const averageValue = (summary: ChallengeSummary): ResultValue => ({
  value: summary.average,
  summary,
});

export const bestValue = (results: { value: number }[]) =>
  results.reduce((best, { value }) => Math.max(best, value), 0);

/** The course of some results up to today. One dated after today has no known place in it. */
export function trendOf(newestFirst: ResultValue[], today: number): Trend | undefined {
  const upToToday = newestFirst.filter(({ summary }) => !isFutureDated(summary, today));
  // Monday's first tick is no fall from last week's total, so it stands in only for want of one.
  const whole = upToToday.filter(({ summary }) => !isStillCounting(summary));
  const results = whole.length > 0 ? whole : upToToday.slice(0, 1);
  const [latest, previous] = results;
  if (!latest) return undefined;
  const [first = latest] = results.reverse();
  return {
    results,
    first,
    latest,
    best: bestValue(results),
    sinceLast: previous && { value: latest.value - previous.value, from: previous },
    sinceFirst: latest.value - first.value,
  };
}
