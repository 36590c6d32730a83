import { useEffect, useState } from 'react';
import { lockTimeLeft } from '#/application/rules/gate';
import { useServices } from '#/hooks/useServices';
import { useStore } from '#/hooks/useStore';

const TICK_MS = 250;

/** Seconds until the question unlocks. It counts elapsed time too, which no change of clock stretches. */
export function useGateLock(): number {
  const { store } = useServices();
  const childViewLockUntil = useStore(({ settings }) => settings.childViewLockUntil);
  const [seconds, setSeconds] = useState(0);

  useEffect(() => {
    if (!childViewLockUntil) return;
    const byClock = () => lockTimeLeft({ childViewLockUntil }, Date.now());
    const deadline = performance.now() + byClock();
    const timer = setInterval(tick, TICK_MS);

    function tick() {
      const left = Math.max(Math.min(byClock(), deadline - performance.now()), 0);
      setSeconds(Math.ceil(left / 1000));
      if (left > 0) return;
      clearInterval(timer);
      void store.dispatch({ type: 'childView/unlock' });
    }

    tick();
    return () => clearInterval(timer);
  }, [childViewLockUntil, store]);

  return childViewLockUntil ? seconds : 0;
}
