import {
  appliesWithoutWrite,
  isUndoable,
  removesChildren,
  type Action,
  type ActionError,
} from '#/application/actions';
import {
  isCurrentVersion,
  readDocument,
  readSettings,
  writeDocument,
  type LoadError,
} from '#/application/formats/document';
import { isLargerThan } from '#/application/formats/size';
import { MAX_FILE_BYTES } from '#/application/ranges';
import { EMPTY_STATE, type State } from '#/application/records';
import { reduce } from '#/application/reducer';
import { fail, ok, type Result } from '#/application/result';
import { isChildViewing } from '#/application/rules/gate';
import { createChildViewNote } from './childViewNote';
import type { KeyValueStore } from './keyValueStore';
import { writeOverOldCopies } from './oldCopies';

export const DOCUMENT_KEY = 'study-rewards';

export interface Snapshot extends State {
  /** Set while the stored value cannot be used; the records are empty then. */
  loadError?: LoadError;
  /** The stored text that cannot be used, where it could be read at all. */
  unreadableText?: string;
}

type WriteFailure = 'tooLarge' | 'browserFull' | 'writeFailed';
export type SaveFailure =
  | ActionError
  | { kind: WriteFailure | 'unreadable' | 'readableAgain' | 'readFailed' | 'cannotUndo' };
type SaveResult = Result<State, SaveFailure>;

function toSnapshot(text: string): Snapshot {
  const document = readDocument(text);
  if (document.ok) return document.value;
  const settings = readSettings(text);
  return { ...EMPTY_STATE, settings, loadError: document.error, unreadableText: text };
}

/**
 * Holds the state, runs actions in order, and shows a change of records only once it is stored.
 * `removeCopies` must delete whatever else on the phone may hold a child who has been removed.
 */
export function createStore(
  storage: KeyValueStore,
  newId: () => string,
  removeCopies?: (before: Snapshot, action: Action) => Promise<void>,
) {
  let snapshot: Snapshot = EMPTY_STATE;
  /** The stored text behind the snapshot. Undefined until a read succeeds. */
  let storedText: string | null | undefined;
  let hasUnwrittenChanges = false;
  /** What Undo goes back to, until the parent saves another record. */
  let undoTarget: Snapshot | undefined;
  let queue: Promise<unknown> = Promise.resolve();
  const childViewNote = createChildViewNote(storage);
  const listeners = new Set<() => void>();

  const isReadable = () => storedText !== undefined && !snapshot.loadError;

  function publish(next: Snapshot) {
    snapshot = next;
    listeners.forEach((listener) => listener());
    return ok(next);
  }

  function enqueue<Value>(task: () => Value | Promise<Value>): Promise<Value> {
    const result = queue.then(task);
    queue = result.catch(() => undefined);
    return result;
  }

  /** Whether storage answered. If it did not, whatever is shown stays. */
  async function read(): Promise<boolean> {
    const text = await storage.get(DOCUMENT_KEY).catch(() => undefined);
    // On iOS the read after a failed one gives null, which is no fresh install.
    if (text === undefined || (text === null && snapshot.loadError?.cause === 'unreadable')) {
      if (storedText === undefined) publish({ ...snapshot, loadError: { cause: 'unreadable' } });
      return false;
    }
    if (text === storedText) return true;
    const stored = text === null ? EMPTY_STATE : toSnapshot(text);
    const noted = text !== null && storedText === undefined ? await childViewNote.read() : {};
    storedText = text;
    // A migration goes by the phone's time zone, so it must be stored before the phone moves.
    hasUnwrittenChanges = text !== null && !isCurrentVersion(text);
    undoTarget = undefined;
    publish({ ...stored, settings: { ...stored.settings, ...noted } });
    return true;
  }

  async function write(next: Snapshot): Promise<WriteFailure | undefined> {
    const text = next.unreadableText ?? writeDocument(next);
    if (isLargerThan(text, MAX_FILE_BYTES)) return 'tooLarge';
    try {
      await storage.set(DOCUMENT_KEY, text);
    } catch (error) {
      const overQuota = error instanceof Error && error.name === 'QuotaExceededError';
      return overQuota ? 'browserFull' : 'writeFailed';
    }
    storedText = text;
    hasUnwrittenChanges = false;
    await childViewNote.remove();
    return undefined;
  }

  /** A change must build on what another tab stored, or on a value that can be read by now. */
  const refresh = async () => (isReadable() && !storage.watch) || read();

  const flush = () =>
    enqueue(async () => {
      const refreshed = hasUnwrittenChanges && (await refresh());
      if (refreshed && hasUnwrittenChanges && isReadable()) await write(snapshot);
    });

  async function save(action: Action): Promise<SaveResult> {
    const wasUnreadable = snapshot.loadError !== undefined;
    const refreshed = await refresh();
    const before = snapshot;
    const context = { now: new Date(), newId, random: Math.random };
    const outcome = reduce(before, action, context);

    // The notice of unreadable records must be readable in the parent's own language.
    const forNotice = before.loadError && action.type === 'language/choose';
    if (outcome.ok && (forNotice || appliesWithoutWrite(action, before))) {
      hasUnwrittenChanges ||= outcome.value !== before;
      if (action.type === 'childView/answer' && refreshed && isReadable())
        await write(outcome.value);
      if (action.type === 'childView/open') await childViewNote.write(outcome.value.settings);
      return outcome;
    }

    // A restore or a fresh start is the one write over an unreadable value.
    const replaces = action.type === 'records/replace';
    if (before.loadError && !replaces) return fail({ kind: 'unreadable' });
    if (replaces && wasUnreadable && !before.loadError) return fail({ kind: 'readableAgain' });
    if (!outcome.ok || outcome.value === before) return outcome;
    if (!refreshed && !before.loadError) return fail({ kind: 'readFailed' });

    const next = { records: outcome.value.records, settings: outcome.value.settings };
    let failure = await write(next);
    if (failure === 'browserFull' && replaces)
      failure = await writeOverOldCopies(storage, () => write(next)).catch(() => failure);
    if (failure) return fail({ kind: failure });
    if (removesChildren(action)) await removeCopies?.(before, action).catch(() => undefined);

    if (action.type === 'childView/celebrate') {
      // Confetti does not end Undo, and does not play again after it.
      const celebrated = undoTarget && reduce(undoTarget, action, context);
      if (celebrated?.ok) undoTarget = celebrated.value;
    } else if (replaces || next.records !== before.records) {
      undoTarget = isUndoable(action) && refreshed ? before : undefined;
    }
    return ok(next);
  }

  /** Puts back the records, or the unreadable text, exactly. It is no addition, so no limit applies. */
  async function undo(): Promise<SaveResult> {
    if (!(await refresh())) return fail({ kind: 'readFailed' });
    if (!undoTarget) return fail({ kind: 'cannotUndo' });
    if (isChildViewing(snapshot)) return fail({ kind: 'childViewing' });
    const { lastBackupAt } = undoTarget.settings;
    const next = { ...undoTarget, settings: { ...snapshot.settings, lastBackupAt } };
    const failure = await write(next);
    if (failure) return fail({ kind: failure });
    undoTarget = undefined;
    return publish(next);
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
    /** `onSaved` runs in the tick that shows the change, so that React draws both at once. */
    dispatch: (action: Action, onSaved?: () => void) =>
      enqueue(async () => {
        const result = await save(action);
        if (result.ok && result.value !== snapshot) publish(result.value);
        if (result.ok) onSaved?.();
        return result;
      }),
    canUndo: () => undoTarget !== undefined,
    undo: () => enqueue(undo),
    /** Stores a migration, and the settings that were applied without a write, if there are any. */
    flush,
    /** Runs a task after all that was asked for before it. Any other use of storage goes here too. */
    enqueue,
  };
}

export type Store = ReturnType<typeof createStore>;
