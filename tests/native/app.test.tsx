import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import { BackHandler, DeviceEventEmitter, Platform } from 'react-native';
import { deviceStorage } from '#/services/storage/deviceStorage';
import { DOCUMENT_KEY } from '#/services/storage/store';
import App from '../../App';
import { Family } from '../support/family';
import { control, launch, pass, tap, type } from './phone';

const oneChallenge = () =>
  new Family()
    .child('Nimal')
    .challenge('Term', { goal: 80, subjects: { Maths: 50 }, rewards: ['Bike'] });

it('mounts whole, and saves a mark on a fresh install', async () => {
  render(<App />);
  await pass();
  await tap('Add child');
  type('Name', 'Nimal');
  await tap('Save');
  await tap('New challenge');
  type('Title', 'Term 1');
  await tap('Add Maths');
  type('Max mark for Maths', '50');
  type('Goal Point', '80');
  await tap('Save');
  await tap('Enter marks');
  type('Mark for Maths', '40');
  expect(screen.getByText('80 points')).toBeOnTheScreen();
  await tap('Save');
  expect(control('Show to child')).toBeOnTheScreen();
  expect(JSON.parse(await AsyncStorage.getItem(DOCUMENT_KEY))).toMatchObject({
    challenges: [{ status: 'goal_reached' }],
    markEntries: [{ mark: 40, points: 80 }],
  });
});

it('reads a large value back, from a private file on Android', async () => {
  const value = 'ක'.repeat(600_000);
  await deviceStorage.set('large', value);
  expect((await deviceStorage.get('large')) === value).toBe(true);
  expect(new Directory(Paths.document, 'large-values').exists).toBe(Platform.OS === 'android');
});

it('drops the ad while the keyboard is open, and keeps the preview and Save', async () => {
  await launch(oneChallenge());
  await tap('Enter marks');
  expect(screen.getByText('Ad space')).toBeOnTheScreen();
  const event = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
  await act(async () =>
    DeviceEventEmitter.emit(event, { endCoordinates: { screenY: 400, height: 300 } }),
  );
  expect(screen.queryByText('Ad space')).toBeNull();
  expect(control('Progress', 'progressbar')).toBeOnTheScreen();
  expect(control('Save')).toBeOnTheScreen();
  await act(async () => DeviceEventEmitter.emit('keyboardDidHide', {}));
});

it('does not let a double tap on Delete confirm itself', async () => {
  const { stored } = await launch(oneChallenge());
  await tap('Edit Nimal');
  const pressLastDelete = async (timestamp) => {
    fireEvent.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1), {
      nativeEvent: { timestamp },
    });
    await pass();
  };
  await pressLastDelete(1000);
  await pressLastDelete(1200);
  expect(stored().children).toHaveLength(1);
  await pressLastDelete(2000);
  expect(stored().children).toEqual([]);
});

it('mounts no ad in Child View or the grown-up question', async () => {
  const Creative = jest.fn(() => null);
  await launch(
    oneChallenge().marks('Term', { Maths: 40 }).do({ type: 'childView/open', id: 'Nimal' }),
    { ads: { Creative } },
  );
  await pass(500);
  expect(screen.getByTestId('confetti', { includeHiddenElements: true })).toBeTruthy();
  await tap('Exit');
  expect(screen.getByLabelText('Answer')).toBeOnTheScreen();
  expect(Creative).not.toHaveBeenCalled();
});

it('shows a way back in when a screen crashes', async () => {
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const Creative = jest.fn(() => {
    throw new Error('broken ad');
  });
  await launch(oneChallenge(), { ads: { Creative } });
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  Creative.mockImplementation(() => null);
  await tap('Try again');
  expect(control('Edit Nimal')).toBeOnTheScreen();
  quiet.mockRestore();
});

if (Platform.OS === 'android') {
  it('answers Android’s back in Child View with the grown-up question', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp');
    const { stored } = await launch(oneChallenge());
    await tap('Open Nimal’s view');
    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
    expect(screen.getByLabelText('Answer')).toBeOnTheScreen();
    expect(screen.queryByRole('tab', { includeHiddenElements: true })).toBeNull();
    expect([exitApp.mock.calls, stored().settings.childViewChildId]).toEqual([[], 'Nimal']);
  });
}
