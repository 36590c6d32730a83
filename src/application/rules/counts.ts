import type { FieldError } from '../fieldErrors';
import type { Subject } from '../records';
import { fail, ok, type Result } from '../result';
import { daysBetween } from './dates';
import { readMark } from './numbers';
import { latestEntries, type ChallengeSummary, type SubjectLine } from './summary';

/** A month of daily ticks. A larger target is pages or minutes, which come many at a time. */
const MAX_STEPPED_TARGET = 31;

/** Starts a count's text that adds to the saved count, and does not replace it. */
export const ADD_SIGN = '+';

export const takesAmounts = ({ maxMark }: Subject) => maxMark > MAX_STEPPED_TARGET;

/** The amount in a text such as "+23". */
export const amountIn = (typed: string) =>
  typed.startsWith(ADD_SIGN) ? typed.slice(ADD_SIGN.length) : undefined;

const addTenths = (a: number, b: number) => Math.round((a + b) * 10) / 10;

/** Reads a task's count: a total, or an amount to add. Either stops at the target. */
export function readCount(
  typed: string,
  { subject, entry }: SubjectLine,
): Result<{ count: number | undefined; capped: boolean }, FieldError> {
  const amount = amountIn(typed);
  const read = readMark(amount ?? typed, Infinity);
  if (!read.ok) return read.error.code === 'absent' ? fail({ code: 'notANumber' }) : read;
  if (amount !== undefined && !read.value) return ok({ count: entry?.mark, capped: false });
  if (read.value === undefined) return ok({ count: undefined, capped: false });
  const total = addTenths(read.value, amount === undefined ? 0 : (entry?.mark ?? 0));
  return ok({ count: Math.min(total, subject.maxMark), capped: total > subject.maxMark });
}

/** A count's text after +1 or −1. Back at 0, a task that was not started is blank again. */
export function stepCount(typed: string, step: 1 | -1, line: SubjectLine): string {
  const read = readCount(typed, line);
  if (!read.ok) return typed;
  const count = Math.min(Math.max(addTenths(read.value.count ?? 0, step), 0), line.subject.maxMark);
  return count === 0 && !line.entry ? '' : String(count);
}

export type CountActivity =
  { kind: 'none' } | { kind: 'today'; change: number } | { kind: 'earlier'; time: string };

/** How far a task's count has moved today, or else when it was last counted. */
export function countActivity(
  { markEntries }: ChallengeSummary,
  { subject, entry }: SubjectLine,
  today: number,
): CountActivity {
  if (!entry) return { kind: 'none' };
  const otherDays = markEntries.filter(({ enteredAt }) => daysBetween(enteredAt, today) !== 0);
  const earlier = latestEntries(otherDays).get(subject.id);
  const change = addTenths(entry.mark, -(earlier?.mark ?? 0));
  if (change !== 0) return { kind: 'today', change };
  if (!earlier) return { kind: 'none' };
  return { kind: 'earlier', time: earlier.enteredAt };
}
