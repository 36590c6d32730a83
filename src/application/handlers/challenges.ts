import type { Handler } from '../actions';
import { groupByChallenge, recordsFrom } from '../challengeRecords';
import { readChallengeForm } from '../forms/challengeForm';
import { fail, ok } from '../result';
import { commitWithinPlan } from './commit';

export const saveChallenge: Handler<'challenge/save'> = (state, { form }, { now }) => {
  if (!state.records.children.some((child) => child.id === form.childId))
    return fail({ kind: 'missing' });
  const before = groupByChallenge(state.records).get(form.id);
  if (before?.challenge.status === 'finished') return fail({ kind: 'readOnly' });

  const read = readChallengeForm(form, before, now);
  if (!read.ok) return fail({ kind: 'invalid', fieldErrors: read.error });
  return commitWithinPlan(state, read.value, now);
};

export const reopenChallenge: Handler<'challenge/reopen'> = (state, { id }, { now }) => {
  const before = groupByChallenge(state.records).get(id);
  if (!before) return fail({ kind: 'missing' });
  if (before.challenge.status !== 'finished') return ok(state);
  // A result keeps its date. Without a mark there was no result, so the next finish dates it anew.
  const finishedAt = before.markEntries.length > 0 ? before.challenge.finishedAt : undefined;
  const challenge = { ...before.challenge, status: 'active', finishedAt } as const;
  return commitWithinPlan(state, { ...before, challenge }, now);
};

export const deleteChallenge: Handler<'challenge/delete'> = (state, { id }) => {
  const groups = new Map(groupByChallenge(state.records));
  if (!groups.delete(id)) return ok(state);
  return ok({ ...state, records: recordsFrom(state.records.children, groups.values()) });
};
