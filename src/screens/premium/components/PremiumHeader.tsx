import { HeroCard } from '#/components/common/Card';
import { Icon } from '#/components/common/Icon';
import { Row } from '#/components/common/Stacks';
import { Caption, Text } from '#/components/common/Text';
import { useT } from '#/hooks/useLanguage';
import type { PremiumParams } from '#/hooks/usePremiumOffer';
import { formatOffer } from '../formatOffer';

/** Names the limit that led here, or else what Premium is. */
export function PremiumHeader({ member, params }: { member: boolean; params: PremiumParams }) {
  const t = useT();
  const { title, body } = member
    ? { title: t('premium.memberTitle'), body: t('premium.memberBody') }
    : formatOffer(t, params);
  return (
    <HeroCard>
      <Row>
        <Icon name={member ? 'checkmark-circle' : 'sparkles'} size={26} color="gold" />
        <Text variant="title" color="onBrown" heading={2} grow>
          {title}
        </Text>
      </Row>
      <Caption color="onBrown">{body}</Caption>
    </HeroCard>
  );
}
