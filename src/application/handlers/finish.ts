import type { Handler, Outcome } from '../actions';
import { groupByChallenge, type ChallengeRecords } from '../challengeRecords';
import { repeatFormOf } from '../forms/repeatForm';
import type { State } from '../records';
import { fail } from '../result';
import { proposedResultTime, readResultDay } from '../rules/resultDate';
import { saveChallenge } from './challenges';
import { commitChallenges, whileRunning } from './commit';

function finishOn(
  state: State,
  group: ChallengeRecords,
  day: number | undefined,
  now: Date,
): Outcome {
  const proposed = proposedResultTime(group, now.getTime());
  const read = readResultDay(day ?? proposed, proposed, now.getTime());
  if (!read.ok) return fail({ kind: 'invalid', fieldErrors: new Map([['date', read.error]]) });
  const challenge = { ...group.challenge, status: 'finished', finishedAt: read.value } as const;
  return commitChallenges(state, [{ ...group, challenge }], now);
}

export const finishChallenge: Handler<'challenge/finish'> = (state, { id, day, nextId }, context) =>
  whileRunning(state, id, (selection) => {
    const finished = finishOn(state, selection.summary, day, context.now);
    if (!finished.ok || nextId === undefined) return finished;
    const form = { ...repeatFormOf(selection, context.newId), id: nextId };
    return saveChallenge(finished.value, { type: 'challenge/save', form }, context);
  });

export const setResultDate: Handler<'challenge/setDate'> = (state, { id, day }, { now }) => {
  const group = groupByChallenge(state.records).get(id);
  if (group?.challenge.status !== 'finished') return fail({ kind: 'missing' });
  return finishOn(state, group, day, now);
};
