import { EMPTY_STATE } from '../application/records';
import { familyUsage } from '../application/rules/plan';
import { sayFailure } from './useDispatch';
import { useNotify, usePrompt } from './useOverlays';
import { useWithinLimit } from './usePremiumOffer';
import { useServices } from './useServices';
import { useStack } from './useStack';
import { useRecords, useStored } from './useStored';
import { useWords } from './useWords';

/** Opens the child form, by way of any question that must come first. */
export function useAddChild() {
  const t = useWords();
  const navigation = useStack();
  const { store } = useServices();
  const prompt = usePrompt();
  const notify = useNotify();
  const flaw = useStored((snapshot) => snapshot.flaw);
  const withinLimit = useWithinLimit('children', familyUsage(useRecords()).children);
  const openForm = () => navigation.navigate('ChildForm', {});

  async function startAfresh() {
    await store.load();
    // Records that can be read after all are shown, not replaced.
    if (!store.getSnapshot().flaw) return;
    const result = await store.replaceRecords(EMPTY_STATE.records);
    if (result.ok) openForm();
    else notify(sayFailure(t, result.error), 'error');
  }

  return () => {
    if (!flaw) return withinLimit(openForm);
    prompt({
      title: t('unreadable.afreshTitle'),
      lines: [t('unreadable.afreshBody')],
      choices: [{ label: t('unreadable.afresh'), kind: 'danger', onPress: startAfresh }],
    });
  };
}

/** Opens the editor on a new challenge, blank or filled from another. */
export function useNewChallenge() {
  const navigation = useStack();
  const withinLimit = useWithinLimit('challenges', familyUsage(useRecords()).challenges);
  return (params: { repeatId?: string } = {}) =>
    withinLimit(() => navigation.navigate('ChallengeEditor', params));
}
