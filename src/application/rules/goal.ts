import { GOAL_POINT_RANGE } from '../ranges';
import { readWhole } from './numbers';
import { possiblePoints } from './points';

/** Where the C, B and A grades start. */
const GRADE_PERCENTS = [50, 65, 75];

export const gradeGoals = (subjectCount: number) =>
  GRADE_PERCENTS.map((percent) => ({
    percent,
    goal: (possiblePoints(subjectCount) * percent) / 100,
  })).filter(({ goal }) => goal >= GOAL_POINT_RANGE.min && goal <= GOAL_POINT_RANGE.max);

/** What a typed Goal Point asks of each subject, once there is a goal and a subject. */
export function explainGoal(typed: string, subjectCount: number) {
  const read = readWhole(typed, GOAL_POINT_RANGE);
  if (!read.ok || subjectCount === 0) return undefined;
  const goal = read.value;
  const possible = possiblePoints(subjectCount);
  return { goal, possible, each: Math.ceil(goal / subjectCount), reachable: goal <= possible };
}
