import { Button } from '#/components/common/Button';
import { HeroCard } from '#/components/common/Card';
import { Caption, Text } from '#/components/common/Text';
import { useT } from '#/hooks/useLanguage';
import { useStackNavigation } from '#/hooks/useStackNavigation';

/** What a Premium board answers. On the free plan it takes the place of the board's hero card. */
export function BoardOffer({ board }: { board: 'family' | 'subjects' }) {
  const t = useT();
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
  const t = useT();
  const navigation = useStackNavigation();
  return (
    <Button
      icon="sparkles"
      label={t('boards.seePremium')}
      onPress={() => navigation.navigate('Premium', { reason: 'boards' })}
    />
  );
}
