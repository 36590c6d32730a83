import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Field } from '#/components/common/Field';
import { Column } from '#/components/common/Stacks';
import { space } from '#/theme/metrics';
import { CategoryChoice } from './CategoryChoice';
import { ChildChoice } from './ChildChoice';
import { useEditor } from './EditorDraft';
import { SubjectsHeading } from './SubjectsHeading';

/** The editor above its subjects. */
export function Basics() {
  const { t } = useTranslation();
  const { form, field, update, childFixed } = useEditor();
  const { error, focusSignal } = field('title');
  return (
    <Column gap="md" style={styles.basics}>
      <ChildChoice
        value={form.childId}
        fixed={childFixed}
        onChange={(childId) => update({ childId })}
      />
      <Field
        error={error}
        focusSignal={focusSignal}
        label={t('editor.title')}
        placeholder={t('editor.titleHint')}
        value={form.title}
        onChangeText={(title) => update({ title })}
      />
      <CategoryChoice value={form.category} onChange={(category) => update({ category })} />
      <SubjectsHeading category={form.category} count={form.subjects.length} />
    </Column>
  );
}

const styles = StyleSheet.create({ basics: { paddingBottom: space.sm } });
