import { useSteady } from '../../hooks/useSteady';
import { useWords } from '../../hooks/useWords';
import { Button } from '../common/Button';
import { ErrorLine } from '../common/Field';

export function SaveFooter({ error, onSave }: { error?: string; onSave: () => void }) {
  const t = useWords();
  const save = useSteady(onSave);
  return (
    <>
      <ErrorLine>{error}</ErrorLine>
      <Button label={t('common.save')} onPress={save} />
    </>
  );
}
