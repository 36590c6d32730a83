import { useEffect, useState } from 'react';
import { Button } from '#/components/common/Button';
import { Card } from '#/components/common/Card';
import { Screen } from '#/components/layout/Screen';
import { UnconfirmedNotice } from '#/components/UnconfirmedNotice';
import { useT } from '#/hooks/useLanguage';
import { useSubscription } from '#/hooks/usePlan';
import type { ScreenProps } from '#/hooks/useStackNavigation';
import { useServices } from '#/hooks/useStore';
import type { PriceResult } from '#/services/billing/subscription';
import { PlanTable } from './components/PlanTable';
import { PremiumHeader } from './components/PremiumHeader';
import { Price } from './components/Price';

export function PremiumScreen({ navigation, route }: ScreenProps<'Premium'>) {
  const t = useT();
  const { reason } = route.params;
  const { membership, pending, subscribe, restore, manage } = useSubscription();
  const { subscription } = useServices();
  const [price, setPrice] = useState<PriceResult>();
  const member = membership === 'active';
  const busy = pending.length > 0 || (!member && price === undefined);

  useEffect(() => {
    if (!price) void subscription.getPrice().then(setPrice);
  }, [price, subscription]);

  // The screen that met the limit carries on once it has focus again.
  useEffect(() => {
    if (member && reason) navigation.goBack();
  }, [member, reason, navigation]);

  const footer = member ? (
    <Button
      kind="outline"
      label={t('premium.manage')}
      onPress={manage}
      disabled={busy}
      busy={pending.includes('manage')}
    />
  ) : (
    <>
      <Button
        label={t('premium.subscribe')}
        onPress={subscribe}
        disabled={busy}
        busy={pending.includes('subscribe')}
      />
      <Button
        kind="outline"
        label={t('premium.restore')}
        onPress={restore}
        disabled={busy}
        busy={pending.includes('restore')}
      />
    </>
  );

  return (
    <Screen title={t('premium.title')} footer={footer} adFree>
      {membership === 'unconfirmed' && (
        <Card>
          <UnconfirmedNotice />
        </Card>
      )}
      <PremiumHeader member={member} params={route.params} />
      <Price price={price} onRetry={() => setPrice(undefined)} />
      <PlanTable />
    </Screen>
  );
}
