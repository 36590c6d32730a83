import type { Reward } from '#/application/records';
import type { ChallengeWithChild } from '#/application/selectors/family';
import { useDispatch } from '#/hooks/useDispatch';
import { useT } from '#/hooks/useLanguage';
import { useDeleteChallenge, useNewChallenge } from '#/hooks/useRecordActions';
import { useStackNavigation } from '#/hooks/useStackNavigation';
import { useServices } from '#/hooks/useStore';

export function useChallengeActions(selection: ChallengeWithChild) {
  const t = useT();
  const navigation = useStackNavigation();
  const { newId } = useServices();
  const dispatch = useDispatch();
  const deleteChallenge = useDeleteChallenge();
  const newChallenge = useNewChallenge();
  const { id, childId, title } = selection.summary.challenge;

  function startNextOn(day: number) {
    const nextId = newId();
    return dispatch(
      { type: 'challenge/finish', id, day, nextId },
      {
        toast: t('detail.nextStarted', { title }),
        onSaved: () => navigation.setParams({ id: nextId, moment: undefined }),
      },
    );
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
      dispatch({ type: 'challenge/reopen', id }, { toast: t('detail.reopened', { title }) }),
    finishOn: (day: number) =>
      dispatch({ type: 'challenge/finish', id, day }, { toast: t('detail.finished', { title }) }),
    startNextOn,
    setDate: (day: number) =>
      dispatch({ type: 'challenge/setDate', id, day }, { toast: t('detail.dateSaved') }),
    remove: () => deleteChallenge(selection),
  };
}
