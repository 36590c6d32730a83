import { levelOf } from './points';
import type { ChallengeSummary } from './summary';

const unlockedIds = ({ rewards }: ChallengeSummary) =>
  new Set(rewards.filter((reward) => reward.unlockedAt).map((reward) => reward.id));

/** How many rewards a change takes back. */
export function relockedRewards(before: ChallengeSummary, after: ChallengeSummary): number {
  const wasUnlocked = unlockedIds(before);
  return after.rewards.filter((reward) => !reward.unlockedAt && wasUnlocked.has(reward.id)).length;
}

/** What a change of marks does, for a child who has this much XP before it. */
export function effectsOf(before: ChallengeSummary, after: ChallengeSummary, xp: number) {
  const level = levelOf(xp - before.total + after.total).number;
  const reachesGoal = after.reached && !before.reached;
  return {
    reachesGoal,
    unlocks: reachesGoal ? after.rewards.length : 0,
    relocks: relockedRewards(before, after),
    removesMarks: after.lines.filter((line, index) => !line.entry && before.lines[index]?.entry)
      .length,
    level,
    levelChange: level - levelOf(xp).number,
  };
}

export type Effects = ReturnType<typeof effectsOf>;
