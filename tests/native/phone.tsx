import { act, fireEvent, render, screen } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  AppState,
  DeviceEventEmitter,
  Dimensions,
  Platform,
  TextInput,
} from 'react-native';
import { emptyAdSlot } from '#/services/ads/adSlot';
import { deviceBackupFiles } from '#/services/backup/deviceBackupFiles';
import { createLocalBilling } from '#/services/billing/localBilling';
import { createServices } from '#/services/services';
import { DOCUMENT_KEY } from '#/services/storage/store';
import App from '../../App';
import { countingIds, memoryStorage } from '../support/memoryStorage';
import { storageOf } from '../support/storedFamily';

// The preset's input lacks this command of the real one.
TextInput.prototype.setSelection = jest.fn();

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2026-03-03T09:00:00Z') });
  AppState.currentState = 'active';
});
afterEach(async () => {
  await hideKeyboard();
  jest.clearAllTimers();
});

/** Lets this much time pass on the fake clock, and whatever was waiting finish. */
export const pass = (milliseconds = 10) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export const control = (name, role = 'button') =>
  screen.getByRole(role === 'tab' ? TAB_ROLE : role, { name });

/** A press with no place, as a screen reader's. */
export async function tap(name, role) {
  fireEvent.press(control(name, role), { nativeEvent: {} });
  await pass();
}

/** For a sheet's button that has the name of the one that opened it. */
export async function tapLast(name) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await pass();
}

export const field = (label) => screen.getByLabelText(label);

export const type = (label, text) => fireEvent.changeText(field(label), text);

export const ancestors = (node) => (node.parent ? [node.parent, ...ancestors(node.parent)] : []);
export const hostsAbove = (node) => ancestors(node).filter(({ type }) => typeof type === 'string');

export async function passGate() {
  const [a, b] = screen.getByText(/^\d+ × \d+$/).props.children.split(' × ');
  type('Answer', String(a * b));
  await tap('Check');
}

/** Mounts the app on a storage, with the phone's backup adapter and any services given. */
export async function launchOn(storage, { billing, ads = emptyAdSlot } = {}) {
  const services = createServices({
    storage,
    createBilling: billing ? () => billing : createLocalBilling,
    backupFiles: deviceBackupFiles,
    ads,
    newId: countingIds,
  });
  render(<App services={services} />);
  await pass();
  await pass();
  return { storage, stored: () => JSON.parse(storage.values.get(DOCUMENT_KEY)) };
}

export const launch = (family, options) => launchOn(storageOf(family), options);

/** Ends the app, which gets no chance to tidy up, and launches it on what is stored by now. */
export function relaunch({ storage }) {
  const left = memoryStorage(Object.fromEntries(storage.values));
  screen.unmount();
  AppState.currentState = 'active';
  return launchOn(left);
}

export function slowWrites(storage, milliseconds) {
  const { set } = storage;
  storage.set = jest.fn(async (...entry) => {
    await new Promise((done) => setTimeout(done, milliseconds));
    return set(...entry);
  });
}

async function changeAppState(state) {
  const { calls, results } = AppState.addEventListener.mock;
  const live = calls.filter(
    ([event], index) => event === 'change' && results[index].value.remove.mock.calls.length === 0,
  );
  AppState.currentState = state;
  await act(async () => live.forEach(([, listener]) => listener(state)));
  await pass();
}

export async function goToBackground() {
  if (Platform.OS === 'ios') await changeAppState('inactive');
  await changeAppState('background');
}

export const returnToForeground = () => changeAppState('active');

export const emit = (event, details) => act(async () => DeviceEventEmitter.emit(event, details));

export const KEYBOARD_HEIGHT = 300;

async function moveKeyboard(move, height) {
  const endCoordinates = { screenY: Dimensions.get('window').height - height, height };
  if (Platform.OS === 'ios') await emit(`keyboardWill${move}`, { endCoordinates });
  await emit(`keyboardDid${move}`, { endCoordinates });
}

export const showKeyboard = () => moveKeyboard('Show', KEYBOARD_HEIGHT);
export const hideKeyboard = () => moveKeyboard('Hide', 0);

/** Android's Back, or on iOS the swipe from the edge, as react-native-screens reports it. */
export async function systemBack() {
  if (Platform.OS === 'android') await emit('hardwareBackPress');
  else {
    const { props } = screen.UNSAFE_root.findAll((node) => node.props.onNativeDismissCancelled).at(
      -1,
    );
    const report = props.preventNativeDismiss ? props.onNativeDismissCancelled : props.onDismissed;
    if (props.gestureEnabled !== false)
      await act(async () => report({ nativeEvent: { dismissCount: 1 } }));
  }
  await pass();
}

/** What the screen reader has been told since this was last called. */
export const announcements = () =>
  AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.splice(0).map(([text]) => text);
