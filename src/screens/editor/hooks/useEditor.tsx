import { createContext, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { fieldErrorsOf } from '#/application/fieldErrors';
import { revisionOf } from '#/application/formats/unsavedForms';
import { formOfDraft, proposeTitle, startDraft } from '#/application/forms/challengeDraft';
import { previewEdit, readChallengeForm } from '#/application/forms/challengeForm';
import { selectChallenge, selectProfile } from '#/application/selectors/family';
import { GoBackIfDeleted } from '#/components/layout/Screen';
import { useForm, useKeptForm, useRelockQuestion } from '#/hooks/useForm';
import { useT } from '#/hooks/useLanguage';
import { useDeleteChallenge } from '#/hooks/useRecordActions';
import { useStackNavigation, type ScreenProps } from '#/hooks/useStackNavigation';
import { useRecords, useRequiredContext, useServices } from '#/hooks/useStore';

type EditorParams = ScreenProps<'ChallengeEditor'>['route']['params'];

/** The editor's draft, the form that it gives, and saving it. */
function useEditorState(params: EditorParams) {
  const t = useT();
  const navigation = useStackNavigation();
  const { newId } = useServices();
  const records = useRecords();
  const deleteChallenge = useDeleteChallenge();
  const askToRelock = useRelockQuestion();
  const selection = selectChallenge(records, params.id);
  const stored = selection?.summary;
  const isStoredDraft = stored?.challenge.status === 'draft';
  const [openedAt] = useState(() => new Date());

  const [draft, setValues] = useState(
    () => params.draft ?? startDraft(records, params, openedAt, newId),
  );
  const { id, childId, category, repeatId } = draft;
  const profile = selectProfile(records, childId);
  const repeated = selectChallenge(records, repeatId)?.summary;
  const proposedTitle =
    profile && draft.title === undefined
      ? proposeTitle(t(`usualTitle.${category}`), profile, repeated)
      : '';
  const form = formOfDraft(draft, proposedTitle);
  const read = readChallengeForm(form, stored, openedAt);
  const preview = selection && previewEdit(read, selection, openedAt);

  const [untouched] = useState(params.draft ? undefined : form);
  const changed = JSON.stringify(form) !== JSON.stringify(untouched);
  const { edit, field, submit, saving, error } = useForm({
    setValues,
    changed,
    fieldErrors: fieldErrorsOf(read),
  });
  const revision = revisionOf('editor', stored);
  useKeptForm('editor', changed ? { id, childId, revision, draft } : undefined);

  function showStarted() {
    // Back from the new challenge leads to the tabs, and not to the one that it repeats.
    navigation.popToTop();
    navigation.navigate('ChallengeDetail', { id });
  }

  const afterSave =
    stored && !isStoredDraft
      ? { toast: t('editor.saved'), onSaved: navigation.goBack }
      : { toast: t('editor.started'), onSaved: showStarted };

  return (
    profile && {
      draft,
      form,
      stored,
      profile,
      preview,
      field,
      error,
      edit,
      saving,
      save: () =>
        askToRelock(preview?.relocks, () => submit({ type: 'challenge/save', form }, afterSave)),
      /** Only for a draft from a backup, which has no Detail screen to be deleted from. */
      remove: selection && isStoredDraft ? () => deleteChallenge(selection, submit) : undefined,
    }
  );
}

const EditorContext = createContext<ReturnType<typeof useEditorState>>(undefined);

/** Holds the form, so that a keystroke redraws only the parts that read it. */
export function EditorProvider({
  params,
  children,
}: {
  params: EditorParams;
  children: ReactNode;
}) {
  const editor = useEditorState(params);
  if (!editor) return <GoBackIfDeleted />;
  return (
    <EditorContext value={editor}>
      <View collapsable={false} style={[styles.form, editor.saving && styles.saving]}>
        {children}
      </View>
    </EditorContext>
  );
}

export const useEditor = () => useRequiredContext(EditorContext);

const styles = StyleSheet.create({
  form: { flex: 1 },
  // A tap could open a sheet or Premium, and the saved form would then stay open behind it.
  saving: { pointerEvents: 'none' },
});
