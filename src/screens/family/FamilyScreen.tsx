import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/layout/Screen';
import { useAddChild } from '../../hooks/useStarters';
import { useFamily } from '../../hooks/useStored';
import { useWords } from '../../hooks/useWords';
import { ChildGrid } from './components/ChildGrid';
import { Highlight } from './components/Highlight';
import { Welcome } from './components/Welcome';

export function FamilyScreen() {
  const t = useWords();
  const family = useFamily();
  const addChild = useAddChild();
  const empty = family.length === 0;

  return (
    <Screen
      icon="people"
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
          <Highlight family={family} />
          <ChildGrid family={family} />
        </>
      )}
    </Screen>
  );
}
