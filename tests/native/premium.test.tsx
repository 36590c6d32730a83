import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { BillingRefusal } from '#/services/billing/billing';
import { BILLING_TIMEOUT_MS, PURCHASE_TIMEOUT_MS } from '#/services/billing/subscription';
import { DAY, Family } from '../support/family';
import { stubBilling } from '../support/stubBilling';
import {
  announcements,
  control,
  goToBackground,
  launch,
  pass,
  passGate,
  returnToForeground,
  systemBack,
  tap,
} from './phone';

const FAILURES = [
  [/can’t be reached/, { failure: new Error('offline') }],
  [/refused/, { failure: new BillingRefusal() }],
  [/taking too long/, { delay: DAY }],
];

/** A toast does not stay for long, so only a call that hangs is waited for. */
const waitForAnswer = ({ delay }, timeout) => pass(delay ? timeout : 0);

const showsAd = () => screen.queryByText('Ad space') !== null;

const offline = () => Object.assign(stubBilling(), { failure: new Error('offline') });
const callsTo = (billing, name) => billing.calls.filter((call) => call === name).length;

function memberCheckedAgo(milliseconds, family = new Family()) {
  family.now = Date.now() - milliseconds;
  family.try({ type: 'plan/record', active: true });
  return family;
}

async function openPremium(billing, family = new Family()) {
  const phone = await launch(family, { billing });
  await tap('Settings', 'tab');
  await tap(/^Premium/);
  return phone;
}

describe.each([
  ['Subscribe', /was cancelled/, PURCHASE_TIMEOUT_MS],
  ['Restore purchase', /no purchase to restore/, BILLING_TIMEOUT_MS],
])('%s', (button, declined, timeout) => {
  it('shows a spinner with both buttons off, and then the member’s state', async () => {
    const billing = stubBilling();
    await openPremium(billing);
    expect(screen.getByText('Rs 290 a month')).toBeOnTheScreen();
    expect(screen.queryByText(/takes no payment/)).toBeNull();
    billing.delay = 3000;
    await tap(button);
    expect(control(button)).toBeBusy();
    expect(control('Subscribe')).toBeDisabled();
    expect(control('Restore purchase')).toBeDisabled();
    await pass(3000);
    expect(screen.getByText('You have Premium')).toBeOnTheScreen();
  });

  it.each([...FAILURES, [declined, { results: { purchase: 'cancelled', restore: 'none' } }]])(
    'says %s and changes nothing',
    async (message, behaviour) => {
      const billing = stubBilling();
      const { stored } = await openPremium(billing);
      Object.assign(billing, behaviour);
      await tap(button);
      await waitForAnswer(behaviour, timeout);
      expect(screen.getByText(message)).toBeOnTheScreen();
      expect(control(button)).toBeEnabled();
      expect(stored().settings.isPremium).toBe(false);
    },
  );
});

it('counts a late success', async () => {
  const billing = stubBilling();
  await openPremium(billing);
  billing.delay = PURCHASE_TIMEOUT_MS + 10_000;
  await tap('Subscribe');
  await pass(3 * 60_000);
  expect(control('Subscribe')).toBeBusy();
  await pass(PURCHASE_TIMEOUT_MS - 3 * 60_000);
  expect(screen.getByText(/taking too long/)).toBeOnTheScreen();
  await pass(10_000);
  expect(screen.getByText('You have Premium')).toBeOnTheScreen();
  expect(screen.queryByText(/taking too long/)).not.toBeOnTheScreen();
});

it.each(FAILURES)('says %s for the price, and offers another try', async (message, behaviour) => {
  const billing = Object.assign(stubBilling(), behaviour);
  await openPremium(billing);
  await pass(BILLING_TIMEOUT_MS);
  expect(screen.getByText(message)).toBeOnTheScreen();
  Object.assign(billing, { failure: undefined, delay: 0 });
  await tap('Try again');
  expect(screen.getByText('Rs 290 a month')).toBeOnTheScreen();
});

it.each(FAILURES)(
  'says %s for a real store’s page, and stays Premium',
  async (message, behaviour) => {
    const billing = Object.assign(stubBilling(), behaviour);
    await launch(memberCheckedAgo(DAY), { billing });
    await pass(1000);
    await tap('Settings', 'tab');
    await tap('Manage subscription');
    await waitForAnswer(behaviour, BILLING_TIMEOUT_MS);
    expect(billing.calls).toEqual(['getStatus', 'openManage']);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(showsAd()).toBe(false);
  },
);

it('lapses after seven days while the app stays open, and returns with the next good check', async () => {
  const billing = offline();
  const { stored } = await launch(memberCheckedAgo(7 * DAY - 5000), { billing });
  await pass(4900);
  expect(showsAd()).toBe(false);
  await pass(200);
  expect([showsAd(), stored().settings.isPremium]).toEqual([true, true]);
  expect(screen.getByText(/could not confirm Premium/)).toBeOnTheScreen();
  Object.assign(billing, { failure: undefined, results: { active: true } });
  await returnToForeground();
  expect(showsAd()).toBe(false);
});

it.each([8 * DAY, -8 * DAY])(
  'does not trust a check that is %d ms away on a moved clock',
  async (shift) => {
    await launch(memberCheckedAgo(0), { billing: offline() });
    jest.setSystemTime(Date.now() + shift);
    await returnToForeground();
    expect(showsAd()).toBe(true);
  },
);

describe.each([
  ['the Back button', () => tap('Back')],
  [Platform.OS === 'android' ? 'the system’s Back' : 'the back swipe', systemBack],
])('after %s during a purchase', (_, goBack) => {
  async function subscribeAndLeave(behaviour) {
    const billing = stubBilling();
    await launch(new Family().child('Nimal').child('Sanduni'), { billing });
    await tap('Add child');
    Object.assign(billing, { delay: 30_000, ...behaviour });
    await tap('Subscribe');
    Object.assign(billing, { delay: 0, failure: undefined });
    await goBack();
    expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
    return billing;
  }

  it('Premium opens busy again, and the one purchase carries on', async () => {
    const billing = await subscribeAndLeave();
    await tap('Add child');
    expect(control('Subscribe')).toBeBusy();
    expect(control('Restore purchase')).toBeDisabled();
    await tap('Subscribe');
    await pass(30_000);
    expect(callsTo(billing, 'purchase')).toBe(1);
    expect(screen.getByLabelText('Name')).toBeOnTheScreen();
  });

  it('a refusal is told where the parent is now', async () => {
    await subscribeAndLeave({ failure: new BillingRefusal() });
    await pass(30_000);
    expect(screen.getByText(/The store refused/)).toBeOnTheScreen();
  });

  it('a success is told too, and opens no form unasked', async () => {
    await subscribeAndLeave();
    await pass(30_000);
    expect(screen.getByText('Premium is on')).toBeOnTheScreen();
    expect([showsAd(), screen.queryByLabelText('Name')]).toEqual([false, null]);
  });
});

it('keeps both buttons off until the price has loaded', async () => {
  await openPremium(Object.assign(stubBilling(), { delay: 3000 }));
  expect(control('Subscribe')).toBeDisabled();
  expect(control('Restore purchase')).toBeDisabled();
  await pass(3000);
  expect(control('Subscribe')).toBeEnabled();
});

it('does not bring back "no purchase to restore" after subscribing and cancelling', async () => {
  await launch(new Family());
  await tap('Settings', 'tab');
  await tap('Restore purchase');
  expect(screen.getByText(/no purchase to restore/)).toBeOnTheScreen();
  for (const name of [
    /^Premium/,
    'Subscribe',
    'Manage subscription',
    'Cancel subscription',
    'Back',
  ])
    await tap(name);
  expect(control('Premium, Free plan')).toBeOnTheScreen();
  expect(screen.queryByText(/no purchase to restore/)).toBeNull();
});

it('lets a parent subscribe although the price did not load', async () => {
  const billing = offline();
  await openPremium(billing);
  billing.failure = undefined;
  await tap('Subscribe');
  expect(screen.getByText('You have Premium')).toBeOnTheScreen();
});

it('says in Settings that a purchase hangs, where the other rows still work', async () => {
  const billing = stubBilling();
  await openPremium(billing);
  billing.delay = DAY;
  await tap('Subscribe');
  await tap('Back');
  expect(control('Premium, Waiting for the store to finish the purchase')).toBeEnabled();
  Object.assign(billing, { delay: 3000, results: { restore: 'none' } });
  await tap('Restore purchase');
  expect(control('Restore purchase')).toBeDisabled();
  expect(control('Manage subscription')).toBeEnabled();
  await pass(3000);
  expect(screen.getByText(/no purchase to restore/)).toBeOnTheScreen();
});

it('ends Premium, and says so, when Restore finds nothing for a member', async () => {
  const billing = Object.assign(stubBilling(), { results: { active: true, restore: 'none' } });
  await launch(memberCheckedAgo(DAY), { billing });
  await tap('Settings', 'tab');
  await tap('Restore purchase');
  expect(control('Premium, Free plan')).toBeOnTheScreen();
  expect(screen.getByText(/Premium has ended/)).toBeOnTheScreen();
});

it('says that the free plan has nothing to manage, before any store page', async () => {
  const billing = stubBilling();
  await launch(new Family(), { billing });
  await tap('Settings', 'tab');
  await tap('Manage subscription');
  expect(screen.getByText(/no subscription to manage/)).toBeOnTheScreen();
  expect(callsTo(billing, 'openManage')).toBe(0);
  await tap('Open the store’s page');
  expect(callsTo(billing, 'openManage')).toBe(1);
});

it.each([
  [true, 'Premium, Active', 'Premium is confirmed'],
  [false, 'Premium, Free plan', /Premium has ended/],
])('says why after 7 days without a check, and checks again: %s', async (active, row, toast) => {
  const billing = offline();
  await launch(memberCheckedAgo(8 * DAY), { billing });
  await tap('Settings', 'tab');
  expect(control('Premium, Free plan for now')).toBeOnTheScreen();
  expect(screen.getByText(/not confirmed Premium in the last 7 days/)).toBeOnTheScreen();
  await tap('Check again');
  expect(screen.getByText(/can’t be reached/)).toBeOnTheScreen();
  Object.assign(billing, { failure: undefined, results: { active } });
  announcements();
  await tap('Check again');
  expect(announcements()).toEqual([expect.stringMatching(toast)]);
  expect(control(row)).toBeOnTheScreen();
  expect(screen.getByText(toast)).toBeOnTheScreen();
  expect(screen.queryByText(/not confirmed|can’t be reached/)).toBeNull();
});

it('checks at launch and on return to the foreground, where it learns of an ended subscription', async () => {
  const billing = Object.assign(stubBilling(), { results: { active: true } });
  await launch(memberCheckedAgo(DAY), { billing });
  expect([callsTo(billing, 'getStatus'), showsAd()]).toEqual([1, false]);
  billing.results.active = false;
  await returnToForeground();
  expect([callsTo(billing, 'getStatus'), showsAd()]).toEqual([2, true]);
  expect(screen.getByText(/Premium has ended/)).toBeOnTheScreen();
});

it('keeps the news that Premium has ended for the parent, while a child is viewing', async () => {
  const family = new Family().child('Nimal').do({ type: 'childView/open', id: 'Nimal' });
  await launch(memberCheckedAgo(DAY, family), { billing: stubBilling() });
  expect(screen.queryByText(/Premium has ended/)).not.toBeOnTheScreen();
  await pass(60_000);
  await tap('Exit');
  await passGate();
  expect(screen.getByText(/Premium has ended/)).toBeOnTheScreen();
});

it('writes nothing at a member’s launch, and stores the check as the app is left', async () => {
  const { stored } = await launch(memberCheckedAgo(DAY));
  await pass(5000);
  expect(stored().settings.premiumCheckedAt).toMatch(/^2026-03-02/);
  await goToBackground();
  expect(stored().settings.premiumCheckedAt).toMatch(/^2026-03-03/);
});

describe('with the clock set back two minutes, a member’s fourth challenge', () => {
  async function saveFourth(billing) {
    const family = new Family().child('Nimal').challenge('A').challenge('B').challenge('C');
    const { stored } = await launch(memberCheckedAgo(0, family), { billing });
    await tap('Challenges', 'tab');
    await tap(/^A,/);
    await tap('More');
    await tap('Repeat');
    jest.setSystemTime(Date.now() - 2 * 60_000);
    await tap('Save');
    return () => stored().challenges.length;
  }

  it('is saved after a check', async () => {
    expect((await saveFourth())()).toBe(4);
  });

  it('says why it waits if the store is out of reach, and is saved by Check again', async () => {
    const billing = offline();
    const countChallenges = await saveFourth(billing);
    expect(screen.getByText(/by this phone’s clock/)).toBeOnTheScreen();
    expect(countChallenges()).toBe(3);
    Object.assign(billing, { failure: undefined, results: { active: true } });
    await tap('Check again');
    await pass();
    expect(countChallenges()).toBe(4);
  });
});

it.each([8, 30])(
  'never draws an ad for a member of the local billing after %d days away',
  async (days) => {
    const Creative = jest.fn(() => null);
    await launch(memberCheckedAgo(days * DAY), { ads: { Creative } });
    jest.setSystemTime(Date.now() + days * DAY);
    await returnToForeground();
    await pass(5000);
    expect(Creative).not.toHaveBeenCalled();
  },
);
