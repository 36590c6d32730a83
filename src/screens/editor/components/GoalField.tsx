import { useState } from 'react';
import { isHabit } from '#/application/catalogue';
import type { ChallengeDraft } from '#/application/forms/challengeDraft';
import type { ChallengeForm } from '#/application/forms/challengeForm';
import { setFields } from '#/application/forms/draftEdits';
import { explainGoal, GOAL_GRADES, goalAtPercent } from '#/application/rules/goal';
import { selectLastTotal } from '#/application/selectors/suggestions';
import { Button } from '#/components/common/Button';
import { Card } from '#/components/common/Card';
import { Chip } from '#/components/common/Chip';
import { ErrorText, FieldGroup, NumberInput } from '#/components/common/Field';
import { Column, Row } from '#/components/common/Stacks';
import { Caption, FitText, Text } from '#/components/common/Text';
import { useAnnouncement } from '#/hooks/useAnnouncement';
import { useT } from '#/hooks/useLanguage';
import { useToday } from '#/hooks/useToday';
import {
  formatPercent,
  joinSentences,
  joinWithCommas,
  joinWithDots,
  listWordingFor,
  wordingFor,
} from '#/i18n/format';
import { formatUnlocks } from '#/i18n/formatNeed';
import { useEditor } from '../hooks/useEditor';

interface Props {
  form: ChallengeForm;
  onPickPercent: (percent: number) => void;
}

function LowGoalWarning({ form, percent, onPickPercent }: Props & { percent?: number }) {
  const t = useT();
  useAnnouncement(t('editor.lowGoal'));
  return (
    <Card gold>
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
function GoalExplanation({ form, onPickPercent }: Props) {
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

interface ChipsProps {
  goal: ChallengeDraft['goal'];
  graded: boolean;
  lastTotal: number | undefined;
  onChange: (goal: ChallengeDraft['goal']) => void;
}

function GoalChips({ goal, graded, lastTotal, onChange }: ChipsProps) {
  const t = useT();
  return (
    <Row wrap>
      {GOAL_GRADES.map(({ grade, percent }) => (
        <Chip
          key={percent}
          label={joinWithCommas(graded && grade, t('editor.gradeChip', { percent }))}
          text={joinWithDots(graded && grade, formatPercent(t, percent))}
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

/** Where the child stands, and what saving this goal would unlock. */
function TotalSoFar() {
  const t = useT();
  const { stored, profile, preview } = useEditor();
  const unlocks = preview?.reachesGoal ? formatUnlocks(t, preview.unlocks) : undefined;
  useAnnouncement(unlocks);
  if (!stored?.marked) return null;
  const total = t('editor.totalSoFar', {
    name: profile.child.name,
    count: (preview ?? stored).total,
  });
  return (
    <FitText variant="tag" color={unlocks ? 'reached' : 'brown'} aria-live="polite">
      {joinSentences(total, unlocks)}
    </FitText>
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
      <FieldGroup label={t('editor.goalPoint')} error={error}>
        <NumberInput
          error={error}
          focusSignal={error ? focusSignal : ownSignal}
          label={t('editor.goalPoint')}
          value={form.goalPoint}
          onChangeText={(typed) => setGoal({ typed }, true)}
        />
        <GoalExplanation form={form} onPickPercent={(percent) => setGoal({ percent })} />
        <TotalSoFar />
      </FieldGroup>
      <GoalChips
        goal={draft.goal}
        lastTotal={selectLastTotal(profile, form, today)}
        graded={!isHabit(form.category)}
        onChange={setGoal}
      />
      <Caption>{t(`${listWordingFor(form.category)}.worth`)}</Caption>
    </Column>
  );
}
