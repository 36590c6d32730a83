import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Action } from '../application/actions';
import type { Problems } from '../application/problems';
import { sayProblem } from '../i18n/phrases';
import type { SaveFailure } from '../services/storage/store';
import { sayFailure, useDispatch } from './useDispatch';
import { useLeaveGuard } from './useLeaveGuard';
import { usePrompt } from './useOverlays';

export interface FieldState {
  error?: string;
  /** The field takes focus each time that this becomes a new object. */
  focusSignal?: object;
}

export type FieldLookup = (key: string) => FieldState;

interface Options {
  changed: boolean;
  /** The problems of what is typed now. They show once Save has been refused, or always if `eager`. */
  problems: Problems;
  eager?: boolean;
}

/** What every form shares: its errors, saving once, and asking before work or rewards are lost. */
export function useForm({ changed, problems, eager }: Options) {
  const { t } = useTranslation();
  const [failure, setFailure] = useState<SaveFailure>();
  const dispatch = useDispatch(setFailure);
  const leave = useLeaveGuard(changed);
  const prompt = usePrompt();

  const refused = failure?.kind === 'invalid';
  const [firstRefused] = refused ? failure.problems.keys() : [];

  const field: FieldLookup = (key) => {
    const problem = refused || eager ? problems.get(key) : undefined;
    return {
      error: problem && sayProblem(t, problem),
      focusSignal: key === firstRefused ? failure : undefined,
    };
  };

  function submit(action: Action, goOn: () => void, relocks = 0) {
    const save = () => dispatch(action, () => leave(goOn));
    if (relocks === 0 || problems.size > 0) return save();
    prompt({
      title: t('relock.title'),
      lines: [t('relock.body', { count: relocks })],
      choices: [{ label: t('relock.confirm'), kind: 'danger', onPress: save }],
    });
  }

  const mended = refused && problems.size === 0;
  return { field, submit, error: failure && !mended ? sayFailure(t, failure) : undefined };
}
