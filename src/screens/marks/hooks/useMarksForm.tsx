import { createContext, useState, type ReactNode } from 'react';
import { fieldErrorsOf } from '#/application/fieldErrors';
import { revisionOf } from '#/application/formats/unsavedForms';
import { BLANK_MARKS_DRAFT, marksBase, previewMarks } from '#/application/forms/marksForm';
import { nextTitleFor, readNextTitle } from '#/application/forms/nextChallenge';
import type { ChallengeWithChild } from '#/application/selectors/family';
import type { AfterSave } from '#/hooks/useDispatch';
import { useForm, useKeptForm, useRelockQuestion } from '#/hooks/useForm';
import { useT } from '#/hooks/useLanguage';
import { useStackNavigation, type ScreenProps } from '#/hooks/useStackNavigation';
import { useRequiredContext, useServices } from '#/hooks/useStore';
import { useToday } from '#/hooks/useToday';
import { wordingFor } from '#/i18n/format';

export type MarksParams = ScreenProps<'EnterMarks'>['route']['params'];

/** Saves the typed marks, here or in the next challenge, and goes to the page that shows the result. */
function useMarksFormState(selection: ChallengeWithChild, params: MarksParams) {
  const t = useT();
  const navigation = useStackNavigation();
  const { newId } = useServices();
  const askToRelock = useRelockQuestion();
  const today = useToday();
  const { profile, summary } = selection;
  const { id, childId, category } = summary.challenge;

  const [draft, setValues] = useState(params.draft ?? BLANK_MARKS_DRAFT);
  const [asking, setAsking] = useState(false);
  const { target, edits, leftOut, maxMarks } = draft;
  const rowChanges = { leftOut, maxMarks };
  const needsTitle = target === 'next' || asking;
  const proposedTitle = needsTitle ? nextTitleFor(profile, summary) : '';
  const title = draft.title ?? proposedTitle;
  const base = marksBase(selection, target, rowChanges, today);
  const preview = previewMarks(base, target, edits, today);
  const fieldErrors = needsTitle
    ? new Map([...fieldErrorsOf(readNextTitle(title)), ...preview.fieldErrors])
    : preview.fieldErrors;

  const changed = preview.changed || draft.title !== undefined || maxMarks !== undefined;
  const { edit, field, submit, saving, error } = useForm({
    setValues,
    changed,
    fieldErrors,
    eager: true,
  });
  useKeptForm(
    'marks',
    changed ? { id, childId, revision: revisionOf('marks', summary), draft } : undefined,
  );

  /** A reached goal is its own message: the bar fills and the rewards turn to colour. */
  const showResult = (
    shownId: string,
    reachedFrom: number | undefined,
    toast?: string,
  ): AfterSave => ({
    toast: reachedFrom === undefined ? toast : undefined,
    onSaved() {
      const justReached =
        reachedFrom === undefined ? undefined : { savedAt: Date.now(), from: reachedFrom };
      navigation.popTo('ChallengeDetail', { id: shownId, justReached });
    },
  });

  function saveHere(correction: boolean) {
    const toast = preview.changed ? t(`${wordingFor(category)}.saved`) : undefined;
    const reachedFrom = preview.effects?.reachesGoal ? summary.progress : undefined;
    void submit(
      { type: 'marks/save', id, edits, target, correction },
      showResult(id, reachedFrom, toast),
    );
  }

  function saveAsNext() {
    const next = { id: newId(), title, ...rowChanges };
    const { effects } = previewMarks(
      marksBase(selection, 'next', rowChanges, today),
      'next',
      edits,
      today,
    );
    const toast = t(`${wordingFor(category)}.savedIn`, { title });
    void submit(
      { type: 'marks/saveAsNext', id, edits, next },
      showResult(next.id, effects?.reachesGoal ? 0 : undefined, toast),
    );
  }

  function save() {
    if (target === 'next') saveAsNext();
    else if (preview.asksIfNewPaper) setAsking(true);
    else askToRelock(preview.effects?.relocks, () => saveHere(false));
  }

  function answer(choice: 'newPaper' | 'correction' | undefined) {
    if (choice === 'newPaper' && fieldErrors.size > 0) return;
    setAsking(false);
    if (choice === 'correction') saveHere(true);
    if (choice !== 'newPaper') return;
    // If the save is refused, the form shows the choice that was made.
    edit((current) => ({ ...current, target: 'next' }));
    saveAsNext();
  }

  return {
    child: profile.child,
    summary,
    before: base.before,
    lastTime: base.earlier.at(-1),
    preview,
    draft,
    title,
    today,
    focusId: params.focusId,
    edit,
    field,
    // A refused field takes focus and shows its own reason, in the room that this line would take.
    error: fieldErrors.size > 0 ? undefined : error,
    saving,
    save,
    asking,
    answer,
  };
}

export type MarksForm = ReturnType<typeof useMarksFormState>;

const MarksFormContext = createContext<MarksForm | undefined>(undefined);

interface Props {
  selection: ChallengeWithChild;
  params: MarksParams;
  children: ReactNode;
}

/** Holds the typed marks, so that a keystroke redraws only the parts that read them. */
export function MarksFormProvider({ selection, params, children }: Props) {
  return (
    <MarksFormContext value={useMarksFormState(selection, params)}>{children}</MarksFormContext>
  );
}

export const useMarksForm = () => useRequiredContext(MarksFormContext);
