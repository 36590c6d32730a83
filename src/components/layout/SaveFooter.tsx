import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import { ErrorLine } from '../common/Field';

export function SaveFooter({ error, onSave }: { error?: string; onSave: () => void }) {
  const { t } = useTranslation();
  return (
    <>
      <ErrorLine>{error}</ErrorLine>
      <Button label={t('common.save')} onPress={onSave} />
    </>
  );
}
