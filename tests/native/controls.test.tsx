import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, Platform, StyleSheet } from 'react-native';
import { FitText } from '#/components/common/Text';
import { Family, term } from '../support/family';
import { announcements, control, launch, pass, slowWrites, TAB_ROLE, tap, type } from './phone';

let timestamp = 0;

/** A thumb on the frontmost button of this name, so long after the previous touch. */
async function touch(name, after, { pageX = 200, pageY = 600 } = {}) {
  timestamp += after;
  const nativeEvent = { timestamp, pageX, pageY };
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1), { nativeEvent });
  await pass();
}

describe('a double tap', () => {
  it('on Delete does not confirm itself, though the thumb moves a little', async () => {
    const { stored } = await launch(term());
    await tap('Edit Nimal');
    await touch('Delete', 1000);
    await touch('Delete', 150, { pageX: 208, pageY: 590 });
    expect(stored().children).toHaveLength(1);
    await touch('Delete', 600);
    expect(stored().children).toEqual([]);
  });

  it('counts twice on +1, but not when it began on the button that opened the screen', async () => {
    const chores = { category: 'chores', subjects: { Dishes: 10 } };
    await launch(new Family().child('Nimal').challenge('Jobs', chores));
    await touch('Enter marks', 1000);
    await touch('+1 for Dishes', 150);
    await touch('+1 for Dishes', 1000);
    await touch('+1 for Dishes', 150);
    expect(screen.getByLabelText('Done so far for Dishes')).toHaveDisplayValue('2');
  });

  it('by a screen reader saves once, however slow the write', async () => {
    const { storage } = await launch(term());
    slowWrites(storage, 500);
    await tap('Challenges', 'tab');
    await tap(/^Term 1,/);
    await tap('Edit rewards');
    type('Reward 1 title', 'Kite');
    announcements();
    const save = control('Save');
    // Both presses come before the button is drawn as busy.
    act(() => [save, save].forEach((button) => fireEvent.press(button)));
    await pass(2000);
    expect(announcements()).toEqual(['Rewards saved']);
    expect(storage.set).toHaveBeenCalledTimes(1);
    expect(control('Edit rewards')).toBeOnTheScreen();
  });
});

describe('a screen reader', () => {
  it('hears an error, the preview’s outcome and a toast', async () => {
    await launch(term());
    await tap('Enter marks');
    announcements();
    type('Mark for Maths', '51');
    expect(announcements()).toContain('This can’t be more than 50.');
    type('Mark for Maths', '50');
    type('Mark for English', '50');
    expect(announcements().at(-1)).toContain('Saving unlocks 1 reward.');
    type('Mark for English', '5');
    await tap('Save');
    expect(announcements()).toContain('Marks saved');
  });

  it('hears which field a Save was refused for', async () => {
    await launch(term());
    await tap('Edit Nimal');
    type('Name', '');
    announcements();
    await tap('Save');
    expect(announcements()).toEqual(['Fill this in.', 'Not saved yet. Check “Name”.']);
  });

  it('hears the tabs and the boards as controls in a group, and which are chosen', async () => {
    await launch(term());
    await tap('Leaderboards', 'tab');
    await tap('Family board', 'tab');
    const chosen = {
      Leaderboards: true,
      Settings: false,
      'Family board': true,
      'Personal best': false,
    };
    for (const [name, selected] of Object.entries(chosen))
      expect(screen.getByRole(TAB_ROLE, { name, selected })).toBeOnTheScreen();
    const groups = screen
      .UNSAFE_getAllByProps({ role: 'tablist' })
      .filter(({ type }) => type === 'View');
    expect(groups.map(({ props }) => props.collapsable)).toEqual([false, false]);
  });
});

it('shrinks a name while the phone splits a word, down to a floor', () => {
  render(<FitText variant="display">Kavi Wickramasinghe</FitText>);
  const name = () => screen.getByText('Kavi Wickramasinghe');
  const sizeAfter = (...lines) => {
    fireEvent(name(), 'textLayout', { nativeEvent: { lines: lines.map((text) => ({ text })) } });
    return StyleSheet.flatten(name().props.style).fontSize;
  };
  expect(sizeAfter('Kavi ', 'Wickramasinghe')).toBe(32);
  const sizes = Array.from({ length: 12 }, () => sizeAfter('Kavi ', 'Wickramasin', 'ghe'));
  expect(sizes[0]).toBeCloseTo(29.44);
  expect(sizes.at(-1)).toBeCloseTo(12.8);
});

if (Platform.OS === 'ios') {
  it('presents a sheet again until iOS takes it', async () => {
    await launch(term());
    await tap('Edit Nimal');
    const refuse = () => undefined;
    Modal.present.mockClear().mockImplementationOnce(refuse).mockImplementationOnce(refuse);
    await tap('Delete');
    for (let second = 0; second < 5; second++) await pass(1000);
    expect(Modal.present).toHaveBeenCalledTimes(3);
    expect(control('Cancel')).toBeOnTheScreen();
  });
}
