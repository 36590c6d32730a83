import type { TFunction } from 'i18next';
import type { Action } from '#/application/actions';
import { MAX_FILE_MB } from '#/application/ranges';
import type { SaveFailure } from '#/services/storage/store';
import { useT } from './useLanguage';
import { useShowToast } from './useOverlays';
import { usePremiumOffer } from './usePremiumOffer';
import { useServices } from './useServices';
import { useSingleFlight } from './useSingleFlight';

export const formatFailure = (t: TFunction, failure: SaveFailure) =>
  failure.kind === 'limit'
    ? t(`premium.reason.${failure.limit}`)
    : t(`failure.${failure.kind}`, { size: MAX_FILE_MB });

/**
 * Saves an action, once however fast the taps come. A limit leads to the Premium screen; any other
 * failure goes to `onFailure`, or else to a toast.
 */
export function useDispatch(onFailure?: (failure: SaveFailure) => void) {
  const t = useT();
  const { store, subscription } = useServices();
  const showToast = useShowToast();
  const offerPremium = usePremiumOffer();
  const singleFlight = useSingleFlight();

  async function save(action: Action) {
    const result = await store.dispatch(action);
    if (result.ok || result.error.kind !== 'limit') return result;
    // A member whose clock was set back meets the limits too, until a check confirms them.
    return (await subscription.membership.confirm()) === 'active' ? store.dispatch(action) : result;
  }

  return async function dispatch(action: Action, onSaved?: () => void) {
    const result = await singleFlight(() => save(action));
    if (!result) return;
    if (result.ok) onSaved?.();
    else if (result.error.kind === 'limit') {
      const { limit, category, excess } = result.error;
      const startsNext = 'nextId' in action;
      offerPremium(limit, () => dispatch(action, onSaved), { category, excess, startsNext });
    } else if (onFailure) onFailure(result.error);
    else showToast(formatFailure(t, result.error), 'error');
  };
}
