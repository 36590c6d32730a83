import { useState } from 'react';
import {
  blankForm,
  formOf,
  isChildFixed,
  newSubjectRow,
  readChallengeForm,
  relocksOnSave,
  repeatFormOf,
  type ChallengeForm,
  type SubjectRow,
} from '../../../application/forms/challengeForm';
import type { RewardRow } from '../../../application/forms/rewardsForm';
import { problemsOf } from '../../../application/problems';
import {
  selectChallenge,
  selectFamily,
  selectProfile,
} from '../../../application/selectors/family';
import { useForm } from '../../../hooks/useForm';
import { useServices } from '../../../hooks/useServices';
import { useStack, type ScreenProps } from '../../../hooks/useStack';
import { useRecords } from '../../../hooks/useStored';

export type EditorParams = ScreenProps<'ChallengeEditor'>['route']['params'];

/** The editor's form, and everything that changes or saves it. */
export function useChallengeDraft({ id, repeatId }: EditorParams) {
  const navigation = useStack();
  const { newId } = useServices();
  const records = useRecords();
  const stored = selectChallenge(records, id)?.standing;
  const [openedAt] = useState(() => new Date());

  const [start] = useState(() => {
    const repeated = selectChallenge(records, repeatId)?.standing;
    if (repeated) return repeatFormOf(repeated, newId);
    return stored ? formOf(stored) : blankForm(newId(), selectFamily(records)[0]?.child.id ?? '');
  });
  const [form, setForm] = useState(start);
  const [addedId, setAddedId] = useState<string>();

  const { field, submit, error } = useForm({
    changed: JSON.stringify(form) !== JSON.stringify(start),
    problems: problemsOf(readChallengeForm(form, stored, openedAt)),
  });

  const changeSubjects = (change: (rows: SubjectRow[]) => SubjectRow[]) =>
    setForm((current) => ({ ...current, subjects: change(current.subjects) }));

  function addSubject(name: string) {
    const rowId = newId();
    setAddedId(name === '' ? rowId : undefined);
    setForm((current) => ({
      ...current,
      subjects: [...current.subjects, newSubjectRow(rowId, name, current.category)],
    }));
  }

  function save() {
    const showSaved = () =>
      stored && stored.challenge.status !== 'draft'
        ? navigation.goBack()
        : navigation.replace('ChallengeDetail', { id: form.id });
    submit({ type: 'challenge/save', form }, showSaved, relocksOnSave(form, stored, openedAt));
  }

  return {
    form,
    stored,
    profile: selectProfile(records, form.childId),
    childFixed: isChildFixed(stored),
    /** The blank subject that was just added, which takes focus. */
    addedId,
    field,
    error,
    update: (changes: Partial<ChallengeForm>) => setForm((current) => ({ ...current, ...changes })),
    changeRewards: (change: (rows: RewardRow[]) => RewardRow[]) =>
      setForm((current) => ({ ...current, rewards: change(current.rewards) })),
    changeSubjects,
    addSubject,
    save,
  };
}

export type Draft = ReturnType<typeof useChallengeDraft>;
