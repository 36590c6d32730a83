import { useT } from '#/hooks/useLanguage';
import { useAddChild } from '#/hooks/useRecordActions';
import { Button } from './common/Button';
import { EmptyView } from './common/EmptyView';

/** What a tab shows until there is a child. */
export function NoChildrenView() {
  const t = useT();
  const addChild = useAddChild();
  return (
    <EmptyView
      icon="people-outline"
      title={t('challenges.noChildTitle')}
      body={t('challenges.noChildBody')}
    >
      <Button label={t('family.addChild')} onPress={addChild} />
    </EmptyView>
  );
}
