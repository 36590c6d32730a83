// A parent's eyes and fingers. A name is a whole string or a pattern, and the first match counts.
import { now, pass } from './clock';
import { isText, textOf } from './layout';
import { untimed } from './stopwatch';
import { isModal, root, sendInput } from './views';

const PRESS_MS = 100;
/** By then an animation is over, and a toast or a celebration is still there. */
const PAUSE_MS = 1000;

/** It fills one list, as garbage made here would be collected in a timed step. */
function shownIn(view, shown = []) {
  const { type, props, children } = view;
  // An activity state of 0 is how react-native-screens hides an unselected tab.
  if (props.display === 'none' || props.activityState === 0) return shown;
  if (isModal(view) && !props.visible) return shown;
  shown.push(view);
  for (const child of type === 'RNSScreenStack' ? children.slice(-1) : children)
    shownIn(child, shown);
  return shown;
}

/** An open sheet covers everything else. */
const viewsInFront = () => shownIn(shownIn(root).findLast(isModal) ?? root);

const labelOf = ({ props }) => props.accessibilityLabel;
const wordsOf = (view) => [labelOf(view), isText(view) && textOf(view)].filter(Boolean);
const wordsInFront = () => viewsInFront().flatMap(wordsOf);
const fits = (name, words) => (typeof name === 'string' ? name === words : name.test(words ?? ''));

function missing(name) {
  throw new Error(`${name} is not among: ${[...new Set(wordsInFront())].join(' | ')}`);
}

const findControl = (name) =>
  viewsInFront().find((view) => fits(name, labelOf(view))) ?? missing(name);

function touch(view, event, isDown) {
  const point = { identifier: 0, target: view.instance.tag, pageX: 1, pageY: 1, timestamp: now() };
  sendInput(view, event, { ...point, changedTouches: [point], touches: isDown ? [point] : [] });
}

function changeText(field, text) {
  field.instance.eventCount = (field.instance.eventCount ?? 0) + 1;
  sendInput(field, 'topChange', { text, eventCount: field.instance.eventCount });
}

async function finish(begun) {
  (await begun)();
  await hands.pause();
}

export const hands = {
  tap: (name) => finish(hands.beginTap(name)),
  type: (name, text) => finish(hands.beginTyping(name, text)),
  pause: () => pass(PAUSE_MS),

  /** Whether a text or a label is on the screen. */
  shows: (name) => untimed(() => wordsInFront().some((words) => fits(name, words))),
  /** Gives a text or a label, which must be on the screen. */
  read: (name) => wordsInFront().find((words) => fits(name, words)) ?? missing(name),

  /** Presses a control, and gives the function that lets go. */
  async beginTap(name) {
    const control = findControl(name);
    touch(control, 'topTouchStart', true);
    await pass(PRESS_MS);
    return () => touch(control, 'topTouchEnd', false);
  },

  /** Fills a field but for the last character, and gives the function that types it. */
  async beginTyping(name, text) {
    const field = findControl(name);
    sendInput(field, 'topFocus');
    changeText(field, text.slice(0, -1));
    await hands.pause();
    return () => changeText(field, text);
  },
};
