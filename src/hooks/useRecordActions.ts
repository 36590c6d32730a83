import { EMPTY_STATE } from '#/application/records';
import type { ChallengeWithChild } from '#/application/selectors/family';
import { wordingFor } from '#/i18n/format';
import { useReplacePrompt } from './useBackup';
import { useDispatch } from './useDispatch';
import { useT } from './useLanguage';
import { useOverlays } from './useOverlays';
import { useWithinFamilyLimit } from './usePremiumOffer';
import { useStackNavigation } from './useStackNavigation';
import { useServices } from './useStore';

/** Opens the child form, by way of any question that must come first. */
export function useAddChild() {
  const t = useT();
  const navigation = useStackNavigation();
  const { store } = useServices();
  const dispatch = useDispatch();
  const promptToReplace = useReplacePrompt();
  const withinLimit = useWithinFamilyLimit('children');
  const openForm = () => navigation.navigate('ChildForm', {});
  const startAfresh = () =>
    dispatch({ type: 'records/replace', records: EMPTY_STATE.records }, { onSaved: openForm });

  return () => {
    if (!store.getSnapshot().loadError) return withinLimit(openForm);
    promptToReplace({
      title: t('unreadable.afreshTitle'),
      lines: [t('unreadable.afreshBody')],
      choices: [{ label: t('unreadable.afresh'), kind: 'danger', onPress: startAfresh }],
    });
  };
}

/** Opens the editor on a new challenge, blank or filled from another. */
export function useNewChallenge() {
  const navigation = useStackNavigation();
  const withinLimit = useWithinFamilyLimit('challenges');
  return (params: { repeatId?: string } = {}) =>
    withinLimit(() => navigation.navigate('ChallengeEditor', params));
}

/** Asks, and deletes a challenge with Undo. A form passes its own `submit`. */
export function useDeleteChallenge() {
  const t = useT();
  const navigation = useStackNavigation();
  const { prompt } = useOverlays();
  const dispatch = useDispatch();

  return ({ profile, summary }: ChallengeWithChild, submit?: typeof dispatch) => {
    const { id, title, category } = summary.challenge;
    const onPress = () =>
      (submit ?? dispatch)(
        { type: 'challenge/delete', id },
        {
          toast: t('deletion.challengeDone', { title }),
          undoneToast: t('deletion.challengeUndone', { title }),
          onSaved: navigation.goBack,
        },
      );
    prompt({
      title: t('deletion.challengeTitle', { title }),
      lines: [
        t(`${wordingFor(category)}.deleteBody`, { name: profile.child.name, xp: summary.total }),
      ],
      choices: [{ label: t('common.delete'), kind: 'danger', onPress }],
    });
  };
}
