import * as v from 'valibot';
import { MAX_FILE_BYTES } from '../ranges';
import { recordsSchema, type Records } from '../records';
import { fail, ok, type Result } from '../result';
import { findIntegrityError } from './integrity';
import type { LoadError } from './loadError';

const SCHEMA_VERSION = 1;

const versionSchema = v.object({ schemaVersion: v.pipe(v.number(), v.integer(), v.minValue(1)) });

/** Whether a text takes more than this many bytes of UTF-8, at one to three bytes a code unit. */
export const isLargerThan = (text: string, bytes: number) =>
  text.length > bytes || (text.length * 3 > bytes && new TextEncoder().encode(text).length > bytes);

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
  return fail({ cause: 'badValue', where: v.getDotPath(parsed.issues[0]) ?? '' });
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
): Result<Header & { records: Records }, LoadError> {
  if (isLargerThan(text, MAX_FILE_BYTES)) return fail({ cause: 'tooLarge' });
  const json = parseJson(text);
  if (json === undefined) return fail({ cause: 'notJson' });
  if (!v.is(versionSchema, json)) return fail({ cause: 'notOurs' });
  if (json.schemaVersion > SCHEMA_VERSION) return fail({ cause: 'newer' });

  const records = check(recordsSchema, json);
  if (!records.ok) return records;
  const header = check(headerSchema, json);
  if (!header.ok) return header;
  const loadError = findIntegrityError(records.value);
  return loadError ? fail(loadError) : ok({ ...header.value, records: records.value });
}
