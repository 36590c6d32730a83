import { EMPTY_STATE } from '#/application/records';
import { familyUsage } from '#/application/rules/plan';
import { useDispatch } from './useDispatch';
import { useT } from './useLanguage';
import { useWithinLimit } from './usePremiumOffer';
import { useReplacePrompt } from './useReplacePrompt';
import { useStackNavigation } from './useStackNavigation';
import { useRecords, useStore } from './useStore';

/** Opens the child form, by way of any question that must come first. */
export function useAddChild() {
  const t = useT();
  const navigation = useStackNavigation();
  const dispatch = useDispatch();
  const promptToReplace = useReplacePrompt();
  const loadError = useStore((snapshot) => snapshot.loadError);
  const withinLimit = useWithinLimit('children', familyUsage(useRecords()).children);
  const openForm = () => navigation.navigate('ChildForm', {});
  const startAfresh = () =>
    dispatch({ type: 'records/replace', records: EMPTY_STATE.records }, openForm);

  return () => {
    if (!loadError) return withinLimit(openForm);
    promptToReplace({
      title: t('unreadable.afreshTitle'),
      lines: [t('unreadable.afreshBody')],
      choices: [{ label: t('unreadable.afresh'), kind: 'danger', onPress: startAfresh }],
    });
  };
}
