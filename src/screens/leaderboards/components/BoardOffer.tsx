import { Button } from '../../../components/common/Button';
import { Invitation } from '../../../components/common/Invitation';
import { useStack } from '../../../hooks/useStack';
import { useWords } from '../../../hooks/useWords';

/** What a premium board offers, shown in its place on the free plan. */
export function BoardOffer({ board }: { board: 'family' | 'subjects' }) {
  const t = useWords();
  const navigation = useStack();
  return (
    <Invitation icon="sparkles" title={t(`boards.${board}`)} body={t(`boards.${board}Offer`)}>
      <Button
        label={t('boards.seePremium')}
        onPress={() => navigation.navigate('Premium', { reason: 'boards' })}
      />
    </Invitation>
  );
}
