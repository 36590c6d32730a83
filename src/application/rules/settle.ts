import type { Bundle } from '../bundles';
import type { Challenge, MarkEntry } from '../records';
import { pointsFor } from './points';
import { isRunning, standingOf } from './standing';

function withFreshPoints({ subjects, markEntries }: Bundle): MarkEntry[] {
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
export function settle(bundle: Bundle, now: string): Bundle {
  const { challenge, subjects, rewards } = bundle;
  const reached = challenge.status !== 'draft' && standingOf(bundle).reached;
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
    markEntries: withFreshPoints(bundle),
  };
}
