import { useEffect, useRef } from 'react';
import type { Category } from '#/application/catalogue';
import { hasRoom, type Limit, type LimitError } from '#/application/rules/plan';
import { usePlan } from './usePlan';
import { useServices } from './useServices';
import { useStackNavigation } from './useStackNavigation';

/** What led to the Premium screen. It is empty when the parent only came to look. */
export interface PremiumParams extends Pick<LimitError, 'category' | 'excess'> {
  reason?: Limit | 'boards';
  /** The refused challenge is the copy that follows a finish, so there is no form to shorten. */
  startsNext?: boolean;
}

/** Opens the Premium screen for a limit, and carries on if the parent comes back subscribed. */
export function usePremiumOffer() {
  const navigation = useStackNavigation();
  const { membership } = useServices().subscription;
  const waiting = useRef<() => void>(undefined);

  useEffect(
    () =>
      navigation.addListener('focus', () => {
        const carryOn = waiting.current;
        waiting.current = undefined;
        if (membership.get() === 'active') carryOn?.();
      }),
    [navigation, membership],
  );

  return (reason: Limit, carryOn: () => void, details?: Omit<PremiumParams, 'reason'>) => {
    waiting.current = carryOn;
    navigation.navigate('Premium', { reason, ...details });
  };
}

/** Runs an addition if the plan has room beside those in use, and otherwise offers Premium first. */
export function useWithinLimit(limit: Limit, used: number, category?: Category) {
  const plan = usePlan();
  const offerPremium = usePremiumOffer();
  return (add: () => void) =>
    hasRoom(plan, limit, used) ? add() : offerPremium(limit, add, { category });
}
