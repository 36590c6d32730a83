import { act, fireEvent, render, screen } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  AppState,
  DeviceEventEmitter,
  Dimensions,
  Platform,
} from 'react-native';
import { writeDocument } from '#/application/formats/document';
import { emptyAdSlot } from '#/services/ads/adSlot';
import { deviceBackupFiles } from '#/services/backup/deviceBackupFiles';
import { createLocalBilling } from '#/services/billing/localBilling';
import { createServices } from '#/services/services';
import { DOCUMENT_KEY } from '#/services/storage/store';
import App from '../../App';
import { countingIds, memoryStorage } from '../support/memoryStorage';

beforeEach(() => jest.useFakeTimers({ now: new Date('2026-03-03T09:00:00Z') }));
afterEach(async () => {
  await hideKeyboard();
  jest.clearAllTimers();
});

/** Lets this much time pass on the fake clock, and whatever was waiting finish. */
export const pass = (milliseconds = 10) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export const control = (name, role = 'button') =>
  screen.getByRole(role === 'tab' ? TAB_ROLE : role, { name });

export async function tap(name, role) {
  fireEvent.press(control(name, role));
  await pass();
}

export const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

/** Mounts the app on a family's records, with the phone's backup adapter and any services given. */
export async function launch(family, { billing, ads = emptyAdSlot } = {}) {
  const storage = memoryStorage({ [DOCUMENT_KEY]: writeDocument(family.state) });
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

export async function returnToForeground() {
  const { calls, results } = AppState.addEventListener.mock;
  const live = calls.filter(
    ([event], index) => event === 'change' && results[index].value.remove.mock.calls.length === 0,
  );
  await act(async () => live.forEach(([, listener]) => listener('active')));
  await pass();
}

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
