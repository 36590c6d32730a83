import { useEffect, useState } from 'react';

/** Long enough for the screen to slide in before anything on it moves. */
const HOLD_MS = 400;

/** The value that the screen was mounted with, and then undefined. */
export function useDelayedClear(value: number | undefined) {
  const [held, setHeld] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setHeld(undefined), HOLD_MS);
    return () => clearTimeout(timer);
  }, []);
  return held;
}
