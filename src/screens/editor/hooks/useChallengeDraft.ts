import { useState } from 'react';
import { fieldErrorsOf } from '#/application/fieldErrors';
import {
  blankForm,
  formOf,
  isChildFixed,
  newSubjectRow,
  readChallengeForm,
  relocksOnSave,
  type ChallengeForm,
  type SubjectRow,
} from '#/application/forms/challengeForm';
import { repeatFormOf } from '#/application/forms/repeatForm';
import type { RewardRow } from '#/application/forms/rewardsForm';
import { selectChallenge, selectFamily, selectProfile } from '#/application/selectors/family';
import { useAskToDelete } from '#/hooks/useAskToDelete';
import { useForm } from '#/hooks/useForm';
import { useServices } from '#/hooks/useServices';
import { useStackNavigation, type ScreenProps } from '#/hooks/useStackNavigation';
import { useRecords } from '#/hooks/useStore';

export type EditorParams = ScreenProps<'ChallengeEditor'>['route']['params'];

/** The editor's form, and everything that changes or saves it. */
export function useChallengeDraft({ id, repeatId }: EditorParams) {
  const navigation = useStackNavigation();
  const { newId } = useServices();
  const records = useRecords();
  const askToDelete = useAskToDelete();
  const selection = selectChallenge(records, id);
  const stored = selection?.summary;
  const restoredDraft = stored?.challenge.status === 'draft' ? selection : undefined;
  const [openedAt] = useState(() => new Date());

  const [start] = useState(() => {
    const repeated = selectChallenge(records, repeatId);
    if (repeated) return repeatFormOf(repeated, newId);
    return stored ? formOf(stored) : blankForm(newId(), selectFamily(records)[0]?.child.id ?? '');
  });
  const [form, setForm] = useState(start);
  const [addedId, setAddedId] = useState<string>();

  const { field, submit, error } = useForm({
    changed: JSON.stringify(form) !== JSON.stringify(start),
    fieldErrors: fieldErrorsOf(readChallengeForm(form, stored, openedAt)),
  });

  function changeSubjects(change: (rows: SubjectRow[]) => SubjectRow[]) {
    // A moved row is mounted again, and must not take focus a second time.
    setAddedId(undefined);
    setForm((current) => ({ ...current, subjects: change(current.subjects) }));
  }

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
      stored && !restoredDraft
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
    /** Only for a restored draft, which has no Detail screen to be deleted from. */
    remove:
      restoredDraft &&
      (() =>
        askToDelete(restoredDraft, () =>
          submit({ type: 'challenge/delete', id: form.id }, navigation.goBack),
        )),
  };
}

export type Draft = ReturnType<typeof useChallengeDraft>;
