import type { LoadError } from '#/application/formats/document';
import { Button } from '#/components/common/Button';
import { Card } from '#/components/common/Card';
import { Caption, Text } from '#/components/common/Text';
import { useSaveFile } from '#/hooks/useBackup';
import { useT } from '#/hooks/useLanguage';
import { useOverlays } from '#/hooks/useOverlays';
import { useServices, useStore } from '#/hooks/useStore';
import { formatLoadError } from '#/i18n/format';

export function UnreadableNotice({ loadError }: { loadError: LoadError }) {
  const t = useT();
  const { store } = useServices();
  const { showToast } = useOverlays();
  const { saveOldData } = useSaveFile();
  const text = useStore((snapshot) => snapshot.unreadableText);

  async function tryAgain() {
    await store.load();
    if (store.getSnapshot().loadError) showToast(t('unreadable.stillUnreadable'), 'error');
  }

  return (
    <Card role="alert">
      <Text variant="title" color="error" heading={2}>
        {t('unreadable.title')}
      </Text>
      <Text>{t('unreadable.untouched')}</Text>
      <Caption>{formatLoadError(t, loadError)}</Caption>
      <Button label={t('common.tryAgain')} onPress={tryAgain} />
      {text ? (
        <Button kind="outline" label={t('unreadable.save')} onPress={() => saveOldData(text)} />
      ) : null}
    </Card>
  );
}
