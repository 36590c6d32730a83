import type { Outcome } from '../actions';
import { groupByChallenge, type ChallengeRecords } from '../challengeRecords';
import type { State } from '../records';
import { fail } from '../result';
import { addsPastLimit, familyUsage, hasRoom, planAt, type Limit } from '../rules/plan';
import { isRunning } from '../rules/summary';
import { commitChallenges } from './commit';

function brokenLimit(state: State, after: ChallengeRecords, now: Date): Limit | undefined {
  const plan = planAt(state.settings, now.getTime());
  const before = groupByChallenge(state.records).get(after.challenge.id);
  const takesSlot = isRunning(after.challenge) && !(before && isRunning(before.challenge));
  if (takesSlot && !hasRoom(plan, 'challenges', familyUsage(state.records).challenges)) {
    return 'challenges';
  }
  return (['subjects', 'rewards'] as const).find((list) =>
    addsPastLimit(plan, list, before?.[list] ?? [], after[list]),
  );
}

/** Every change that can add a challenge, a subject or a reward passes the plan's limits here. */
export function commitWithinPlan(state: State, after: ChallengeRecords, now: Date): Outcome {
  const limit = brokenLimit(state, after, now);
  return limit ? fail({ kind: 'limit', limit }) : commitChallenges(state, [after], now);
}
