import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Family } from '../support/family';
import { launch, tap } from './phone';

async function openDatePicker() {
  if (Platform.OS === 'ios') return screen.UNSAFE_getAllByProps({ mode: 'date' })[0].props;
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => undefined);
  await tap(/^Date, /);
  return open.mock.lastCall[0];
}

async function openFinishSheet() {
  const phone = await launch(
    new Family().child('Nimal').challenge('Term').marks('Term', { Maths: 60 }),
  );
  await tap('Challenges', 'tab');
  await tap(/^Term,/);
  await tap('Mark as finished');
  return phone;
}

it('dates a result with the phone’s picker, and keeps that date through a failed write', async () => {
  const { storage } = await openFinishSheet();
  const picker = await openDatePicker();
  expect(picker.value).toEqual(new Date(2026, 2, 2));
  await act(async () => picker.onValueChange({}, new Date(2025, 3, 9)));
  storage.failing.add('set');
  await tap('Finish');
  expect(screen.getByText(/^Not saved: this phone’s storage/)).toBeOnTheScreen();
  storage.failing.clear();
  await tap('Finish');
  expect(screen.getByText('Nimal · Term test · 9 Apr 2025 · Finished')).toBeOnTheScreen();
});

it('lets the picker reach the end of today, since iOS takes its maximum to the millisecond', async () => {
  await openFinishSheet();
  const picker = await openDatePicker();
  expect(picker.maximumDate).toEqual(new Date(2026, 2, 3, 23, 59, 59, 999));
  await act(async () => picker.onValueChange({}, picker.maximumDate));
  await tap('Finish');
  expect(screen.getByText('Nimal · Term test · 3 Mar · Finished')).toBeOnTheScreen();
});
