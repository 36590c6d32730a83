import type { Reward } from '../records';

export type RewardState = 'locked' | 'unlocked' | 'given';

/** Given is a fact, so it outlasts a re-lock. */
export function rewardState({ givenAt, unlockedAt }: Reward): RewardState {
  if (givenAt) return 'given';
  return unlockedAt ? 'unlocked' : 'locked';
}
