import { useEffect, useRef } from 'react';
import { hasRoom, planAt, type Limit } from '#/application/rules/plan';
import { usePlan } from './usePlan';
import { useServices } from './useServices';
import { useStackNavigation } from './useStackNavigation';

/** Opens the Premium screen for a limit, and carries on if the parent comes back subscribed. */
export function usePremiumOffer() {
  const navigation = useStackNavigation();
  const { store } = useServices();
  const waiting = useRef<() => void>(undefined);

  useEffect(
    () =>
      navigation.addListener('focus', () => {
        const carryOn = waiting.current;
        waiting.current = undefined;
        if (carryOn && planAt(store.getSnapshot().settings, Date.now()) === 'premium') carryOn();
      }),
    [navigation, store],
  );

  return (limit: Limit, carryOn: () => void) => {
    waiting.current = carryOn;
    navigation.navigate('Premium', { reason: limit });
  };
}

/** Runs an addition if the plan has room beside those in use, and otherwise offers Premium first. */
export function useWithinLimit(limit: Limit, used: number) {
  const plan = usePlan();
  const offerPremium = usePremiumOffer();
  return (add: () => void) => (hasRoom(plan, limit, used) ? add() : offerPremium(limit, add));
}
