import { createContext, use, type ReactNode } from 'react';

interface Choice {
  label: string;
  onPress: () => void;
  /** Makes the choice a button. Without it, it is a list row with the parts below. */
  kind?: 'primary' | 'outline' | 'danger';
  selected?: boolean;
  detail?: string;
  leading?: ReactNode;
}

export interface Prompt {
  title: string;
  lines?: string[];
  choices: Choice[];
  /** The name of the button that closes the sheet, if not "Cancel". */
  dismissLabel?: string;
}

export const PromptContext = createContext<(prompt: Prompt) => void>(() => undefined);
export const ShowToastContext = createContext<(message: string, tone?: 'error') => void>(
  () => undefined,
);

/** Asks a question in a bottom sheet. */
export const usePrompt = () => use(PromptContext);

/** Shows a toast. */
export const useShowToast = () => use(ShowToastContext);
