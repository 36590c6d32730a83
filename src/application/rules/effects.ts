import { levelOf } from './points';
import { isBestYet } from './series';
import { rewardState, type RewardState } from './settle';
import type { ChallengeSummary } from './summary';

function rewardsMoved(
  before: ChallengeSummary,
  from: RewardState,
  after: ChallengeSummary,
  to: RewardState,
) {
  const states = new Map(before.rewards.map((reward) => [reward.id, rewardState(reward)]));
  return after.rewards.filter(
    (reward) => states.get(reward.id) === from && rewardState(reward) === to,
  ).length;
}

/** What a change of marks or goal does, for a child with this XP and these earlier results in the series. */
export function effectsOf(
  before: ChallengeSummary,
  after: ChallengeSummary,
  xp: number,
  earlier: ChallengeSummary[],
) {
  const level = levelOf(xp - before.total + after.total).number;
  return {
    reachesGoal: after.reached && !before.reached,
    unlocks: rewardsMoved(before, 'locked', after, 'unlocked'),
    /** A given reward stays given, and is not among these. */
    relocks: rewardsMoved(before, 'unlocked', after, 'locked'),
    removesMarks: after.lines.filter((line, index) => !line.entry && before.lines[index]?.entry)
      .length,
    level,
    levelChange: level - levelOf(xp).number,
    bestYet: isBestYet(after, earlier) && !isBestYet(before, earlier),
  };
}
