import type { Category } from '#/application/catalogue';
import {
  challengesToFinish,
  familyUsage,
  hasRoom,
  type Limit,
  type LimitError,
} from '#/application/rules/plan';
import type { Subscription } from '#/services/billing/subscription';
import { usePlan } from './usePlan';
import { useStackNavigation, type StackNavigation } from './useStackNavigation';
import { useServices } from './useStore';

/** What led to the Premium screen. It is empty when the parent only came to look. */
export interface PremiumParams extends Pick<LimitError, 'category' | 'toFinish' | 'excess'> {
  reason?: Limit | 'boards' | 'reportCard';
  /** The refused challenge is the copy that follows a finish, so there is no form to shorten. */
  afterFinish?: boolean;
}

/** Opens the Premium screen for a limit, and tells whether the parent came back subscribed. */
export function offerPremium(
  navigation: StackNavigation,
  subscription: Subscription,
  params: PremiumParams,
) {
  return new Promise<boolean>((resolve) => {
    const stopListening = navigation.addListener('focus', () => {
      stopListening();
      resolve(subscription.getMembership() === 'active');
    });
    navigation.navigate('Premium', params);
  });
}

/** Runs an addition that fits the plan. One that does not waits for the parent to subscribe. */
export function useWithinLimit(reason: Limit, category?: Category) {
  const navigation = useStackNavigation();
  const { subscription } = useServices();
  return async (fits: boolean, add: () => void, toFinish?: number) => {
    const params = { reason, category, toFinish };
    if (fits || (await offerPremium(navigation, subscription, params))) add();
  };
}

/** The same for the limits on the whole family, which are counted at the moment of the tap. */
export function useWithinFamilyLimit(limit: 'children' | 'challenges') {
  const plan = usePlan();
  const { store } = useServices();
  const withinLimit = useWithinLimit(limit);
  return (add: () => void) => {
    const usage = familyUsage(store.getSnapshot().records);
    const toFinish = challengesToFinish(plan, usage.challenges);
    return withinLimit(hasRoom(plan, limit, usage[limit]), add, toFinish);
  };
}
