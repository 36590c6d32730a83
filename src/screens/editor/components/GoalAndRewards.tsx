import { selectLastTotal } from '../../../application/selectors/suggestions';
import { Column } from '../../../components/common/Stacks';
import { RewardFields } from '../../../components/RewardFields';
import { useEditor } from './EditorDraft';
import { GoalField } from './GoalField';
import { SubjectAdder } from './SubjectAdder';

/** The editor below its subjects. */
export function GoalAndRewards({ focusGoal }: { focusGoal: boolean }) {
  const { form, profile, field, update, addSubject, changeRewards } = useEditor();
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
        focusSignal={focusSignal}
        value={form.goalPoint}
        category={form.category}
        subjectCount={form.subjects.length}
        lastTotal={selectLastTotal(profile, form.category)}
        autoFocus={focusGoal}
        onChange={(goalPoint) => update({ goalPoint })}
      />
      <RewardFields rows={form.rewards} onChange={changeRewards} field={field} />
    </Column>
  );
}
