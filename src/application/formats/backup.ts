import * as v from 'valibot';
import { MAX_FILE_BYTES, MAX_FILE_OBJECTS } from '../ranges';
import { timestamp, type Records } from '../records';
import { fail, ok, type Result } from '../result';
import { toIsoDay } from '../rules/dates';
import { readEnvelope, writeEnvelope, type LoadError } from './document';
import { hasMoreObjectsThan } from './size';

export interface Backup {
  exportedAt: string;
  records: Records;
}

export interface PickedFile {
  size: number;
  bytes: () => Promise<Uint8Array>;
}

/** A stored document that was saved as a file has no date of its own. */
const headerSchema = v.object({ exportedAt: v.optional(timestamp) });

const MAX_OLD_COPIES = 20;

function newestTimeIn({ children, challenges, markEntries }: Records): string {
  const times = [...children, ...challenges]
    .map((row) => row.createdAt)
    .concat(markEntries.map((row) => row.enteredAt));
  return new Date(
    times.reduce((newest, time) => Math.max(newest, Date.parse(time)), 0),
  ).toISOString();
}

function readCopy(text: string): Result<Backup, LoadError> {
  const read = readEnvelope(text, headerSchema);
  if (!read.ok) return read;
  const { records, exportedAt = newestTimeIn(records) } = read.value;
  return ok({ records, exportedAt });
}

/** Settings saves the copies that version 1 kept aside as one file, a copy a line, oldest first. */
function readNewestSoundCopy(text: string) {
  const lines = text.split('\n', MAX_OLD_COPIES);
  return lines.length > 1
    ? lines
        .reverse()
        .map(readCopy)
        .find((copy) => copy.ok)
    : undefined;
}

export const writeBackup = (records: Records, now: Date) => ({
  name: `study-rewards-${toIsoDay(now)}.json`,
  text: writeEnvelope({ exportedAt: now.toISOString() }, records),
});

/** The file name for text that the app cannot open, which must not pass for that day's backup. */
export const oldDataFileName = (now: Date) => `study-rewards-old-data-${toIsoDay(now)}.json`;

/** Judges a file by its content alone. One that is too large is refused unread. */
export async function readBackup(file: PickedFile): Promise<Result<Backup, LoadError>> {
  if (file.size > MAX_FILE_BYTES) return fail({ cause: 'tooLarge' });
  const bytes = await file.bytes().catch(() => undefined);
  if (!bytes) return fail({ cause: 'unreadable' });
  // Android's picker does not always know a file's size.
  if (bytes.length > MAX_FILE_BYTES) return fail({ cause: 'tooLarge' });
  let text: string;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return fail({ cause: 'notUtf8' });
  }
  if (hasMoreObjectsThan(text, MAX_FILE_OBJECTS)) return fail({ cause: 'tooManyItems' });
  const read = readCopy(text);
  return read.ok ? read : (readNewestSoundCopy(text) ?? read);
}
