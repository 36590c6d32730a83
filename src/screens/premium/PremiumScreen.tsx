import { useEffect } from 'react';
import { TRUSTED_DAYS } from '../../application/rules/plan';
import { Button } from '../../components/common/Button';
import { ErrorLine } from '../../components/common/Field';
import { Screen } from '../../components/layout/Screen';
import { useMembership } from '../../hooks/useMembership';
import type { ScreenProps } from '../../hooks/useStack';
import { useWords } from '../../hooks/useWords';
import { Pitch } from './components/Pitch';
import { PlanTable } from './components/PlanTable';
import { Price } from './components/Price';

export function PremiumScreen({ navigation, route }: ScreenProps<'Premium'>) {
  const t = useWords();
  const { reason } = route.params;
  const { member, unconfirmed, pending, error, subscribe, restore, manage } = useMembership();
  const busy = pending !== undefined;

  // The screen that met the limit carries on once it has focus again.
  useEffect(() => {
    if (member && reason) navigation.goBack();
  }, [member, reason, navigation]);

  const footer = (
    <>
      <ErrorLine>{error}</ErrorLine>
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
      <Pitch member={member} reason={reason} />
      {unconfirmed && <ErrorLine>{t('premium.unconfirmed', { days: TRUSTED_DAYS })}</ErrorLine>}
      <Price />
      <PlanTable />
    </Screen>
  );
}
