import { useRef } from 'react';

/** Runs a task unless the previous one is still running. */
export function useSingleFlight() {
  const running = useRef(false);
  return async <Value>(task: () => Promise<Value>): Promise<Value | undefined> => {
    if (running.current) return undefined;
    running.current = true;
    return task().finally(() => {
      running.current = false;
    });
  };
}
