/** Whatever went wrong in JavaScript. One is enough to fail a run. */
export const errors = new Set();

const MAX_LINES = 10;
const CONSOLE_ERROR = 3;

export function reportError(error) {
  const lines = String(error?.stack ?? error).split('\n', MAX_LINES);
  errors.add(lines.join('\n'));
}

export function installErrorHooks() {
  globalThis.nativeLoggingHook = (text, level) => level === CONSOLE_ERROR && reportError(text);
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, error) => reportError(error),
  });
}
