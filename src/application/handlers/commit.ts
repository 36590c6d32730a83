import type { Outcome } from '../actions';
import { groupByChallenge, recordsFrom, type ChallengeRecords } from '../challengeRecords';
import type { Settings, State } from '../records';
import { ok } from '../result';
import { settle } from '../rules/settle';

/** Settles changed or new challenges and puts them in the state. */
export function commitChallenges(state: State, changed: ChallengeRecords[], now: Date): Outcome {
  const groups = new Map(groupByChallenge(state.records));
  for (const group of changed) groups.set(group.challenge.id, settle(group, now.toISOString()));
  return ok({ ...state, records: recordsFrom(state.records.children, groups.values()) });
}

export const commitSettings = (state: State, changes: Partial<Settings>): Outcome =>
  ok({ ...state, settings: { ...state.settings, ...changes } });
