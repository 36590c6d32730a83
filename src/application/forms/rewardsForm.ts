import { DEFAULT_REWARD_ICON } from '../catalogue';
import type { ChallengeRecords } from '../challengeRecords';
import { collectFieldErrors, rowField, type FieldErrors } from '../fieldErrors';
import { MAX_LENGTH } from '../ranges';
import type { Reward } from '../records';
import { fail, ok, type Result } from '../result';
import { hasRoom, type Plan } from '../rules/plan';
import { isSameName, readText } from '../rules/text';

export type RewardIdea = Pick<Reward, 'title' | 'icon'>;
export type RewardRow = Pick<Reward, 'id' | 'title' | 'icon'>;

export const BLANK_REWARD: RewardIdea = { title: '', icon: DEFAULT_REWARD_ICON };

export const editReward = (id: string, changes: Partial<RewardIdea>) => (rows: RewardRow[]) =>
  rows.map((row) => (row.id === id ? { ...row, ...changes } : row));

export const rewardRowsOf = (rewards: Reward[]): RewardRow[] =>
  rewards.map(({ id, title, icon }) => ({ id, title, icon }));

/** The stored rewards that the form no longer lists. */
export const removedRewards = (rows: RewardRow[], stored: Reward[]) =>
  stored.filter((reward) => rows.every((row) => row.id !== reward.id));

/**
 * The rows with an idea added. It fills a blank row, rather than leave that to be refused. A removed
 * reward comes back as itself, and past the plan's limit any idea may take a removed one's place.
 */
export function withReward(
  rows: RewardRow[],
  { id, ...idea }: RewardRow,
  stored: Reward[],
  plan: Plan,
): RewardRow[] {
  const blank = idea.title ? rows.find((row) => row.title.trim() === '') : undefined;
  const removed = removedRewards(rows, stored);
  const returning = removed.find((reward) => isSameName(reward.title, idea.title));
  if (blank)
    return rows.map((row) => (row === blank ? { id: (returning ?? blank).id, ...idea } : row));
  const replaced = hasRoom(plan, 'rewards', rows.length) ? undefined : removed[0];
  return [...rows, { id: (returning ?? replaced)?.id ?? id, ...idea }];
}

/** When the row's reward was given. Another title is another reward, which has not been. */
export const givenTimeOf = (row: RewardRow, stored: Reward[]) =>
  stored.find(({ id, title }) => id === row.id && isSameName(title, row.title))?.givenAt;

/** Reads typed rewards. Those that were there before stay unlocked. */
export const readRewards = (
  rows: RewardRow[],
  challengeId: string,
  stored: Reward[],
  { take }: ReturnType<typeof collectFieldErrors>,
): Reward[] =>
  rows.map((row, order) => ({
    ...stored.find(({ id }) => id === row.id),
    id: row.id,
    challengeId,
    title: take(rowField('reward', row.id), readText(row.title, MAX_LENGTH.title), ''),
    icon: row.icon,
    order,
    givenAt: givenTimeOf(row, stored),
  }));

/** The challenge with these rewards in place of its own, before it is settled. */
export function readRewardsForm(
  rows: RewardRow[],
  before: ChallengeRecords,
): Result<ChallengeRecords, FieldErrors> {
  const collector = collectFieldErrors();
  const rewards = readRewards(rows, before.challenge.id, before.rewards, collector);
  return collector.fieldErrors.size > 0 ? fail(collector.fieldErrors) : ok({ ...before, rewards });
}
