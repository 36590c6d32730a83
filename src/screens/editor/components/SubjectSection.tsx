import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Caption } from '#/components/common/Caption';
import { ErrorText } from '#/components/common/Field';
import { SectionHeading } from '#/components/common/SectionHeading';
import { Column } from '#/components/common/Stacks';
import { useUsage } from '#/hooks/useUsage';
import { joinWithDots, listWordingFor } from '#/i18n/format';
import { space, MIN_TOUCH_SIZE } from '#/theme/metrics';
import { useEditor } from './EditorProvider';
import { SubjectChips } from './SubjectChips';
import { SubjectList } from './SubjectList';
import { UsualSets } from './UsualSets';

export function SubjectSection() {
  const { t } = useTranslation();
  const { form, field } = useEditor();
  const count = form.subjects.length;
  const usage = useUsage('subjects', count);
  const words = listWordingFor(form.category);
  const { error, focusSignal } = field('subjects');
  return (
    <Column>
      <SectionHeading title={joinWithDots(t(`${words}.list`), usage)}>
        {count > 0 && <Caption style={styles.overField}>{t(`${words}.max`)}</Caption>}
      </SectionHeading>
      <ErrorText label={t(`${words}.list`)} focusSignal={focusSignal}>
        {error && t(`${words}.empty`)}
      </ErrorText>
      {count > 0 && <SubjectList />}
      <UsualSets />
      <SubjectChips />
    </Column>
  );
}

const styles = StyleSheet.create({
  overField: { marginLeft: 'auto', marginRight: MIN_TOUCH_SIZE - space.sm },
});
