import { useState } from 'react';
import { fieldErrorsOf } from '#/application/fieldErrors';
import { formOfDraft, proposeTitle, startDraft } from '#/application/forms/challengeDraft';
import { readChallengeForm, relocksOnSave } from '#/application/forms/challengeForm';
import { selectChallenge, selectProfile } from '#/application/selectors/family';
import { useForm } from '#/hooks/useForm';
import { useT } from '#/hooks/useLanguage';
import { useOverlays } from '#/hooks/useOverlays';
import { useDeleteChallenge } from '#/hooks/useRecordActions';
import { useStackNavigation, type ScreenProps } from '#/hooks/useStackNavigation';
import { useRecords, useServices } from '#/hooks/useStore';

export type EditorParams = ScreenProps<'ChallengeEditor'>['route']['params'];

/** The editor's draft, the form that it gives, and saving it. */
export function useChallengeDraft(params: EditorParams) {
  const t = useT();
  const navigation = useStackNavigation();
  const { showToast, prompt } = useOverlays();
  const { newId } = useServices();
  const records = useRecords();
  const deleteChallenge = useDeleteChallenge();
  const selection = selectChallenge(records, params.id);
  const stored = selection?.summary;
  const restoredDraft = stored?.challenge.status === 'draft' ? selection : undefined;
  const [openedAt] = useState(() => new Date());

  const [draft, setDraft] = useState(() => startDraft(records, params, newId));
  const profile = selectProfile(records, draft.childId);
  const proposedTitle = proposeTitle(t(`usualTitle.${draft.category}`), profile, draft.id);
  const form = formOfDraft(draft, proposedTitle);

  const [initialForm] = useState(form);
  const { edit, field, submit, saving, error } = useForm({
    setValues: setDraft,
    changed: JSON.stringify(form) !== JSON.stringify(initialForm),
    fieldErrors: fieldErrorsOf(readChallengeForm(form, stored, openedAt)),
  });

  function showSaved() {
    if (stored && !restoredDraft) {
      navigation.goBack();
      showToast(t('editor.saved'));
    } else {
      // Back from the new challenge leads to the tabs, and not to the one that it repeats.
      navigation.popToTop();
      navigation.navigate('ChallengeDetail', { id: form.id });
      showToast(t('editor.started'));
    }
  }

  function save() {
    const onPress = () => submit({ type: 'challenge/save', form }, { onSaved: showSaved });
    const count = relocksOnSave(form, stored, openedAt);
    if (count === 0) return onPress();
    prompt({
      title: t('relock.title'),
      lines: [t('relock.body', { count })],
      choices: [{ label: t('relock.confirm'), kind: 'danger', onPress }],
    });
  }

  return {
    saving,
    draft,
    form,
    stored,
    profile,
    field,
    error,
    edit,
    save,
    /** Only for a restored draft, which has no Detail screen to be deleted from. */
    remove: restoredDraft && (() => deleteChallenge(restoredDraft, submit)),
  };
}

export type Editor = ReturnType<typeof useChallengeDraft>;
