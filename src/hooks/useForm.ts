import { useDeferredValue, useState } from 'react';
import type { Action } from '#/application/actions';
import type { FieldErrors } from '#/application/fieldErrors';
import { formatFieldError } from '#/i18n/format';
import type { SaveFailure } from '#/services/storage/store';
import { formatFailure, useDispatch } from './useDispatch';
import { useT } from './useLanguage';
import { useLeaveGuard } from './useLeaveGuard';
import { usePrompt } from './useOverlays';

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

const NO_ERRORS: FieldLookup = () => ({});

interface Options {
  /** What the form holds now, as plain data. Leaving asks first once it differs from the start. */
  values: unknown;
  /** The problems of what is typed now. They show once Save has been refused, or always if `eager`. */
  fieldErrors: FieldErrors;
  eager?: boolean;
}

/** What every form shares: its errors, saving once, and asking before work or rewards are lost. */
export function useForm({ values, fieldErrors, eager }: Options) {
  const t = useT();
  const [failure, setFailure] = useState<SaveFailure>();
  const [first, setFirst] = useState<FirstProblem>();
  // The footer follows a render later, when the field has answered with its label.
  const reported = useDeferredValue(first);
  const leave = useLeaveGuard(values);
  const prompt = usePrompt();

  const dispatch = useDispatch((failed) => {
    setFailure(failed);
    const [key] = failed.kind === 'invalid' ? failed.fieldErrors.keys() : [];
    if (key === undefined) return;
    const onAnswer = (label: string) => setFirst((problem) => problem && { ...problem, label });
    setFirst({ key, focusSignal: { onAnswer } });
  });

  const lookUp: FieldLookup = (key) => {
    const fieldError = fieldErrors.get(key);
    return {
      error: fieldError && formatFieldError(t, fieldError),
      focusSignal: first && key === first.key ? first.focusSignal : undefined,
    };
  };

  function submit(action: Action, onSaved: () => void, relocks = 0) {
    const save = () => dispatch(action, () => leave(onSaved));
    if (relocks === 0 || fieldErrors.size > 0) return save();
    prompt({
      title: t('relock.title'),
      lines: [t('relock.body', { count: relocks })],
      choices: [{ label: t('relock.confirm'), kind: 'danger', onPress: save }],
    });
  }

  function formatError() {
    if (failure && failure.kind !== 'invalid') return formatFailure(t, failure);
    const reason = reported && lookUp(reported.key).error;
    return reason && reported.label ? t('common.checkField', { field: reported.label }) : reason;
  }

  const field = (first || eager) && fieldErrors.size > 0 ? lookUp : NO_ERRORS;
  return { field, submit, error: formatError() };
}
