import type { Settings } from '../records';
import { DAY_MS } from './dates';

export const TRUSTED_DAYS = 7;
const TRUSTED_MS = TRUSTED_DAYS * DAY_MS;

/** Timers do not follow a changed clock, so a membership is looked at again at least this often. */
const REVIEW_MS = 60_000;

/** `unconfirmed` is subscribed when last known, but not checked recently enough to count. */
export type Membership = 'none' | 'active' | 'unconfirmed';

/** The time of the last check, unless that is too long ago or in the future. */
function trustedCheckTime({ premiumCheckedAt }: Settings, now: number): number | undefined {
  if (premiumCheckedAt === undefined) return undefined;
  const time = Date.parse(premiumCheckedAt);
  return time <= now && now - time <= TRUSTED_MS ? time : undefined;
}

export function membershipAt(settings: Settings, now: number): Membership {
  if (!settings.isPremium) return 'none';
  return trustedCheckTime(settings, now) === undefined ? 'unconfirmed' : 'active';
}

/** Milliseconds until a membership may have expired or needs another check; undefined with none. */
export function nextReviewIn(settings: Settings, now: number): number | undefined {
  if (!settings.isPremium) return undefined;
  const time = trustedCheckTime(settings, now);
  return time === undefined ? REVIEW_MS : Math.min(time + TRUSTED_MS + 1 - now, REVIEW_MS);
}

/** Whether the phone already knew better than an answer, as a store may answer from its cache. */
export function isOutdatedAnswer(checkedAt: string, settings: Settings, now: number) {
  const time = trustedCheckTime(settings, now);
  return time !== undefined && Date.parse(checkedAt) < time;
}
