import { useTranslation } from 'react-i18next';
import { EMPTY_STATE } from '#/application/records';
import { familyUsage } from '#/application/rules/plan';
import { formatFailure } from './useDispatch';
import { useShowToast, usePrompt } from './useOverlays';
import { useWithinLimit } from './usePremiumOffer';
import { useServices } from './useServices';
import { useStackNavigation } from './useStackNavigation';
import { useRecords, useStore } from './useStore';

/** Opens the child form, by way of any question that must come first. */
export function useAddChild() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { store } = useServices();
  const prompt = usePrompt();
  const showToast = useShowToast();
  const loadError = useStore((snapshot) => snapshot.loadError);
  const withinLimit = useWithinLimit('children', familyUsage(useRecords()).children);
  const openForm = () => navigation.navigate('ChildForm', {});

  async function startAfresh() {
    await store.load();
    // Records that can be read after all are shown, not replaced.
    if (!store.getSnapshot().loadError) return;
    const result = await store.replaceRecords(EMPTY_STATE.records);
    if (result.ok) openForm();
    else showToast(formatFailure(t, result.error), 'error');
  }

  return () => {
    if (!loadError) return withinLimit(openForm);
    prompt({
      title: t('unreadable.afreshTitle'),
      lines: [t('unreadable.afreshBody')],
      choices: [{ label: t('unreadable.afresh'), kind: 'danger', onPress: startAfresh }],
    });
  };
}
