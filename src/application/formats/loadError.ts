/** Why a stored document or a backup file cannot be used. */
export interface LoadError {
  cause:
    | 'tooLarge'
    | 'tooManyItems'
    | 'unreadable'
    | 'notJson'
    | 'notOurs'
    | 'newer'
    | 'badDate'
    | 'badName'
    | 'badMark'
    | 'badValue'
    | 'duplicateId'
    | 'orphan'
    | 'markAboveMax'
    | 'noSubjects';
}

/** What a parent is told of a bad value in the field with this name. */
export function causeForField(field: string) {
  if (field.endsWith('At')) return 'badDate';
  if (['name', 'title', 'icon'].includes(field)) return 'badName';
  return ['mark', 'maxMark'].includes(field) ? 'badMark' : 'badValue';
}
