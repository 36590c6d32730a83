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

// A file is named `<key>_<serial>`. Version 1 ended the name with an id, which counts as oldest.
const keyOf = (name: string) => name.slice(0, name.lastIndexOf('_'));
const serialOf = (name = '') => Number(name.slice(name.lastIndexOf('_') + 1)) || 0;

const ignore = () => undefined;

/**
 * Android's AsyncStorage empties itself after one failed open, and cannot read back a value over
 * about 2 MB. So every value is kept in a file too, and for a large one the key only points there.
 */
export function withFileCopy(inline: KeyValueStore, files: PrivateFiles): KeyValueStore {
  const wholeFiles = async () => (await files.list()).filter((name) => name !== TEMP_FILE);

  /** Oldest first. */
  const filesOf = async (key: string) =>
    (await wholeFiles())
      .filter((name) => keyOf(name) === key)
      .sort((a, b) => serialOf(a) - serialOf(b));

  async function removeFiles(names: string[]) {
    for (const name of names) await files.remove(name);
  }

  /** The file gets its name only once it is whole. */
  async function addFile(key: string, value: string, newest?: string) {
    const name = `${key}_${serialOf(newest) + 1}`;
    await files.write(TEMP_FILE, value);
    await files.rename(TEMP_FILE, name);
    return name;
  }

  /** Version 1 kept no file of a small value. */
  async function ensureFile(key: string, value: string) {
    if (serialOf((await filesOf(key)).at(-1)) === 0) await addFile(key, value);
  }

  return {
    async get(key) {
      const value = await inline.get(key);
      if (value === null) {
        const newest = (await filesOf(key)).at(-1);
        return newest ? files.read(newest) : null;
      }
      if (value.startsWith(POINTER)) return files.read(value.slice(POINTER.length));
      await ensureFile(key, value).catch(ignore);
      return value;
    },

    async set(key, value) {
      const older = await filesOf(key);
      const name = await addFile(key, value, older.at(-1));
      const entry = isLargerThan(value, MAX_INLINE_BYTES) ? POINTER + name : value;
      try {
        await inline.set(key, entry);
      } catch (error) {
        // A refused save must not turn up later, but a key that did change needs its file.
        if ((await inline.get(key)) !== entry) await files.remove(name);
        throw error;
      }
      // An older file is never read again, and the next write clears any that is left.
      await removeFiles(older).catch(ignore);
    },

    async remove(key) {
      await inline.remove(key);
      await removeFiles(await filesOf(key));
    },

    keys: async () => [...new Set([...(await inline.keys()), ...(await wholeFiles()).map(keyOf)])],
  };
}
