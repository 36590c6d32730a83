import { isLargerThan } from '#/application/formats/size';
import type { KeyValueStore } from './keyValueStore';

export interface PrivateFiles {
  list: () => Promise<string[]>;
  read: (name: string) => Promise<string>;
  write: (name: string, text: string) => Promise<void>;
  rename: (name: string, newName: string) => Promise<void>;
  remove: (name: string) => Promise<void>;
}

const MAX_INLINE_BYTES = 1.5 * 1024 * 1024;
const POINTER = 'file:';
const TEMP_FILE = 'writing';

/** A file cannot be synced from JavaScript. Linux writes it out by itself within about 35 seconds. */
export const ON_DISK_AFTER_MS = 40_000;

// A file is named `<key>_<serial>`. Version 1 ended the name with an id, which counts as oldest.
const keyOf = (name: string) => name.slice(0, name.lastIndexOf('_'));
const serialOf = (name = '') => Number(name.slice(name.lastIndexOf('_') + 1)) || 0;

const ignore = () => undefined;

/**
 * Android's AsyncStorage empties itself after one failed open, and cannot read back a value over
 * about 2 MB. So every value is kept in a file too, and for a large one the key only points there.
 * A power cut can empty or shorten a new file, which `isWhole` must notice.
 */
export function withFileCopy(
  inline: KeyValueStore,
  files: PrivateFiles,
  isWhole: (text: string) => boolean,
): KeyValueStore {
  const namedFiles = async () => (await files.list()).filter((name) => name !== TEMP_FILE);

  /** Newest first. */
  const filesOf = async (key: string) =>
    (await namedFiles())
      .filter((name) => keyOf(name) === key)
      .sort((a, b) => serialOf(b) - serialOf(a));

  async function removeFiles(names: string[]) {
    for (const name of names) await files.remove(name);
  }

  async function removeOlderThan(name: string) {
    const names = await filesOf(keyOf(name));
    await removeFiles(names.filter((other) => serialOf(other) < serialOf(name)));
  }

  /** The file gets its name only once it is whole. The older ones go once it is on the disk. */
  async function addFile(key: string, value: string, newest?: string) {
    const name = `${key}_${serialOf(newest) + 1}`;
    await files.write(TEMP_FILE, value);
    await files.rename(TEMP_FILE, name);
    const onDisk = async () => {
      if ((await filesOf(key)).includes(name)) await removeOlderThan(name);
    };
    setTimeout(() => onDisk().catch(ignore), ON_DISK_AFTER_MS);
    return name;
  }

  /** Version 1 kept no file of a small value. */
  async function ensureFile(key: string, value: string) {
    if (serialOf((await filesOf(key))[0]) === 0) await addFile(key, value);
  }

  /** The first whole one of these files. With none, the last as it is, so that the damage shows. */
  async function readFirstWhole([first, ...others]: string[]): Promise<string | null> {
    if (first === undefined) return null;
    const text = await files.read(first);
    if (!isWhole(text)) return (await readFirstWhole(others)) ?? text;
    // The app may have been closed before their time came.
    await removeOlderThan(first).catch(ignore);
    return text;
  }

  return {
    async get(key) {
      const value = await inline.get(key).catch(ignore);
      if (typeof value === 'string' && !value.startsWith(POINTER)) {
        await ensureFile(key, value).catch(ignore);
        return value;
      }
      const names = await filesOf(key);
      const pointedAt = names.findIndex((name) => POINTER + name === value);
      const text = await readFirstWhole(names.slice(Math.max(pointedAt, 0)));
      if (text === null && value !== null) throw new Error(`${key} cannot be read`);
      return text;
    },

    async set(key, value) {
      const older = await filesOf(key);
      const name = await addFile(key, value, older[0]);
      const large = isLargerThan(value, MAX_INLINE_BYTES);
      const entry = large ? POINTER + name : value;
      try {
        await inline.set(key, entry);
      } catch (error) {
        // A refused save must not turn up later, but a key that did change needs its file.
        if ((await inline.get(key).catch(ignore)) !== entry) await files.remove(name);
        throw error;
      }
      // The database has a small value safe already. A large one falls back on the oldest file,
      // which is on the disk, until the next oldest is there too and takes its place.
      await removeFiles(large ? older.slice(0, -2) : older).catch(ignore);
    },

    async remove(key) {
      // Files first, or one that is left would bring the value back.
      await removeFiles(await filesOf(key));
      await inline.remove(key);
    },

    keys: async () => [...new Set([...(await inline.keys()), ...(await namedFiles()).map(keyOf)])],
  };
}
