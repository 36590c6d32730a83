import type { Action } from '#/application/actions';
import type { ChallengeWithChild } from '#/application/selectors/family';
import { wordingFor } from '#/i18n/format';
import { useDispatch } from './useDispatch';
import { useT } from './useLanguage';
import { usePrompt } from './useOverlays';
import { useStackNavigation } from './useStackNavigation';
import { useUndoToast } from './useUndoToast';

type Submit = (action: Action, onSaved: () => void) => unknown;

/**
 * Asks, deletes a challenge, and goes to the list that held it, with Undo. A form passes its own
 * `submit`, so that it can be left without a second question.
 */
export function useDeleteChallenge() {
  const t = useT();
  const navigation = useStackNavigation();
  const prompt = usePrompt();
  const dispatch = useDispatch();
  const showUndoToast = useUndoToast();

  return ({ profile, summary }: ChallengeWithChild, submit?: Submit) => {
    const { id, title, category, status } = summary.challenge;

    function onDeleted() {
      const list = status === 'finished' ? 'past' : 'active';
      navigation.popTo('Tabs', { screen: 'Challenges', params: { list } });
      showUndoToast({
        done: t('deletion.challengeDone', { title }),
        undone: t('deletion.challengeUndone', { title }),
      });
    }

    const onPress = () => (submit ?? dispatch)({ type: 'challenge/delete', id }, onDeleted);
    prompt({
      title: t('deletion.challengeTitle', { title }),
      lines: [
        t(`${wordingFor(category)}.deleteBody`, { name: profile.child.name, xp: summary.total }),
      ],
      choices: [{ label: t('common.delete'), kind: 'danger', onPress }],
    });
  };
}
