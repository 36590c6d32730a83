import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Action } from '#/application/actions';
import type { FieldErrors } from '#/application/fieldErrors';
import { formatFieldError } from '#/i18n/format';
import type { SaveFailure } from '#/services/storage/store';
import { formatFailure, useDispatch } from './useDispatch';
import { useLeaveGuard } from './useLeaveGuard';
import { usePrompt } from './useOverlays';

export interface FieldState {
  error?: string;
  /** The field takes focus each time that this becomes a new object. */
  focusSignal?: object;
}

export type FieldLookup = (key: string) => FieldState;

const ALL_CLEAR: FieldLookup = () => ({});

function lookUp(
  t: TFunction,
  fieldErrors: FieldErrors,
  failure: SaveFailure | undefined,
): FieldLookup {
  return (key) => {
    const fieldError = fieldErrors.get(key);
    const [firstRefused] = failure?.kind === 'invalid' ? failure.fieldErrors.keys() : [];
    return {
      error: fieldError && formatFieldError(t, fieldError),
      focusSignal: key === firstRefused ? failure : undefined,
    };
  };
}

interface Options {
  changed: boolean;
  /** The problems of what is typed now. They show once Save has been refused, or always if `eager`. */
  fieldErrors: FieldErrors;
  eager?: boolean;
}

/** What every form shares: its errors, saving once, and asking before work or rewards are lost. */
export function useForm({ changed, fieldErrors, eager }: Options) {
  const { t } = useTranslation();
  const [failure, setFailure] = useState<SaveFailure>();
  const dispatch = useDispatch(setFailure);
  const leave = useLeaveGuard(changed);
  const prompt = usePrompt();

  const refused = failure?.kind === 'invalid';

  const field =
    (refused || eager) && fieldErrors.size > 0 ? lookUp(t, fieldErrors, failure) : ALL_CLEAR;

  function submit(action: Action, goOn: () => void, relocks = 0) {
    const save = () => dispatch(action, () => leave(goOn));
    if (relocks === 0 || fieldErrors.size > 0) return save();
    prompt({
      title: t('relock.title'),
      lines: [t('relock.body', { count: relocks })],
      choices: [{ label: t('relock.confirm'), kind: 'danger', onPress: save }],
    });
  }

  const mended = refused && fieldErrors.size === 0;
  return { field, submit, error: failure && !mended ? formatFailure(t, failure) : undefined };
}
