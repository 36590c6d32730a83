import type { Problems } from '../problems';
import { LONGEST } from '../ranges';
import { fail, type Result } from '../result';
import { readText } from '../rules/text';

export function readChildName(typed: string): Result<string, Problems> {
  const read = readText(typed, LONGEST.childName);
  return read.ok ? read : fail(new Map([['name', read.error]]));
}
