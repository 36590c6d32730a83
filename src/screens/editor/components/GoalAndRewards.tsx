import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { selectLastTotal } from '#/application/selectors/suggestions';
import { Button } from '#/components/common/Button';
import { Column } from '#/components/common/Stacks';
import { RewardFields } from '#/components/RewardFields';
import { useEditor } from './EditorDraft';
import { GoalField } from './GoalField';
import { SubjectAdder } from './SubjectAdder';

/** The editor below its subjects. */
export function GoalAndRewards({ focusGoal }: { focusGoal: boolean }) {
  const { form, profile, field, update, addSubject, changeRewards, remove } = useEditor();
  const { t } = useTranslation();
  const [arrival] = useState(focusGoal ? {} : undefined);
  const { error, focusSignal } = field('goalPoint');
  return (
    <Column gap="lg">
      <SubjectAdder
        profile={profile}
        category={form.category}
        rows={form.subjects}
        error={field('subjects').error}
        onAdd={addSubject}
      />
      <GoalField
        error={error}
        focusSignal={focusSignal ?? arrival}
        value={form.goalPoint}
        category={form.category}
        subjectCount={form.subjects.length}
        lastTotal={selectLastTotal(profile, form.category)}

        onChange={(goalPoint) => update({ goalPoint })}
      />
      <RewardFields rows={form.rewards} onChange={changeRewards} field={field} />
      {remove && <Button kind="danger" label={t('common.delete')} onPress={remove} />}
    </Column>
  );
}
