/** Why a stored document or a backup file cannot be used. `where` is a path such as `subjects.2.maxMark`. */
export type Flaw =
  | { cause: 'tooLarge' | 'unreadable' | 'notJson' | 'notOurs' | 'newer' }
  | { cause: 'badValue' | 'duplicateId' | 'orphan' | 'markAboveMax' | 'noSubjects'; where: string };
