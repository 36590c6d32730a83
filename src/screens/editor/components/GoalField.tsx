import { useTranslation } from 'react-i18next';
import type { Category } from '#/application/catalogue';
import { explainGoal, gradeGoals } from '#/application/rules/goal';
import { Caption } from '#/components/common/Caption';
import { Chip } from '#/components/common/Chip';
import { ErrorText, Field } from '#/components/common/Field';
import { Column, Row } from '#/components/common/Stacks';
import { Text } from '#/components/common/Text';
import type { FieldState } from '#/hooks/useForm';
import { formatPercent, listWordingFor, wordingFor } from '#/i18n/format';

interface Props extends FieldState {
  value: string;
  category: Category;
  subjectCount: number;
  lastTotal: number | undefined;
  onChange: (value: string) => void;
}

export function GoalField({
  error,
  focusSignal,
  value,
  category,
  subjectCount,
  lastTotal,
  onChange,
}: Props) {
  const { t } = useTranslation();
  const words = listWordingFor(category);
  const meaning = explainGoal(value, subjectCount);

  const presets = gradeGoals(subjectCount).map(({ percent, goal }) => ({
    goal,
    label: t('editor.gradeChip', { percent }),
    text: formatPercent(t, percent),
  }));
  const lastTime = (goal: number) => t('editor.lastTime', { total: goal });
  const chips = lastTotal
    ? [...presets, { goal: lastTotal, label: lastTime(lastTotal), text: lastTime(lastTotal) }]
    : presets;

  return (
    <Column>
      <Field
        error={error}
        focusSignal={focusSignal}
        label={t('editor.goalPoint')}
        value={value}
        onChangeText={onChange}
        keyboardType="number-pad"
        selectTextOnFocus
      />
      {meaning?.reachable && (
        <Text variant="tag" aria-live="polite">
          {t(`${words}.goal`, meaning)}
        </Text>
      )}
      {meaning?.reachable === false && (
        <ErrorText>{t(`${wordingFor(category)}.unreachable`, meaning)}</ErrorText>
      )}
      {chips.length > 0 && (
        <Row wrap>
          {chips.map(({ goal, label, text }) => (
            <Chip
              key={label}
              label={label}
              text={text}
              selected={goal === meaning?.goal}
              onPress={() => onChange(String(goal))}
            />
          ))}
        </Row>
      )}
      <Caption>{t(`${words}.worth`)}</Caption>
    </Column>
  );
}
