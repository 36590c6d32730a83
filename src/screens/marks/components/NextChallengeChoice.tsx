import { useEffect } from 'react';
import {
  hasMaxMarkField,
  withMaxMarkFields,
  type MarksTarget,
} from '#/application/forms/marksForm';
import { toggled } from '#/application/lists';
import { excessRows, FREE_LIMITS, LIMITED_LISTS, othersToFinish } from '#/application/rules/plan';
import { isSchool } from '#/application/rules/summary';
import { BottomSheet } from '#/components/common/BottomSheet';
import { Button } from '#/components/common/Button';
import { Card } from '#/components/common/Card';
import { Chip } from '#/components/common/Chip';
import { TextField } from '#/components/common/Field';
import { useScrollArea } from '#/components/common/ScrollArea';
import { SegmentedTabs } from '#/components/common/SegmentedTabs';
import { Row } from '#/components/common/Stacks';
import { Caption, Text } from '#/components/common/Text';
import { useT } from '#/hooks/useLanguage';
import { usePlan } from '#/hooks/usePlan';
import { useRecords } from '#/hooks/useStore';
import { joinSentences, joinWithCommas, wordingFor } from '#/i18n/format';
import { useMarksForm } from '../hooks/useMarksForm';

// The parts with which a parent says that marks belong to the next challenge, and shapes it.

const TARGET_LABELS = {
  school: { current: 'marks.thisPaper', yesterday: 'habit.yesterday', next: 'marks.newPaper' },
  habit: { current: 'habit.today', yesterday: 'habit.yesterday', next: 'habit.startNext' },
} as const;

export function TargetSwitch({ targets }: { targets: readonly MarksTarget[] }) {
  const t = useT();
  const { summary, draft, edit } = useMarksForm();
  const labels = TARGET_LABELS[wordingFor(summary.challenge.category)];
  return (
    <SegmentedTabs
      options={targets.map((value) => ({ value, label: t(labels[value]) }))}
      value={draft.target}
      onChange={(target) => edit((current) => ({ ...current, target }))}
    />
  );
}

function TitleField({ autoFocus }: { autoFocus?: boolean }) {
  const t = useT();
  const { title, edit, field } = useMarksForm();
  return (
    <TextField
      {...field('title')}
      label={t('detail.nextTitle')}
      value={title}
      onChangeText={(typed) => edit((current) => ({ ...current, title: typed }))}
      autoFocus={autoFocus}
    />
  );
}

/** After a lapse, lets the parent pick the rows that the next challenge does without. */
function LeaveOutChips({ list }: { list: (typeof LIMITED_LISTS)[number] }) {
  const t = useT();
  const { summary, draft, edit, saving } = useMarksForm();
  const rows =
    list === 'subjects'
      ? summary.subjects
      : summary.rewards.map(({ id, title }) => ({ id, name: title }));
  const count = excessRows(usePlan(), list, [], rows);
  // Typing the marks scrolls the chips away, so Save, which may need them, brings them back.
  const scrollArea = useScrollArea();
  useEffect(() => {
    if (saving && count > 0) scrollArea.scrollTo(0);
  }, [saving, count, scrollArea]);
  if (count === 0) return null;

  const word = list === 'subjects' && !isSchool(summary) ? 'tasks' : list;
  const toggle = (id: string) =>
    edit((current) => ({ ...current, leftOut: toggled(current.leftOut, id) }));
  return (
    <Card gold>
      <Caption color="text">
        {joinSentences(
          t(`premium.why.${word}`, { limit: FREE_LIMITS[list] }),
          t('marks.pickLeftOut', { extra: t(`premium.rows.${word}`, { count }) }),
        )}
      </Caption>
      <Row wrap>
        {rows.map(({ id, name }) => (
          <Chip
            key={id}
            label={t('marks.leaveOut', { name })}
            text={name}
            selected={draft.leftOut.includes(id)}
            onPress={() => toggle(id)}
          />
        ))}
      </Row>
    </Card>
  );
}

/** After a lapse, says before any mark is typed that Save will need a free slot. */
function SlotsNotice() {
  const t = useT();
  const count = othersToFinish(usePlan(), useRecords());
  if (count === 0) return null;
  return (
    <Card gold>
      <Caption color="text">
        {joinSentences(
          t('premium.why.challenges', { limit: FREE_LIMITS.challenges }),
          t('premium.toFinish', { count }),
        )}
      </Caption>
    </Card>
  );
}

export function NextChallengeFields() {
  const t = useT();
  const { summary, draft, edit } = useMarksForm();
  if (draft.target !== 'next') return null;
  const editing = draft.title !== undefined;
  const { subjects } = summary;
  const offersMaxMarks = isSchool(summary) && !subjects.every((row) => hasMaxMarkField(draft, row));
  return (
    <>
      <SlotsNotice />
      {editing && <TitleField autoFocus />}
      {editing && offersMaxMarks && (
        <Row>
          <Chip
            label={t('marks.changeMax')}
            onPress={() => edit((current) => withMaxMarkFields(current, subjects))}
          />
        </Row>
      )}
      {LIMITED_LISTS.map((list) => (
        <LeaveOutChips key={list} list={list} />
      ))}
    </>
  );
}

/** Asked when a saved mark was typed over. Neither answer is favoured. */
export function NewPaperQuestion() {
  const t = useT();
  const { summary, draft, preview, answer } = useMarksForm();
  const untyped = summary.subjects.filter(({ id }) => !draft.edits[id]?.text?.trim());
  const names = joinWithCommas(...untyped.map(({ name }) => name));
  const relocks = preview.effects?.relocks ?? 0;
  const buttons = (
    <>
      <Button kind="outline" label={t('marks.newPaper')} onPress={() => answer('newPaper')} />
      <Button
        kind="outline"
        label={t('marks.question.correction')}
        onPress={() => answer('correction')}
      />
    </>
  );
  return (
    <BottomSheet
      title={t('marks.question.title')}
      footer={buttons}
      onClose={() => answer(undefined)}
    >
      {/* What can be lost comes first, as a small screen cuts off the end. */}
      <Text color="quiet">
        {joinSentences(
          t('marks.question.replaces'),
          relocks > 0 && t('relock.body', { count: relocks }),
        )}
      </Text>
      <Text color="quiet">
        {joinSentences(
          t('marks.question.keeps', { title: summary.challenge.title, average: summary.average }),
          names && t('marks.question.blank', { names }),
        )}
      </Text>
      <TitleField />
    </BottomSheet>
  );
}
