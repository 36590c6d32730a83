import * as fc from 'fast-check';
import { afterEach, expect, it, vi } from 'vitest';
import { BillingRefusal } from '#/services/billing/billing';
import { createSubscription, PURCHASE_TIMEOUT_MS } from '#/services/billing/subscription';
import { createStore } from '#/services/storage/store';
import { DAY } from '../support/family';
import { countingIds, memoryStorage } from '../support/memoryStorage';

const MINUTE = 60_000;
const WRITE_MS = 50;

const step = (kind, fields) => fc.record({ kind: fc.constant(kind), ...fields });
const steps = fc.array(
  fc.oneof(
    {
      weight: 4,
      arbitrary: step('call', {
        name: fc.constantFrom('subscribe', 'subscribe', 'restore', 'cancel', 'checkAgain'),
      }),
    },
    { weight: 3, arbitrary: step('foreground') },
    {
      weight: 7,
      arbitrary: step('answer', {
        pick: fc.nat(),
        outcome: fc.constantFrom('yes', 'yes', 'yes', 'yes', 'no', 'refused', 'offline'),
      }),
    },
    { weight: 2, arbitrary: step('changeAtStore') },
    {
      weight: 3,
      arbitrary: step('wait', { time: fc.constantFrom(10, 1000, 30_000, 11 * MINUTE) }),
    },
    {
      weight: 2,
      arbitrary: step('moveClock', {
        shift: fc.constantFrom(-8 * DAY, -2 * MINUTE, 2 * MINUTE, 8 * DAY),
      }),
    },
  ),
  { minLength: 10, maxLength: 40, size: 'max' },
);

/** A store that answers when told to. It keeps its own time, whatever the phone's clock says. */
function manualStore() {
  let turn = 0;
  const shop = {
    active: false,
    elapsed: 0,
    open: [],
    newest: { turn: 0, active: false },
    overlaps: 0,
  };

  const ask = (name) => () =>
    new Promise((resolve, reject) => {
      const running = ({ name: other, since }) =>
        other === 'purchase' && shop.elapsed - since < PURCHASE_TIMEOUT_MS;
      if (name === 'purchase' && shop.open.some(running)) shop.overlaps += 1;
      const status = { active: shop.active, checkedAt: new Date().toISOString() };
      shop.open.push({ name, resolve, reject, status, turn: ++turn, since: shop.elapsed });
    });

  shop.billing = {
    purchase: ask('purchase'),
    restore: ask('restore'),
    cancel: ask('cancel'),
    getStatus: ask('getStatus'),
  };

  /** Answers an open call, and tells whether that was a purchase, restore or cancel that went through. */
  shop.answer = (pick, outcome) => {
    const [call] = shop.open.splice(pick % shop.open.length, 1);
    if (outcome === 'refused') call.reject(new BillingRefusal());
    else if (outcome === 'offline' || (outcome === 'no' && call.name === 'cancel'))
      call.reject(new Error('offline'));
    else if (call.name === 'getStatus') {
      if (call.turn > shop.newest.turn)
        shop.newest = { turn: call.turn, active: call.status.active };
      call.resolve(call.status);
    } else if (outcome === 'no' && call.name === 'purchase') call.resolve('cancelled');
    // A Restore that finds nothing ends Premium, unless a newer answer has overtaken it.
    else if (outcome === 'no' && call.turn < shop.newest.turn) call.resolve('none');
    else {
      shop.active = outcome === 'yes' && call.name !== 'cancel';
      shop.newest = { turn: ++turn, active: shop.active };
      call.resolve(shop.active ? 'active' : 'none');
      return true;
    }
    return false;
  };
  return shop;
}

function slowStorage() {
  const storage = memoryStorage();
  const set = (key, value) =>
    new Promise((resolve) => setTimeout(resolve, WRITE_MS)).then(() => storage.set(key, value));
  return { ...storage, set };
}

afterEach(() => vi.useRealTimers());

it('a check made while a purchase is being written does not undo it', async () => {
  vi.useFakeTimers();
  const store = createStore(slowStorage(), countingIds);
  // As the local billing does, this one answers from the flag that is not yet stored.
  const getStatus = async () => ({
    active: store.getSnapshot().settings.isPremium,
    checkedAt: new Date().toISOString(),
  });
  const subscription = createSubscription({ purchase: async () => 'active', getStatus }, store);
  void subscription.subscribe();
  await vi.advanceTimersByTimeAsync(WRITE_MS / 2);
  void subscription.refresh();
  await vi.advanceTimersByTimeAsync(1000);
  expect(store.getSnapshot().settings.isPremium).toBe(true);
});

it('through any mix of calls, failures and clock changes, the newest answer wins and one purchase runs at a time', async () => {
  const property = fc.asyncProperty(steps, async (sequence) => {
    vi.useFakeTimers({ now: new Date('2026-03-03T09:00:00Z') }).clearAllTimers();
    const shop = manualStore();
    const store = createStore(slowStorage(), countingIds);
    const subscription = createSubscription(shop.billing, store);
    const contradictions = [];
    subscription.addListener((notice) => {
      const deniesPremium = ['nothingToRestore', 'ended'].includes(notice?.error);
      if (deniesPremium && store.getSnapshot().settings.isPremium) contradictions.push(notice);
    });
    await store.load();
    subscription.watch();

    async function wait(time) {
      await vi.advanceTimersByTimeAsync(time);
      shop.elapsed += time;
    }

    for (const { kind, name, pick, outcome, time, shift } of [
      ...sequence,
      { kind: 'wait', time: 11 * MINUTE },
    ]) {
      if (kind === 'call') void subscription[name]();
      if (kind === 'foreground') void subscription.refresh();
      if (kind === 'changeAtStore') shop.active = !shop.active;
      if (kind === 'moveClock') vi.setSystemTime(Date.now() + shift);
      // What the parent did counts from when it is stored. A check's write is left running.
      if (kind === 'answer' && shop.open.length > 0 && shop.answer(pick, outcome)) await wait(1000);
      await wait(time ?? 0);
      if (time >= 1000) expect(store.getSnapshot().settings.isPremium).toBe(shop.newest.active);
    }

    const age = Date.now() - Date.parse(store.getSnapshot().settings.premiumCheckedAt);
    const member = age >= 0 && age <= 7 * DAY ? 'active' : 'unconfirmed';
    expect(subscription.getMembership()).toBe(shop.newest.active ? member : 'none');
    expect([shop.overlaps, subscription.getPending(), contradictions]).toEqual([0, [], []]);
  });
  await fc.assert(property, { seed: 11, numRuns: 400 });
});
