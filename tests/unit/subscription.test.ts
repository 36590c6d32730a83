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
import { stored } from '../support/storedFamily';
import { stubBilling } from '../support/stubBilling';

/** `told` is what the parent has been told, in order. */
let billing, storage, store, subscription, told;
const settings = () => store.getSnapshot().settings;
const pass = (milliseconds) => vi.advanceTimersByTimeAsync(milliseconds);
const ago = (milliseconds) => new Date(Date.now() - milliseconds).toISOString();
const timeoutOf = (call) => (call === 'subscribe' ? PURCHASE_TIMEOUT_MS : BILLING_TIMEOUT_MS);

beforeEach(async () => {
  vi.useFakeTimers();
  [billing, storage] = [stubBilling(), memoryStorage()];
  store = createStore(storage, countingIds);
  subscription = createSubscription(billing, store);
  told = [];
  subscription.addListener((notice) => notice && told.push(notice.value ?? notice.error));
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
      // The price's failure stands in the price's place.
      expect(told).toEqual(call === 'getPrice' ? [] : [error]);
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
  expect(subscription.getPending()).toEqual(['subscribe']);
  await pass(1);
  expect((await result).ok).toBe(true);
});

describe('during a hung purchase', () => {
  beforeEach(() => {
    billing.delay = DAY;
    void subscription.subscribe();
    billing.delay = 0;
  });

  it('a second one is not started', async () => {
    await subscription.subscribe();
    expect([billing.calls, told]).toEqual([['purchase'], []]);
  });

  it('Restore and Manage still answer', async () => {
    await subscription.openManage();
    await subscription.restore();
    expect(billing.calls).toEqual(['purchase', 'openManage', 'restore']);
    expect([told, subscription.getPending()]).toEqual([['restored'], ['subscribe']]);
  });
});

it('changes nothing for a cancelled purchase, nothing to restore, or a free user’s check', async () => {
  Object.assign(billing.results, { purchase: 'cancelled', restore: 'none' });
  await subscription.subscribe();
  await subscription.restore();
  await subscription.refresh();
  await store.flush();
  expect(told).toEqual(['cancelled', 'nothingToRestore']);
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

  it('when a purchase is made during a slow check', async () => {
    startSlowCheck();
    await subscription.subscribe();
    await pass(5000);
    expect(settings().isPremium).toBe(true);
  });

  it('when a purchase is made during a slow Restore, which then does not deny it', async () => {
    Object.assign(billing, { delay: 5000 }).results.restore = 'none';
    void subscription.restore();
    billing.delay = 0;
    await subscription.subscribe();
    await pass(5000);
    expect([settings().isPremium, told]).toEqual([true, ['subscribed', 'confirmed']]);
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

describe('a member who was checked yesterday', () => {
  beforeEach(() => store.dispatch({ type: 'plan/record', active: true, checkedAt: ago(DAY) }));

  it('launches with no write and no word, and the check is stored as the app is left', async () => {
    const set = vi.spyOn(storage, 'set');
    const launchedAt = ago(0);
    billing.results.active = true;
    subscription.watch();
    await pass(5 * 60_000);
    expect([set.mock.calls, told, settings().premiumCheckedAt]).toEqual([[], [], launchedAt]);
    await store.flush();
    await store.flush();
    expect(set).toHaveBeenCalledTimes(1);
    expect(stored(storage).settings.premiumCheckedAt).toBe(launchedAt);
  });

  it('hears nothing of a check that fails', async () => {
    billing.failure = new Error('offline');
    await subscription.refresh();
    expect([subscription.getMembership(), told]).toEqual(['active', []]);
  });

  it.each(['refresh', 'restore'])(
    'is told once when %s finds that Premium has ended',
    async (call) => {
      billing.results.restore = 'none';
      await subscription[call]();
      expect([subscription.getMembership(), stored(storage).settings.isPremium]).toEqual([
        'none',
        false,
      ]);
      await subscription.refresh();
      expect(told).toEqual(['ended']);
    },
  );

  it('is not told of an end that could not be stored, as Premium still shows', async () => {
    storage.failing.add('set');
    await subscription.refresh();
    expect([subscription.getMembership(), told]).toEqual(['active', []]);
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
    expect([subscription.getMembership(), told]).toEqual(['unconfirmed', ['unconfirmed']]);
  });

  it.each([
    [true, 0, 'confirmed'],
    [true, 20, 'unconfirmed'],
    [false, 0, 'ended'],
  ])(
    'hears from Check again, of an answer of %s that is %d days old: %s',
    async (active, days, notice) => {
      Object.assign(billing.results, { active, checkedAt: ago(days * DAY) });
      await subscription.checkAgain();
      expect(new Set(told)).toEqual(new Set([notice]));
    },
  );

  it('is checked once a minute while the store has only old answers, until the app closes', async () => {
    Object.assign(billing.results, { active: true, checkedAt: ago(20 * DAY) });
    const stop = subscription.watch();
    await pass(0);
    billing.calls.length = 0;
    await pass(3 * 60_000);
    stop();
    await pass(3 * 60_000);
    expect([subscription.getMembership(), billing.calls.length]).toEqual(['unconfirmed', 3]);
    expect(told).toEqual(['unconfirmed']);
  });
});
