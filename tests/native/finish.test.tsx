import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Family } from '../support/family';
import { launch, tap } from './phone';

async function openDatePicker() {
  if (Platform.OS === 'ios') return screen.UNSAFE_getAllByProps({ mode: 'date' })[0].props;
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => undefined);
  await tap('Date, 2 Mar 2026');
  return open.mock.lastCall[0];
}

it('dates a result with the phone’s picker, which stops at today', async () => {
  await launch(new Family().child('Nimal').challenge('Term').marks('Term', { Maths: 60 }));
  await tap(/Term/);
  await tap('Mark as finished');
  const picker = await openDatePicker();
  expect([picker.value, picker.maximumDate].map((date) => date.getDate())).toEqual([2, 3]);
  await act(async () => picker.onValueChange({}, new Date(2025, 3, 9)));
  await tap('Finish');
  expect(screen.getByText('Finished on 9 Apr 2025')).toBeOnTheScreen();
});
