import type { TFunction } from 'i18next';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { Action } from '../application/actions';
import { LARGEST_FILE_MB } from '../application/ranges';
import type { SaveFailure } from '../services/storage/store';
import { useNotify } from './useOverlays';
import { usePremiumOffer } from './usePremiumOffer';
import { useServices } from './useServices';

export const sayFailure = (t: TFunction, failure: SaveFailure) =>
  failure.kind === 'limit'
    ? t(`premium.reason.${failure.limit}`)
    : t(`failure.${failure.kind}`, { size: LARGEST_FILE_MB });

/**
 * Saves an action, once however fast the taps come. A limit leads to the Premium screen; any other
 * failure goes to `onFailure`, or else to a toast.
 */
export function useDispatch(onFailure?: (failure: SaveFailure) => void) {
  const { t } = useTranslation();
  const { store } = useServices();
  const notify = useNotify();
  const offerPremium = usePremiumOffer();
  const saving = useRef(false);

  return function dispatch(action: Action, onSaved?: () => void) {
    if (saving.current) return;
    saving.current = true;
    void store.dispatch(action).then((result) => {
      saving.current = false;
      if (result.ok) onSaved?.();
      else if (result.error.kind === 'limit')
        offerPremium(result.error.limit, () => dispatch(action, onSaved));
      else if (onFailure) onFailure(result.error);
      else notify(sayFailure(t, result.error), 'error');
    });
  };
}
