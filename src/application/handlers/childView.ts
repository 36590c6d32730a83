import type { Handler } from '../actions';
import { groupByChallenge } from '../challengeRecords';
import { fail } from '../result';
import { GATE_LOCK_MS, GATE_TRIES, judgeAnswer, lockTimeLeft } from '../rules/gate';
import { commitChallenges, commitSettings } from './commit';

const GATE_AT_REST = { childViewMisses: 0, childViewLockUntil: undefined };

export const openChildView: Handler<'childView/open'> = (state, { id }) =>
  state.records.children.some((child) => child.id === id)
    ? commitSettings(state, { childViewChildId: id })
    : fail({ kind: 'missing' });

export const celebrate: Handler<'childView/celebrate'> = (state, { challengeIds }, { now }) => {
  const celebrated = challengeIds
    .flatMap((id) => groupByChallenge(state.records).get(id) ?? [])
    .map((group) => ({ ...group, challenge: { ...group.challenge, confettiShown: true } }));
  return commitChallenges(state, celebrated, now);
};

export const answerGate: Handler<'childView/answer'> = (state, { question, answer }, { now }) => {
  if (lockTimeLeft(state.settings, now.getTime()) > 0) return fail({ kind: 'locked' });
  const right = judgeAnswer(question, answer);
  if (!right.ok) return fail({ kind: 'invalid', fieldErrors: new Map([['answer', right.error]]) });
  if (right.value) return commitSettings(state, { ...GATE_AT_REST, childViewChildId: undefined });

  const misses = state.settings.childViewMisses + 1;
  if (misses < GATE_TRIES) return commitSettings(state, { childViewMisses: misses });
  const lockUntil = new Date(now.getTime() + GATE_LOCK_MS).toISOString();
  return commitSettings(state, { ...GATE_AT_REST, childViewLockUntil: lockUntil });
};

export const unlockGate: Handler<'childView/unlock'> = (state) =>
  commitSettings(state, { childViewLockUntil: undefined });
