import { createContext, type ReactNode } from 'react';
import { useRequiredContext } from './useServices';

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

export interface ToastMessage {
  text: string;
  tone?: 'error';
  /** A button, such as Undo. Pressing it also dismisses the toast. */
  action?: { label: string; onPress: () => void };
  durationMs?: number;
}

export interface OverlayControls {
  showPrompt: (prompt: Prompt) => void;
  showToast: (toast: ToastMessage) => () => void;
}

export const OverlayControlsContext = createContext<OverlayControls | undefined>(undefined);
export const CurrentToastContext = createContext<ToastMessage | undefined>(undefined);

/** Asks a question in a bottom sheet. */
export const usePrompt = () => useRequiredContext(OverlayControlsContext).showPrompt;

/** Shows a toast with a button. The function that it returns dismisses that toast and no other. */
export const useShowActionToast = () => useRequiredContext(OverlayControlsContext).showToast;

export function useShowToast() {
  const { showToast } = useRequiredContext(OverlayControlsContext);
  return (text: string, tone?: 'error'): void => void showToast({ text, tone });
}
