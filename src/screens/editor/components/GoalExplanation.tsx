import { StyleSheet } from 'react-native';
import type { ChallengeForm } from '#/application/forms/challengeForm';
import { explainGoal, goalAtPercent } from '#/application/rules/goal';
import { Button } from '#/components/common/Button';
import { Card } from '#/components/common/Card';
import { ErrorText } from '#/components/common/Field';
import { Caption, Text } from '#/components/common/Text';
import { useAnnouncement } from '#/hooks/useAnnouncement';
import { useT } from '#/hooks/useLanguage';
import { listWordingFor, wordingFor } from '#/i18n/format';
import { colors } from '#/theme/colors';

interface Props {
  form: ChallengeForm;
  onPickPercent: (percent: number) => void;
}

function LowGoalWarning({ form, percent, onPickPercent }: Props & { percent?: number }) {
  const t = useT();
  useAnnouncement(t('editor.lowGoal'));
  return (
    <Card style={styles.warning}>
      <Caption color="text" role="alert">
        {t('editor.lowGoal')}
      </Caption>
      {percent !== undefined && (
        <Button
          kind="outline"
          label={t('editor.useGoal', { goal: goalAtPercent(percent, form.subjects.length) })}
          onPress={() => onPickPercent(percent)}
        />
      )}
    </Card>
  );
}

/** What the Goal Point asks in marks, with a warning if it is out of reach or very low. */
export function GoalExplanation({ form, onPickPercent }: Props) {
  const t = useT();
  const meaning = explainGoal(form);
  if (!meaning) return null;
  if (meaning.kind === 'unreachable') {
    return <ErrorText>{t(`${wordingFor(form.category)}.unreachable`, meaning)}</ErrorText>;
  }

  const { goal, possible, each } = meaning;
  const words = listWordingFor(form.category);
  const inMarks = form.subjects.length === 1 ? 'goalInOne' : 'goalInEach';
  return (
    <>
      <Text variant="tag" aria-live="polite">
        {'mark' in each
          ? t(`${words}.${inMarks}`, { goal, possible, ...each })
          : t(`${words}.goalPercent`, { goal, possible, ...each })}
      </Text>
      {meaning.kind === 'veryLow' && (
        <LowGoalWarning form={form} percent={meaning.meantPercent} onPickPercent={onPickPercent} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ warning: { backgroundColor: colors.paleGold, padding: 12 } });
