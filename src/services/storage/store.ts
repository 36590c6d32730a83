import {
  appliesWithoutWrite,
  isUndoable,
  removesChildren,
  type Action,
  type ActionError,
} from '#/application/actions';
import { readDocument, writeDocument } from '#/application/formats/document';
import type { LoadError } from '#/application/formats/envelope';
import { isLargerThan } from '#/application/formats/size';
import { MAX_FILE_BYTES } from '#/application/ranges';
import { EMPTY_STATE, type State } from '#/application/records';
import { reduce } from '#/application/reducer';
import { fail, ok, type Result } from '#/application/result';
import type { KeyValueStore } from './keyValueStore';
import { readOldCopies, removeOldCopies } from './oldCopies';

export const DOCUMENT_KEY = 'study-rewards';

export interface Snapshot extends State {
  /** Set while the stored value cannot be used; the records are empty then. */
  loadError?: LoadError;
  /** The stored text that cannot be used, where it could be read at all. */
  unreadableText?: string;
}

export type SaveFailure =
  | ActionError
  | {
      kind:
        'unreadable' | 'readableAgain' | 'readFailed' | 'tooLarge' | 'writeFailed' | 'cannotUndo';
    };
type SaveResult = Result<State, SaveFailure>;

/** Holds the state, and shows a change only once storage has taken it. */
export function createStore(storage: KeyValueStore, newId: () => string) {
  let snapshot: Snapshot = EMPTY_STATE;
  /** The stored text behind the snapshot. Undefined until a read succeeds. */
  let storedText: string | null | undefined;
  /** What Undo goes back to, until records next change. */
  let undoTarget: Snapshot | undefined;
  let queue: Promise<unknown> = Promise.resolve();
  const listeners = new Set<() => void>();

  const isReadable = () => storedText !== undefined && !snapshot.loadError;

  function publish(next: Snapshot) {
    if (next.records !== snapshot.records) undoTarget = undefined;
    snapshot = next;
    listeners.forEach((listener) => listener());
    return ok(next);
  }

  function enqueue<Value>(task: () => Promise<Value>): Promise<Value> {
    const result = queue.then(task);
    queue = result.catch(() => undefined);
    return result;
  }

  /** Whether storage answered. If it did not, records that are already shown stay. */
  async function read(): Promise<boolean> {
    const text = await storage.get(DOCUMENT_KEY).catch(() => undefined);
    // On iOS the read after a failed one gives null, which is no fresh install.
    if (text === undefined || (text === null && snapshot.loadError?.cause === 'unreadable')) {
      if (!isReadable()) publish({ ...snapshot, loadError: { cause: 'unreadable' } });
      return false;
    }
    if (text === storedText && isReadable()) return true;
    storedText = text;
    publish(text === null ? EMPTY_STATE : toSnapshot(text));
    return true;
  }

  async function write(next: Snapshot): Promise<SaveResult> {
    const text = next.unreadableText ?? writeDocument(next);
    if (isLargerThan(text, MAX_FILE_BYTES)) return fail({ kind: 'tooLarge' });
    try {
      await storage.set(DOCUMENT_KEY, text);
    } catch {
      return fail({ kind: 'writeFailed' });
    }
    storedText = text;
    return publish(next);
  }

  /** A change must build on what another tab stored, or on a value that can be read by now. */
  const refresh = async () => (isReadable() && !storage.watch) || read();

  async function save(action: Action): Promise<SaveResult> {
    const wasUnreadable = snapshot.loadError !== undefined;
    const refreshed = await refresh();
    const before = snapshot;
    // A restore or a fresh start is the one write over an unreadable value.
    const replaces = action.type === 'records/replace';
    if (before.loadError && !replaces) return fail({ kind: 'unreadable' });
    if (replaces && wasUnreadable && !before.loadError) return fail({ kind: 'readableAgain' });

    const outcome = reduce(before, action, { now: new Date(), newId, random: Math.random });
    if (!outcome.ok || outcome.value === before) return outcome;
    const next = { records: outcome.value.records, settings: outcome.value.settings };
    const notSaved = (failure: SaveFailure) =>
      appliesWithoutWrite(action) ? publish(next) : fail(failure);
    if (!refreshed && !before.loadError) return notSaved({ kind: 'readFailed' });

    // They go first, as the write may need their room.
    if (removesChildren(action)) await removeOldCopies(storage).catch(() => undefined);
    const undoable = isUndoable(action) && storedText !== undefined;
    const written = await write(next);
    if (!written.ok) return notSaved(written.error);
    if (undoable) undoTarget = before;
    return written;
  }

  /** Puts back the records, or the unreadable text, exactly. It is no addition, so no limit applies. */
  async function undo(): Promise<SaveResult> {
    if (!(await refresh())) return fail({ kind: 'readFailed' });
    if (!undoTarget) return fail({ kind: 'cannotUndo' });
    return write({ ...undoTarget, settings: snapshot.settings });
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
    dispatch: (action: Action) => enqueue(() => save(action)),
    canUndo: () => undoTarget !== undefined,
    undo: () => enqueue(undo),
    readOldCopies: () => enqueue(() => readOldCopies(storage)).catch(() => ''),
  };
}

function toSnapshot(text: string): Snapshot {
  const document = readDocument(text);
  return document.ok
    ? document.value
    : { ...EMPTY_STATE, loadError: document.error, unreadableText: text };
}

export type Store = ReturnType<typeof createStore>;
