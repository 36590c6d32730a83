/** What a subject is worth, whatever its max mark. */
export const POINTS_PER_SUBJECT = 100;

const XP_PER_LEVEL = 500;

/** Divides whole numbers exactly, with halves rounded up. */
const divideRounded = (dividend: number, divisor: number) =>
  Math.floor((2 * dividend + divisor) / (2 * divisor));

/** Works in whole tenths: in floating point 23 / 40 × 100 falls just short of 57.5. */
export const pointsFor = (mark: number, maxMark: number) =>
  divideRounded(Math.round(mark * 10) * POINTS_PER_SUBJECT, maxMark * 10);

/** The smallest whole mark, as a teacher would give it, that is worth these points. */
export const smallestMarkFor = (points: number, maxMark: number) =>
  Math.ceil(((2 * points - 1) * maxMark) / (2 * POINTS_PER_SUBJECT));

export const possiblePoints = (subjectCount: number) => subjectCount * POINTS_PER_SUBJECT;

/** Percent of the Goal Point, rounded down so that 100 means reached. */
export const progressOf = (total: number, goalPoint: number) =>
  Math.min(Math.floor((total * 100) / goalPoint), 100);

/** The mean of the subjects' points, which an easy goal cannot flatter. */
export const averageOf = (total: number, subjectCount: number) =>
  subjectCount === 0 ? 0 : divideRounded(total, subjectCount);

export function levelOf(xp: number) {
  const earned = xp % XP_PER_LEVEL;
  return {
    number: Math.floor(xp / XP_PER_LEVEL) + 1,
    toNext: XP_PER_LEVEL - earned,
    progress: progressOf(earned, XP_PER_LEVEL),
  };
}

export type Level = ReturnType<typeof levelOf>;
