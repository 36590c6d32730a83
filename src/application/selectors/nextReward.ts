import { isOutOfReach } from '../rules/need';
import type { ChallengeSummary } from '../rules/summary';
import { selectPrizes } from './childView';
import { selectRunning, type ChallengeWithChild, type Profile } from './family';

/** Lower comes first: a reward still to win, a goal without one, a goal won, one out of reach. */
function tierOf(summary: ChallengeSummary): number {
  if (summary.reached) return 2;
  if (isOutOfReach(summary)) return 3;
  return selectPrizes(summary).length > 0 ? 0 : 1;
}

/** The running challenge that is nearest its reward. */
export const selectNextReward = (family: Profile[]): ChallengeWithChild | undefined =>
  selectRunning(family).sort(
    ({ summary: a }, { summary: b }) =>
      tierOf(a) - tierOf(b) || b.progress - a.progress || a.toGo - b.toGo,
  )[0];
