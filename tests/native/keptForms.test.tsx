// The phone may end the app while the parent reads the rest of the marks in a chat.
import { screen } from '@testing-library/react-native';
import { DOCUMENT_KEY } from '#/services/storage/store';
import { term } from '../support/family';
import {
  control,
  field,
  goToBackground,
  launch,
  passGate,
  relaunch,
  returnToForeground,
  systemBack,
  tap,
  type,
} from './phone';

async function endInBackground(phone) {
  await goToBackground();
  return relaunch(phone);
}

async function typeTwoMarks() {
  const phone = await launch(term());
  await tap('Enter marks');
  type('Mark for Maths', '31');
  type('Mark for English', '64');
  return phone;
}

const expectNothingKept = ({ storage }) =>
  expect([...storage.values.keys()]).toEqual([DOCUMENT_KEY]);

it('brings typed marks back unsaved, also a second time, until they are saved', async () => {
  let phone = await endInBackground(await typeTwoMarks());
  expect(field('Mark for Maths')).toHaveDisplayValue('31');
  type('Mark for Science', '12');
  phone = await endInBackground(phone);
  expect(phone.stored().markEntries).toEqual([]);
  await tap('Save');
  expect(phone.stored().markEntries.map(({ mark }) => mark)).toEqual([31, 64, 12]);
  expectNothingKept(phone);
});

it('brings a new paper back as a new paper', async () => {
  let phone = await launch(term().marks('Term 1', { Maths: 46 }));
  await tap('Enter marks');
  await tap('New paper', 'tab');
  type('Mark for Maths', '31');
  phone = await endInBackground(phone);
  await tap('Save');
  expect(phone.stored()).toMatchObject({
    challenges: [{ title: 'Term 1', status: 'finished' }, { title: 'Term 2' }],
    markEntries: [{ mark: 46 }, { mark: 31 }],
  });
});

it('brings the editor back with a challenge that was never saved', async () => {
  let phone = await launch(term());
  await tap('Challenges', 'tab');
  await tap('New challenge');
  type('Title', 'Mock exam');
  await tap('Add History');
  type('Max mark for History', '40');
  type('Goal Point', '70');
  phone = await endInBackground(phone);
  expect(field('Title')).toHaveDisplayValue('Mock exam');
  expect(phone.stored().challenges).toHaveLength(1);
  await tap('Save');
  expect(phone.stored().challenges[1]).toMatchObject({ title: 'Mock exam', goalPoint: 70 });
  expect(phone.stored().subjects.at(-1)).toMatchObject({ name: 'History', maxMark: 40 });
  expectNothingKept(phone);
});

it.each([
  ['came back', endInBackground],
  [
    'was not ended after all',
    (phone) =>
      goToBackground()
        .then(returnToForeground)
        .then(() => phone),
  ],
])('asks before leaving a form that %s, and forgets it on Discard', async (_, leaveApp) => {
  const phone = await leaveApp(await typeTwoMarks());
  await systemBack();
  await tap('Discard');
  expect(control('Edit Nimal')).toBeOnTheScreen();
  expectNothingKept(phone);
});

it('keeps no form in which nothing was typed', async () => {
  const phone = await launch(term());
  await tap('Enter marks');
  await goToBackground();
  expectNothingKept(phone);
});

it('opens a kept form only after the grown-up question', async () => {
  const phone = await typeTwoMarks();
  await goToBackground();
  const document = phone.stored();
  document.settings.childViewChildId = 'Nimal';
  phone.storage.values.set(DOCUMENT_KEY, JSON.stringify(document));
  await endInBackground(await relaunch(phone));
  const anywhere = { includeHiddenElements: true };
  expect(screen.queryByLabelText('Mark for Maths', anywhere)).not.toBeOnTheScreen();
  await tap('Exit');
  await passGate();
  expect(field('Mark for Maths')).toHaveDisplayValue('31');
});
