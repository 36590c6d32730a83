import { beatsAll, comparableResults, isFinal } from './comparison';
import { levelOf } from './points';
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

/** How many rewards a change takes back. A given one stays given. */
export const relockedRewards = (before: ChallengeSummary, after: ChallengeSummary) =>
  rewardsMoved(before, 'unlocked', after, 'locked');

/** What a change of marks does, for a child with this XP and these challenges before it. */
export function effectsOf(
  before: ChallengeSummary,
  after: ChallengeSummary,
  { xp, challenges }: { xp: number; challenges: ChallengeSummary[] },
) {
  const level = levelOf(xp - before.total + after.total).number;
  const isBest = (summary: ChallengeSummary) =>
    isFinal(summary) && beatsAll(summary, comparableResults(summary, challenges));
  return {
    reachesGoal: after.reached && !before.reached,
    unlocks: rewardsMoved(before, 'locked', after, 'unlocked'),
    relocks: relockedRewards(before, after),
    removesMarks: after.lines.filter((line, index) => !line.entry && before.lines[index]?.entry)
      .length,
    level,
    levelChange: level - levelOf(xp).number,
    newBest: isBest(after) && !isBest(before),
  };
}

export type Effects = ReturnType<typeof effectsOf>;
