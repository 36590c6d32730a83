// The monkey's eyes and levers. Each function runs inside the page.

/** Makes the clock jump on request, and keeps the store's page from opening. */
export function installFaults() {
  window.open = () => null;

  // Playwright's own clock would replace the timers and the events' timestamps too.
  const RealDate = Date;
  const now = () => RealDate.now() + Number(sessionStorage.clockShift ?? 0);
  window.Date = new Proxy(RealDate, {
    construct: (_, values) => new RealDate(...(values.length > 0 ? values : [now()])),
    get: (_, name) => (name === 'now' ? now : RealDate[name]),
  });
}

export function shiftClock(milliseconds) {
  sessionStorage.clockShift = Number(sessionStorage.clockShift ?? 0) + milliseconds;
}

/** What is on screen once it has any control, and the stored text if it has changed. */
export async function survey(documentKey) {
  const shown = (selector, root = document) =>
    [...root.querySelectorAll(selector)].filter((node) => node.checkVisibility());
  const FIELDS = 'input:not([type=file]), textarea';
  const CONTROLS = `${FIELDS}, [role=button], [role=tab], [role=radio], [role=checkbox]`;
  const deadline = performance.now() + 15_000;
  // A launch sets the page's language, and opens a kept form, only after its first frame.
  const isNewLaunch = !window.controls;
  do await new Promise((go) => (isNewLaunch ? requestIdleCallback : requestAnimationFrame)(go));
  while (shown(CONTROLS).length === 0 && performance.now() < deadline);

  const sheet = shown('[aria-modal=true]').at(-1);
  window.controls = shown(CONTROLS, sheet).filter((node) => node.ariaDisabled !== 'true');
  const { lastStored, lastFields } = window;
  const stored = (window.lastStored = localStorage[documentKey]);
  const root = document.getElementById('root');
  const fields = (window.lastFields = shown(FIELDS, root));
  return {
    language: document.documentElement.lang,
    title: shown('[role=heading]')[0]?.textContent,
    names: shown(CONTROLS).map((node) => node.ariaLabel),
    pageText: root.innerText,
    // An icon is a private-use character.
    alerts: shown('[role=alert]', root).map((node) => node.textContent.replace(/\p{Co}/gu, '')),
    sheets: shown('[aria-modal=true]').map((node) => node.ariaLabel),
    sheetText: sheet?.innerText,
    fields: fields.map(({ ariaLabel, value }) => ({ name: ariaLabel, value })),
    controls: window.controls.map((node, index) => ({
      index,
      name: node.ariaLabel ?? node.textContent,
      role: node.role,
      value: node.value,
      pressed: node.ariaPressed === 'true',
      keypad: node.matches(FIELDS) ? node.inputMode || node.type : undefined,
    })),
    storedText: stored === lastStored ? undefined : stored,
    isNewLaunch,
    lastFieldsRemain: lastFields?.some((node) => node.isConnected),
    isWriting: window.phone.inFlight.size > 0,
  };
}

/** Scrolls a surveyed control into view and gives its centre, or nothing if it has gone. */
export function reach(index) {
  const node = window.controls[index];
  if (!node.checkVisibility()) return undefined;
  node.scrollIntoView({ block: 'nearest', inline: 'nearest' });
  const { x, y, width, height } = node.getBoundingClientRect();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Replaces a surveyed field's text, as typing over a selection does. */
export function typeInto({ index, text }) {
  const node = window.controls[index];
  node.focus();
  // The prototype's setter, as React ignores a value that is set on the element itself.
  Object.getOwnPropertyDescriptor(Object.getPrototypeOf(node), 'value').set.call(node, text);
  node.dispatchEvent(new InputEvent('input', { bubbles: true }));
}
