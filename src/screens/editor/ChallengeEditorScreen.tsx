import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { selectLastTotal } from '../../application/selectors/suggestions';
import { Field } from '../../components/common/Field';
import { Column } from '../../components/common/Stacks';
import { Gone } from '../../components/layout/Gone';
import { SaveFooter } from '../../components/layout/SaveFooter';
import { Screen } from '../../components/layout/Screen';
import { RewardFields } from '../../components/RewardFields';
import type { ScreenProps } from '../../hooks/useStack';
import { space } from '../../theme/metrics';
import { CategoryChoice } from './components/CategoryChoice';
import { ChildChoice } from './components/ChildChoice';
import { GoalField } from './components/GoalField';
import { SubjectAdder } from './components/SubjectAdder';
import { SubjectList } from './components/SubjectList';
import { SubjectsHeading } from './components/SubjectsHeading';
import { useEditor } from './hooks/useEditor';

export function ChallengeEditorScreen({ route: { params } }: ScreenProps<'ChallengeEditor'>) {
  const { t } = useTranslation();
  const editor = useEditor(params);
  const { form, profile, field, update } = editor;
  if (!profile) return <Gone />;

  const above = (
    <Column gap="md" style={styles.above}>
      <ChildChoice
        value={form.childId}
        fixed={editor.childFixed}
        onChange={(childId) => update({ childId })}
      />
      <Field
        {...field('title')}
        label={t('editor.title')}
        placeholder={t('editor.titleHint')}
        value={form.title}
        onChangeText={(title) => update({ title })}
      />
      <CategoryChoice value={form.category} onChange={(category) => update({ category })} />
      <SubjectsHeading category={form.category} count={form.subjects.length} />
    </Column>
  );

  const below = (
    <Column gap="lg">
      <SubjectAdder
        profile={profile}
        category={form.category}
        rows={form.subjects}
        error={field('subjects').error}
        onAdd={editor.addSubject}
      />
      <GoalField
        state={field('goalPoint')}
        value={form.goalPoint}
        category={form.category}
        subjectCount={form.subjects.length}
        lastTotal={selectLastTotal(profile, form.category)}
        autoFocus={params.focus === 'goalPoint'}
        onChange={(goalPoint) => update({ goalPoint })}
      />
      <RewardFields rows={form.rewards} onChange={editor.changeRewards} field={field} />
    </Column>
  );

  return (
    <Screen
      title={t(params.id ? 'editor.editTitle' : 'challenges.new')}
      footer={<SaveFooter error={editor.error} onSave={editor.save} />}
    >
      {(scroll) => (
        <GestureHandlerRootView>
          <SubjectList scroll={scroll} editor={editor} above={above} below={below} />
        </GestureHandlerRootView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ above: { paddingBottom: space.sm } });
