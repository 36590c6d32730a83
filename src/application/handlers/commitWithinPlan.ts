import type { Outcome } from '../actions';
import { groupByChallenge, type ChallengeRecords } from '../challengeRecords';
import type { State } from '../records';
import { fail } from '../result';
import {
  excessRows,
  familyUsage,
  hasRoom,
  LIMITED_LISTS,
  planAt,
  type LimitError,
} from '../rules/plan';
import { isRunning } from '../rules/summary';
import { commitChallenges } from './commit';

function findLimitError(state: State, after: ChallengeRecords, now: Date): LimitError | undefined {
  const plan = planAt(state.settings, now.getTime());
  const before = groupByChallenge(state.records).get(after.challenge.id);
  const takesSlot = isRunning(after.challenge) && !(before && isRunning(before.challenge));
  const excess = {
    subjects: excessRows(plan, 'subjects', before?.subjects ?? [], after.subjects),
    rewards: excessRows(plan, 'rewards', before?.rewards ?? [], after.rewards),
  };
  const limit =
    takesSlot && !hasRoom(plan, 'challenges', familyUsage(state.records).challenges)
      ? 'challenges'
      : LIMITED_LISTS.find((list) => excess[list] > 0);
  return limit && { kind: 'limit', limit, category: after.challenge.category, excess };
}

/** Every change that can add a challenge, a subject or a reward passes the plan's limits here. */
export function commitWithinPlan(state: State, after: ChallengeRecords, now: Date): Outcome {
  const error = findLimitError(state, after, now);
  return error ? fail(error) : commitChallenges(state, [after], now);
}
