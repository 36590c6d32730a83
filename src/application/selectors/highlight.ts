import { needOf } from '../rules/need';
import type { Standing } from '../rules/standing';
import { selectRunning, type Owned, type Profile } from './family';

/** Lower comes first: a reward still to win, a goal without one, a goal won, one out of reach. */
function tierOf(standing: Standing): number {
  if (standing.reached) return 2;
  if (needOf(standing).kind === 'outOfReach') return 3;
  return standing.rewards.length > 0 ? 0 : 1;
}

/** The running challenge that is nearest its reward. */
export const selectHighlight = (family: Profile[]): Owned | undefined =>
  selectRunning(family).sort(
    ({ standing: a }, { standing: b }) =>
      tierOf(a) - tierOf(b) || b.progress - a.progress || a.toGo - b.toGo,
  )[0];
