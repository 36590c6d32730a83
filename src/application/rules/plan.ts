import type { Category } from '../catalogue';
import type { ChallengeRecords } from '../challengeRecords';
import type { Records, Settings } from '../records';
import { membershipAt, type Membership } from './membership';
import { isRunning } from './summary';

export const FREE_LIMITS = { children: 2, challenges: 3, subjects: 8, rewards: 3 } as const;
export type Limit = keyof typeof FREE_LIMITS;

/** The lists that are limited within each challenge. */
export const LIMITED_LISTS = ['subjects', 'rewards'] as const;

/** An addition that the free plan refused. */
export interface LimitError {
  kind: 'limit';
  limit: Limit;
  /** The refused challenge's category, as reading and chores call their subjects tasks. */
  category?: Category;
  /** How many running challenges must be finished first. */
  toFinish?: number;
  /** How many rows must go from each of its lists. */
  excess?: Record<(typeof LIMITED_LISTS)[number], number>;
}

export type Plan = 'free' | 'premium';

/** A membership that could not be confirmed counts as the free plan. */
export const planOf = (membership: Membership): Plan =>
  membership === 'active' ? 'premium' : 'free';

export const planAt = (settings: Settings, now: number) => planOf(membershipAt(settings, now));

/** Whether one more fits beside those in use. Only additions ask, so a lapse takes nothing away. */
export const hasRoom = (plan: Plan, limit: Limit, used: number) =>
  plan === 'premium' || used < FREE_LIMITS[limit];

/** How much of each family-wide limit is in use. */
export const familyUsage = (records: Records) => ({
  children: records.children.length,
  challenges: records.challenges.filter(isRunning).length,
});

/** How many of this many running challenges must be finished before there is room for another. */
export const challengesToFinish = (plan: Plan, running: number) =>
  hasRoom(plan, 'challenges', running) ? 0 : running + 1 - FREE_LIMITS.challenges;

/** The same for a new paper, which finishes the last one and so frees that slot itself. */
export const othersToFinish = (plan: Plan, records: Records) =>
  challengesToFinish(plan, familyUsage(records).challenges - 1);

/** How many rows an edited list has past its limit. An edit that brings in no new row has none. */
export function excessRows(
  plan: Plan,
  limit: Limit,
  before: { id: string }[],
  after: { id: string }[],
) {
  const known = new Set(before.map((row) => row.id));
  if (plan === 'premium' || after.every((row) => known.has(row.id))) return 0;
  return Math.max(after.length - FREE_LIMITS[limit], 0);
}

/** Whether a limit stands in the way of the challenge that follows this one. */
export const limitsNext = (plan: Plan, records: Records, group: ChallengeRecords) =>
  othersToFinish(plan, records) > 0 ||
  LIMITED_LISTS.some((list) => excessRows(plan, list, [], group[list]) > 0);

export const showsAds = (plan: Plan) => plan === 'free';

/** Whether the Family board, the Subject boards and the report card are open. */
export const hasPremiumViews = (plan: Plan) => plan === 'premium';
