import * as v from 'valibot';
import { MAX_FILE_BYTES } from '../ranges';
import { timestamp, type Records } from '../records';
import { fail, type Result } from '../result';
import { readEnvelope, writeEnvelope } from './envelope';
import type { LoadError } from './loadError';

export interface Backup {
  exportedAt: string;
  records: Records;
}

export interface PickedFile {
  size: number;
  bytes: () => Promise<Uint8Array>;
}

const headerSchema = v.object({ exportedAt: timestamp });

export function writeBackup(records: Records, now: Date) {
  const localDate = [now.getFullYear(), now.getMonth() + 1, now.getDate()]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');
  return {
    name: `study-rewards-${localDate}.json`,
    text: writeEnvelope({ exportedAt: now.toISOString() }, records),
  };
}

/** Judges a file by its content alone. One that is too large is refused unread. */
export async function readBackup(file: PickedFile): Promise<Result<Backup, LoadError>> {
  if (file.size > MAX_FILE_BYTES) return fail({ cause: 'tooLarge' });
  let text: string;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(await file.bytes());
  } catch {
    return fail({ cause: 'unreadable' });
  }
  return readEnvelope(text, headerSchema);
}
