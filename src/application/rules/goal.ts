import type { Category } from '../catalogue';
import { GOAL_POINT_RANGE, MAX_MARK_RANGE } from '../ranges';
import { markNeededInEach } from './need';
import { readWhole } from './numbers';
import { pointsFor, possiblePoints } from './points';

/** Where a simple pass starts. A goal below it is more likely a slip than a choice. */
const PASS_PERCENT = 35;

/** The O/L grades that make good goals, and where each starts. */
export const GOAL_GRADES = [
  { grade: 'C', percent: 50 },
  { grade: 'B', percent: 65 },
  { grade: 'A', percent: 75 },
];

export const gradeFor = (points: number) =>
  GOAL_GRADES.filter(({ percent }) => points >= percent).at(-1)?.grade ??
  (points >= PASS_PERCENT ? 'S' : 'W');

export const hasGrades = (category: Category) => category === 'term_test' || category === 'ol';

export const goalAtPercent = (percent: number, subjectCount: number) =>
  (possiblePoints(subjectCount) * percent) / 100;

/** Reads a very low goal as a total of marks, a mark in each of equal papers, or a percentage. */
function guessMeantPercent(goal: number, maxMarks: number[]): number | undefined {
  const maxTotal = maxMarks.reduce((sum, max) => sum + max);
  const sharedMax = new Set(maxMarks).size === 1 ? maxMarks.slice(0, 1) : [];
  return [maxTotal, ...sharedMax, 100]
    .map((max) => pointsFor(goal, max))
    .find((percent) => percent >= PASS_PERCENT && percent <= 100);
}

interface TypedGoal {
  goalPoint: string;
  subjects: { maxMark: string }[];
}

/** What a typed Goal Point asks of each subject, once it and the max marks can be read. */
export function explainGoal({ goalPoint, subjects }: TypedGoal) {
  const read = readWhole(goalPoint, GOAL_POINT_RANGE);
  const maxMarks = subjects
    .map(({ maxMark }) => readWhole(maxMark, MAX_MARK_RANGE))
    .flatMap((max) => (max.ok ? max.value : []));
  if (!read.ok || subjects.length === 0 || maxMarks.length < subjects.length) return undefined;

  const goal = read.value;
  const possible = possiblePoints(subjects.length);
  if (goal > possible) return { kind: 'unreachable', possible } as const;

  const asked = { goal, possible, each: markNeededInEach(goal, maxMarks) };
  return goal < goalAtPercent(PASS_PERCENT, subjects.length)
    ? ({ ...asked, kind: 'veryLow', meantPercent: guessMeantPercent(goal, maxMarks) } as const)
    : ({ ...asked, kind: 'reachable' } as const);
}
