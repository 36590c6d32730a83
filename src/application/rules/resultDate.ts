import type { FieldErrors } from '../fieldErrors';
import { fail, ok, type Result } from '../result';
import { startOfDay, toLocalTimestamp } from './dates';
import { markedTime, type ChallengeSummary } from './summary';

/** The day that the Finish sheet starts with, which is never in the future. */
export const proposedResultDay = ({ challenge, marked, date }: ChallengeSummary, today: number) =>
  marked > 0 || challenge.finishedAt ? Math.min(date, today) : today;

/**
 * The `finishedAt` for a chosen day, which may be any up to today. It carries the phone's time
 * zone, so that it stays that day wherever the phone goes.
 */
export function readResultDay(
  summary: ChallengeSummary,
  day: number,
  now: number,
): Result<string, FieldErrors> {
  const chosen = startOfDay(day);
  // A half-typed date is NaN, or in a year such as 0026.
  if (!(day >= 0 && chosen <= now)) return fail(new Map([['date', { code: 'badDate' } as const]]));
  const { finishedAt } = summary.challenge;
  if (finishedAt && chosen === summary.date) return ok(finishedAt);
  const time = Math.min(markedTime(summary) ?? now, now);
  return ok(toLocalTimestamp(startOfDay(time) === chosen ? time : new Date(chosen).setHours(12)));
}
