import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { changeRewards } from '#/application/forms/draftEdits';
import { Button } from '#/components/common/Button';
import { SaveFooter, Screen } from '#/components/layout/Screen';
import { RewardFields } from '#/components/RewardFields';
import { useT } from '#/hooks/useLanguage';
import type { ScreenProps } from '#/hooks/useStackNavigation';
import { BasicFields } from './components/BasicFields';
import { EditorProvider, useEditor } from './components/EditorProvider';
import { GoalField } from './components/GoalField';
import { SubjectSection } from './components/SubjectSection';

function Rewards() {
  const { form, stored, profile, field, edit } = useEditor();
  return (
    <RewardFields
      profile={profile}
      rows={form.rewards}
      field={field}
      compact={Boolean(stored?.rewards.length)}
      onChange={(change) => edit(changeRewards(change))}
    />
  );
}

function DeleteButton() {
  const t = useT();
  const { remove } = useEditor();
  return remove && <Button kind="danger" label={t('common.delete')} onPress={remove} />;
}

function Footer() {
  const { error, saving, save } = useEditor();
  return <SaveFooter error={error} saving={saving} onSave={save} />;
}

export function ChallengeEditorScreen({ route: { params } }: ScreenProps<'ChallengeEditor'>) {
  const t = useT();
  return (
    <GestureHandlerRootView>
      <EditorProvider params={params}>
        <Screen title={t(params.id ? 'editor.editTitle' : 'challenges.new')} footer={<Footer />}>
          <BasicFields />
          <SubjectSection />
          <GoalField focusOnOpen={params.focus === 'goalPoint'} />
          <Rewards />
          <DeleteButton />
        </Screen>
      </EditorProvider>
    </GestureHandlerRootView>
  );
}
