import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Effects } from '#/application/rules/effects';
import { Text } from '#/components/common/Text';
import { GoalHint } from '#/components/GoalHint';
import { useAnnouncement } from '#/hooks/useAnnouncement';
import { useMarksDraft } from './MarksDraft';

function formatEffects(t: TFunction, effects: Effects, name: string): string {
  const { reachesGoal, unlocks, relocks, removesMarks, level, levelChange } = effects;
  return [
    reachesGoal && (unlocks > 0 ? t('marks.unlocks', { count: unlocks }) : t('marks.reachesGoal')),
    relocks > 0 && t('marks.relocks', { count: relocks }),
    removesMarks > 0 && t('marks.removes', { count: removesMarks }),
    levelChange !== 0 && t(levelChange > 0 ? 'marks.levelUp' : 'marks.levelDown', { name, level }),
  ]
    .filter(Boolean)
    .join(' ');
}

/** What is still needed after these marks, and what saving them will do. */
export function SavePreview() {
  const { after, effects, child } = useMarksDraft();
  const { t } = useTranslation();
  const outcome = formatEffects(t, effects, child.name);
  useAnnouncement(outcome);
  return (
    <View aria-live="polite" style={styles.preview}>
      {!effects.reachesGoal && <GoalHint summary={after} />}
      {outcome !== '' && (
        <Text variant="tag" color="gold">
          {outcome}
        </Text>
      )}
    </View>
  );
}

// Two lines are kept free, so that the fields below do not jump as the words change.
const styles = StyleSheet.create({ preview: { minHeight: 38 } });
