import type { Bundle } from '../bundles';
import { DEFAULT_REWARD_ICON } from '../catalogue';
import { collectProblems, rowField, type Problems } from '../problems';
import { LONGEST } from '../ranges';
import type { Reward } from '../records';
import { fail, ok, type Result } from '../result';
import { readText } from '../rules/text';

export type RewardRow = Pick<Reward, 'id' | 'title' | 'icon'>;

export const blankRewardRow = (id: string): RewardRow => ({
  id,
  title: '',
  icon: DEFAULT_REWARD_ICON,
});

export const rewardRowsOf = (rewards: Reward[]): RewardRow[] =>
  rewards.map(({ id, title, icon }) => ({ id, title, icon }));

/** Reads typed rewards. Those that were there before keep their unlock time. */
export function readRewards(
  rows: RewardRow[],
  challengeId: string,
  before: Reward[],
  { take }: ReturnType<typeof collectProblems>,
): Reward[] {
  const unlockTimes = new Map(before.map((reward) => [reward.id, reward.unlockedAt]));
  return rows.map(({ id, title, icon }, order) => ({
    id,
    challengeId,
    title: take(rowField('reward', id), readText(title, LONGEST.title), ''),
    icon,
    order,
    unlockedAt: unlockTimes.get(id),
  }));
}

/** The challenge with these rewards in place of its own, before it is settled. */
export function readRewardsForm(rows: RewardRow[], before: Bundle): Result<Bundle, Problems> {
  const collector = collectProblems();
  const rewards = readRewards(rows, before.challenge.id, before.rewards, collector);
  return collector.problems.size > 0 ? fail(collector.problems) : ok({ ...before, rewards });
}
