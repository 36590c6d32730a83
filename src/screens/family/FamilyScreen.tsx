import { useTranslation } from 'react-i18next';
import { IconButton } from '#/components/common/IconButton';
import { Screen } from '#/components/layout/Screen';
import { useAddChild } from '#/hooks/useAddChild';
import { useFamily } from '#/hooks/useStore';
import { ChildGrid } from './components/ChildGrid';
import { NextRewardCard } from './components/NextRewardCard';
import { Welcome } from './components/Welcome';

export function FamilyScreen() {
  const { t } = useTranslation();
  const family = useFamily();
  const addChild = useAddChild();
  const empty = family.length === 0;

  return (
    <Screen
      tab="Family"
      title={t('tabs.Family')}
      action={
        !empty && (
          <IconButton icon="person-add-outline" label={t('family.addChild')} onPress={addChild} />
        )
      }
    >
      {empty ? (
        <Welcome onAddChild={addChild} />
      ) : (
        <>
          <NextRewardCard family={family} />
          <ChildGrid family={family} />
        </>
      )}
    </Screen>
  );
}
