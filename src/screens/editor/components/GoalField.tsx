import { useState } from 'react';
import type { ChallengeDraft } from '#/application/forms/challengeDraft';
import { setFields } from '#/application/forms/draftEdits';
import { GRADE_PERCENTS } from '#/application/rules/goal';
import { selectLastTotal } from '#/application/selectors/suggestions';
import { Chip } from '#/components/common/Chip';
import { ErrorText, FieldGroup, NumberInput } from '#/components/common/Field';
import { Column, Row } from '#/components/common/Stacks';
import { Caption, Text } from '#/components/common/Text';
import { useT } from '#/hooks/useLanguage';
import { useToday } from '#/hooks/useToday';
import { formatPercent, listWordingFor } from '#/i18n/format';
import { useEditor } from './EditorProvider';
import { GoalExplanation } from './GoalExplanation';

interface ChipsProps {
  goal: ChallengeDraft['goal'];
  lastTotal: number | undefined;
  onChange: (goal: ChallengeDraft['goal']) => void;
}

function GoalChips({ goal, lastTotal, onChange }: ChipsProps) {
  const t = useT();
  return (
    <Row wrap>
      {GRADE_PERCENTS.map((percent) => (
        <Chip
          key={percent}
          label={t('editor.gradeChip', { percent })}
          text={formatPercent(t, percent)}
          selected={'percent' in goal && goal.percent === percent}
          onPress={() => onChange({ percent })}
        />
      ))}
      {lastTotal !== undefined && (
        <Chip
          label={t('editor.lastTime', { total: lastTotal })}
          selected={'typed' in goal && goal.typed === String(lastTotal)}
          onPress={() => onChange({ typed: String(lastTotal) })}
        />
      )}
    </Row>
  );
}

export function GoalField({ focusOnOpen }: { focusOnOpen: boolean }) {
  const t = useT();
  const today = useToday();
  const { draft, form, profile, field, edit } = useEditor();
  const [ownSignal, setOwnSignal] = useState(focusOnOpen ? {} : undefined);
  const { error, focusSignal } = field('goalPoint');

  function setGoal(goal: ChallengeDraft['goal'], typing = false) {
    edit(setFields({ goal }));
    // Typing brings the field into view again, now with what the new goal means.
    setOwnSignal(typing ? {} : undefined);
  }

  return (
    <Column>
      <FieldGroup>
        <Text variant="label">{t('editor.goalPoint')}</Text>
        <NumberInput
          error={error}
          focusSignal={error ? focusSignal : ownSignal}
          label={t('editor.goalPoint')}
          value={form.goalPoint}
          onChangeText={(typed) => setGoal({ typed }, true)}
        />
        <ErrorText>{error}</ErrorText>
        <GoalExplanation form={form} onPickPercent={(percent) => setGoal({ percent })} />
      </FieldGroup>
      <GoalChips
        goal={draft.goal}
        lastTotal={selectLastTotal(profile, form.category, today)}
        onChange={setGoal}
      />
      <Caption>{t(`${listWordingFor(form.category)}.worth`)}</Caption>
    </Column>
  );
}
