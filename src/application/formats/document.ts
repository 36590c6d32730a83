import * as v from 'valibot';
import { MAX_FILE_BYTES } from '../ranges';
import { settingsSchema, type State } from '../records';
import { fail, type Result } from '../result';
import { normalizeTimestamp } from '../rules/dates';
import { truncateText } from '../rules/text';
import { causeForField, readEnvelope, writeEnvelope, type LoadError } from './envelope';
import { isLargerThan } from './size';

const headerSchema = v.object({ settings: settingsSchema });

/** Version 1 stored names and dates that are refused now. They must not cost a family its records. */
const REPAIRS: Partial<Record<LoadError['cause'], (value: string) => string>> = {
  badName: truncateText,
  badDate: normalizeTimestamp,
};

function repairField(field: string, value: unknown) {
  const repair = REPAIRS[causeForField(field)];
  return repair && typeof value === 'string' ? repair(value) : value;
}

export const writeDocument = ({ settings, records }: State) => writeEnvelope({ settings }, records);

export function readDocument(text: string): Result<State, LoadError> {
  if (isLargerThan(text, MAX_FILE_BYTES)) return fail({ cause: 'tooLarge' });
  const read = readEnvelope(text, headerSchema);
  return read.ok ? read : readEnvelope(text, headerSchema, repairField);
}
