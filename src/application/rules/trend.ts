import { averageChange, lastTimeOf, subjectChange } from './series';
import { isFutureDated, type ChallengeSummary, type SubjectLine } from './summary';

/** A percentage and the challenge that it comes from: its average, or with `line` one subject's. */
export interface ResultValue {
  value: number;
  summary: ChallengeSummary;
  line?: SubjectLine;
}

export interface Trend {
  /** Oldest first. One that is dated after today has no known place here. */
  results: ResultValue[];
  best: number;
  latest: ResultValue | undefined;
  /** The latest against its last time. */
  change: number | undefined;
}

export const averageValue = (summary: ChallengeSummary): ResultValue => ({
  value: summary.average,
  summary,
});

export function changeOf(
  child: { challenges: ChallengeSummary[] },
  { summary, line }: ResultValue,
) {
  const lastTime = lastTimeOf(child, summary);
  return line ? subjectChange(line, lastTime) : averageChange(summary, lastTime);
}

/** The figures that a board's row and the page that it opens share. */
export function trendOf(
  child: { challenges: ChallengeSummary[] },
  newestFirst: ResultValue[],
  today: number,
): Trend {
  const results = newestFirst.filter(({ summary }) => !isFutureDated(summary, today)).reverse();
  const latest = results.at(-1);
  return {
    results,
    best: newestFirst.reduce((best, { value }) => Math.max(best, value), 0),
    latest,
    change: latest && changeOf(child, latest),
  };
}
