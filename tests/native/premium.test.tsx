import { screen } from '@testing-library/react-native';
import { BillingRefusal } from '#/services/billing/billing';
import { BILLING_TIMEOUT_MS } from '#/services/billing/subscription';
import { DAY, Family } from '../support/family';
import { stubBilling } from '../support/stubBilling';
import { control, launch, pass, returnToForeground, tap } from './phone';

const FAILURES = [
  [/can’t be reached/, { failure: new Error('offline') }],
  [/refused/, { failure: new BillingRefusal() }],
  [/taking too long/, { delay: BILLING_TIMEOUT_MS * 2 }],
];

const showsAd = () => screen.queryByText('Ad space') !== null;

function memberCheckedAgo(milliseconds) {
  const family = new Family();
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
  ['Subscribe', /was cancelled/],
  ['Restore purchase', /no purchase to restore/],
])('%s', (button, declined) => {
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
      await pass(BILLING_TIMEOUT_MS);
      expect(screen.getByText(message)).toBeOnTheScreen();
      expect(control(button)).toBeEnabled();
      expect(stored().settings.isPremium).toBe(false);
    },
  );
});

it('counts a late success, and drops the time-out message', async () => {
  const billing = stubBilling();
  await openPremium(billing);
  billing.delay = BILLING_TIMEOUT_MS + 5000;
  await tap('Subscribe');
  await pass(billing.delay);
  expect(screen.getByText('You have Premium')).toBeOnTheScreen();
  expect(screen.queryByText(/taking too long/)).toBeNull();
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
    await pass(BILLING_TIMEOUT_MS);
    expect(billing.calls).toEqual(['getStatus', 'openManage']);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(showsAd()).toBe(false);
  },
);

it('lapses after seven days while the app stays open, and returns with the next good check', async () => {
  const billing = Object.assign(stubBilling(), { failure: new Error('offline') });
  const { stored } = await launch(memberCheckedAgo(7 * DAY - 5000), { billing });
  await pass(4900);
  expect(showsAd()).toBe(false);
  await pass(200);
  expect([showsAd(), stored().settings.isPremium]).toEqual([true, true]);
  Object.assign(billing, { failure: undefined, results: { active: true } });
  await returnToForeground();
  expect(showsAd()).toBe(false);
});

it.each([8 * DAY, -8 * DAY])(
  'does not trust a check that is %d ms away on a moved clock',
  async (shift) => {
    await launch(memberCheckedAgo(0), {
      billing: Object.assign(stubBilling(), { failure: new Error('offline') }),
    });
    jest.setSystemTime(Date.now() + shift);
    await returnToForeground();
    expect(showsAd()).toBe(true);
  },
);

it('downgrades nobody after eight days away with the local billing', async () => {
  await launch(memberCheckedAgo(8 * DAY));
  expect(showsAd()).toBe(false);
});
