import { test as base, expect } from './app';

/**
 * Runs in the page. AsyncStorage resolves with whatever localStorage returns, so a promise returned
 * from there makes the app wait. The faults are kept in sessionStorage, which outlasts a launch.
 */
function install() {
  const phone = (window.phone = { inFlight: new Set(), ended: false });

  function intercept(prototype, method, call) {
    const real = prototype[method];
    prototype[method] = function (...values) {
      const run = () => {
        if (phone.ended) return new Promise(() => undefined);
        if (sessionStorage[call] === 'fail') throw new Error(`${method} failed`);
        return real.apply(this, values);
      };
      const fault = sessionStorage[call];
      if (!fault || fault === 'fail') return run();
      return new Promise((resolve) => {
        const finish = () => resolve(phone.inFlight.delete(finish));
        phone.inFlight.add(finish);
        if (fault !== 'hold') setTimeout(finish, Number(fault));
      }).then(run);
    };
  }
  intercept(Storage.prototype, 'setItem', 'writes');
  intercept(Storage.prototype, 'removeItem', 'writes');
  intercept(Storage.prototype, 'getItem', 'reads');
  intercept(Blob.prototype, 'arrayBuffer', 'files');
}

/** What a cheap phone does to the app. `calls` is its 'writes', its 'reads' or its picked 'files'. */
function cheapPhone(page) {
  const setFault = (calls, fault) =>
    page.evaluate(([key, value]) => void (sessionStorage[key] = value), [calls, fault]);
  const finishInFlight = () =>
    page.evaluate(() => [...window.phone.inFlight].forEach((finish) => finish()));
  const setVisibility = (state) =>
    page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);

  const phone = {
    hold: (calls) => setFault(calls, 'hold'),
    slow: (calls, milliseconds) => setFault(calls, milliseconds),
    /** These two settle the call in flight as well as those to come. */
    fail: (calls) => setFault(calls, 'fail').then(finishInFlight),
    mend: (calls) => setFault(calls, '').then(finishInFlight),

    isBusy: () => page.evaluate(() => window.phone.inFlight.size > 0),
    untilBusy: () => expect.poll(phone.isBusy, 'a call in flight').toBe(true),
    /** Lets one held call through, and holds the next. */
    finishOne: () => phone.untilBusy().then(finishInFlight),

    toBackground: () => setVisibility('hidden'),
    toForeground: () => setVisibility('visible'),

    /** The app goes out of sight, is ended with any write in flight lost, and is launched again. */
    async kill() {
      await phone.toBackground();
      await page.evaluate(() => void (window.phone.ended = true));
      await page.reload();
      await expect(page.getByRole('main')).toBeVisible();
    },

    /** Every key and value, whatever the app's own reads are doing. */
    storage: () => page.evaluate(() => ({ ...localStorage })),
  };
  return phone;
}

export const test = base.extend({
  phone: async ({ page }, run) => {
    await page.addInitScript(install);
    await run(cheapPhone(page));
  },
});

export { expect };
