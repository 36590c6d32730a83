import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SaveFooter } from '#/components/layout/SaveFooter';
import { Screen } from '#/components/layout/Screen';
import type { ScreenProps } from '#/hooks/useStackNavigation';
import { Basics } from './components/Basics';
import { EditorDraft, useEditor } from './components/EditorDraft';
import { GoalAndRewards } from './components/GoalAndRewards';
import { SubjectList } from './components/SubjectList';

function Footer() {
  const { error, save } = useEditor();
  return <SaveFooter error={error} onSave={save} />;
}

export function ChallengeEditorScreen({ route: { params } }: ScreenProps<'ChallengeEditor'>) {
  const { t } = useTranslation();
  return (
    <EditorDraft params={params}>
      <Screen title={t(params.id ? 'editor.editTitle' : 'challenges.new')} footer={<Footer />}>
        {(scroll) => (
          <GestureHandlerRootView>
            <SubjectList
              scroll={scroll}
              above={<Basics />}
              below={<GoalAndRewards focusGoal={params.focus === 'goalPoint'} />}
            />
          </GestureHandlerRootView>
        )}
      </Screen>
    </EditorDraft>
  );
}
