import type { FieldError } from '../fieldErrors';
import type { Settings } from '../records';
import { fail, ok, type Result } from '../result';
import { readWhole } from './numbers';

const FACTORS = { min: 6, max: 19 };
const ANY_ANSWER = { min: 0, max: Infinity };

export const GATE_TRIES = 3;
export const GATE_LOCK_MS = 30_000;

/** The grown-up question: two numbers to multiply. */
export interface Question {
  a: number;
  b: number;
}

/** Draws a question whose answer differs from the previous one's. */
export function drawQuestion(random: () => number, previous?: Question): Question {
  const factor = () => FACTORS.min + Math.floor(random() * (FACTORS.max - FACTORS.min + 1));
  const [a, b] = [factor(), factor()];
  if (!previous || a * b !== previous.a * previous.b) return { a, b };
  return { a, b: b === FACTORS.max ? FACTORS.min : b + 1 };
}

/** Whether the answer is right. Text that is not a number is no attempt. */
export function judgeAnswer({ a, b }: Question, typed: string): Result<boolean, FieldError> {
  const read = readWhole(typed, ANY_ANSWER);
  if (read.ok) return ok(read.value === a * b);
  return read.error.code === 'required' ? read : fail({ code: 'notANumber' });
}

/** Milliseconds until the question unlocks: never more than a full lock, whatever the clock says. */
export function lockTimeLeft(
  { childViewLockUntil }: Pick<Settings, 'childViewLockUntil'>,
  now: number,
) {
  if (!childViewLockUntil) return 0;
  return Math.min(Math.max(Date.parse(childViewLockUntil) - now, 0), GATE_LOCK_MS);
}
