import type { Handler } from '../actions';
import { groupByChallenge } from '../challengeRecords';
import { GATE_TRIES } from '../ranges';
import { fail } from '../result';
import { checkAnswer, drawQuestion, GATE_LOCK_MS, gateQuestion, lockTimeLeft } from '../rules/gate';
import { commitChallenges, commitSettings } from './commit';

const GATE_RESET = { childViewMisses: 0, childViewLockUntil: undefined };

export const openChildView: Handler<'childView/open'> = (state, { id }, { random }) =>
  state.records.children.some((child) => child.id === id)
    ? commitSettings(state, {
        childViewChildId: id,
        childViewQuestion: drawQuestion(random, state.settings.childViewQuestion),
      })
    : fail({ kind: 'missing' });

export const celebrate: Handler<'childView/celebrate'> = (state, { challengeIds }, { now }) => {
  const celebrated = challengeIds
    .flatMap((id) => groupByChallenge(state.records).get(id) ?? [])
    .map((group) => ({ ...group, challenge: { ...group.challenge, confettiShown: true } }));
  return commitChallenges(state, celebrated, now);
};

export const answerGate: Handler<'childView/answer'> = (state, { answer }, { now, random }) => {
  const { settings } = state;
  if (lockTimeLeft(settings.childViewLockUntil, now.getTime()) > 0) return fail({ kind: 'locked' });
  const question = gateQuestion(settings);
  const right = checkAnswer(question, answer);
  if (!right.ok) return fail({ kind: 'invalid', fieldErrors: new Map([['answer', right.error]]) });
  if (right.value) return commitSettings(state, { ...GATE_RESET, childViewChildId: undefined });

  const misses = settings.childViewMisses + 1;
  const locks = misses === GATE_TRIES;
  return commitSettings(state, {
    childViewQuestion: drawQuestion(random, question),
    childViewMisses: locks ? 0 : misses,
    childViewLockUntil: locks ? new Date(now.getTime() + GATE_LOCK_MS).toISOString() : undefined,
  });
};

export const unlockGate: Handler<'childView/unlock'> = (state) =>
  commitSettings(state, { childViewLockUntil: undefined });
