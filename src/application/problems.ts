import type { Result } from './result';

/** Why one field's text was refused. */
export interface Problem {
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
    | 'childFixed';
  min?: number;
  max?: number;
}

/** A form's problems, by field. */
export type Problems = ReadonlyMap<string, Problem>;

const NO_PROBLEMS: Problems = new Map();

export const problemsOf = (read: Result<unknown, Problems>) => (read.ok ? NO_PROBLEMS : read.error);

/** The key of a field that a form repeats for each of its rows. */
export const rowField = (field: 'name' | 'maxMark' | 'mark' | 'reward', rowId: string) =>
  `${field}:${rowId}`;

/** Gathers every problem of a form, so that they are all shown at once. */
export function collectProblems() {
  const problems = new Map<string, Problem>();
  const take = <Value>(field: string, read: Result<Value, Problem>, standIn: Value): Value => {
    if (read.ok) return read.value;
    problems.set(field, read.error);
    return standIn;
  };
  return { problems, take };
}
