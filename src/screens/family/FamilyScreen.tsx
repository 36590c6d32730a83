import { Button } from '#/components/common/Button';
import { IconButton } from '#/components/common/IconButton';
import { Screen } from '#/components/layout/Screen';
import { useT } from '#/hooks/useLanguage';
import { useAddChild } from '#/hooks/useRecordActions';
import { useFamily, useStore } from '#/hooks/useStore';
import { ChildGrid } from './components/ChildGrid';
import { TopCard } from './components/TopCard';
import { Welcome } from './components/Welcome';

export function FamilyScreen() {
  const t = useT();
  const family = useFamily();
  const addChild = useAddChild();
  const unreadable = useStore(({ loadError }) => loadError !== undefined);
  const empty = family.length === 0;

  return (
    <Screen
      tab="Family"
      title={t('tabs.Family')}
      footer={
        empty && (
          <Button
            kind={unreadable ? 'outline' : 'primary'}
            label={t('family.addChild')}
            onPress={addChild}
          />
        )
      }
      action={
        !empty && (
          <IconButton icon="person-add-outline" label={t('family.addChild')} onPress={addChild} />
        )
      }
    >
      {empty ? (
        <Welcome />
      ) : (
        <>
          <TopCard family={family} />
          <ChildGrid family={family} />
        </>
      )}
    </Screen>
  );
}
