import type { Child, Reward } from '../records';
import { daysBetween } from '../rules/dates';
import type { Profile } from './family';

/** A finished challenge's reward that has waited longer than this was probably given unrecorded. */
export const RECENT_REWARD_DAYS = 14;

export interface RewardToGive {
  child: Child;
  reward: Reward;
  /** When it was unlocked, in epoch milliseconds. */
  since: number;
  old: boolean;
}

/** The family's rewards that are unlocked and not yet given, newest first. */
export function selectRewardsToGive(family: Profile[], today: number): RewardToGive[] {
  const waiting: RewardToGive[] = [];
  for (const { child, challenges } of family) {
    for (const { challenge, rewards } of challenges) {
      for (const reward of rewards) {
        if (!reward.unlockedAt || reward.givenAt) continue;
        const since = Date.parse(reward.unlockedAt);
        const old =
          challenge.status === 'finished' && daysBetween(since, today) > RECENT_REWARD_DAYS;
        waiting.push({ child, reward, since, old });
      }
    }
  }
  return waiting.sort((a, b) => b.since - a.since);
}
