import type { TFunction } from 'i18next';
import type { Action } from '#/application/actions';
import { MAX_FILE_MB } from '#/application/ranges';
import { FREE_LIMITS } from '#/application/rules/plan';
import type { SaveFailure } from '#/services/storage/store';
import { useT } from './useLanguage';
import { useOverlays } from './useOverlays';
import { offerPremium } from './usePremiumOffer';
import { useStackNavigation } from './useStackNavigation';
import { useServices } from './useStore';

export const formatFailure = (t: TFunction, failure: SaveFailure) =>
  failure.kind === 'limit'
    ? t(`premium.why.${failure.limit}`, { limit: FREE_LIMITS[failure.limit] })
    : t(`failure.${failure.kind}`, { size: MAX_FILE_MB });

export interface AfterSave {
  /** Shown wherever the parent is by then. */
  toast?: string;
  /** Gives the toast an Undo button, and is shown after it is pressed. */
  undoneToast?: string;
  /** Runs only if the screen is still in front, so that a slow write never moves the parent. */
  onSaved?: () => void;
  /** Takes the failure in place of a toast, likewise only while the screen is in front. */
  onFailure?: (failure: SaveFailure) => void;
}

/** Saves an action after those before it. A limit leads to Premium, and carries on if they subscribe. */
export function useDispatch() {
  const t = useT();
  const navigation = useStackNavigation();
  const { store, subscription } = useServices();
  const { showToast, offerUndo } = useOverlays();

  return async (action: Action, { toast, undoneToast, onSaved, onFailure }: AfterSave = {}) => {
    const send = () =>
      store.dispatch(action, () => {
        if (navigation.isFocused()) onSaved?.();
        if (toast && undoneToast && store.canUndo()) offerUndo(toast, undoneToast);
        else if (toast) showToast(toast);
      });

    let result = await send();
    // A member whose clock was set back meets the limits too, until a check confirms them.
    if (!result.ok && result.error.kind === 'limit' && (await subscription.confirm()) === 'active')
      result = await send();
    if (!result.ok && result.error.kind === 'limit' && navigation.isFocused()) {
      const { limit: reason, category, toFinish, excess } = result.error;
      const afterFinish = action.type === 'challenge/finish';
      const params = { reason, category, toFinish, excess, afterFinish };
      if (!(await offerPremium(navigation, subscription, params))) return;
      result = await send();
    }

    if (result.ok) return;
    if (onFailure && navigation.isFocused()) onFailure(result.error);
    else showToast(formatFailure(t, result.error), 'error');
  };
}
