import { useTranslation } from 'react-i18next';
import { unmarkedSubjects } from '#/application/rules/summary';
import type { ChallengeWithChild } from '#/application/selectors/family';
import { useAskToDelete } from '#/hooks/useAskToDelete';
import { useDispatch } from '#/hooks/useDispatch';
import { useNewChallenge } from '#/hooks/useNewChallenge';
import { usePrompt } from '#/hooks/useOverlays';
import { useStackNavigation } from '#/hooks/useStackNavigation';
import { joinWithCommas } from '#/i18n/format';

export function useChallengeActions(selection: ChallengeWithChild) {
  const { profile, summary } = selection;
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const prompt = usePrompt();
  const dispatch = useDispatch();
  const askToDelete = useAskToDelete();
  const newChallenge = useNewChallenge();
  const { id } = summary.challenge;

  function finish() {
    const names = unmarkedSubjects(summary).map((subject) => subject.name);
    const unmarked =
      names.length > 0 ? [t('detail.finishUnmarked', { names: joinWithCommas(...names) })] : [];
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
    remove: () => askToDelete(selection, () => dispatch({ type: 'challenge/delete', id })),
  };
}
