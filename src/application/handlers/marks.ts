import type { Handler } from '../actions';
import { groupByChallenge } from '../challengeRecords';
import { applyMarks } from '../forms/marksForm';
import { fail, ok } from '../result';
import { commitChallenges, whileRunning } from './commit';
import { finishChallenge } from './finish';

export const saveMarks: Handler<'marks/save'> = (state, { id, edits }, { now, newId }) =>
  whileRunning(state, id, ({ summary }) => {
    const { group, fieldErrors, changed } = applyMarks(summary, edits, now, newId);
    if (fieldErrors.size > 0) return fail({ kind: 'invalid', fieldErrors });
    return changed ? commitChallenges(state, [group], now) : ok(state);
  });

/** Finishes the challenge unchanged, and puts the typed marks in the next one. */
export const saveMarksAsNext: Handler<'marks/saveAsNext'> = (
  state,
  { id, edits, nextId },
  context,
) => {
  const started = finishChallenge(state, { type: 'challenge/finish', id, nextId }, context);
  if (!started.ok) return started;
  const subjectsOf = (challengeId: string) =>
    groupByChallenge(started.value.records).get(challengeId)?.subjects ?? [];
  const typed = subjectsOf(id).map((subject) => edits.get(subject.id));
  const nextEdits = new Map(
    subjectsOf(nextId).map((subject, index) => [subject.id, typed[index] ?? '']),
  );
  return saveMarks(started.value, { type: 'marks/save', id: nextId, edits: nextEdits }, context);
};
