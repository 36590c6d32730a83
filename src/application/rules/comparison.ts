import { kindOf } from '../catalogue';
import { hasResult } from './personalBest';
import { isStillCounting, type ChallengeSummary } from './summary';

/** Whether the result is whole, and so can be news. */
export const isFinal = (summary: ChallengeSummary) =>
  hasResult(summary) && !summary.partial && !isStillCounting(summary);

/** The other whole results that it is fair to compare this one with. */
export const comparableResults = (summary: ChallengeSummary, all: ChallengeSummary[]) =>
  all.filter(
    (other) =>
      other.challenge.id !== summary.challenge.id &&
      kindOf(other.challenge.category) === kindOf(summary.challenge.category) &&
      isFinal(other),
  );

/** Whether it beats every rival, and has one. Before rounding, so that 634 beats 626 in nine subjects. */
export const beatsAll = (summary: ChallengeSummary, rivals: ChallengeSummary[]) =>
  rivals.length > 0 &&
  rivals.every((rival) => summary.total * rival.averagedOver > rival.total * summary.averagedOver);

/** The rise in points over as many subjects, and otherwise in the average. A fall is not told. */
export function riseOver(summary: ChallengeSummary, previous: ChallengeSummary) {
  const rise =
    summary.averagedOver === previous.averagedOver
      ? ({ unit: 'points', amount: summary.total - previous.total } as const)
      : ({ unit: 'average', amount: summary.average - previous.average } as const);
  return rise.amount > 0 ? rise : undefined;
}
