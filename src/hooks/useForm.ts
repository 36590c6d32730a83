import { usePreventRemove } from '@react-navigation/native';
import {
  useDeferredValue,
  useEffect,
  useRef,
  useState,
  type Dispatch,
  type SetStateAction,
} from 'react';
import type { Action } from '#/application/actions';
import type { FieldErrors } from '#/application/fieldErrors';
import type { UnsavedForms } from '#/application/formats/unsavedForms';
import { isChildViewing } from '#/application/rules/gate';
import { formatFieldError } from '#/i18n/format';
import type { SaveFailure } from '#/services/storage/store';
import { formatFailure, useDispatch, type AfterSave } from './useDispatch';
import { useT } from './useLanguage';
import { useOverlays } from './useOverlays';
import { useStackNavigation } from './useStackNavigation';
import { useServices } from './useStore';

/** A field takes focus each time that it gets a new one of these, and answers with its label. */
export interface FocusSignal {
  onAnswer?: (label: string) => void;
}

export interface FieldState {
  error?: string;
  focusSignal?: FocusSignal;
}

export type FieldLookup = (key: string) => FieldState;

interface FirstProblem {
  key: string;
  focusSignal: FocusSignal;
  label?: string;
}

/** Goes back from a screen whose record is gone, which no form may hold up. */
export const LEAVE_DELETED = { type: 'GO_BACK', payload: { deleted: true } };

const NO_ERRORS: FieldLookup = () => ({});

interface Options<Values> {
  setValues: Dispatch<SetStateAction<Values>>;
  /** Whether leaving would lose something, and so must ask first. */
  changed: boolean;
  /** The problems of what is typed now. They show once Save has been refused, or always if `eager`. */
  fieldErrors: FieldErrors;
  eager?: boolean;
}

/**
 * What every form shares: its errors, and asking before work is lost. While it is saving it takes
 * no edit, no Back and no second Save.
 */
export function useForm<Values>({ setValues, changed, fieldErrors, eager }: Options<Values>) {
  const t = useT();
  const navigation = useStackNavigation();
  const { prompt } = useOverlays();
  const dispatch = useDispatch();
  const [saving, setSaving] = useState(false);
  // Events can come between renders, so they go by this and not by `saving`.
  const phase = useRef<'editing' | 'saving' | 'saved'>('editing');
  const [failure, setFailure] = useState<SaveFailure>();
  const [first, setFirst] = useState<FirstProblem>();
  // The footer follows a render later, when the field has answered with its label.
  const reported = useDeferredValue(first);

  usePreventRemove(changed || saving, ({ data }) => {
    const leave = () => navigation.dispatch(data.action);
    if (phase.current === 'saved' || data.action.payload === LEAVE_DELETED.payload) return leave();
    if (phase.current !== 'editing') return;
    prompt({
      title: t('leave.title'),
      lines: [t('leave.body')],
      choices: [{ label: t('leave.discard'), kind: 'danger', onPress: leave }],
      dismissLabel: t('leave.keep'),
    });
  });

  function edit(change: (values: Values) => Values) {
    if (phase.current !== 'editing') return;
    setValues(change);
    setFailure(undefined);
  }

  function onFailure(failed: SaveFailure) {
    setFailure(failed);
    const [key] = failed.kind === 'invalid' ? failed.fieldErrors.keys() : [];
    if (key === undefined) return;
    const onAnswer = (label: string) => setFirst((problem) => problem && { ...problem, label });
    setFirst({ key, focusSignal: { onAnswer } });
  }

  /** `after.onSaved` must close the form. */
  async function submit(action: Action, after: AfterSave = {}) {
    if (phase.current !== 'editing') return;
    phase.current = 'saving';
    setSaving(true);
    setFailure(undefined);
    const onSaved = () => {
      phase.current = 'saved';
      after.onSaved?.();
    };
    await dispatch(action, { ...after, onSaved, onFailure });
    if (phase.current !== 'saving') return;
    phase.current = 'editing';
    setSaving(false);
  }

  const lookUp: FieldLookup = (key) => {
    const fieldError = fieldErrors.get(key);
    return {
      error: fieldError && formatFieldError(t, fieldError),
      focusSignal: first && key === first.key ? first.focusSignal : undefined,
    };
  };

  function formatError() {
    if (failure && failure.kind !== 'invalid') return formatFailure(t, failure);
    const reason = reported && lookUp(reported.key).error;
    return reason && reported.label ? t('common.checkField', { field: reported.label }) : reason;
  }

  const field = (first || eager) && fieldErrors.size > 0 ? lookUp : NO_ERRORS;
  return { edit, field, submit, saving, error: formatError() };
}

/** Keeps a form's draft for the next launch, in case the phone ends the app. Leaving the form drops it. */
export function useKeptForm<Name extends keyof UnsavedForms>(name: Name, form: UnsavedForms[Name]) {
  const { store, formKeeper } = useServices();
  useEffect(() => formKeeper.set(name, form), [formKeeper, name, form]);
  useEffect(
    () => () => {
      // Child View closes every form without a question, so the draft waits behind the gate.
      if (!isChildViewing(store.getSnapshot())) formKeeper.set(name, undefined);
    },
    [store, formKeeper, name],
  );
}

/** Saves, after asking if that would lock this many rewards again. */
export function useRelockQuestion() {
  const t = useT();
  const { prompt } = useOverlays();
  return (count: number | undefined, save: () => void) => {
    if (!count) return save();
    prompt({
      title: t('relock.title'),
      lines: [t('relock.body', { count })],
      choices: [{ label: t('relock.confirm'), kind: 'danger', onPress: save }],
    });
  };
}
