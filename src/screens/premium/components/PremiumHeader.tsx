import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { FREE_LIMITS } from '#/application/rules/plan';
import { Caption } from '#/components/common/Caption';
import { HeroCard } from '#/components/common/Card';
import { Icon } from '#/components/common/Icon';
import { Row } from '#/components/common/Stacks';
import { Text } from '#/components/common/Text';
import type { ScreenProps } from '#/hooks/useStackNavigation';

type Reason = ScreenProps<'Premium'>['route']['params']['reason'];

function formatHeader(t: TFunction, member: boolean, reason: Reason) {
  if (member) return { title: t('premium.memberTitle'), lines: [t('premium.memberBody')] };
  if (!reason) return { title: t('premium.offerTitle'), lines: [t('premium.offerBody')] };
  const why =
    reason === 'boards'
      ? t('premium.why.boards')
      : t(`premium.why.${reason}`, { limit: FREE_LIMITS[reason] });
  const fromForm = reason === 'subjects' || reason === 'rewards';
  return {
    title: t(`premium.reason.${reason}`),
    lines: fromForm ? [why, t('premium.kept')] : [why],
  };
}

/** Names the limit that led here, or else what Premium is. */
export function PremiumHeader({ member, reason }: { member: boolean; reason: Reason }) {
  const { t } = useTranslation();
  const { title, lines } = formatHeader(t, member, reason);
  return (
    <HeroCard>
      <Row>
        <Icon name={member ? 'checkmark-circle' : 'sparkles'} size={26} color="gold" />
        <Text variant="title" color="onBrown" heading={2} grow>
          {title}
        </Text>
      </Row>
      <Caption color="onBrown">{lines.join(' ')}</Caption>
    </HeroCard>
  );
}
