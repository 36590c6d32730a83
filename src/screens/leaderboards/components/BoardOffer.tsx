import { useTranslation } from 'react-i18next';
import { Button } from '#/components/common/Button';
import { EmptyView } from '#/components/common/EmptyView';
import { useStackNavigation } from '#/hooks/useStackNavigation';

/** What a premium board offers, shown in its place on the free plan. */
export function BoardOffer({ board }: { board: 'family' | 'subjects' }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <EmptyView icon="sparkles" title={t(`boards.${board}`)} body={t(`boards.${board}Offer`)}>
      <Button
        label={t('boards.seePremium')}
        onPress={() => navigation.navigate('Premium', { reason: 'boards' })}
      />
    </EmptyView>
  );
}
