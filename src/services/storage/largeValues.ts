import { isLargerThan } from '#/application/formats/envelope';
import type { KeyValueStore } from './keyValueStore';

export interface PrivateFiles {
  list: () => Promise<string[]>;
  read: (name: string) => Promise<string>;
  write: (name: string, text: string) => Promise<void>;
  remove: (name: string) => Promise<void>;
}

const MAX_INLINE_BYTES = 1.5 * 1024 * 1024;
const POINTER = 'file:';

/**
 * Android's AsyncStorage accepts a value over about 2 MB and then cannot read it back. So a large
 * value goes to a new file, and the key is pointed at that file only once it is whole.
 */
export function withLargeValues(
  inline: KeyValueStore,
  files: PrivateFiles,
  newId: () => string,
): KeyValueStore {
  const prefixOf = (key: string) => `${key}_`;

  async function removeOlderFiles(key: string, current?: string) {
    try {
      for (const name of await files.list()) {
        if (name.startsWith(prefixOf(key)) && name !== current) await files.remove(name);
      }
    } catch {
      // The value is already stored, and the next write clears what is left.
    }
  }

  return {
    async get(key) {
      const value = await inline.get(key);
      return value?.startsWith(POINTER) ? files.read(value.slice(POINTER.length)) : value;
    },
    async set(key, value) {
      const name = isLargerThan(value, MAX_INLINE_BYTES) ? prefixOf(key) + newId() : undefined;
      if (name) await files.write(name, value);
      await inline.set(key, name ? POINTER + name : value);
      await removeOlderFiles(key, name);
    },
    async remove(key) {
      await inline.remove(key);
      await removeOlderFiles(key);
    },
  };
}
