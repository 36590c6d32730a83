import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';
import { BackHandler, Platform, StyleSheet } from 'react-native';
import { DOCUMENT_KEY } from '#/services/storage/store';
import App from '../../App';
import { Family } from '../support/family';
import {
  control,
  goToBackground,
  hostsAbove,
  launch,
  pass,
  relaunch,
  systemBack,
  TAB_ROLE,
  tap,
  type,
} from './phone';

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

it('shows a new mark on a tab that was visited before it was saved', async () => {
  await launch(
    new Family().premium().child('Nimal').challenge('Term').marks('Term', { Maths: 60 }),
  );
  await tap('Leaderboards', 'tab');
  await tap('Family board', 'tab');
  await tap('Personal best', 'tab');
  expect(control(/^Personal best, 60%/)).toBeOnTheScreen();
  await tap('Settings', 'tab');
  expect(screen.queryByRole(TAB_ROLE, { name: 'Personal best' })).toBeNull();
  expect(screen.getByLabelText('Personal best', { includeHiddenElements: true })).not.toBeVisible();
  await tap('Enter marks');
  type('Mark for Maths', '80');
  await tap('Save');
  await tap('Correction');
  await systemBack();
  await tap('Leaderboards', 'tab');
  expect(control(/^Personal best, 80%/)).toBeOnTheScreen();
  expect(screen.queryByText(/60%/)).toBeNull();
});

it('gives an unselected tab `display: none` on Android only, as iOS would drop its views', async () => {
  await launch(oneChallenge());
  await tap('Settings', 'tab');
  const onFamily = screen.getByLabelText('Edit Nimal', { includeHiddenElements: true });
  const displays = hostsAbove(onFamily).map(
    ({ props }) => StyleSheet.flatten(props.style)?.display,
  );
  expect(displays.includes('none')).toBe(Platform.OS === 'android');
  expect(screen.queryByLabelText('Edit Nimal')).not.toBeOnTheScreen();
});

it('returns to Child View if the app is left and ended the moment that it opens', async () => {
  const phone = await launch(oneChallenge());
  await tap('Open Nimal’s view');
  await goToBackground();
  await relaunch(phone);
  expect(control('Exit')).toBeOnTheScreen();
});

describe('Back and the back swipe', () => {
  it('leave a form at once when its change has been taken back', async () => {
    await launch(oneChallenge());
    await tap('Edit Nimal');
    type('Name', 'Nim');
    type('Name', 'Nimal');
    await systemBack();
    expect(screen.queryByText('Discard your changes?')).toBeNull();
    expect(control('Edit Nimal')).toBeOnTheScreen();
  });

  it.each([
    ['Edit Nimal', 'Name', 'Kavi'],
    ['Enter marks', 'Mark for Maths', '31'],
  ])('ask before leaving a change made under %s', async (opener, label, text) => {
    const { stored } = await launch(oneChallenge());
    const before = stored();
    await tap(opener);
    type(label, text);
    await systemBack();
    await tap('Keep editing');
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
    await systemBack();
    await tap('Discard');
    expect(screen.queryByLabelText(label)).toBeNull();
    expect(stored()).toEqual(before);
  });

  it('never leave Child View, and on Android ask the grown-up question', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp');
    await launch(oneChallenge());
    await tap('Open Nimal’s view');
    await systemBack();
    await pass(1000);
    expect(screen.queryByLabelText('Answer') !== null).toBe(Platform.OS === 'android');
    expect(screen.queryByLabelText('Settings', { includeHiddenElements: true })).toBeNull();
    expect(screen.getByLabelText('Exit', { includeHiddenElements: true })).toBeOnTheScreen();
    expect(exitApp.mock.calls).toEqual([]);
  });
});
