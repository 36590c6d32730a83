import { useTranslation } from 'react-i18next';
import { useStableCallback } from '#/hooks/useStableCallback';
import { Button } from '../common/Button';
import { ErrorText } from '../common/Field';

export function SaveFooter({ error, onSave }: { error?: string; onSave: () => void }) {
  const { t } = useTranslation();
  const save = useStableCallback(onSave);
  return (
    <>
      <ErrorText>{error}</ErrorText>
      <Button label={t('common.save')} onPress={save} />
    </>
  );
}
