import type { TFunction } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { Caption, Text } from '#/components/common/Text';
import { useAnnouncement } from '#/hooks/useAnnouncement';
import { useT } from '#/hooks/useLanguage';
import { wordingFor } from '#/i18n/format';
import { formatGoalHint } from '#/i18n/formatNeed';
import { colors } from '#/theme/colors';
import { CONTROL_HEIGHT, radius, space } from '#/theme/metrics';
import { useMarksDraft } from './MarksDraft';

function formatOutcome(t: TFunction, draft: ReturnType<typeof useMarksDraft>) {
  const {
    after,
    effects,
    asksIfNewPaper,
    child: { name },
  } = draft;
  if (!effects) return { hint: t('marks.fixFirst') };
  // Until the parent has answered, it is not known whether anything is taken back.
  if (asksIfNewPaper) return { hint: t('newPaper.hint') };

  const { reachesGoal, unlocks, relocks, removesMarks, level, levelChange, newBest } = effects;
  const changes = [
    reachesGoal && (unlocks > 0 ? t('marks.unlocks', { count: unlocks }) : t('marks.reachesGoal')),
    relocks > 0 && t('marks.relocks', { count: relocks }),
    removesMarks > 0 &&
      t(`${wordingFor(after.challenge.category)}.removes`, { count: removesMarks }),
    newBest && t('marks.newBest', { name }),
    levelChange !== 0 && t(levelChange > 0 ? 'marks.levelUp' : 'marks.levelDown', { name, level }),
  ];
  return {
    hint: reachesGoal ? undefined : formatGoalHint(t, after),
    changes: changes.filter(Boolean).join(' ') || undefined,
  };
}

/** What is still needed after these marks, and what saving them will do. */
export function SaveOutcome() {
  const t = useT();
  const { hint, changes } = formatOutcome(t, useMarksDraft());
  useAnnouncement(changes);
  return (
    <View
      aria-live="polite"
      collapsable={false}
      style={[styles.outcome, changes !== undefined && styles.changes]}
    >
      {hint && <Caption>{hint}</Caption>}
      {changes && (
        <Text variant="tag" color="deepBrown">
          {changes}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  outcome: {
    minHeight: CONTROL_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: 12,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.bar,
  },
  changes: { backgroundColor: colors.paleGold },
});
