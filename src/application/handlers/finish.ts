import type { Context, Handler, Outcome } from '../actions';
import { groupByChallenge, type ChallengeRecords } from '../challengeRecords';
import { blankCopyOf, readNextTitle, withNewIds, type NextChallenge } from '../forms/nextChallenge';
import type { State } from '../records';
import { fail } from '../result';
import { withLastCountsOnly } from '../rules/counts';
import { notAfter, startOfDay } from '../rules/dates';
import { proposedResultDay, readResultDay } from '../rules/resultDate';
import { isStillCounting, summarize, type ChallengeSummary } from '../rules/summary';
import { commitChallenges, commitWithinPlan, whileRunning } from './commit';

/** Finishes a running challenge on a day, or else on the day that the Finish sheet would propose. */
export function finish(state: State, summary: ChallengeSummary, now: Date, day?: number): Outcome {
  const read = readResultDay(
    summary,
    day ?? proposedResultDay(summary, startOfDay(now)),
    now.getTime(),
  );
  if (!read.ok) return fail({ kind: 'invalid', fieldErrors: read.error });
  const group = isStillCounting(summary) ? withLastCountsOnly(summary) : summary;
  // With the clock set back, the next challenge must not pass for the older of the two.
  const createdAt = notAfter(group.challenge.createdAt, now);
  const challenge = {
    ...group.challenge,
    createdAt,
    status: 'finished',
    finishedAt: read.value,
  } as const;
  return commitChallenges(state, [{ ...group, challenge }], now);
}

/** Starts a copy of a challenge that has just been finished, and so has freed its slot. */
export function startNext(
  finished: Outcome,
  copy: ChallengeRecords,
  next: NextChallenge,
  { now, newId }: Context,
): Outcome {
  if (!finished.ok) return finished;
  const title = readNextTitle(next.title);
  if (!title.ok) return fail({ kind: 'invalid', fieldErrors: title.error });
  const group = { ...copy, challenge: { ...copy.challenge, title: title.value } };
  return commitWithinPlan(finished.value, withNewIds(group, next.id, newId), now);
}

export const finishChallenge: Handler<'challenge/finish'> = (state, { id, day, next }, context) =>
  whileRunning(state, id, (summary) => {
    const finished = finish(state, summary, context.now, day);
    return next ? startNext(finished, blankCopyOf(summary, context.now), next, context) : finished;
  });

export const setResultDate: Handler<'challenge/setDate'> = (state, { id, day }, { now }) => {
  const group = groupByChallenge(state.records).get(id);
  if (group?.challenge.status !== 'finished') return fail({ kind: 'missing' });
  return finish(state, summarize(group), now, day);
};
