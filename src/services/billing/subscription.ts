import { fail, ok, type Result } from '#/application/result';
import type { Store } from '../storage/store';
import { BillingRefusal, type Billing } from './billing';

export const BILLING_TIMEOUT_MS = 20_000;

type BillingFailure =
  'unreachable' | 'refused' | 'timedOut' | 'cancelled' | 'nothingToRestore' | 'notSaved';
export type BillingResult<Value = undefined> = Result<Value, BillingFailure>;

/** Stops waiting for a call that hangs. The call runs on, so a late success is still stored. */
function attempt<Value>(call: () => Promise<BillingResult<Value>>): Promise<BillingResult<Value>> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(fail('timedOut')), BILLING_TIMEOUT_MS);
    call()
      .catch((error: unknown) => fail(error instanceof BillingRefusal ? 'refused' : 'unreachable'))
      .then(resolve)
      .finally(() => clearTimeout(timer));
  });
}

/** Calls a `Billing` and keeps its answers in settings. No failure changes the last known state. */
export function createSubscription(billing: Billing, store: Store) {
  let answersStored = 0;

  async function record(active: boolean, checkedAt?: string): Promise<BillingResult> {
    answersStored += 1;
    const saved = await store.dispatch({ type: 'plan/record', active, checkedAt });
    return saved.ok ? ok(undefined) : fail('notSaved');
  }

  const { cancel } = billing;
  return {
    takesPayment: billing.takesPayment,
    getPrice: () => attempt(async () => ok(await billing.getProducts())),
    subscribe: () =>
      attempt(async () =>
        (await billing.purchase()) === 'active' ? record(true) : fail('cancelled'),
      ),
    restore: () =>
      attempt(async () =>
        (await billing.restore()) === 'active' ? record(true) : fail('nothingToRestore'),
      ),
    check: () =>
      attempt(async () => {
        const answersBefore = answersStored;
        const { active, checkedAt } = await billing.getStatus();
        // A slow check must not undo a purchase that was made while it ran.
        return answersStored === answersBefore ? record(active, checkedAt) : ok(undefined);
      }),
    openManage: () => attempt<undefined>(() => billing.openManage().then(() => ok(undefined))),
    cancel:
      cancel && (() => attempt<undefined>(() => cancel.call(billing).then(() => record(false)))),
  };
}

export type Subscription = ReturnType<typeof createSubscription>;
