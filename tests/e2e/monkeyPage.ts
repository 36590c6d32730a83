// The monkey's eyes and levers. Each function runs inside the page.

/** Makes writes fail and the clock jump on request, and keeps the store's page from opening. */
export function installFaults() {
  window.open = () => null;

  const { setItem } = Storage.prototype;
  Storage.prototype.setItem = function (key, value) {
    if (window.writesFail) throw new DOMException('Storage is full', 'QuotaExceededError');
    setItem.call(this, key, value);
  };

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
  const CONTROLS =
    'input:not([type=file]), textarea, [role=button], [role=tab], [role=radio], [role=checkbox]';
  const deadline = performance.now() + 15_000;
  do await new Promise(requestAnimationFrame);
  while (shown(CONTROLS).length === 0 && performance.now() < deadline);

  const sheet = shown('[aria-modal=true]').at(-1);
  window.controls = shown(CONTROLS, sheet).filter((node) => node.ariaDisabled !== 'true');
  const stored = localStorage.getItem(documentKey);
  const changed = stored !== window.lastStored;
  window.lastStored = stored;
  return {
    language: document.documentElement.lang,
    title: shown('[role=heading]')[0]?.textContent,
    names: shown(CONTROLS, document.getElementById('root')).map((node) => node.ariaLabel),
    sheetText: sheet?.innerText,
    controls: window.controls.map((node, index) => ({
      index,
      name: node.ariaLabel ?? node.textContent,
      role: node.role,
      keypad: node.matches('input, textarea') ? node.inputMode || node.type : undefined,
    })),
    stored: changed ? stored : undefined,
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
