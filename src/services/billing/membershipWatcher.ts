import { membershipAt, nextReviewIn, type Membership } from '#/application/rules/membership';
import type { Store } from '../storage/store';
import { withTimeout } from './withTimeout';

/** How long the screens wait for a check before they show a member the free plan. */
export const GRACE_MS = 2000;

/** Follows the stored flag and the clock, and asks the store before it lets a membership lapse. */
export function createMembershipWatcher(
  store: Store,
  check: () => Promise<unknown>,
  onChange: () => void,
) {
  let shown: Membership | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const settings = () => store.getSnapshot().settings;
  const current = () => membershipAt(settings(), Date.now());
  /** Until the launch check has had its moment, the stored flag stands. */
  const get = () => shown ?? (settings().isPremium ? 'active' : 'none');

  function show() {
    clearTimeout(timer);
    const wait = nextReviewIn(settings(), Date.now());
    if (wait !== undefined) timer = setTimeout(confirm, wait);
    if (shown === current()) return;
    shown = current();
    onChange();
  }

  async function refresh() {
    await withTimeout(check(), GRACE_MS, undefined);
    show();
  }

  async function confirm() {
    if (current() === 'unconfirmed') await refresh();
    else show();
    return get();
  }

  return {
    get,
    /** Checks with the store, without a word to the parent. */
    refresh,
    /** The membership at this moment. An unconfirmed one is checked first. */
    confirm,
    /** Makes the launch check, and keeps `get` current until the returned function is called. */
    watch() {
      void refresh();
      // Only the timer asks again for a lapsed member, or each stored answer would start a check.
      const unsubscribe = store.subscribe(() =>
        shown === 'unconfirmed' ? show() : void confirm(),
      );
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },
  };
}
