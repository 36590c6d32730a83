import { isHabit } from '../catalogue';
import type { Subject } from '../records';
import { POINTS_PER_SUBJECT, smallestMarkFor } from './points';
import type { ChallengeSummary } from './summary';

export type MarkNeeded = { mark: number; max: number } | { percent: number };

/** What gives these points over some papers: a mark if they share a max, and else a percentage. */
export function markNeededInEach(points: number, maxMarks: number[]): MarkNeeded {
  const percent = Math.ceil(points / maxMarks.length);
  const [max, ...others] = new Set(maxMarks);
  if (max === undefined || others.length > 0) return { percent };
  return { mark: smallestMarkFor(percent, max), max };
}

/** What it still takes to reach the goal. */
export type Need =
  | { kind: 'reached' }
  | { kind: 'outOfReach'; open: number; bestTotal: number }
  | { kind: 'lastSubject'; subject: Subject; mark: number }
  | { kind: 'spread'; open: number; each: MarkNeeded }
  | { kind: 'keepCounting' };

export function needOf({ challenge, lines, total, toGo, reached }: ChallengeSummary): Need {
  if (reached) return { kind: 'reached' };

  // A mark is final once its paper is back, while a count can grow until it meets its target.
  const habit = isHabit(challenge.category);
  const open = lines.filter((line) => (habit ? line.points < POINTS_PER_SUBJECT : !line.entry));
  const room = open.reduce((sum, line) => sum + POINTS_PER_SUBJECT - line.points, 0);
  if (room < toGo) return { kind: 'outOfReach', open: open.length, bestTotal: total + room };

  const [last] = open;
  if (last && open.length === 1) {
    const mark = smallestMarkFor(last.points + toGo, last.subject.maxMark);
    return { kind: 'lastSubject', subject: last.subject, mark };
  }
  if (habit) return { kind: 'keepCounting' };
  const maxMarks = open.map(({ subject }) => subject.maxMark);
  return { kind: 'spread', open: open.length, each: markNeededInEach(toGo, maxMarks) };
}

export const isOutOfReach = (summary: ChallengeSummary) => needOf(summary).kind === 'outOfReach';
