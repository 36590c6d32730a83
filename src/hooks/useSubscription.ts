import { useIsFocused } from '@react-navigation/native';
import { useEffect, useId, useSyncExternalStore } from 'react';
import type { BillingResult } from '#/services/billing/billingCalls';
import { useT } from './useLanguage';
import { usePrompt, useShowToast } from './useOverlays';
import { useMembership } from './usePlan';
import { useServices } from './useServices';

/** The screens in view that show a failure beside their controls. With none, a toast says it. */
const screensInView = new Set<string>();

/** The subscription's state and actions, with a word for each outcome. */
export function useSubscription() {
  const t = useT();
  const { subscription } = useServices();
  const prompt = usePrompt();
  const showToast = useShowToast();
  const membership = useMembership();
  const focused = useIsFocused();
  const screenId = useId();
  const { pending, failure } = useSyncExternalStore(
    subscription.addListener,
    subscription.getState,
  );

  useEffect(() => {
    if (!focused) return;
    screensInView.add(screenId);
    return () => {
      screensInView.delete(screenId);
      subscription.clearFailure();
    };
  }, [focused, screenId, subscription]);

  async function run(call: () => Promise<BillingResult | undefined>, onSuccess?: () => void) {
    const result = await call();
    if (!result) return;
    if (result.ok) onSuccess?.();
    else if (screensInView.size === 0) showToast(t(`premium.failure.${result.error}`), 'error');
  }

  function showCheckResult() {
    const checked = subscription.membership.get();
    showToast(t(`premium.checked.${checked}`), checked === 'active' ? undefined : 'error');
  }

  function manage() {
    const { cancel, openManage } = subscription;
    const subscribed = membership !== 'none';
    if (subscribed && !cancel) return run(openManage);
    const openStore = {
      label: t('premium.openStore'),
      kind: 'outline',
      onPress: () => run(openManage),
    } as const;
    prompt({
      title: t('premium.manage'),
      lines: [t(subscribed ? 'premium.cancelBody' : 'premium.nothingToManage')],
      choices:
        subscribed && cancel
          ? [
              {
                label: t('premium.cancel'),
                kind: 'danger',
                onPress: () => run(cancel, () => showToast(t('premium.cancelled'))),
              },
              openStore,
            ]
          : [openStore],
      dismissLabel: t('common.close'),
    });
  }

  return {
    membership,
    pending,
    error: focused && failure ? t(`premium.failure.${failure}`) : undefined,
    subscribe: () => run(subscription.subscribe, () => showToast(t('premium.subscribed'))),
    restore: () => run(subscription.restore, () => showToast(t('premium.restored'))),
    checkAgain: () => run(subscription.checkAgain, showCheckResult),
    manage,
  };
}
