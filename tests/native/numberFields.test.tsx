import { fireEvent, screen } from '@testing-library/react-native';
import { Platform, TextInput } from 'react-native';
import { Family } from '../support/family';
import { field, launch, systemBack, tap, tapLast, type } from './phone';

const marked = (mark) =>
  new Family()
    .child('Nimal')
    .challenge('Paper 1', { goal: 190, subjects: { Maths: 100, English: 100 } })
    .marks('Paper 1', { Maths: mark });

const { focus, setSelection } = TextInput.prototype;
const maths = () => field('Mark for Maths');

/** Android selects by the prop alone. iOS ignores that for a tap, and needs the command. */
function expectSelected(length) {
  expect(maths().props.selectTextOnFocus).toBe(true);
  expect(setSelection.mock.calls).toEqual(Platform.OS === 'ios' ? [[0, length]] : []);
}

beforeEach(() => {
  setSelection.mockClear();
  focus.mockReset().mockImplementation(function () {
    this.props.onFocus();
  });
});

it('selects a mark on a tap, but never again while 85 is corrected to 58', async () => {
  await launch(marked(85));
  await tap('Enter marks');
  setSelection.mockClear();
  fireEvent(maths(), 'focus');
  expectSelected(2);
  for (const text of ['8', '', '5', '58']) {
    type('Mark for Maths', text);
    expect([text, maths().props.selectTextOnFocus]).toEqual([text, false]);
  }
  fireEvent(maths(), 'blur');
  expectSelected(2);
});

it('focuses and selects the mark that Detail’s row opens, by command and not by `autoFocus`', async () => {
  await launch(marked(8));
  await tap('Challenges', 'tab');
  await tap(/^Paper 1,/);
  await tap(/^Maths/);
  expect(focus.mock.contexts.map(({ props }) => props['aria-label'])).toEqual(['Mark for Maths']);
  expect(maths().props.autoFocus).toBeFalsy();
  expectSelected(1);
});

describe('a phone reports only the key, and no change,', () => {
  async function pressOver9(key) {
    const phone = await launch(marked(9));
    await tap('Enter marks');
    fireEvent(maths(), 'focus');
    fireEvent(maths(), 'keyPress', { nativeEvent: { key } });
    await tap('Save');
    return () => phone.stored().markEntries.map(({ mark }) => mark);
  }

  it('for a 9 typed over a 9, which can be a new paper', async () => {
    const storedMarks = await pressOver9('9');
    expect(screen.getByText('New paper, or a correction?')).toBeOnTheScreen();
    await tapLast('New paper');
    expect(storedMarks()).toEqual([9, 9]);
  });

  it('for Enter, which types over nothing', async () => {
    const storedMarks = await pressOver9('Enter');
    expect(screen.queryByLabelText('Mark for Maths')).not.toBeOnTheScreen();
    expect(storedMarks()).toEqual([9]);
  });
});

it('labels the button of every number pad, which on iOS would otherwise be a blank bar', async () => {
  const chores = { category: 'chores', subjects: { Sweep: 7, Pages: 100 } };
  await launch(marked(85).challenge('Jobs', chores));
  const buttons = {};
  const collect = () =>
    screen.UNSAFE_getAllByType(TextInput).forEach(({ props }) => {
      if (props.keyboardType) buttons[props['aria-label']] = props.inputAccessoryViewButtonLabel;
    });

  for (const title of [/^Paper 1,/, /^Jobs,/]) {
    await tap('Enter marks');
    await tapLast(title);
    collect();
    await systemBack();
  }
  await tap('Challenges', 'tab');
  for (const name of [/^Paper 1,/, 'More', 'Edit challenge']) await tap(name);
  collect();
  await systemBack();
  await systemBack();
  await tap('Family', 'tab');
  await tap('Open Nimal’s view');
  await tap('Exit');
  collect();

  expect(buttons).toStrictEqual({
    'Mark for Maths': 'Next',
    'Mark for English': 'Done',
    'Done so far for Sweep': 'Done',
    'Done so far for Pages': 'Done',
    'Add today for Pages': 'Done',
    'Max mark for Maths': 'Done',
    'Max mark for English': 'Done',
    'Goal Point': 'Done',
    Answer: 'Check',
  });
});
