import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { BillingRefusal } from '#/services/billing/billing';
import {
  BILLING_TIMEOUT_MS,
  createSubscription,
  GRACE_MS,
  PURCHASE_TIMEOUT_MS,
} from '#/services/billing/subscription';
import { createStore } from '#/services/storage/store';
import { DAY } from '../support/family';
import { countingIds, memoryStorage } from '../support/memoryStorage';
import { stubBilling } from '../support/stubBilling';

let billing, storage, store, subscription;
const settings = () => store.getSnapshot().settings;
const pass = (milliseconds) => vi.advanceTimersByTimeAsync(milliseconds);
const ago = (milliseconds) => new Date(Date.now() - milliseconds).toISOString();
const timeoutOf = (call) => (call === 'subscribe' ? PURCHASE_TIMEOUT_MS : BILLING_TIMEOUT_MS);

beforeEach(async () => {
  vi.useFakeTimers();
  [billing, storage] = [stubBilling(), memoryStorage()];
  store = createStore(storage, countingIds);
  subscription = createSubscription(billing, store);
  
  await store.load();
});
afterEach(() => vi.useRealTimers());

describe.each(['getPrice', 'subscribe', 'restore', 'checkAgain', 'openManage'])('%s', (call) => {
  describe.each([false, true])('with the flag %s', (active) => {
    it.each([
      ['unreachable', { failure: new Error('offline') }],
      ['refused', { failure: new BillingRefusal() }],
      ['timedOut', { delay: DAY }],
    ])('reports %s and keeps the last known state', async (error, behaviour) => {
      await store.dispatch({ type: 'plan/record', active });
      const before = settings();
      Object.assign(billing, behaviour);
      const result = subscription[call]();
      await pass(timeoutOf(call));
      expect(await result).toEqual({ ok: false, error });
      expect(settings()).toBe(before);
    });
  });
});

it('gives the store’s price', async () => {
  expect(await subscription.getPrice()).toEqual({ ok: true, value: 'Rs 290' });
});

it.each(['subscribe', 'restore'])('%s turns Premium on, even if it succeeds late', async (call) => {
  billing.delay = timeoutOf(call) + 1000;
  const result = subscription[call]();
  await pass(billing.delay);
  expect([(await result).error, settings().isPremium]).toEqual(['timedOut', true]);
});

it('gives a parent five minutes to type a card number', async () => {
  billing.delay = 5 * 60_000;
  const result = subscription.subscribe();
  await pass(billing.delay - 1);
  expect(subscription.getState()).toEqual({ pending: 'subscribe' });
  await pass(1);
  expect((await result).ok).toBe(true);
});

it('changes nothing for a cancelled purchase, nothing to restore, or a free user’s check', async () => {
  Object.assign(billing.results, { purchase: 'cancelled', restore: 'none' });
  const results = [
    await subscription.subscribe(),
    await subscription.restore(),
    await subscription.checkAgain(),
  ];
  expect(results.map((result) => result.error)).toEqual([
    'cancelled',
    'nothingToRestore',
    undefined,
  ]);
  expect(storage.values.size).toBe(0);
});

it('says so when the answer cannot be stored', async () => {
  storage.failing.add('set');
  expect([(await subscription.subscribe()).error, settings().isPremium]).toEqual([
    'notSaved',
    false,
  ]);
});

describe('the newest answer wins', () => {
  function startSlowCheck() {
    billing.delay = 5000;
    void subscription.refresh();
    billing.delay = 0;
  }

  it('when a check ends Premium', async () => {
    await subscription.subscribe();
    await subscription.refresh();
    expect(settings().isPremium).toBe(false);
  });

  it('when a purchase is made during a slow check', async () => {
    startSlowCheck();
    await subscription.subscribe();
    await pass(5000);
    expect(settings().isPremium).toBe(true);
  });

  it.each([0, 6000])('of two overlapping checks, when the second takes %d ms', async (delay) => {
    await subscription.subscribe();
    billing.results.active = true;
    startSlowCheck();
    Object.assign(billing, { delay, results: { active: false } });
    void subscription.refresh();
    await pass(6000);
    expect(settings().isPremium).toBe(false);
  });

  it.each([true, false])('over a cached answer of %s from before the purchase', async (active) => {
    await subscription.subscribe();
    Object.assign(billing.results, { active, checkedAt: ago(8 * DAY) });
    await subscription.refresh();
    expect([subscription.getMembership(), settings().premiumCheckedAt]).toEqual(['active', ago(0)]);
  });
});

describe('a failure', () => {
  it.each([
    [new Error('offline'), undefined],
    [new BillingRefusal(), 'refused'],
  ])('of %o is %s once the price has loaded', async (failure, left) => {
    billing.failure = failure;
    await subscription.subscribe();
    await subscription.getPrice();
    expect(subscription.getState().failure).toBeDefined();
    billing.failure = undefined;
    await subscription.getPrice();
    expect(subscription.getState().failure).toBe(left);
  });

  it('outlasts the check made on return from the store’s own sheet', async () => {
    await subscription.refresh();
    billing.results.purchase = 'cancelled';
    await subscription.subscribe();
    await subscription.refresh();
    expect(subscription.getState().failure).toBe('cancelled');
  });
});

describe('a member last checked 30 days ago', () => {
  beforeEach(() => store.dispatch({ type: 'plan/record', active: true, checkedAt: ago(30 * DAY) }));

  it('keeps Premium on screen for a moment only, if the store hangs', async () => {
    billing.delay = DAY;
    subscription.watch();
    await pass(GRACE_MS - 1);
    expect(subscription.getMembership()).toBe('active');
    await pass(1);
    expect(subscription.getMembership()).toBe('unconfirmed');
  });

  it('is checked once a minute while the store has only old answers, until the app closes', async () => {
    Object.assign(billing.results, { active: true, checkedAt: ago(20 * DAY) });
    const stop = subscription.watch();
    await pass(0);
    billing.calls.length = 0;
    await pass(3 * 60_000);
    stop();
    await pass(3 * 60_000);
    expect([subscription.getMembership(), billing.calls.length]).toEqual(['unconfirmed', 3]);
  });
});
