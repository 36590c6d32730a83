import { createContext, type ReactNode } from 'react';
import { useRequiredContext } from './useStore';

export interface Choice {
  label: string;
  onPress: () => void;
  /** Makes the choice a button. Without it, it is a list row with the parts below. */
  kind?: 'primary' | 'outline' | 'danger';
  /** Leaves the sheet open, as the question is not answered yet. */
  keepsOpen?: boolean;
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

export interface OverlayControls {
  /** Asks a question in a bottom sheet. */
  prompt: (prompt: Prompt) => void;
  showToast: (text: string, tone?: 'error') => void;
  /** Says what was just done, with Undo. `undone` is said once it has been taken back. */
  offerUndo: (text: string, undone: string) => void;
}

export const OverlayControlsContext = createContext<OverlayControls | undefined>(undefined);

export const useOverlays = () => useRequiredContext(OverlayControlsContext);
