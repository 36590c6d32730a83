import type { Outcome } from '../actions';
import { groupByChallenge, recordsFrom, type ChallengeRecords } from '../challengeRecords';
import type { Settings, State } from '../records';
import { fail, ok } from '../result';
import {
  challengesToFinish,
  excessRows,
  familyUsage,
  LIMITED_LISTS,
  planAt,
  type LimitError,
} from '../rules/plan';
import { settle } from '../rules/settle';
import { isRunning, summarize, type ChallengeSummary } from '../rules/summary';

/** Settles changed or new challenges and puts them in the state. */
export function commitChallenges(state: State, changed: ChallengeRecords[], now: Date): Outcome {
  const groups = new Map(groupByChallenge(state.records));
  for (const group of changed) groups.set(group.challenge.id, settle(group, now.toISOString()));
  return ok({ ...state, records: recordsFrom(state.records.children, groups.values()) });
}

export const commitSettings = (state: State, changes: Partial<Settings>): Outcome =>
  ok({ ...state, settings: { ...state.settings, ...changes } });

function findLimitError(state: State, after: ChallengeRecords, now: Date): LimitError | undefined {
  const plan = planAt(state.settings, now.getTime());
  const before = groupByChallenge(state.records).get(after.challenge.id);
  const takesSlot = isRunning(after.challenge) && !(before && isRunning(before.challenge));
  const excess = {
    subjects: excessRows(plan, 'subjects', before?.subjects ?? [], after.subjects),
    rewards: excessRows(plan, 'rewards', before?.rewards ?? [], after.rewards),
  };
  const toFinish = takesSlot ? challengesToFinish(plan, familyUsage(state.records).challenges) : 0;
  const limit = toFinish > 0 ? 'challenges' : LIMITED_LISTS.find((list) => excess[list] > 0);
  return limit && { kind: 'limit', limit, category: after.challenge.category, toFinish, excess };
}

/** Every change that can add a challenge, a subject or a reward passes the plan's limits here. */
export function commitWithinPlan(state: State, after: ChallengeRecords, now: Date): Outcome {
  const error = findLimitError(state, after, now);
  return error ? fail(error) : commitChallenges(state, [after], now);
}

/** Makes a change that a finished challenge does not take. */
export function whileRunning(
  state: State,
  id: string,
  change: (summary: ChallengeSummary) => Outcome,
): Outcome {
  const group = groupByChallenge(state.records).get(id);
  if (!group) return fail({ kind: 'missing' });
  return isRunning(group.challenge) ? change(summarize(group)) : fail({ kind: 'readOnly' });
}
