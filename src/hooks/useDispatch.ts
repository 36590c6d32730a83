import type { TFunction } from 'i18next';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { Action } from '#/application/actions';
import { MAX_FILE_MB } from '#/application/ranges';
import type { SaveFailure } from '#/services/storage/store';
import { useShowToast } from './useOverlays';
import { usePremiumOffer } from './usePremiumOffer';
import { useServices } from './useServices';

export const formatFailure = (t: TFunction, failure: SaveFailure) =>
  failure.kind === 'limit'
    ? t(`premium.reason.${failure.limit}`)
    : t(`failure.${failure.kind}`, { size: MAX_FILE_MB });

/**
 * Saves an action, once however fast the taps come. A limit leads to the Premium screen; any other
 * failure goes to `onFailure`, or else to a toast.
 */
export function useDispatch(onFailure?: (failure: SaveFailure) => void) {
  const { t } = useTranslation();
  const { store } = useServices();
  const showToast = useShowToast();
  const offerPremium = usePremiumOffer();
  const saving = useRef(false);

  async function save(action: Action, onSaved?: () => void) {
    if (saving.current) return;
    saving.current = true;
    const result = await store.dispatch(action);
    saving.current = false;
    if (result.ok) onSaved?.();
    else if (result.error.kind === 'limit') return result.error.limit;
    else if (onFailure) onFailure(result.error);
    else showToast(formatFailure(t, result.error), 'error');
  }

  return async (action: Action, onSaved?: () => void) => {
    const limit = await save(action, onSaved);
    if (limit) offerPremium(limit, () => save(action, onSaved));
  };
}
