import { isHabit, type Category } from '../catalogue';
import { GOAL_POINT_RANGE, MAX_MARK_RANGE } from '../ranges';
import { markNeededInEach } from './need';
import { readWhole } from './numbers';
import { pointsFor, possiblePoints } from './points';

/** Where the C, B and A grades start. */
export const GRADE_PERCENTS = [50, 65, 75];

/** Where a simple pass starts. A goal below it is more likely a slip than a choice. */
const PASS_PERCENT = 35;

export const goalAtPercent = (percent: number, subjectCount: number) =>
  (possiblePoints(subjectCount) * percent) / 100;

/** Reads a very low goal as a total of marks, a mark in each subject, or a percentage. */
function guessMeantPercent(goal: number, maxMarks: number[]): number | undefined {
  const maxTotal = maxMarks.reduce((sum, max) => sum + max);
  return [pointsFor(goal, maxTotal), pointsFor(goal * maxMarks.length, maxTotal), goal].find(
    (percent) => percent >= PASS_PERCENT && percent <= 100,
  );
}

interface TypedGoal {
  category: Category;
  goalPoint: string;
  subjects: { maxMark: string }[];
}

/** What a typed Goal Point asks of each subject, once it and the max marks can be read. */
export function explainGoal({ category, goalPoint, subjects }: TypedGoal) {
  const read = readWhole(goalPoint, GOAL_POINT_RANGE);
  const maxMarks = subjects
    .map(({ maxMark }) => readWhole(maxMark, MAX_MARK_RANGE))
    .flatMap((max) => (max.ok ? max.value : []));
  if (!read.ok || subjects.length === 0 || maxMarks.length < subjects.length) return undefined;

  const goal = read.value;
  const possible = possiblePoints(subjects.length);
  if (goal > possible) return { kind: 'unreachable', possible } as const;

  const needed = markNeededInEach(goal, maxMarks);
  // Tasks are counted in whole numbers.
  const each =
    isHabit(category) && 'mark' in needed ? { ...needed, mark: Math.ceil(needed.mark) } : needed;
  const asked = { goal, possible, each };
  return goal < goalAtPercent(PASS_PERCENT, subjects.length)
    ? ({ ...asked, kind: 'veryLow', meantPercent: guessMeantPercent(goal, maxMarks) } as const)
    : ({ ...asked, kind: 'reachable' } as const);
}
