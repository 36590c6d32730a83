import * as screens from './lazyScreens';

/** A screen's `getComponent`, so that its code runs only when it is first opened. */
export const lazyScreen =
  <Name extends keyof typeof screens>(name: Name) =>
  () =>
    screens[name];

/** A phone has the whole app from the start. */
export const prefetchAssets = () => undefined;
