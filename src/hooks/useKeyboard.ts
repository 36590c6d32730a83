import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

// Android reports the keyboard only after it has moved.
const PHASE = Platform.OS === 'ios' ? 'Will' : 'Did';

/** The height of the on-screen keyboard, or 0 while it is closed. */
export function useKeyboardHeight(): number {
  const [height, setHeight] = useState(
    () => (Keyboard.isVisible() && Keyboard.metrics()?.height) || 0,
  );
  useEffect(() => {
    const shown = Keyboard.addListener(`keyboard${PHASE}Show`, (event) =>
      setHeight(event.endCoordinates.height),
    );
    const hidden = Keyboard.addListener(`keyboard${PHASE}Hide`, () => setHeight(0));
    return () => {
      shown.remove();
      hidden.remove();
    };
  }, []);
  return height;
}

export const useKeyboardOpen = () => useKeyboardHeight() > 0;
