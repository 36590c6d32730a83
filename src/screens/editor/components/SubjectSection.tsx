import { StyleSheet } from 'react-native';
import { ErrorText } from '#/components/common/Field';
import { SectionHeading } from '#/components/common/SectionHeading';
import { Column } from '#/components/common/Stacks';
import { Caption } from '#/components/common/Text';
import { useT } from '#/hooks/useLanguage';
import { useUsage } from '#/hooks/usePlan';
import { joinWithDots, listWordingFor } from '#/i18n/format';
import { MIN_TOUCH_SIZE, space } from '#/theme/metrics';
import { useEditor } from './EditorProvider';
import { SubjectChips } from './SubjectChips';
import { SubjectList } from './SubjectList';
import { UsualSets } from './UsualSets';

export function SubjectSection() {
  const t = useT();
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
