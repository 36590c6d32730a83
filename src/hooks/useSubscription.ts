import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { BillingResult } from '#/services/billing/subscription';
import { useShowToast, usePrompt } from './useOverlays';
import { usePlan } from './usePlan';
import { useServices } from './useServices';
import { useStore } from './useStore';

type Call = 'subscribe' | 'restore' | 'manage';

/** The subscription's actions, one at a time, with the state that a screen shows for them. */
export function useSubscription() {
  const { t } = useTranslation();
  const { subscription } = useServices();
  const prompt = usePrompt();
  const showToast = useShowToast();
  const member = usePlan() === 'premium';
  const flagged = useStore(({ settings }) => settings.isPremium);
  const [pending, setPending] = useState<Call>();
  const [error, setError] = useState<{ text: string; member: boolean }>();
  const calling = useRef(false);

  async function run(name: Call, call: () => Promise<BillingResult>, success?: string) {
    if (calling.current) return;
    calling.current = true;
    setPending(name);
    setError(undefined);
    const result = await call();
    calling.current = false;
    setPending(undefined);
    if (!result.ok) setError({ text: t(`premium.failure.${result.error}`), member });
    else if (success) showToast(success);
  }

  function manage() {
    const openStore = () => run('manage', subscription.openManage);
    const { cancel } = subscription;
    if (!cancel || !flagged) return openStore();
    prompt({
      title: t('premium.manage'),
      lines: [t('premium.cancelBody')],
      choices: [
        {
          label: t('premium.cancel'),
          kind: 'danger',
          onPress: () => run('manage', cancel, t('premium.cancelled')),
        },
        { label: t('premium.openStore'), kind: 'outline', onPress: openStore },
      ],
      dismissLabel: t('common.close'),
    });
  }

  return {
    member,
    /** Subscribed when last known, but not checked recently enough to count. */
    unconfirmed: flagged && !member,
    pending,
    // A late success outdates the message that its call timed out.
    error: error?.member === member ? error.text : undefined,
    subscribe: () => run('subscribe', subscription.subscribe, t('premium.subscribed')),
    restore: () => run('restore', subscription.restore, t('premium.restored')),
    manage,
  };
}
