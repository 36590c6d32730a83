import type { Handler } from '../actions';
import { isHabit } from '../catalogue';
import { groupByChallenge } from '../challengeRecords';
import { applyMarks, entryTime, typesOverSavedMark } from '../forms/marksForm';
import { blankCopyOf, readMaxMarks } from '../forms/nextChallenge';
import { fail, ok } from '../result';
import { summarize } from '../rules/summary';
import { commitChallenges, whileRunning } from './commit';
import { finish, startNext } from './finish';

/** It takes a finished challenge's corrections too, which need no slot and leave it finished. */
export const saveMarks: Handler<'marks/save'> = (state, action, { now, newId }) => {
  const stored = groupByChallenge(state.records).get(action.id);
  if (!stored) return fail({ kind: 'missing' });
  if (stored.challenge.status === 'draft') return fail({ kind: 'readOnly' });

  const before = summarize(stored);
  const { group, fieldErrors, changed } = applyMarks(
    before,
    action.edits,
    entryTime(action.target, now),
    newId,
  );
  if (fieldErrors.size > 0) return fail({ kind: 'invalid', fieldErrors });
  if (typesOverSavedMark(before, action.edits) && !action.correction)
    return fail({ kind: 'alreadyMarked' });
  return changed ? commitChallenges(state, [group], now) : ok(state);
};

/** Finishes the challenge unchanged, and puts the typed marks in the next one. */
export const saveMarksAsNext: Handler<'marks/saveAsNext'> = (state, { id, edits, next }, context) =>
  whileRunning(state, id, (summary) => {
    const { now, newId } = context;
    const maxErrors = readMaxMarks(next).fieldErrors;
    if (maxErrors.size > 0) return fail({ kind: 'invalid', fieldErrors: maxErrors });
    const blank = summarize(blankCopyOf(summary, now, next));
    const { group, fieldErrors, changed } = applyMarks(blank, edits, now, newId);
    if (fieldErrors.size > 0) return fail({ kind: 'invalid', fieldErrors });
    const mayStartBlank = isHabit(summary.challenge.category) && blank.subjects.length > 0;
    if (!changed && !mayStartBlank) return fail({ kind: 'noMarks' });
    return startNext(finish(state, summary, now), group, next, context);
  });
