import { createContext } from 'react';
import type { ReactNode } from 'react';
import type { Profile } from '#/application/selectors/family';
import { GoBackIfDeleted } from '#/components/layout/GoBackIfDeleted';
import { useRequiredContext } from '#/hooks/useRequiredContext';
import { useChallengeDraft, type Draft, type EditorParams } from '../hooks/useChallengeDraft';

const EditorContext = createContext<(Draft & { profile: Profile }) | undefined>(undefined);

/** Holds the form, so that a keystroke redraws only the parts that read it. */
export function EditorDraft({ params, children }: { params: EditorParams; children: ReactNode }) {
  const draft = useChallengeDraft(params);
  const { profile } = draft;
  return profile ? (
    <EditorContext value={{ ...draft, profile }}>{children}</EditorContext>
  ) : (
    <GoBackIfDeleted />
  );
}

export const useEditor = () => useRequiredContext(EditorContext);
