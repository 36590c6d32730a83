import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import { ErrorText } from '../common/Field';

export function SaveFooter({ error, onSave }: { error?: string; onSave: () => void }) {
  const { t } = useTranslation();
  return (
    <>
      <ErrorText>{error}</ErrorText>
      <Button label={t('common.save')} onPress={onSave} />
    </>
  );
}
