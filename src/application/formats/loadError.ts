/** Why a stored document or a backup file cannot be used. `where` is a path such as `subjects.2.maxMark`. */
export type LoadError =
  | { cause: 'tooLarge' | 'unreadable' | 'notJson' | 'notOurs' | 'newer' }
  | { cause: 'badValue' | 'duplicateId' | 'orphan' | 'markAboveMax' | 'noSubjects'; where: string };
