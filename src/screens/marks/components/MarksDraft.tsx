import { createContext } from 'react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { previewMarks, type MarkEdits } from '#/application/forms/marksForm';
import type { ChallengeWithChild } from '#/application/selectors/family';
import { useForm } from '#/hooks/useForm';
import { useShowToast } from '#/hooks/useOverlays';
import { useRequiredContext } from '#/hooks/useRequiredContext';
import { useStackNavigation } from '#/hooks/useStackNavigation';

function useDraft({ profile, summary }: ChallengeWithChild) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const showToast = useShowToast();
  const [edits, setEdits] = useState<MarkEdits>(() => new Map());
  const { after, fieldErrors, changed, effects } = previewMarks(summary, edits, profile.xp);
  const { field, error, submit } = useForm({
    changed: changed || fieldErrors.size > 0,
    fieldErrors,
    eager: true,
  });
  const { id } = summary.challenge;

  function showSaved() {
    if (effects.reachesGoal)
      return navigation.popTo('ChallengeDetail', {
        id,
        moment: { savedAt: Date.now(), from: summary.progress },
      });
    navigation.goBack();
    if (changed) showToast(t('marks.saved'));
  }

  return {
    child: profile.child,
    summary,
    edits,
    after,
    effects,
    field,
    error,
    edit: (subjectId: string, text: string) => setEdits((all) => new Map(all).set(subjectId, text)),
    save: () => submit({ type: 'marks/save', id, edits }, showSaved, effects.relocks),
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
