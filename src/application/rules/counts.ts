import type { ChallengeRecords } from '../challengeRecords';
import type { FieldError } from '../fieldErrors';
import type { Subject } from '../records';
import { fail, ok, type Result } from '../result';
import { daysBetween, startOfDay } from './dates';
import { readMark } from './numbers';
import { entriesInOrder, type ChallengeSummary, type SubjectLine } from './summary';

/** A month of daily ticks. A larger target is pages or minutes, which come many at a time. */
const MAX_STEPPED_TARGET = 31;

/** What the parent did in one row of Enter Marks. A school subject has only `text`. */
export interface MarkEdit {
  /** The mark, or the task's total, if it was typed. */
  text?: string;
  /** What was typed under Add today. */
  amount?: string;
  /** The sum of the taps on +1 and −1. */
  steps?: number;
}

type Task = Pick<SubjectLine, 'subject' | 'entry'>;

export const takesAmounts = ({ maxMark }: Subject) => maxMark > MAX_STEPPED_TARGET;

const addTenths = (a: number, b: number) => Math.round((a + b) * 10) / 10;

function readNumber(typed: string, max: number) {
  const read = readMark(typed, max);
  return !read.ok && read.error.code === 'absent' ? fail({ code: 'notANumber' }) : read;
}

export const readAmount = ({ amount = '' }: MarkEdit) =>
  readNumber(amount.replace(/^\s*\+/, ''), Infinity);

const readTotal = ({ text }: MarkEdit, { subject, entry }: Task) =>
  text === undefined ? ok(entry?.mark) : readNumber(text, subject.maxMark);

const withinTarget = (count: number, { subject }: Task) =>
  Math.min(Math.max(count, 0), subject.maxMark);

/** The total in view plus what was added. A total above the target is refused; an addition stops there. */
export function readCount(
  edit: MarkEdit,
  line: Task,
): Result<{ count: number | undefined; capped: boolean }, FieldError> {
  const [total, amount] = [readTotal(edit, line), readAmount(edit)];
  if (!amount.ok) return amount;
  if (!total.ok) return total;
  const sum = addTenths(total.value ?? 0, (amount.value ?? 0) + (edit.steps ?? 0));
  // Back at 0, a task that was not started is blank again.
  const count = total.value === undefined && sum <= 0 ? undefined : withinTarget(sum, line);
  return ok({ count, capped: sum > line.subject.maxMark });
}

/** The edit after +1 or −1. */
export function stepCount(edit: MarkEdit, step: 1 | -1, line: Task): MarkEdit {
  const [total, read] = [readTotal(edit, line), readCount(edit, line)];
  if (!total.ok || !read.ok) return edit;
  const count = withinTarget((read.value.count ?? 0) + step, line);
  return { text: edit.text, steps: addTenths(count, -(total.value ?? 0)) };
}

/** How far a task's count moved on each day that it has an entry, oldest first. */
function dailyChanges(group: ChallengeRecords, subject: Subject): ReadonlyMap<number, number> {
  const changes = new Map<number, number>();
  let count = 0;
  for (const { mark, enteredAt } of entriesInOrder(group, subject)) {
    const day = startOfDay(enteredAt);
    changes.set(day, addTenths(changes.get(day) ?? 0, mark - count));
    count = mark;
  }
  return changes;
}

/** How far a task's count is known to have moved on that day. */
export function changeOnDay(group: ChallengeRecords, subject: Subject, day: number): number {
  // A reopened habit starts from the one count that finishing kept, which may hold many days.
  const kept =
    group.challenge.finishedAt && group.markEntries.find((entry) => entry.subjectId === subject.id);
  if (kept && startOfDay(kept.enteredAt) === day) return 0;
  return dailyChanges(group, subject).get(day) ?? 0;
}

/** The days on which any of these tasks ended higher than it began. */
export const countedDays = (group: ChallengeRecords, subjects = group.subjects) =>
  subjects
    .flatMap((subject) => [...dailyChanges(group, subject)])
    .flatMap(([day, change]) => (change > 0 ? day : []))
    .sort((a, b) => a - b);

/** Which day of the challenge this is. Day 1 is the day it was made, or an earlier one with a count. */
export function dayNumber(group: ChallengeRecords, day: number): number {
  const [firstCount = day] = countedDays(group);
  return daysBetween(Math.min(Date.parse(group.challenge.createdAt), firstCount, day), day) + 1;
}

/** A finished habit shows only each task's last count, and the others would fill most of the document. */
export const withLastCountsOnly = (summary: ChallengeSummary): ChallengeRecords => ({
  ...summary,
  markEntries: summary.lines.flatMap(({ entry }) => entry ?? []),
});
