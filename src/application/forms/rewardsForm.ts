import { DEFAULT_REWARD_ICON } from '../catalogue';
import type { ChallengeRecords } from '../challengeRecords';
import { collectFieldErrors, rowField, type FieldErrors } from '../fieldErrors';
import { MAX_LENGTH } from '../ranges';
import type { Reward } from '../records';
import { fail, ok, type Result } from '../result';
import { readText } from '../rules/text';

export type RewardIdea = Pick<Reward, 'title' | 'icon'>;
export type RewardRow = Pick<Reward, 'id' | 'title' | 'icon'>;

export const BLANK_REWARD: RewardIdea = { title: '', icon: DEFAULT_REWARD_ICON };

/** The row that a picked idea fills in, rather than leave it blank to be refused. */
export const findBlankReward = (rows: RewardRow[]) => rows.find((row) => row.title.trim() === '');

export const editReward = (id: string, changes: Partial<RewardIdea>) => (rows: RewardRow[]) =>
  rows.map((row) => (row.id === id ? { ...row, ...changes } : row));

export const rewardRowsOf = (rewards: Reward[]): RewardRow[] =>
  rewards.map(({ id, title, icon }) => ({ id, title, icon }));

/** Reads typed rewards. Those that were there before stay unlocked or given. */
export function readRewards(
  rows: RewardRow[],
  challengeId: string,
  before: Reward[],
  { take }: ReturnType<typeof collectFieldErrors>,
): Reward[] {
  const stored = new Map(before.map((reward) => [reward.id, reward]));
  return rows.map(({ id, title, icon }, order) => ({
    ...stored.get(id),
    id,
    challengeId,
    title: take(rowField('reward', id), readText(title, MAX_LENGTH.title), ''),
    icon,
    order,
  }));
}

/** The challenge with these rewards in place of its own, before it is settled. */
export function readRewardsForm(
  rows: RewardRow[],
  before: ChallengeRecords,
): Result<ChallengeRecords, FieldErrors> {
  const collector = collectFieldErrors();
  const rewards = readRewards(rows, before.challenge.id, before.rewards, collector);
  return collector.fieldErrors.size > 0 ? fail(collector.fieldErrors) : ok({ ...before, rewards });
}
