import { useTranslation } from 'react-i18next';
import { useAddChild } from '../hooks/useStarters';
import { Button } from './common/Button';
import { Invitation } from './common/Invitation';

/** What a tab shows until there is a child. */
export function FirstStep() {
  const { t } = useTranslation();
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
