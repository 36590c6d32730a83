import type { Category } from '../../../application/catalogue';
import { explainGoal, gradeGoals } from '../../../application/rules/goal';
import { Chip } from '../../../components/common/Chip';
import { ErrorLine, Field } from '../../../components/common/Field';
import { Note } from '../../../components/common/Note';
import { Column, Row } from '../../../components/common/Stacks';
import { Text } from '../../../components/common/Text';
import type { FieldState } from '../../../hooks/useForm';
import { useWords } from '../../../hooks/useWords';
import { sayPercent, wordingFor } from '../../../i18n/phrases';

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
  const t = useWords();
  const words = wordingFor(category);
  const meaning = explainGoal(value, subjectCount);

  const presets = gradeGoals(subjectCount).map(({ percent, goal }) => ({
    goal,
    label: t('editor.gradeChip', { percent }),
    text: sayPercent(t, percent),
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
      {meaning?.reachable === false && <ErrorLine>{t(`${words}.unreachable`, meaning)}</ErrorLine>}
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
      <Note>{t(`${words}.worth`)}</Note>
    </Column>
  );
}
