import { TRUSTED_DAYS } from '#/application/rules/membership';
import { useT } from '#/hooks/useLanguage';
import { useSubscription } from '#/hooks/usePlan';
import { Button } from './common/Button';
import { Column } from './common/Stacks';
import { Caption } from './common/Text';

/** Says why a member is on the free plan for now, and offers to ask the store again. */
export function UnconfirmedNotice() {
  const t = useT();
  const { pending, checkAgain } = useSubscription();
  return (
    <Column>
      <Caption>{t('premium.unconfirmed', { days: TRUSTED_DAYS })}</Caption>
      <Button
        kind="outline"
        label={t('premium.checkAgain')}
        onPress={checkAgain}
        busy={pending.includes('check')}
      />
    </Column>
  );
}
