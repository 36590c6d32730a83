import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { changeRewards } from '#/application/forms/draftEdits';
import { Button } from '#/components/common/Button';
import { SaveFooter, Screen } from '#/components/layout/Screen';
import { RewardFields } from '#/components/RewardFields';
import { useT } from '#/hooks/useLanguage';
import type { ScreenProps } from '#/hooks/useStackNavigation';
import { useChallenge } from '#/hooks/useStore';
import { BasicFields } from './components/BasicFields';
import { GoalField } from './components/GoalField';
import { SubjectSection } from './components/SubjectSection';
import { EditorProvider, useEditor } from './hooks/useEditor';

function Rewards() {
  const { form, stored, profile, field, edit } = useEditor();
  return (
    <RewardFields
      profile={profile}
      rows={form.rewards}
      stored={stored?.rewards}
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
  const isStored = useChallenge(params.id) !== undefined;
  return (
    <GestureHandlerRootView>
      <EditorProvider params={params}>
        <Screen title={t(isStored ? 'editor.editTitle' : 'challenges.new')} footer={<Footer />}>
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
