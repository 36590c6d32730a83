import { useRef, useState } from 'react';
import type { BillingResult } from '../services/billing/subscription';
import { useNotify, usePrompt } from './useOverlays';
import { usePlan } from './usePlan';
import { useServices } from './useServices';
import { useStored } from './useStored';
import { useWords } from './useWords';

type Call = 'subscribe' | 'restore' | 'manage';

/** The subscription's actions, one at a time, with the state that a screen shows for them. */
export function useMembership() {
  const t = useWords();
  const { subscription } = useServices();
  const prompt = usePrompt();
  const notify = useNotify();
  const member = usePlan() === 'premium';
  const flagged = useStored(({ settings }) => settings.isPremium);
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
    else if (success) notify(success);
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
