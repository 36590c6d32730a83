export interface Range {
  min: number;
  max: number;
}

/** Longest texts, in characters as a reader sees them. */
export const MAX_LENGTH = { childName: 30, title: 40, subjectName: 40 } as const;

/** One character can carry any number of accents, and thousands of them freeze the layout. */
export const MAX_TEXT_UNITS = 1_000;

export const GOAL_POINT_RANGE: Range = { min: 1, max: 100_000 };
export const MAX_MARK_RANGE: Range = { min: 1, max: 1_000 };
export const GATE_FACTOR_RANGE: Range = { min: 6, max: 19 };
export const GATE_TRIES = 3;

/** The size limit of the stored document and of a backup file. */
export const MAX_FILE_MB = 20;
export const MAX_FILE_BYTES = MAX_FILE_MB * 1024 * 1024;

/** The most lists and objects in a backup file. Each takes far more memory than its two bytes. */
export const MAX_FILE_OBJECTS = 500_000;
