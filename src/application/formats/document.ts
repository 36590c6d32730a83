import * as v from 'valibot';
import { MAX_FILE_BYTES } from '../ranges';
import {
  EMPTY_STATE,
  recordsSchema,
  settingsSchema,
  type Records,
  type Settings,
  type State,
} from '../records';
import { fail, ok, type Result } from '../result';
import { normalizeTimestamp } from '../rules/dates';
import { repairText } from '../rules/text';
import { findIntegrityError } from './integrity';
import { isRow } from './listSchema';
import { migrate, rowsOf, SCHEMA_VERSION } from './migrate';
import { isLargerThan } from './size';

/** Why a stored document or a backup file cannot be used. */
export interface LoadError {
  cause:
    | 'tooLarge'
    | 'tooManyItems'
    | 'unreadable'
    | 'notUtf8'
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
function causeForField(field: string) {
  if (field.endsWith('At')) return 'badDate';
  if (['name', 'title', 'icon'].includes(field)) return 'badName';
  return ['mark', 'maxMark'].includes(field) ? 'badMark' : 'badValue';
}

const versionSchema = v.object({ schemaVersion: v.pipe(v.number(), v.integer(), v.minValue(1)) });

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function check<Output>(
  schema: v.GenericSchema<unknown, Output>,
  json: unknown,
): Result<Output, LoadError> {
  const parsed = v.safeParse(schema, json, { abortEarly: true });
  if (parsed.success) return ok(parsed.output);
  return fail({ cause: causeForField(String(parsed.issues[0].path?.at(-1)?.key)) });
}

/** Earlier versions stored names and dates that are refused now. They must not cost the records. */
const REPAIRS: Partial<Record<LoadError['cause'], (value: string) => string>> = {
  badName: repairText,
  badDate: normalizeTimestamp,
};

/** Repairs the rows of freshly parsed JSON in place. */
function repairRows(json: Record<string, unknown>) {
  for (const list of Object.keys(EMPTY_STATE.records)) {
    for (const row of rowsOf(json[list]).filter(isRow)) {
      for (const [field, value] of Object.entries(row)) {
        const repair = REPAIRS[causeForField(field)];
        if (repair && typeof value === 'string') row[field] = repair(value);
      }
    }
  }
}

/** The stored document and a backup are both a version, a header of their own, and the five lists. */
export const writeEnvelope = (header: object, records: Records) =>
  JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...header, ...records });

function validate<Header>(
  parsed: unknown,
  headerSchema: v.GenericSchema<unknown, Header>,
): Result<Header & { records: Records }, LoadError> {
  if (parsed === undefined) return fail({ cause: 'notJson' });
  if (!v.is(versionSchema, parsed)) return fail({ cause: 'notOurs' });
  if (parsed.schemaVersion > SCHEMA_VERSION) return fail({ cause: 'newer' });

  const json = migrate(parsed);
  const records = check(recordsSchema, json);
  if (!records.ok) return records;
  const header = check(headerSchema, json);
  if (!header.ok) return header;
  const cause = findIntegrityError(records.value);
  return cause ? fail({ cause }) : ok({ ...header.value, records: records.value });
}

export function readEnvelope<Header>(text: string, headerSchema: v.GenericSchema<unknown, Header>) {
  const json = parseJson(text);
  const read = validate(json, headerSchema);
  if (read.ok || !(read.error.cause in REPAIRS) || !isRow(json)) return read;
  repairRows(json);
  return validate(json, headerSchema);
}

const documentHeader = v.object({ settings: settingsSchema });

export const writeDocument = ({ settings, records }: State) => writeEnvelope({ settings }, records);

export const readDocument = (text: string): Result<State, LoadError> =>
  isLargerThan(text, MAX_FILE_BYTES)
    ? fail({ cause: 'tooLarge' })
    : readEnvelope(text, documentHeader);

/** The settings of a document whose records cannot be used. */
export function readSettings(text: string): Settings {
  const header = check(documentHeader, parseJson(text));
  return header.ok ? header.value.settings : EMPTY_STATE.settings;
}

/** Whether a written document needs no migration, found without parsing it. */
export const isCurrentVersion = (text: string) =>
  text.startsWith(`{"schemaVersion":${SCHEMA_VERSION},`);

/** Whether a written document is all there, found without parsing it: it ends with its last list. */
export const endsAsDocument = (text: string) => text.endsWith(']}');
