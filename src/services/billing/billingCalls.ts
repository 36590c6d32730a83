import { fail, ok, type Result } from '#/application/result';
import { isOutdatedAnswer } from '#/application/rules/membership';
import type { Store } from '../storage/store';
import { BillingRefusal, type Billing } from './billing';
import { withTimeout } from './withTimeout';

export const BILLING_TIMEOUT_MS = 20_000;

/** A purchase waits on a person, who may be looking for their card. */
export const PURCHASE_TIMEOUT_MS = 10 * 60_000;

export type BillingFailure =
  'unreachable' | 'refused' | 'timedOut' | 'cancelled' | 'nothingToRestore' | 'notSaved';
export type BillingResult<Value = undefined> = Result<Value, BillingFailure>;

/** Stops waiting for a call that hangs. The call runs on, so a late success is still stored. */
function attempt<Value = undefined>(
  call: () => Promise<BillingResult<Value>>,
  timeout = BILLING_TIMEOUT_MS,
) {
  const result = call().catch((error: unknown) =>
    fail(error instanceof BillingRefusal ? 'refused' : 'unreachable'),
  );
  return withTimeout<BillingResult<Value>>(result, timeout, fail('timedOut'));
}

/** Calls a `Billing` and keeps its newest answer in settings. No failure changes the last known state. */
export function createBillingCalls(billing: Billing, store: Store) {
  // Answers are put in order by a counter, since the phone's clock can be changed.
  let lastTurn = 0;
  let storedTurn = 0;
  let lastRecord: Promise<BillingResult> = Promise.resolve(ok(undefined));

  /** A check is as new as the turn in which it was asked. A purchase, restore or cancel is newest. */
  function record(active: boolean, check?: { turn: number; checkedAt: string }) {
    const write = async () => {
      if (check && check.turn < storedTurn) return ok(undefined);
      const saved = await store.dispatch({
        type: 'plan/record',
        active,
        checkedAt: check?.checkedAt,
      });
      storedTurn = check?.turn ?? ++lastTurn;
      return saved.ok ? ok(undefined) : fail('notSaved');
    };
    lastRecord = lastRecord.then(write, write);
    return lastRecord;
  }

  async function check() {
    const turn = ++lastTurn;
    const askedAt = Date.now();
    const { settings } = store.getSnapshot();
    const { active, checkedAt } = await billing.getStatus();
    if (isOutdatedAnswer(checkedAt, settings, askedAt)) return ok(undefined);
    return record(active, { turn, checkedAt });
  }

  const purchase = async () =>
    (await billing.purchase()) === 'active' ? record(true) : fail('cancelled');
  const restore = async () =>
    (await billing.restore()) === 'active' ? record(true) : fail('nothingToRestore');

  const { cancel } = billing;
  return {
    getPrice: () => attempt(async () => ok(await billing.getProducts())),
    subscribe: () => attempt(purchase, PURCHASE_TIMEOUT_MS),
    restore: () => attempt(restore),
    check: () => attempt(check),
    openManage: () => attempt(async () => billing.openManage().then(() => ok(undefined))),
    cancel: cancel && (() => attempt(async () => cancel.call(billing).then(() => record(false)))),
  };
}
