import * as v from 'valibot';
import { MAX_FILE_BYTES, MAX_FILE_OBJECTS } from '../ranges';
import { timestamp, type Records } from '../records';
import { fail, type Result } from '../result';
import { toIsoDay } from '../rules/dates';
import { readEnvelope, writeEnvelope, type LoadError } from './envelope';
import { hasMoreObjectsThan } from './size';

export interface Backup {
  exportedAt: string;
  records: Records;
}

export interface PickedFile {
  size: number;
  bytes: () => Promise<Uint8Array>;
}

const headerSchema = v.object({ exportedAt: timestamp });

export const writeBackup = (records: Records, now: Date) => ({
  name: `study-rewards-${toIsoDay(now)}.json`,
  text: writeEnvelope({ exportedAt: now.toISOString() }, records),
});

/** The file name for text that the app cannot open, which must not pass for that day's backup. */
export const oldDataFileName = (now: Date) => `study-rewards-old-data-${toIsoDay(now)}.json`;

/** Judges a file by its content alone. One that is too large is refused unread. */
export async function readBackup(file: PickedFile): Promise<Result<Backup, LoadError>> {
  if (file.size > MAX_FILE_BYTES) return fail({ cause: 'tooLarge' });
  let text: string;
  try {
    const bytes = await file.bytes();
    // Android's picker does not always know a file's size.
    if (bytes.length > MAX_FILE_BYTES) return fail({ cause: 'tooLarge' });
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return fail({ cause: 'unreadable' });
  }
  if (hasMoreObjectsThan(text, MAX_FILE_OBJECTS)) return fail({ cause: 'tooManyItems' });
  return readEnvelope(text, headerSchema);
}
