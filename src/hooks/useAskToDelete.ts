import type { Owned } from '../application/selectors/family';
import { usePrompt } from './useOverlays';
import { useWords } from './useWords';

/** Asks before a challenge is deleted, and says what the child loses. */
export function useAskToDelete() {
  const t = useWords();
  const prompt = usePrompt();
  return ({ profile, standing }: Owned, onPress: () => void) =>
    prompt({
      title: t('detail.deleteTitle', { title: standing.challenge.title }),
      lines: [t('detail.deleteBody', { name: profile.child.name, xp: standing.total })],
      choices: [{ label: t('common.delete'), kind: 'danger', onPress }],
    });
}
