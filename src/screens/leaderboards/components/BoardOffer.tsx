import { useTranslation } from 'react-i18next';
import { Button } from '#/components/common/Button';
import { Caption } from '#/components/common/Caption';
import { HeroCard } from '#/components/common/Card';
import { Text } from '#/components/common/Text';
import { useStackNavigation } from '#/hooks/useStackNavigation';

/** What a Premium board answers. On the free plan it takes the place of the board's hero card. */
export function BoardOffer({ board }: { board: 'family' | 'subjects' }) {
  const { t } = useTranslation();
  return (
    <HeroCard>
      <Text variant="title" color="onBrown" heading={2}>
        {t(`boards.${board}`)}
      </Text>
      <Caption color="onBrown">{t(`boards.${board}Offer`)}</Caption>
    </HeroCard>
  );
}

export function SeePremiumButton() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <Button
      icon="sparkles"
      label={t('boards.seePremium')}
      onPress={() => navigation.navigate('Premium', { reason: 'boards' })}
    />
  );
}
