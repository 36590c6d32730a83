export interface Range {
  min: number;
  max: number;
}

/** Longest texts, in characters as a reader sees them. */
export const MAX_LENGTH = { childName: 30, title: 40, subjectName: 40 } as const;

export const GOAL_POINT_RANGE: Range = { min: 1, max: 100_000 };
export const MAX_MARK_RANGE: Range = { min: 1, max: 1_000 };

/** The size limit of the stored document and of a backup file. */
export const MAX_FILE_MB = 20;
export const MAX_FILE_BYTES = MAX_FILE_MB * 1024 * 1024;
