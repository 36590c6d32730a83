import type { Reward } from '#/application/records';
import type { ChallengeWithChild } from '#/application/selectors/family';
import { useDeleteChallenge } from '#/hooks/useDeleteChallenge';
import { useDispatch } from '#/hooks/useDispatch';
import { useT } from '#/hooks/useLanguage';
import { useNewChallenge } from '#/hooks/useNewChallenge';
import { useShowToast } from '#/hooks/useOverlays';
import { useServices } from '#/hooks/useServices';
import { useStackNavigation } from '#/hooks/useStackNavigation';

export function useChallengeActions(selection: ChallengeWithChild) {
  const t = useT();
  const navigation = useStackNavigation();
  const { newId } = useServices();
  const showToast = useShowToast();
  const dispatch = useDispatch();
  const deleteChallenge = useDeleteChallenge();
  const newChallenge = useNewChallenge();
  const { id, childId, title } = selection.summary.challenge;

  function startNextOn(day: number) {
    const nextId = newId();
    return dispatch({ type: 'challenge/finish', id, day, nextId }, () => {
      navigation.setParams({ id: nextId, moment: undefined });
      showToast(t('detail.nextStarted', { title }));
    });
  }

  return {
    enterMarks: () => navigation.navigate('EnterMarks', { id }),
    editRewards: () => navigation.navigate('EditRewards', { id }),
    edit: () => navigation.navigate('ChallengeEditor', { id }),
    changeGoal: () => navigation.navigate('ChallengeEditor', { id, focus: 'goalPoint' }),
    showToChild: () => dispatch({ type: 'childView/open', id: childId }),
    toggleGiven: (reward: Reward) =>
      dispatch({ type: 'rewards/setGiven', ids: [reward.id], given: !reward.givenAt }),
    repeat: () => newChallenge({ repeatId: id }),
    reopen: () =>
      dispatch({ type: 'challenge/reopen', id }, () => showToast(t('detail.reopened', { title }))),
    finishOn: (day: number) =>
      dispatch({ type: 'challenge/finish', id, day }, () =>
        showToast(t('detail.finished', { title })),
      ),
    startNextOn,
    setDate: (day: number) =>
      dispatch({ type: 'challenge/setDate', id, day }, () => showToast(t('detail.dateSaved'))),
    remove: () => deleteChallenge(selection),
  };
}
