import { createContext, type ReactNode } from 'react';
import type { Profile } from '#/application/selectors/family';
import { GoBackIfDeleted } from '#/components/layout/Screen';
import { useRequiredContext } from '#/hooks/useStore';
import { useChallengeDraft, type Editor, type EditorParams } from '../hooks/useChallengeDraft';

const EditorContext = createContext<(Editor & { profile: Profile }) | undefined>(undefined);

/** Holds the form, so that a keystroke redraws only the parts that read it. */
export function EditorProvider({
  params,
  children,
}: {
  params: EditorParams;
  children: ReactNode;
}) {
  const editor = useChallengeDraft(params);
  const { profile } = editor;
  return profile ? (
    <EditorContext value={{ ...editor, profile }}>{children}</EditorContext>
  ) : (
    <GoBackIfDeleted />
  );
}

export const useEditor = () => useRequiredContext(EditorContext);
