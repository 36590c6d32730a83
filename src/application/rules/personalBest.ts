import type { ChallengeSummary } from './summary';

/** Whether a challenge counts on boards and charts. */
export const hasResult = ({ marked, challenge }: ChallengeSummary) =>
  marked > 0 && challenge.status !== 'draft';

/** The highest average, and among equals the first in the list. */
export const highestAverage = (summaries: ChallengeSummary[]) =>
  summaries.reduce<ChallengeSummary | undefined>(
    (best, summary) => (best && best.average >= summary.average ? best : summary),
    undefined,
  );

/** A partly marked challenge stands in only while there is no finished or fully marked one. */
export function personalBestOf(summaries: ChallengeSummary[]): ChallengeSummary | undefined {
  const results = summaries.filter(hasResult);
  return highestAverage(results.filter(({ partial }) => !partial)) ?? highestAverage(results);
}
