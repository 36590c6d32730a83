import { useEffect } from 'react';
import { Button } from '#/components/common/Button';
import { Card } from '#/components/common/Card';
import { ErrorText } from '#/components/common/Field';
import { Screen } from '#/components/layout/Screen';
import { UnconfirmedNotice } from '#/components/UnconfirmedNotice';
import { useT } from '#/hooks/useLanguage';
import type { ScreenProps } from '#/hooks/useStackNavigation';
import { useSubscription } from '#/hooks/useSubscription';
import { PlanTable } from './components/PlanTable';
import { PremiumHeader } from './components/PremiumHeader';
import { Price } from './components/Price';
import { usePrice } from './hooks/usePrice';

export function PremiumScreen({ navigation, route }: ScreenProps<'Premium'>) {
  const t = useT();
  const { reason } = route.params;
  const { membership, pending, error, subscribe, restore, manage } = useSubscription();
  const { price, reloadPrice } = usePrice();
  const member = membership === 'active';
  const busy = pending !== undefined || (!member && price === undefined);

  // The screen that met the limit carries on once it has focus again.
  useEffect(() => {
    if (member && reason) navigation.goBack();
  }, [member, reason, navigation]);

  const footer = (
    <>
      <ErrorText>{error}</ErrorText>
      {member ? (
        <Button
          kind="outline"
          label={t('premium.manage')}
          onPress={manage}
          disabled={busy}
          busy={pending === 'manage'}
        />
      ) : (
        <>
          <Button
            label={t('premium.subscribe')}
            onPress={subscribe}
            disabled={busy}
            busy={pending === 'subscribe'}
          />
          <Button
            kind="outline"
            label={t('premium.restore')}
            onPress={restore}
            disabled={busy}
            busy={pending === 'restore'}
          />
        </>
      )}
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
      <Price price={price} onRetry={reloadPrice} />
      <PlanTable />
    </Screen>
  );
}
