import { readSettings } from '#/application/formats/document';
import type { Settings } from '#/application/records';
import type { KeyValueStore } from './keyValueStore';

const KEY = 'study-rewards-child-view';

const ignore = () => undefined;

/**
 * A note that Child View is open, kept only until the document says so too. It is stored before the
 * view shows, so that closing the app is no way out, and costs far less than the whole document.
 */
export function createChildViewNote(storage: KeyValueStore) {
  let exists = false;
  return {
    async write({ childViewChildId, childViewQuestion }: Settings) {
      exists = true;
      await storage
        .set(KEY, JSON.stringify({ settings: { childViewChildId, childViewQuestion } }))
        .catch(ignore);
    },

    /** The settings that the note adds to the document's, if the last run left one. */
    async read(): Promise<Partial<Settings>> {
      const text = await storage.get(KEY).catch(ignore);
      if (!text) return {};
      exists = true;
      const { childViewChildId, childViewQuestion } = readSettings(text);
      return { childViewChildId, childViewQuestion };
    },

    async remove() {
      if (exists) await storage.remove(KEY).then(() => (exists = false), ignore);
    },
  };
}
