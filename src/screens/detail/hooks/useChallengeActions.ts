import { unmarkedSubjects } from '../../../application/rules/standing';
import type { Owned } from '../../../application/selectors/family';
import { useAskToDelete } from '../../../hooks/useAskToDelete';
import { useDispatch } from '../../../hooks/useDispatch';
import { usePrompt } from '../../../hooks/useOverlays';
import { useStack } from '../../../hooks/useStack';
import { useNewChallenge } from '../../../hooks/useStarters';
import { useWords } from '../../../hooks/useWords';
import { spoken } from '../../../i18n/phrases';

export function useChallengeActions(owned: Owned) {
  const { profile, standing } = owned;
  const t = useWords();
  const navigation = useStack();
  const prompt = usePrompt();
  const dispatch = useDispatch();
  const askToDelete = useAskToDelete();
  const newChallenge = useNewChallenge();
  const { id } = standing.challenge;

  function finish() {
    const names = unmarkedSubjects(standing).map((subject) => subject.name);
    const unmarked =
      names.length > 0 ? [t('detail.finishUnmarked', { names: spoken(...names) })] : [];
    prompt({
      title: t('detail.finishTitle'),
      lines: [...unmarked, t('detail.finishBody')],
      choices: [
        {
          label: t('detail.finishConfirm'),
          kind: 'primary',
          onPress: () => dispatch({ type: 'challenge/finish', id }),
        },
      ],
    });
  }

  return {
    enterMarks: () => navigation.navigate('EnterMarks', { id }),
    editRewards: () => navigation.navigate('EditRewards', { id }),
    edit: () => navigation.navigate('ChallengeEditor', { id }),
    changeGoal: () => navigation.navigate('ChallengeEditor', { id, focus: 'goalPoint' }),
    showToChild: () => dispatch({ type: 'childView/open', id: profile.child.id }),
    repeat: () => newChallenge({ repeatId: id }),
    reopen: () => dispatch({ type: 'challenge/reopen', id }),
    finish,
    remove: () => askToDelete(owned, () => dispatch({ type: 'challenge/delete', id })),
  };
}
