import { useEffect, useSyncExternalStore, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { MembershipContext } from '#/hooks/usePlan';
import { useServices } from '#/hooks/useServices';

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
