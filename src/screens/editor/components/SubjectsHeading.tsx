import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Category } from '#/application/catalogue';
import { Caption } from '#/components/common/Caption';
import { SectionHeading } from '#/components/common/SectionHeading';
import { useUsage } from '#/hooks/useUsage';
import { joinWithDots, listWordingFor } from '#/i18n/format';
import { space, MIN_TOUCH_SIZE } from '#/theme/metrics';

export function SubjectsHeading({ category, count }: { category: Category; count: number }) {
  const { t } = useTranslation();
  const usage = useUsage('subjects', count);
  const words = listWordingFor(category);
  return (
    <SectionHeading title={joinWithDots(t(`${words}.list`), usage)}>
      {count > 0 && <Caption style={styles.overField}>{t(`${words}.max`)}</Caption>}
    </SectionHeading>
  );
}

const styles = StyleSheet.create({
  overField: { marginLeft: 'auto', marginRight: MIN_TOUCH_SIZE - space.sm },
});
