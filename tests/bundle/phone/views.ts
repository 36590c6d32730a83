// Stands in for Fabric, the native end of React Native's renderer: it keeps the tree of views, and
// sends the events that native views send by themselves.
import { after } from './clock';
import { frameOf, SAFE_AREA } from './layout';
import { untimed } from './stopwatch';

const PRIORITY = { default: 0, discrete: 1 };
let priority = PRIORITY.default;
let deliver;

export const root = { type: 'Root', props: {}, children: [], instance: {} };
export const created = { views: 0 };

export const isModal = ({ type }) => type.endsWith('ModalHostView');

function send({ instance }, event, details) {
  deliver(instance.fiber, event, { target: instance.tag, ...details });
}

/** React renders the answer to a finger or a key at once. */
export function sendInput(view, event, details) {
  priority = PRIORITY.discrete;
  send(view, event, details);
  priority = PRIORITY.default;
}

/** The event that tells a view's present state, if it has one. */
function stateEventOf(view) {
  if (view.type === 'RNCSafeAreaProvider') return ['topInsetsChange', SAFE_AREA];
  if (view.type === 'RNSScreen') return ['topAppear'];
  if (isModal(view)) return [view.props.visible ? 'topShow' : 'topDismiss'];
  if (view.props.onLayout) return ['topLayout', { layout: frameOf(view) }];
}

/** The events of the views whose state differs from the one that they last told. */
function findNews(view) {
  if (view.checked) return [];
  view.checked = true;
  const news = view.children.flatMap(findNews);
  const event = stateEventOf(view);
  const state = JSON.stringify(event);
  if (event && state !== view.instance.told) news.unshift([view, ...event]);
  view.instance.told = state;
  return news;
}

const sendNews = () =>
  untimed(() => root.children.flatMap(findNews)).forEach((news) => send(...news));

/** Worklets leaves an object with this key uncopied, as it does a real view. */
const newView = (type, instance, props, children) => ({
  type,
  instance,
  props,
  children,
  REANIMATED_MAGIC_KEY: true,
});

const copy = ({ type, instance, props }, children, changes) =>
  newView(type, instance, changes ? { ...props, ...changes } : props, children);

const COMMAND_EVENTS = { focus: 'topFocus', blur: 'topBlur' };

export function installViews() {
  globalThis.nativeFabricUIManager = {
    createNode(tag, type, _rootTag, props, fiber) {
      if (type !== 'RCTRawText') created.views += 1;
      return newView(type, { tag, fiber }, props ?? {}, []);
    },
    cloneNodeWithNewProps: (view, changes) => copy(view, view.children, changes),
    cloneNodeWithNewChildren: (view) => copy(view, []),
    cloneNodeWithNewChildrenAndProps: (view, changes) => copy(view, [], changes),
    appendChild: (view, child) => view.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (children, child) => children.push(child),
    completeRoot(_rootTag, children) {
      root.children = children;
      after(0, sendNews);
    },
    dispatchCommand(view, command) {
      if (COMMAND_EVENTS[command]) after(0, () => send(view, COMMAND_EVENTS[command]));
    },
    registerEventHandler: (handler) => (deliver = handler),
    configureNextLayoutAnimation() {},
    findShadowNodeByTag_DEPRECATED() {},
    sendAccessibilityEvent() {},
    setIsJSResponder() {},
    unstable_DiscreteEventPriority: PRIORITY.discrete,
    unstable_getCurrentEventPriority: () => priority,
  };
}

function rectangleOf(view) {
  const { x, y, width, height } = untimed(() => frameOf(view));
  return [x, y, width, height];
}

/** The native module behind a ref's methods. Like Fabric's, it answers at once. */
export const measuring = {
  linkRootNode: () => root,
  getBoundingClientRect: rectangleOf,
  measure: (view, answer) => answer(...rectangleOf(view), 0, 0),
  measureInWindow: (view, answer) => answer(...rectangleOf(view)),
  measureLayout: (view, _relativeTo, _onFail, answer) => answer(...rectangleOf(view)),
};
