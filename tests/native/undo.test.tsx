import { screen } from '@testing-library/react-native';
import { term } from '../support/family';
import {
  control,
  goToBackground,
  launch,
  pass,
  passGate,
  returnToForeground,
  tap,
  tapLast,
} from './phone';

/** Nimal, who stays, is owed his confetti. */
async function deleteSanduni() {
  const phone = await launch(term().marks('Term 1', { Maths: 50, English: 60 }).child('Sanduni'));
  await tap('Edit Sanduni');
  await tap('Delete');
  await tapLast('Delete');
  return phone;
}

async function awayForAMinute() {
  await pass(4000);
  await goToBackground();
  await pass(60_000);
  await returnToForeground();
  await pass(5500);
}

async function expectUndoWorks({ stored }) {
  await tap('Undo');
  expect(screen.getByText('Sanduni is back')).toBeOnTheScreen();
  expect(stored().children).toHaveLength(2);
}

it('works after a minute in the background', async () => {
  const phone = await deleteSanduni();
  await awayForAMinute();
  await expectUndoWorks(phone);
});

it('ends once the parent has had ten seconds in all', async () => {
  await deleteSanduni();
  await awayForAMinute();
  expect(control('Undo')).toBeOnTheScreen();
  await pass(1000);
  expect(screen.queryByText('Undo')).not.toBeOnTheScreen();
});

it('waits unseen behind Child View and its confetti', async () => {
  const phone = await deleteSanduni();
  await tap('Open Nimal’s view');
  expect(screen.queryByText('Undo', { includeHiddenElements: true })).not.toBeOnTheScreen();
  for (let second = 0; second < 12; second += 1) await pass(1000);
  expect(phone.stored().challenges).toMatchObject([{ confettiShown: true }]);
  await tap('Exit');
  await passGate();
  await expectUndoWorks(phone);
});

it('is offered again, beside the error, when its write fails', async () => {
  const phone = await deleteSanduni();
  phone.storage.failing.add('set');
  await tap('Undo');
  expect(screen.getByText(/^Not saved: this phone’s storage/)).toBeOnTheScreen();
  phone.storage.failing.clear();
  await expectUndoWorks(phone);
});
