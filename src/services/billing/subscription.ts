import { fail, ok, type Result } from '#/application/result';
import {
  isOutdatedAnswer,
  membershipAt,
  nextReviewIn,
  type Membership,
} from '#/application/rules/membership';
import type { Store } from '../storage/store';
import { BillingRefusal, type Billing } from './billing';

export const BILLING_TIMEOUT_MS = 20_000;

/** A purchase waits on a person, who may be looking for their card. */
export const PURCHASE_TIMEOUT_MS = 10 * 60_000;

/** How long the screens wait for a check before they show a member the free plan. */
export const GRACE_MS = 2000;

type Call = 'subscribe' | 'restore' | 'manage' | 'check';

type BillingFailure = 'unreachable' | 'refused' | 'timedOut';
export type PriceResult = Result<string, BillingFailure>;

/** What the parent is told of a call that they made, or of a change that a check found. */
export type BillingNotice = Result<
  'subscribed' | 'restored' | 'cancelled' | 'confirmed',
  BillingFailure | 'cancelled' | 'nothingToRestore' | 'notSaved' | 'ended' | 'unconfirmed'
>;

interface SubscriptionState {
  /** Undefined until the launch check has had its moment. Till then the stored flag stands. */
  membership?: Membership;
  /** What the parent asked for and is still waiting on. */
  pending: Call[];
}

const MEMBERSHIP_NOTICES: Record<Membership, BillingNotice> = {
  active: ok('confirmed'),
  none: fail('ended'),
  unconfirmed: fail('unconfirmed'),
};

/** Stops waiting for a call that hangs. The call runs on, so a late success is still stored. */
function attempt<Value>(call: () => Promise<Value>, timeout = BILLING_TIMEOUT_MS) {
  return new Promise<Value | Result<never, BillingFailure>>((resolve) => {
    const timer = setTimeout(() => resolve(fail('timedOut')), timeout);
    void call()
      .then(resolve, (error: unknown) =>
        resolve(fail(error instanceof BillingRefusal ? 'refused' : 'unreachable')),
      )
      .finally(() => clearTimeout(timer));
  });
}

/**
 * Calls a `Billing`, keeps its newest answer in settings, and follows that answer and the clock. No
 * failure changes the last known state, and a call outlives the screen that made it.
 */
export function createSubscription(billing: Billing, store: Store) {
  let state: SubscriptionState = { pending: [] };
  let reviewTimer: ReturnType<typeof setTimeout> | undefined;
  // Answers are put in order by a counter, since the phone's clock can be changed.
  let lastTurn = 0;
  let newestAnswer = 0;
  const listeners = new Set<(notice?: BillingNotice) => void>();

  const settings = () => store.getSnapshot().settings;
  const membershipNow = () => membershipAt(settings(), Date.now());
  const getMembership = () => state.membership ?? (settings().isPremium ? 'active' : 'none');

  function update(changes: Partial<SubscriptionState>, notice?: BillingNotice) {
    state = { ...state, ...changes };
    listeners.forEach((listener) => listener(notice));
  }

  function showMembership() {
    clearTimeout(reviewTimer);
    const wait = nextReviewIn(settings(), Date.now());
    if (wait !== undefined) reviewTimer = setTimeout(confirm, wait);
    const membership = membershipNow();
    const lapses = membership === 'unconfirmed' && getMembership() === 'active';
    update({ membership }, lapses ? MEMBERSHIP_NOTICES.unconfirmed : undefined);
  }

  /** Stores what the parent did. It is newer than any check that began before it was stored. */
  async function record(active: boolean, notice: BillingNotice): Promise<BillingNotice> {
    newestAnswer = Infinity;
    const saved = await store.dispatch({ type: 'plan/record', active });
    newestAnswer = ++lastTurn;
    return saved.ok ? notice : fail('notSaved');
  }

  async function check(): Promise<BillingNotice> {
    const [turn, askedAt, known] = [++lastTurn, Date.now(), settings()];
    const { active, checkedAt } = await billing.getStatus();
    if (turn > newestAnswer && !isOutdatedAnswer(checkedAt, known, askedAt)) {
      newestAnswer = turn;
      const ends = settings().isPremium && !active;
      const saved = await store.dispatch({ type: 'plan/record', active, checkedAt });
      if (!saved.ok) return fail('notSaved');
      if (ends) update({}, MEMBERSHIP_NOTICES.none);
    }
    return MEMBERSHIP_NOTICES[membershipNow()];
  }

  async function refresh() {
    await attempt(check, GRACE_MS);
    showMembership();
  }

  async function confirm() {
    if (membershipNow() === 'unconfirmed') await refresh();
    else showMembership();
    return getMembership();
  }

  /** Makes a call for the parent, unless the same one is still running. */
  async function run(name: Call, call: () => Promise<BillingNotice | undefined>, timeout?: number) {
    if (state.pending.includes(name)) return undefined;
    update({ pending: [...state.pending, name] });
    const notice = await attempt(call, timeout);
    update({ pending: state.pending.filter((other) => other !== name) }, notice);
    return notice;
  }

  const purchase = async () =>
    (await billing.purchase()) === 'active' ? record(true, ok('subscribed')) : fail('cancelled');

  async function restore() {
    const turn = ++lastTurn;
    if ((await billing.restore()) === 'active') return record(true, ok('restored'));
    const { isPremium } = settings();
    const notice = isPremium ? MEMBERSHIP_NOTICES.none : fail('nothingToRestore');
    if (turn > newestAnswer) return record(false, notice);
    // A newer answer, such as a purchase, has overtaken this one.
    return isPremium ? MEMBERSHIP_NOTICES[membershipNow()] : notice;
  }

  async function cancel() {
    await billing.cancel?.();
    return record(false, ok('cancelled'));
  }

  return {
    takesPayment: billing.takesPayment,
    getMembership,
    getPending: () => state.pending,
    /** Hears of each change, with anything that the parent must be told of it. */
    addListener(listener: (notice?: BillingNotice) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    /** Makes the launch check, and follows the membership until the returned function is called. */
    watch() {
      void refresh();
      // Only the timer asks again for a lapsed member, or each stored answer would start a check.
      const unsubscribe = store.subscribe(() =>
        state.membership === 'unconfirmed' ? showMembership() : void confirm(),
      );
      return () => {
        clearTimeout(reviewTimer);
        unsubscribe();
      };
    },
    /** Checks with the store. The parent hears of it only if Premium stops. */
    refresh,
    /** The membership at this moment. An unconfirmed one is checked first. */
    confirm,
    getPrice: (): Promise<PriceResult> => attempt(async () => ok(await billing.getProducts())),
    subscribe: () => run('subscribe', purchase, PURCHASE_TIMEOUT_MS),
    restore: () => run('restore', restore),
    checkAgain: () => run('check', check),
    openManage: () => run('manage', async () => void (await billing.openManage())),
    cancel: billing.cancel && (() => run('manage', cancel)),
  };
}

export type Subscription = ReturnType<typeof createSubscription>;
