import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

// Android reports the keyboard only after it has moved.
const PHASE = Platform.OS === 'ios' ? 'Will' : 'Did';

export function useKeyboardOpen(): boolean {
  const [open, setOpen] = useState(() => Keyboard.isVisible());
  useEffect(() => {
    const shown = Keyboard.addListener(`keyboard${PHASE}Show`, () => setOpen(true));
    const hidden = Keyboard.addListener(`keyboard${PHASE}Hide`, () => setOpen(false));
    return () => {
      shown.remove();
      hidden.remove();
    };
  }, []);
  return open;
}
