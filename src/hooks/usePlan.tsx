import { createContext, use, useEffect, useSyncExternalStore, type ReactNode } from 'react';
import { AppState } from 'react-native';
import type { Membership } from '#/application/rules/membership';
import { planOf, type Limit } from '#/application/rules/plan';
import { formatUsage } from '#/i18n/format';
import { useT } from './useLanguage';
import { useServices } from './useServices';

const MembershipContext = createContext<Membership>('none');

export const useMembership = () => use(MembershipContext);

export const usePlan = () => planOf(useMembership());

/** Gives the screens the current plan, checked at launch and on each return to the foreground. */
export function PlanProvider({ children }: { children: ReactNode }) {
  const { membership, addListener } = useServices().subscription;
  const current = useSyncExternalStore(addListener, membership.get);

  useEffect(() => membership.watch(), [membership]);

  useEffect(() => {
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active') void membership.refresh();
    });
    return () => foreground.remove();
  }, [membership]);

  return <MembershipContext value={current}>{children}</MembershipContext>;
}

/** A limit's counter on the free plan, so that the limit is seen before it is met. */
export function useUsage(limit: Limit, used: number): string | undefined {
  const t = useT();
  return usePlan() === 'free' ? formatUsage(t, limit, used) : undefined;
}
