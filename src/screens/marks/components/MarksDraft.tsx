import { createContext } from 'react';
import { useState, type ReactNode } from 'react';
import { previewMarks, type MarkEdits } from '../../../application/forms/marksForm';
import type { Owned } from '../../../application/selectors/family';
import { useForm } from '../../../hooks/useForm';
import { useNotify } from '../../../hooks/useOverlays';
import { useProvided } from '../../../hooks/useProvided';
import { useStack } from '../../../hooks/useStack';
import { useWords } from '../../../hooks/useWords';

function useDraft({ profile, standing }: Owned) {
  const t = useWords();
  const navigation = useStack();
  const notify = useNotify();
  const [edits, setEdits] = useState<MarkEdits>(() => new Map());
  const { after, problems, changed, effects } = previewMarks(standing, edits, profile.xp);
  const { field, error, submit } = useForm({
    changed: changed || problems.size > 0,
    problems,
    eager: true,
  });
  const { id } = standing.challenge;

  function showSaved() {
    if (effects.reachesGoal)
      return navigation.popTo('ChallengeDetail', {
        id,
        moment: { savedAt: Date.now(), from: standing.progress },
      });
    navigation.goBack();
    if (changed) notify(t('marks.saved'));
  }

  return {
    child: profile.child,
    standing,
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
export function MarksDraft({ owned, children }: { owned: Owned; children: ReactNode }) {
  return <DraftContext value={useDraft(owned)}>{children}</DraftContext>;
}

export const useMarksDraft = () => useProvided(DraftContext);
