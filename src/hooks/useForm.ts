import type { TFunction } from 'i18next';
import { useState } from 'react';
import type { Action } from '../application/actions';
import type { Problems } from '../application/problems';
import { sayProblem } from '../i18n/phrases';
import type { SaveFailure } from '../services/storage/store';
import { sayFailure, useDispatch } from './useDispatch';
import { useLeaveGuard } from './useLeaveGuard';
import { usePrompt } from './useOverlays';
import { useWords } from './useWords';

export interface FieldState {
  error?: string;
  /** The field takes focus each time that this becomes a new object. */
  focusSignal?: object;
}

export type FieldLookup = (key: string) => FieldState;

const ALL_CLEAR: FieldLookup = () => ({});

function lookUp(t: TFunction, problems: Problems, failure: SaveFailure | undefined): FieldLookup {
  return (key) => {
    const problem = problems.get(key);
    const [firstRefused] = failure?.kind === 'invalid' ? failure.problems.keys() : [];
    return {
      error: problem && sayProblem(t, problem),
      focusSignal: key === firstRefused ? failure : undefined,
    };
  };
}

interface Options {
  changed: boolean;
  /** The problems of what is typed now. They show once Save has been refused, or always if `eager`. */
  problems: Problems;
  eager?: boolean;
}

/** What every form shares: its errors, saving once, and asking before work or rewards are lost. */
export function useForm({ changed, problems, eager }: Options) {
  const t = useWords();
  const [failure, setFailure] = useState<SaveFailure>();
  const dispatch = useDispatch(setFailure);
  const leave = useLeaveGuard(changed);
  const prompt = usePrompt();

  const refused = failure?.kind === 'invalid';

  const field = (refused || eager) && problems.size > 0 ? lookUp(t, problems, failure) : ALL_CLEAR;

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
