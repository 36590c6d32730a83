import { useT } from '#/hooks/useLanguage';
import { Button } from '../common/Button';
import { ErrorText } from '../common/Field';

export function SaveFooter({ error, onSave }: { error?: string; onSave: () => void }) {
  const t = useT();
  return (
    <>
      <ErrorText>{error}</ErrorText>
      <Button label={t('common.save')} onPress={onSave} />
    </>
  );
}
