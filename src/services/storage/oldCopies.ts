import type { KeyValueStore } from './keyValueStore';

/** Version 1 copied a document that it could not open to such a key. It may be the only copy. */
const PREFIX = 'study-rewards-unreadable-';

const findKeys = async (storage: KeyValueStore) =>
  (await storage.keys()).filter((key) => key.startsWith(PREFIX)).sort();

/** The copies, one a line. Empty if there are none. */
export async function readOldCopies(storage: KeyValueStore): Promise<string> {
  const texts = [];
  for (const key of await findKeys(storage)) texts.push(await storage.get(key));
  return texts.join('\n');
}

export async function removeOldCopies(storage: KeyValueStore) {
  for (const key of await findKeys(storage)) await storage.remove(key);
}
