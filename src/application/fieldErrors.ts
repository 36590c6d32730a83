import type { Result } from './result';

/** Why one field's text was refused. */
export interface FieldError {
  code:
    | 'required'
    | 'tooLong'
    | 'notANumber'
    | 'notWhole'
    | 'outOfRange'
    | 'negative'
    | 'fraction'
    | 'absent'
    | 'grouped'
    | 'decimals'
    | 'aboveMax'
    | 'belowMark'
    | 'duplicateSubject'
    | 'noSubjects'
    | 'badDate'
    | 'childFixed';
  min?: number;
  max?: number;
}

/** A form's problems, by field. */
export type FieldErrors = ReadonlyMap<string, FieldError>;

const NO_ERRORS: FieldErrors = new Map();

export const fieldErrorsOf = (read: Result<unknown, FieldErrors>) =>
  read.ok ? NO_ERRORS : read.error;

/** The key of a field that a form repeats for each of its rows. */
export const rowField = (field: 'name' | 'maxMark' | 'mark' | 'reward', rowId: string) =>
  `${field}:${rowId}`;

/** Gathers every problem of a form, so that they are all shown at once. */
export function collectFieldErrors() {
  const fieldErrors = new Map<string, FieldError>();
  const take = <Value>(field: string, read: Result<Value, FieldError>, fallback: Value): Value => {
    if (read.ok) return read.value;
    fieldErrors.set(field, read.error);
    return fallback;
  };
  return { fieldErrors, take };
}
