import { useSyncExternalStore } from 'react';
import { Keyboard, Platform } from 'react-native';

// Android reports the keyboard only after it has moved.
const PHASE = Platform.OS === 'ios' ? 'Will' : 'Did';

// One state for the whole app, so a screen that mounts while the keyboard moves has missed nothing.
let open = false;
const listeners = new Set<() => void>();

function setOpen(next: boolean) {
  open = next;
  listeners.forEach((listener) => listener());
}

Keyboard.addListener(`keyboard${PHASE}Show`, () => setOpen(true));
Keyboard.addListener(`keyboard${PHASE}Hide`, () => setOpen(false));

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const useKeyboardOpen = () => useSyncExternalStore(subscribe, () => open);
