import type { Action, ActionError } from '#/application/actions';
import { readDocument, writeDocument } from '#/application/formats/document';
import { isLargerThan } from '#/application/formats/envelope';
import type { LoadError } from '#/application/formats/loadError';
import { MAX_FILE_BYTES } from '#/application/ranges';
import { EMPTY_STATE, type State } from '#/application/records';
import { reduce } from '#/application/reducer';
import { fail, ok, type Result } from '#/application/result';
import type { KeyValueStore } from './keyValueStore';

export const DOCUMENT_KEY = 'study-rewards';

export interface Snapshot extends State {
  loaded: boolean;
  /** Set while the stored value cannot be used; the records are empty then. */
  loadError?: LoadError;
}

export type SaveFailure = ActionError | { kind: 'unreadable' | 'tooLarge' | 'writeFailed' };
type SaveResult = Result<State, SaveFailure>;

/** Holds the state, and shows a change only once storage has taken it. */
export function createStore(storage: KeyValueStore, newId: () => string) {
  let snapshot: Snapshot = { ...EMPTY_STATE, loaded: false };
  /** The stored text behind the snapshot. */
  let storedText: string | null = null;
  let queue: Promise<unknown> = Promise.resolve();
  const listeners = new Set<() => void>();

  function publish({ records, settings }: State, loadError?: LoadError) {
    snapshot = { records, settings, loaded: true, loadError };
    listeners.forEach((listener) => listener());
  }

  function enqueue<Value>(task: () => Promise<Value>): Promise<Value> {
    const result = queue.then(task);
    queue = result.catch(() => undefined);
    return result;
  }

  async function read() {
    const text = await storage.get(DOCUMENT_KEY).catch(() => undefined);
    // On iOS the read after a failed one gives null, which is no fresh install.
    if (text === undefined || (text === null && snapshot.loadError?.cause === 'unreadable')) {
      return publish(EMPTY_STATE, { cause: 'unreadable' });
    }
    if (text === storedText && snapshot.loaded && !snapshot.loadError) return;
    storedText = text;
    const document = text === null ? ok(EMPTY_STATE) : readDocument(text);
    return document.ok ? publish(document.value) : publish(EMPTY_STATE, document.error);
  }

  async function save(action: Action, overwriteUnreadable: boolean): Promise<SaveResult> {
    const wasUnreadable = snapshot.loadError !== undefined;
    // The action must build on what another tab stored, or on a value that can be read by now.
    if (!snapshot.loaded || storage.watch || wasUnreadable) await read();
    if (snapshot.loadError && !overwriteUnreadable) return fail({ kind: 'unreadable' });

    const outcome = reduce(snapshot, action, { now: new Date(), newId });
    if (!outcome.ok || outcome.value === snapshot) return outcome;
    const text = writeDocument(outcome.value);
    if (isLargerThan(text, MAX_FILE_BYTES)) return fail({ kind: 'tooLarge' });

    try {
      if (overwriteUnreadable && (wasUnreadable || snapshot.loadError) && storedText !== null) {
        await storage.set(`${DOCUMENT_KEY}-unreadable-${Date.now()}`, storedText);
      }
      await storage.set(DOCUMENT_KEY, text);
    } catch {
      return fail({ kind: 'writeFailed' });
    }
    storedText = text;
    publish(outcome.value);
    return outcome;
  }

  const load = () => enqueue(read);
  storage.watch?.(load);

  return {
    load,
    getSnapshot: () => snapshot,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    dispatch: (action: Action) => enqueue(() => save(action, false)),
    /** For a restore or a fresh start that the parent confirmed: the one write over an unreadable value. */
    replaceRecords: (records: State['records']) =>
      enqueue(() => save({ type: 'records/replace', records }, true)),
  };
}

export type Store = ReturnType<typeof createStore>;
