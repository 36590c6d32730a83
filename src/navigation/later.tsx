import * as screens from './laterScreens';

/** A screen's `getComponent`, so that its code runs only when it is first opened. */
export const later =
  <Name extends keyof typeof screens>(name: Name) =>
  () =>
    screens[name];

/** A phone has the whole app from the start. */
export const fetchTheRest = async () => undefined;
