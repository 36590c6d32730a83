import type { ChallengeRecords } from '../challengeRecords';
import type { FieldError } from '../fieldErrors';
import { fail, ok, type Result } from '../result';
import { startOfDay } from './dates';
import { resultTime } from './summary';

/** The date that the Finish sheet starts with, which is never in the future. */
export const proposedResultTime = (group: ChallengeRecords, now: number) =>
  Math.min(resultTime(group) ?? now, now);

/** Any day up to today. A half-typed date is NaN, or in a year such as 0026. */
export const isResultDay = (day: number, now: number) => day >= 0 && startOfDay(day) <= now;

/** The `finishedAt` for a chosen day. Noon keeps it on that day if the phone changes time zone. */
export function readResultDay(
  day: number,
  proposed: number,
  now: number,
): Result<string, FieldError> {
  if (!isResultDay(day, now)) return fail({ code: 'badDate' });
  const unchanged = startOfDay(day) === startOfDay(proposed);
  return ok(new Date(unchanged ? proposed : new Date(day).setHours(12, 0, 0, 0)).toISOString());
}
