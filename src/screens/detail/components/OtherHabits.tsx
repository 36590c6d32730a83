import { StyleSheet } from 'react-native';
import { selectOtherHabits, type ChallengeWithChild } from '#/application/selectors/family';
import { Card } from '#/components/common/Card';
import { Icon } from '#/components/common/Icon';
import { ListRow } from '#/components/common/ListRow';
import { useT } from '#/hooks/useLanguage';
import { useStackNavigation } from '#/hooks/useStackNavigation';
import { useToday } from '#/hooks/useToday';
import { formatLastCounted } from '#/i18n/formatDates';
import { space } from '#/theme/metrics';

/** One tap to count the child's other reading or chores. */
export function OtherHabits({ selection }: { selection: ChallengeWithChild }) {
  const t = useT();
  const navigation = useStackNavigation();
  const today = useToday();
  const habits = selectOtherHabits(selection);
  if (habits.length === 0) return null;
  return (
    <Card style={styles.card}>
      {habits.map((habit) => (
        <ListRow
          key={habit.challenge.id}
          leading={<Icon name="pencil" />}
          title={t('habit.countOther', { title: habit.challenge.title })}
          detail={formatLastCounted(t, habit, today)}
          onPress={() => navigation.navigate('EnterMarks', { id: habit.challenge.id })}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: space.xs } });
