import { createContext, use, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { planAt, premiumTimeLeft, type Plan } from '#/application/rules/plan';
import { useServices } from './useServices';

/** Timers do not follow a changed clock, so the plan is looked at again at least this often. */
const LONGEST_WAIT_MS = 60_000;

const AFTER_LAUNCH_MS = 1000;

export const PlanContext = createContext<Plan>('free');

export const usePlan = () => use(PlanContext);

/** Keeps the plan current: it checks at launch, on return to the foreground, and when trust runs out. */
export function useLivePlan(): Plan {
  const { store, subscription } = useServices();
  const [plan, setPlan] = useState(() => planAt(store.getSnapshot().settings, Date.now()));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const check = () => void subscription.check();

    function review() {
      clearTimeout(timer);
      const { settings } = store.getSnapshot();
      const now = Date.now();
      setPlan(planAt(settings, now));
      const timeLeft = premiumTimeLeft(settings, now);
      if (settings.isPremium)
        timer = setTimeout(renew, Math.min((timeLeft ?? Infinity) + 1, LONGEST_WAIT_MS));
    }

    function renew() {
      review();
      if (planAt(store.getSnapshot().settings, Date.now()) === 'free') check();
    }

    review();
    // A member's check rewrites the whole document, so it waits unless their plan hangs on it.
    const trusted = planAt(store.getSnapshot().settings, Date.now()) === 'premium';
    const launchCheck = setTimeout(check, trusted ? AFTER_LAUNCH_MS : 0);
    const unsubscribe = store.subscribe(review);
    const foreground = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      review();
      check();
    });
    return () => {
      clearTimeout(timer);
      clearTimeout(launchCheck);
      unsubscribe();
      foreground.remove();
    };
  }, [store, subscription]);

  return plan;
}
