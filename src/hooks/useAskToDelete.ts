import { useTranslation } from 'react-i18next';
import type { ChallengeWithChild } from '#/application/selectors/family';
import { usePrompt } from './useOverlays';

/** Asks before a challenge is deleted, and says what the child loses. */
export function useAskToDelete() {
  const { t } = useTranslation();
  const prompt = usePrompt();
  return ({ profile, summary }: ChallengeWithChild, onPress: () => void) =>
    prompt({
      title: t('deletion.challengeTitle', { title: summary.challenge.title }),
      lines: [t('deletion.challengeBody', { name: profile.child.name, xp: summary.total })],
      choices: [{ label: t('common.delete'), kind: 'danger', onPress }],
    });
}
