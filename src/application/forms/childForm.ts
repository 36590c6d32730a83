import type { FieldErrors } from '../fieldErrors';
import { MAX_LENGTH } from '../ranges';
import { fail, type Result } from '../result';
import { readText } from '../rules/text';

export function readChildName(typed: string): Result<string, FieldErrors> {
  const read = readText(typed, MAX_LENGTH.childName);
  return read.ok ? read : fail(new Map([['name', read.error]]));
}
