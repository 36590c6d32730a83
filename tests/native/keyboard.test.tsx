import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, Modal, ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { Family } from '../support/family';
import {
  ancestors,
  control,
  emit,
  field,
  hideKeyboard,
  hostsAbove,
  KEYBOARD_HEIGHT,
  launch,
  pass,
  passGate,
  showKeyboard,
  tap,
  type,
} from './phone';

const freeFamily = () =>
  new Family()
    .child('Nimal')
    .challenge('Term', { goal: 190, subjects: { Maths: 100, English: 100 } });

const scrollerOf = (node) => hostsAbove(node).find(({ type }) => type === 'RCTScrollView');

const layOut = (view, height) =>
  act(async () =>
    view.props.onLayout?.({
      persist() {},
      nativeEvent: { layout: { x: 0, y: 0, width: 390, height } },
    }),
  );

/** Jest lays nothing out, so the views around an element are told that they fill the window. */
async function openKeyboardOver(element) {
  for (const view of hostsAbove(element)) await layOut(view, Dimensions.get('window').height);
  await showKeyboard();
}

function expectPinnedAboveKeyboard(element) {
  expect(Boolean(scrollerOf(element))).toBe(false);
  const paddings = hostsAbove(element).map(
    ({ props }) => StyleSheet.flatten(props.style)?.paddingBottom,
  );
  expect(paddings).toContain(KEYBOARD_HEIGHT);
}

/** Shrinks the area to 200. The box is at 520 to 568, its group at 500 to 600, and 64 stay spare. */
async function expectScrolledToWithError(label, error) {
  const aroundError = ancestors(screen.getByText(error));
  const groups = ancestors(field(label))
    .filter((node) => aroundError.includes(node))
    .map(({ instance }) => instance);
  View.prototype.measureLayout.mockImplementation(function (_, report) {
    if (groups.includes(this)) report(0, 500, 390, 100);
    else report(0, 520, 390, 48);
  });
  await layOut(scrollerOf(field(label)), 200);
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 464, animated: false });
}

beforeEach(() => {
  View.prototype.measureLayout.mockReset();
  ScrollView.prototype.scrollTo.mockClear();
  TextInput.prototype.focus.mockReset().mockImplementation(function () {
    this.props.onFocus();
  });
});

it('keeps the preview, Save, and a mark with its error above the keyboard', async () => {
  await launch(freeFamily());
  await tap('Enter marks');
  fireEvent(field('Mark for English'), 'focus');
  await openKeyboardOver(control('Save'));
  expectPinnedAboveKeyboard(control('Progress', 'progressbar'));
  expectPinnedAboveKeyboard(control('Save'));
  type('Mark for English', '101');
  await expectScrolledToWithError('Mark for English', 'This can’t be more than 100.');

  const area = scrollerOf(field('Mark for English'));
  fireEvent.scroll(area, { nativeEvent: { contentOffset: { y: 464 } } });
  ScrollView.prototype.scrollTo.mockClear();
  await layOut(area, 160);
  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
  await layOut(area, 120);
  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 480, animated: false });
});

it('keeps the editor’s Save, and its refused field with the error, above the keyboard', async () => {
  await launch(freeFamily());
  await tap('Challenges', 'tab');
  await tap('New challenge');
  await openKeyboardOver(control('Save'));
  expectPinnedAboveKeyboard(control('Save'));
  type('Title', 'Term 2');
  await tap('Add Maths');
  type('Goal Point', '7.5');
  await tap('Save');
  await expectScrolledToWithError('Goal Point', 'Use a whole number, with no decimals.');
});

it('focuses the question’s field once its sheet is shown, and keeps Check above the keyboard', async () => {
  await launch(freeFamily());
  await tap('Open Nimal’s view');
  Modal.present.mockImplementationOnce((onShow) => setTimeout(onShow, 300));
  await tap('Exit');
  expect(field('Answer').props.autoFocus).toBeFalsy();
  expect(TextInput.prototype.focus).not.toHaveBeenCalled();
  await pass(300);
  expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
  await openKeyboardOver(control('Check'));
  expectPinnedAboveKeyboard(control('Check'));
  await tap('Check');
  await expectScrolledToWithError('Answer', 'Fill this in.');
});

it('takes the ad away while the keyboard is open', async () => {
  await launch(freeFamily());
  await tap('Enter marks');
  await showKeyboard();
  expect(screen.queryByText('Ad space')).toBeNull();
  await hideKeyboard();
  expect(screen.getByText('Ad space')).toBeOnTheScreen();
});

it('knows on every tab that the keyboard has closed, after Child View is left with it open', async () => {
  await launch(freeFamily());
  await tap('Open Nimal’s view');
  await tap('Exit');
  await showKeyboard();
  await passGate();
  await tap('Challenges', 'tab');
  expect(screen.queryByText('Ad space')).toBeNull();
  // Settings mounts while the keyboard is on its way down.
  await emit('keyboardWillHide', {});
  await tap('Settings', 'tab');
  await emit('keyboardDidHide', {});
  for (const tab of ['Settings', 'Challenges', 'Family']) {
    await tap(tab, 'tab');
    expect(screen.getByText('Ad space')).toBeOnTheScreen();
  }
});
