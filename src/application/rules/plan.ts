import type { Records, Settings } from '../records';
import { isRunning } from './summary';

export const FREE_LIMITS = { children: 2, challenges: 3, subjects: 8, rewards: 3 } as const;
export type Limit = keyof typeof FREE_LIMITS;

export type Plan = 'free' | 'premium';

export const TRUSTED_DAYS = 7;
const TRUSTED_MS = TRUSTED_DAYS * 24 * 60 * 60 * 1000;

/** How much longer the stored flag counts, in milliseconds; undefined if it does not count now. */
export function premiumTimeLeft(settings: Settings, now: number): number | undefined {
  if (!settings.isPremium || !settings.premiumCheckedAt) return undefined;
  const age = now - Date.parse(settings.premiumCheckedAt);
  return age >= 0 && age <= TRUSTED_MS ? TRUSTED_MS - age : undefined;
}

export const planAt = (settings: Settings, now: number): Plan =>
  premiumTimeLeft(settings, now) === undefined ? 'free' : 'premium';

/** Whether one more fits beside those in use. Only additions ask, so a lapse takes nothing away. */
export const hasRoom = (plan: Plan, limit: Limit, used: number) =>
  plan === 'premium' || used < FREE_LIMITS[limit];

/** How much of each family-wide limit is in use. */
export const familyUsage = (records: Records) => ({
  children: records.children.length,
  challenges: records.challenges.filter(isRunning).length,
});

/** Whether a list's edit brings in a new row and leaves the list past its limit. */
export function addsPastLimit(
  plan: Plan,
  limit: Limit,
  before: { id: string }[],
  after: { id: string }[],
) {
  const known = new Set(before.map((row) => row.id));
  return after.some((row) => !known.has(row.id)) && !hasRoom(plan, limit, after.length - 1);
}

export const showsAds = (plan: Plan, settings: Settings) =>
  plan === 'free' && settings.childViewChildId === undefined;

/** Whether the boards that rank children against each other are open. */
export const hasRankedBoards = (plan: Plan) => plan === 'premium';
