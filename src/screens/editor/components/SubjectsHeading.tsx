import { StyleSheet } from 'react-native';
import type { Category } from '../../../application/catalogue';
import { Note } from '../../../components/common/Note';
import { SectionHeading } from '../../../components/common/SectionHeading';
import { useUsage } from '../../../hooks/useUsage';
import { useWords } from '../../../hooks/useWords';
import { dotted, wordingFor } from '../../../i18n/phrases';
import { space, TARGET } from '../../../theme/metrics';

export function SubjectsHeading({ category, count }: { category: Category; count: number }) {
  const t = useWords();
  const usage = useUsage('subjects', count);
  const words = wordingFor(category);
  return (
    <SectionHeading title={dotted(t(`${words}.list`), usage)}>
      {count > 0 && <Note style={styles.overField}>{t(`${words}.max`)}</Note>}
    </SectionHeading>
  );
}

const styles = StyleSheet.create({
  overField: { marginLeft: 'auto', marginRight: TARGET - space.sm },
});
