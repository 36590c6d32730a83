import { createContext, useState, type ReactNode } from 'react';
import { markText, previewMarks, type MarkEdits } from '#/application/forms/marksForm';
import { stepCount } from '#/application/rules/counts';
import { mayBeNextPaper } from '#/application/rules/nextPaper';
import type { SubjectLine } from '#/application/rules/summary';
import type { ChallengeWithChild } from '#/application/selectors/family';
import { useForm } from '#/hooks/useForm';
import { useRequiredContext } from '#/hooks/useStore';
import { useToday } from '#/hooks/useToday';
import { useSaveMarks } from '../hooks/useSaveMarks';

function useDraft(selection: ChallengeWithChild) {
  const today = useToday();
  const [edits, setValues] = useState<MarkEdits>(() => new Map());
  const { profile, summary } = selection;
  const preview = previewMarks(selection, edits, today);
  const { changed, fieldErrors } = preview;
  const {
    edit: setEdits,
    field,
    error,
    saving,
    submit,
  } = useForm({ setValues, changed, fieldErrors, eager: true });
  const { saveHere, askIfNewPaper } = useSaveMarks(selection, today);

  return {
    ...preview,
    child: profile.child,
    summary,
    today,
    mayBeNextPaper: mayBeNextPaper(summary, today),
    edits,
    saving,
    field,
    // A refused field takes focus and shows its own reason, in the room that this line would take.
    error: fieldErrors.size > 0 ? undefined : error,
    edit: (subjectId: string, text: string) => setEdits((all) => new Map(all).set(subjectId, text)),
    retype: (subjectId: string, text: string) =>
      setEdits((all) => new Map([[subjectId, text], ...all])),
    step: (line: SubjectLine, by: 1 | -1) =>
      setEdits((all) =>
        new Map(all).set(line.subject.id, stepCount(markText(line, all), by, line)),
      ),
    save: () => (preview.asksIfNewPaper ? askIfNewPaper : saveHere)(edits, submit),
  };
}

const DraftContext = createContext<ReturnType<typeof useDraft> | undefined>(undefined);

/** Holds the typed marks, so that a keystroke redraws only the parts that read them. */
export function MarksDraft({
  selection,
  children,
}: {
  selection: ChallengeWithChild;
  children: ReactNode;
}) {
  return <DraftContext value={useDraft(selection)}>{children}</DraftContext>;
}

export const useMarksDraft = () => useRequiredContext(DraftContext);
