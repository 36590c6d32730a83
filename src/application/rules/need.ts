import { isHabit } from '../catalogue';
import type { Subject } from '../records';
import { POINTS_PER_SUBJECT, smallestMarkFor } from './points';
import type { ChallengeSummary } from './summary';

/** What it still takes to reach the goal. */
export type Need =
  | { kind: 'reached' }
  | { kind: 'outOfReach'; open: number; bestTotal: number }
  | { kind: 'lastSubject'; subject: Subject; mark: number }
  | { kind: 'spread'; open: number; each: number }
  | { kind: 'keepCounting' };

export function needOf({ challenge, lines, total, toGo, reached }: ChallengeSummary): Need {
  if (reached) return { kind: 'reached' };

  // A mark is final once its paper is back, while a tally can grow until it meets its target.
  const habit = isHabit(challenge.category);
  const open = lines.filter((line) => (habit ? line.points < POINTS_PER_SUBJECT : !line.entry));
  const room = open.reduce((sum, line) => sum + POINTS_PER_SUBJECT - line.points, 0);
  if (room < toGo) return { kind: 'outOfReach', open: open.length, bestTotal: total + room };

  const [last] = open;
  if (last && open.length === 1) {
    const mark = smallestMarkFor(last.points + toGo, last.subject.maxMark);
    return { kind: 'lastSubject', subject: last.subject, mark: habit ? Math.ceil(mark) : mark };
  }
  if (habit) return { kind: 'keepCounting' };
  return { kind: 'spread', open: open.length, each: Math.ceil(toGo / open.length) };
}
