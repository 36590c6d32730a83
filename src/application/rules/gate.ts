import type { FieldError } from '../fieldErrors';
import { GATE_FACTOR_RANGE } from '../ranges';
import type { Question, Settings, State } from '../records';
import { fail, ok, type Result } from '../result';
import { readWhole } from './numbers';

const ANY_ANSWER = { min: 0, max: Infinity };
const DEFAULT_QUESTION: Question = { a: 13, b: 17 };

export const GATE_LOCK_MS = 30_000;

/** While a child's view is open, no parent screen can be reached. */
export const isChildViewing = ({ records, settings }: State) =>
  records.children.some((child) => child.id === settings.childViewChildId);

/** Each opening draws a question, which then stays stored. */
export const hasOpenedChildView = (settings: Settings) => settings.childViewQuestion !== undefined;

/** The stored question. Settings that are damaged, or from version 1, have none. */
export const gateQuestion = (settings: Settings) => settings.childViewQuestion ?? DEFAULT_QUESTION;

/** Draws a question whose answer differs from the previous one's. */
export function drawQuestion(random: () => number, previous?: Question): Question {
  const { min, max } = GATE_FACTOR_RANGE;
  const factor = () => min + Math.floor(random() * (max - min + 1));
  const [a, b] = [factor(), factor()];
  if (!previous || a * b !== previous.a * previous.b) return { a, b };
  return { a, b: b === max ? min : b + 1 };
}

/** Whether the answer is right. Text that is not a number is no attempt. */
export function checkAnswer({ a, b }: Question, typed: string): Result<boolean, FieldError> {
  const read = readWhole(typed, ANY_ANSWER);
  if (read.ok) return ok(read.value === a * b);
  return read.error.code === 'required' ? read : fail({ code: 'notANumber' });
}

/** Milliseconds until the question unlocks: never more than a full lock, whatever the clock says. */
export function lockTimeLeft(lockUntil: string | undefined, now: number) {
  if (!lockUntil) return 0;
  return Math.min(Math.max(Date.parse(lockUntil) - now, 0), GATE_LOCK_MS);
}

/** The seconds left of a countdown. Elapsed time counts too, which no change of clock stretches. */
export function lockSecondsLeft(
  lockUntil: string,
  { startedAt, elapsed, now }: { startedAt: number; elapsed: number; now: number },
) {
  const left = Math.min(lockTimeLeft(lockUntil, now), lockTimeLeft(lockUntil, startedAt) - elapsed);
  return Math.ceil(Math.max(left, 0) / 1000);
}
