import { createContext, use, useEffect, useSyncExternalStore, type ReactNode } from 'react';
import { AppState } from 'react-native';
import type { Membership } from '#/application/rules/membership';
import { planOf, type Limit } from '#/application/rules/plan';
import { formatUsage } from '#/i18n/format';
import { useT } from './useLanguage';
import { useOverlays, type Prompt } from './useOverlays';
import { useServices } from './useStore';

const MembershipContext = createContext<Membership>('none');

/**
 * Gives the screens the current plan, checked at launch and on each return to the foreground. The
 * store's answers are toasts, so that they are seen on whichever screen is in front.
 */
export function PlanProvider({ children }: { children: ReactNode }) {
  const t = useT();
  const { subscription } = useServices();
  const { showToast } = useOverlays();
  const membership = useSyncExternalStore(subscription.addListener, subscription.getMembership);

  useEffect(
    () =>
      subscription.addListener((notice) => {
        if (notice?.ok) showToast(t(`premium.done.${notice.value}`));
        else if (notice) showToast(t(`premium.failure.${notice.error}`), 'error');
      }),
    [subscription, showToast, t],
  );
  useEffect(() => subscription.watch(), [subscription]);
  useEffect(() => {
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active') void subscription.refresh();
    });
    return () => foreground.remove();
  }, [subscription]);

  return <MembershipContext value={membership}>{children}</MembershipContext>;
}

export const usePlan = () => planOf(use(MembershipContext));

/** A limit's counter on the free plan, so that the limit is seen before it is met. */
export function useUsage(limit: Limit, used: number): string | undefined {
  const t = useT();
  return usePlan() === 'free' ? formatUsage(t, limit, used) : undefined;
}

/** The subscription's state, and what a parent can ask of it. */
export function useSubscription() {
  const t = useT();
  const { subscription } = useServices();
  const { prompt } = useOverlays();
  const membership = use(MembershipContext);
  const pending = useSyncExternalStore(subscription.addListener, subscription.getPending);
  const { subscribe, restore, checkAgain, cancel, openManage } = subscription;

  function manage() {
    const subscribed = membership !== 'none';
    if (subscribed && !cancel) return openManage();
    const choices: Prompt['choices'] = [
      { label: t('premium.openStore'), kind: 'outline', onPress: openManage },
    ];
    if (subscribed && cancel)
      choices.unshift({ label: t('premium.cancel'), kind: 'danger', onPress: cancel });
    prompt({
      title: t('premium.manage'),
      lines: [t(subscribed ? 'premium.cancelBody' : 'premium.nothingToManage')],
      choices,
      dismissLabel: t('common.close'),
    });
  }

  return { membership, pending, subscribe, restore, checkAgain, manage };
}
