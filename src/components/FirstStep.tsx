import { useAddChild } from '../hooks/useStarters';
import { useWords } from '../hooks/useWords';
import { Button } from './common/Button';
import { Invitation } from './common/Invitation';

/** What a tab shows until there is a child. */
export function FirstStep() {
  const t = useWords();
  const addChild = useAddChild();
  return (
    <Invitation
      icon="people-outline"
      title={t('challenges.noChildTitle')}
      body={t('challenges.noChildBody')}
    >
      <Button label={t('family.addChild')} onPress={addChild} />
    </Invitation>
  );
}
