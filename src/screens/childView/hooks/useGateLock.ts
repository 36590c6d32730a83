import { useEffect, useState } from 'react';
import { lockSecondsLeft } from '#/application/rules/gate';
import { useServices } from '#/hooks/useServices';
import { useStore } from '#/hooks/useStore';

const TICK_MS = 250;

/** Counts down the seconds until the question unlocks, and then unlocks it. */
export function useGateLock(): number {
  const { store } = useServices();
  const lockUntil = useStore(({ settings }) => settings.childViewLockUntil);
  const [seconds, setSeconds] = useState(0);

  useEffect(() => {
    if (!lockUntil) return;
    const startedAt = Date.now();
    const origin = performance.now();
    const tick = () => {
      const elapsed = performance.now() - origin;
      const left = lockSecondsLeft(lockUntil, { startedAt, elapsed, now: Date.now() });
      setSeconds(left);
      if (left === 0) void store.dispatch({ type: 'childView/unlock' });
    };
    const timer = setInterval(tick, TICK_MS);
    tick();
    return () => clearInterval(timer);
  }, [lockUntil, store]);

  return lockUntil ? seconds : 0;
}
