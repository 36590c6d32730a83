import type { TFunction } from 'i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { CategoryFilter, FilterChoice } from '#/application/rules/categoryFilter';
import { useT } from '#/hooks/useLanguage';
import { space } from '#/theme/metrics';
import { Chip } from './common/Chip';

export const formatFilter = (t: TFunction, filter: CategoryFilter) =>
  t(filter === 'all' || filter === 'school' ? `boards.${filter}` : `category.${filter}`);

interface Props extends FilterChoice {
  onChange: (filter: CategoryFilter) => void;
}

/** The chips that narrow the boards and History: one row, which scrolls out to the screen's edges. */
export function CategoryChips({ options, selected, onChange }: Props) {
  const t = useT();
  if (options.length < 2) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {options.map((option) => (
        <Chip
          key={option}
          label={formatFilter(t, option)}
          selected={option === selected}
          onPress={() => onChange(option)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -space.lg },
  chips: { paddingHorizontal: space.lg, gap: space.sm },
});
