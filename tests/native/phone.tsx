import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { writeDocument } from '#/application/formats/document';
import { emptyAdSlot } from '#/services/ads/adSlot';
import { deviceBackupFiles } from '#/services/backup/deviceBackupFiles';
import { createLocalBilling } from '#/services/billing/localBilling';
import { createSubscription } from '#/services/billing/subscription';
import { createStore, DOCUMENT_KEY } from '#/services/storage/store';
import App from '../../App';
import { countingIds, memoryStorage } from '../support/memoryStorage';

beforeEach(() => jest.useFakeTimers({ now: new Date('2026-03-03T09:00:00Z') }));
afterEach(() => jest.clearAllTimers());

/** Lets this much time pass on the fake clock, and whatever was waiting finish. */
export const pass = (milliseconds = 10) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

export const control = (name, role = 'button') => screen.getByRole(role, { name });

export async function tap(name, role) {
  fireEvent.press(control(name, role));
  await pass();
}

export const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

/** Mounts the app on a family's records, with the phone's backup adapter and any services given. */
export async function launch(family, { billing, ads = emptyAdSlot } = {}) {
  const storage = memoryStorage({ [DOCUMENT_KEY]: writeDocument(family.state) });
  const store = createStore(storage, countingIds);
  const subscription = createSubscription(billing ?? createLocalBilling(store), store);
  render(
    <App
      services={{ store, subscription, ads, backupFiles: deviceBackupFiles, newId: countingIds }}
    />,
  );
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
