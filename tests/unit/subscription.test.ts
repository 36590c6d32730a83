import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { BillingRefusal } from '#/services/billing/billing';
import { BILLING_TIMEOUT_MS, createSubscription } from '#/services/billing/subscription';
import { createStore } from '#/services/storage/store';
import { countingIds, memoryStorage } from '../support/memoryStorage';
import { stubBilling } from '../support/stubBilling';

let billing, storage, store, subscription;
const settings = () => store.getSnapshot().settings;

beforeEach(async () => {
  vi.useFakeTimers();
  [billing, storage] = [stubBilling(), memoryStorage()];
  store = createStore(storage, countingIds);
  subscription = createSubscription(billing, store);
  await store.load();
});
afterEach(() => vi.useRealTimers());

describe.each(['getPrice', 'subscribe', 'restore', 'check', 'openManage'])('%s', (call) => {
  describe.each([false, true])('with the flag %s', (active) => {
    it.each([
      ['unreachable', { failure: new Error('offline') }],
      ['refused', { failure: new BillingRefusal() }],
      ['timedOut', { delay: BILLING_TIMEOUT_MS * 2 }],
    ])('reports %s and keeps the last known state', async (error, behaviour) => {
      await store.dispatch({ type: 'plan/record', active });
      const before = settings();
      Object.assign(billing, behaviour);
      const result = subscription[call]();
      await vi.advanceTimersByTimeAsync(BILLING_TIMEOUT_MS);
      expect(await result).toEqual({ ok: false, error });
      expect(settings()).toBe(before);
    });
  });
});

it('gives the store’s price', async () => {
  expect(await subscription.getPrice()).toEqual({ ok: true, value: 'Rs 290' });
});

it.each(['subscribe', 'restore'])('%s turns Premium on, even if it succeeds late', async (call) => {
  billing.delay = BILLING_TIMEOUT_MS + 1000;
  const result = subscription[call]();
  await vi.advanceTimersByTimeAsync(billing.delay);
  expect([(await result).error, settings().isPremium]).toEqual(['timedOut', true]);
});

it('changes nothing for a cancelled purchase, nothing to restore, or a free user’s check', async () => {
  Object.assign(billing.results, { purchase: 'cancelled', restore: 'none' });
  const results = [
    await subscription.subscribe(),
    await subscription.restore(),
    await subscription.check(),
  ];
  expect(results.map((result) => result.error)).toEqual([
    'cancelled',
    'nothingToRestore',
    undefined,
  ]);
  expect(storage.values.size).toBe(0);
});

it('ends Premium when a check says so', async () => {
  await subscription.subscribe();
  await subscription.check();
  expect(settings().isPremium).toBe(false);
});

it('does not let a slow check undo a purchase', async () => {
  billing.delay = 5000;
  const check = subscription.check();
  billing.delay = 0;
  await subscription.subscribe();
  await vi.advanceTimersByTimeAsync(5000);
  await check;
  expect(settings().isPremium).toBe(true);
});

it('says so when the answer cannot be stored', async () => {
  storage.failing.add('set');
  expect([(await subscription.subscribe()).error, settings().isPremium]).toEqual([
    'notSaved',
    false,
  ]);
});
