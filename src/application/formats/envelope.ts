import * as v from 'valibot';
import { recordsSchema, type Records } from '../records';
import { fail, ok, type Result } from '../result';
import { findIntegrityError } from './integrity';
import { migrate, SCHEMA_VERSION } from './migrate';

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

type Reviver = (field: string, value: unknown) => unknown;

const versionSchema = v.object({ schemaVersion: v.pipe(v.number(), v.integer(), v.minValue(1)) });

function parseJson(text: string, reviver?: Reviver): unknown {
  try {
    return JSON.parse(text, reviver);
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

const listsJson = new WeakMap<Records, string>();

/** The stored document and a backup are both a version, the five lists, and a header of their own. */
export function writeEnvelope(header: object, records: Records): string {
  // A change of settings alone reuses the text of the lists, which is nearly all of it.
  const lists = listsJson.get(records) ?? JSON.stringify(records);
  listsJson.set(records, lists);
  return `${JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...header }).slice(0, -1)},${lists.slice(1)}`;
}

export function readEnvelope<Header>(
  text: string,
  headerSchema: v.GenericSchema<unknown, Header>,
  reviver?: Reviver,
): Result<Header & { records: Records }, LoadError> {
  const parsed = parseJson(text, reviver);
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
