import type { Store } from '../storage/store';
import type { Billing } from './billing';
import { createBillingCalls, type BillingFailure, type BillingResult } from './billingCalls';
import { createMembershipWatcher } from './membershipWatcher';

type Call = 'subscribe' | 'restore' | 'manage' | 'check';

interface CallState {
  /** What the parent asked for and is still waiting on. */
  pending?: Call;
  /** Why the last thing that the parent asked for failed, while that still holds. */
  failure?: BillingFailure;
}

/** The subscription and the state of its calls, which outlive the screen that made them. */
export function createSubscription(billing: Billing, store: Store) {
  const calls = createBillingCalls(billing, store);
  const listeners = new Set<() => void>();
  let state: CallState = {};

  function update(changes: CallState) {
    state = { ...state, ...changes };
    listeners.forEach((listener) => listener());
  }

  const clearFailure = () => update({ failure: undefined });

  /** Makes a call for the parent, unless another is still running. */
  async function run(pending: Call, call: () => Promise<BillingResult>) {
    if (state.pending) return undefined;
    update({ pending, failure: undefined });
    const result = await call();
    update({ pending: undefined, failure: result.ok ? undefined : result.error });
    return result;
  }

  async function getPrice() {
    const price = await calls.getPrice();
    if (price.ok && (state.failure === 'unreachable' || state.failure === 'timedOut'))
      clearFailure();
    return price;
  }

  const { cancel } = calls;
  return {
    takesPayment: billing.takesPayment,
    membership: createMembershipWatcher(store, calls.check, clearFailure),
    getState: () => state,
    /** Hears of a change to the calls' state or to the membership. */
    addListener(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    getPrice,
    subscribe: () => run('subscribe', calls.subscribe),
    restore: () => run('restore', calls.restore),
    checkAgain: () => run('check', calls.check),
    openManage: () => run('manage', calls.openManage),
    cancel: cancel && (() => run('manage', cancel)),
    clearFailure,
  };
}

export type Subscription = ReturnType<typeof createSubscription>;
