import type { ChallengeRecords } from '../challengeRecords';
import type { Challenge, MarkEntry, Reward } from '../records';
import { pointsFor } from './points';
import { isRunning, summarize } from './summary';

export type RewardState = 'locked' | 'unlocked' | 'given';

/** Given is a fact, so it outlasts a re-lock. */
export function rewardState({ givenAt, unlockedAt }: Reward): RewardState {
  if (givenAt) return 'given';
  return unlockedAt ? 'unlocked' : 'locked';
}

export const rewardsIn = (groups: ChallengeRecords[], state: RewardState) =>
  groups.flatMap(({ rewards }) => rewards).filter((reward) => rewardState(reward) === state);

function withFreshPoints({ subjects, markEntries }: ChallengeRecords): MarkEntry[] {
  const maxMarks = new Map(subjects.map((subject) => [subject.id, subject.maxMark]));
  return markEntries.flatMap((entry) => {
    const maxMark = maxMarks.get(entry.subjectId);
    if (maxMark === undefined) return [];
    // A superseded mark may be above a max that was lowered later.
    const points = pointsFor(Math.min(entry.mark, maxMark), maxMark);
    return points === entry.points ? entry : { ...entry, points };
  });
}

function statusOf(challenge: Challenge, reached: boolean): Challenge['status'] {
  if (!isRunning(challenge)) return challenge.status;
  return reached ? 'goal_reached' : 'active';
}

/**
 * Brings points, status and unlocks in line with the marks and the goal, and drops the entries of
 * subjects that are gone. Every change to a challenge ends here.
 */
export function settle(group: ChallengeRecords, now: string): ChallengeRecords {
  const { challenge, subjects, rewards } = group;
  const reached = challenge.status !== 'draft' && summarize(group).reached;
  return {
    challenge: {
      ...challenge,
      status: statusOf(challenge, reached),
      confettiShown: reached && challenge.confettiShown,
    },
    subjects,
    rewards: rewards.map((reward) => ({
      ...reward,
      unlockedAt: reached ? (reward.unlockedAt ?? now) : undefined,
    })),
    markEntries: withFreshPoints(group),
  };
}
