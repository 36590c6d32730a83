import {
  readUnsavedForms,
  withoutOutdatedForms,
  type UnsavedForms,
} from '#/application/formats/unsavedForms';
import type { KeyValueStore } from './keyValueStore';
import type { Store } from './store';

/** A key of its own, so that the write is small enough to finish as the app leaves the screen. */
export const UNSAVED_FORMS_KEY = 'study-rewards-unsaved-forms';

/** Follows what is typed in the long forms, and stores it when asked to. */
export function createFormKeeper(storage: KeyValueStore, store: Store) {
  let forms: UnsavedForms = {};
  let storedText: string | null = null;

  async function write() {
    const text = forms.marks || forms.editor ? JSON.stringify(forms) : null;
    if (text === storedText) return;
    await (text ? storage.set(UNSAVED_FORMS_KEY, text) : storage.remove(UNSAVED_FORMS_KEY));
    storedText = text;
  }

  async function read() {
    storedText = await storage.get(UNSAVED_FORMS_KEY);
    if (storedText) forms = readUnsavedForms(storedText);
  }

  // The parent never asked for these, so a failure is not theirs to hear of.
  const inTurn = (task: () => Promise<void>) => store.enqueue(task).catch(() => undefined);
  const updateStored = () => inTurn(async () => (storedText ? write() : undefined));

  /** Forgets the forms that no longer fit the records, and gives the others. */
  function prune(): UnsavedForms {
    const { records, loadError } = store.getSnapshot();
    if (loadError || !(forms.marks || forms.editor || storedText)) return {};
    forms = withoutOutdatedForms(forms, records);
    void updateStored();
    return forms;
  }

  return {
    load: () => inTurn(read),
    write: () => inTurn(write),
    prune,
    set<Name extends keyof UnsavedForms>(name: Name, form: UnsavedForms[Name]) {
      if (forms[name] && !form) void updateStored();
      forms = { ...forms, [name]: form };
    },
  };
}
