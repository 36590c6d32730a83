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

/** Writes in the room that the copies take. They are put back if that fails too. */
export async function writeOverOldCopies<Failure>(
  storage: KeyValueStore,
  write: () => Promise<Failure | undefined>,
) {
  const copies = new Map<string, string | null>();
  for (const key of await findKeys(storage)) copies.set(key, await storage.get(key));
  await removeOldCopies(storage);
  const failure = await write();
  if (failure) for (const [key, text] of copies) await storage.set(key, text ?? '');
  return failure;
}
