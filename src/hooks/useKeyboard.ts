import { useSyncExternalStore } from 'react';
import { Keyboard, Platform } from 'react-native';

// Android reports the keyboard only after it has moved.
const PHASE = Platform.OS === 'ios' ? 'Will' : 'Did';

// One height for the whole app, so a screen that mounts while the keyboard moves has missed nothing.
let height = 0;
const listeners = new Set<() => void>();

function setHeight(next: number) {
  height = next;
  listeners.forEach((listener) => listener());
}

Keyboard.addListener(`keyboard${PHASE}Show`, (event) => setHeight(event.endCoordinates.height));
Keyboard.addListener(`keyboard${PHASE}Hide`, () => setHeight(0));

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** The height of the on-screen keyboard, or 0 while it is closed. */
export const useKeyboardHeight = () => useSyncExternalStore(subscribe, () => height);

export const useKeyboardOpen = () => useKeyboardHeight() > 0;
