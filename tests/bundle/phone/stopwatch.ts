// Taken before the phone's clock replaces `Date`. On Hermes it counts whole milliseconds.
const realNow = globalThis.preciseNow ?? Date.now;
let leftOut = 0;

/** Real milliseconds, less those spent in `untimed`. */
export const readStopwatch = () => realNow() - leftOut;

/** For work that on a phone is not JavaScript's, such as layout and looking at the screen. */
export function untimed(work) {
  const start = realNow();
  const result = work();
  leftOut += realNow() - start;
  return result;
}
