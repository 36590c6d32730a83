import { createContext } from 'react';
import type { NativeMethods } from 'react-native';
import { useRequiredContext } from './useRequiredContext';

export interface ScrollAreaControls {
  getOffset: () => number;
  /** Jumps, with no animation. */
  scrollTo: (offset: number) => void;
  /** The edges of the visible part, in window coordinates. */
  measureViewport: () => Promise<{ top: number; bottom: number }>;
  /** Scrolls a view into sight, and again whenever the area shrinks, until it is released. */
  keepInView: (view: NativeMethods) => () => void;
  /** Scrolls just enough to show the kept view, after it has grown. */
  reveal: () => void;
}

export const ScrollAreaContext = createContext<ScrollAreaControls | undefined>(undefined);

/** The scrolling body of the screen or sheet that this component is in. */
export const useScrollArea = () => useRequiredContext(ScrollAreaContext);
