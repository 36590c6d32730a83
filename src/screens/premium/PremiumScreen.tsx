import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { TRUSTED_DAYS } from '#/application/rules/plan';
import { Button } from '#/components/common/Button';
import { ErrorText } from '#/components/common/Field';
import { Screen } from '#/components/layout/Screen';
import type { ScreenProps } from '#/hooks/useStackNavigation';
import { useSubscription } from '#/hooks/useSubscription';
import { PlanTable } from './components/PlanTable';
import { PremiumHeader } from './components/PremiumHeader';
import { Price } from './components/Price';

export function PremiumScreen({ navigation, route }: ScreenProps<'Premium'>) {
  const { t } = useTranslation();
  const { reason } = route.params;
  const { member, unconfirmed, pending, error, subscribe, restore, manage } = useSubscription();
  const busy = pending !== undefined;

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
          busy={busy}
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
      <PremiumHeader member={member} params={route.params} />
      {unconfirmed && <ErrorText>{t('premium.unconfirmed', { days: TRUSTED_DAYS })}</ErrorText>}
      <Price />
      <PlanTable />
    </Screen>
  );
}
