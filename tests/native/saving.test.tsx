import { screen } from '@testing-library/react-native';
import { term } from '../support/family';
import { control, field, launch, pass, slowWrites, systemBack, tap, tapLast, type } from './phone';

const WRITE_MS = 4000;

async function slowPhone() {
  const phone = await launch(term());
  slowWrites(phone.storage, WRITE_MS);
  return phone;
}

async function expectBackIgnored() {
  await systemBack();
  await tap('Back');
  expect(screen.queryByText('Discard your changes?')).not.toBeOnTheScreen();
  expect(control('Saving…')).toBeBusy();
}

it('a form that is saving takes no Back and no typing, and then shows what it stored', async () => {
  const { stored } = await slowPhone();
  await tap('Enter marks');
  type('Mark for English', '16');
  await tap('Save');
  await expectBackIgnored();
  type('Mark for English', '61');
  expect(field('Mark for English')).toHaveDisplayValue('16');
  await pass(WRITE_MS);
  expect(screen.getByText('Marks saved')).toBeOnTheScreen();
  expect(control('More')).toBeOnTheScreen();
  expect(stored().markEntries).toMatchObject([{ mark: 16 }]);
});

it('an unchanged form stays for its Delete too, says that it failed, and then takes Back', async () => {
  const { storage } = await slowPhone();
  storage.failing.add('set');
  await tap('Edit Nimal');
  await tap('Delete');
  await tapLast('Delete');
  await expectBackIgnored();
  await pass(WRITE_MS);
  expect(screen.getByText(/^Not saved: this phone’s storage/)).toBeOnTheScreen();
  await systemBack();
  expect(control('Edit Nimal')).toBeOnTheScreen();
});
