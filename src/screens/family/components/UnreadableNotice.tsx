import type { Flaw } from '../../../application/formats/flaws';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Note } from '../../../components/common/Note';
import { Text } from '../../../components/common/Text';
import { useNotify } from '../../../hooks/useOverlays';
import { useServices } from '../../../hooks/useServices';
import { useWords } from '../../../hooks/useWords';
import { sayFlaw } from '../../../i18n/phrases';

export function UnreadableNotice({ flaw }: { flaw: Flaw }) {
  const t = useWords();
  const { store } = useServices();
  const notify = useNotify();

  async function tryAgain() {
    await store.load();
    if (store.getSnapshot().flaw) notify(t('unreadable.stillUnreadable'), 'error');
  }

  return (
    <Card role="alert">
      <Text variant="title" color="error" heading={2}>
        {t('unreadable.title')}
      </Text>
      <Text>{t('unreadable.untouched')}</Text>
      <Note>{sayFlaw(t, flaw)}</Note>
      <Button label={t('common.tryAgain')} onPress={tryAgain} />
    </Card>
  );
}
