import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { term } from '../support/family';
import { launch, pass, tap } from './phone';

const ROW_HEIGHT = 56;
const LIST_TOP = 300;

/** Jest lays nothing out, so this gives the list and its rows the boxes that a phone would. */
function layOutRows() {
  const rows = screen.UNSAFE_getAllByType(View).filter(({ props }) => props.id?.startsWith('Term'));
  const box = (from, to) => () => ({
    top: LIST_TOP + from * ROW_HEIGHT,
    bottom: LIST_TOP + to * ROW_HEIGHT,
  });
  let list = rows[0].parent;
  while (list.type !== View) list = list.parent;
  Object.assign(list.instance, {
    getBoundingClientRect: box(0, rows.length),
    children: rows.map(({ props: { id } }, at) => ({ id, getBoundingClientRect: box(at, at + 1) })),
  });
}

async function drag(from, to, endState) {
  layOutRows();
  const at = (index) => {
    const y = (index + 0.5) * ROW_HEIGHT;
    return { y, absoluteY: LIST_TOP + y };
  };
  // The library's `fireGestureHandler` misses a `PanGestureHandler` that has been drawn only once.
  const send = (name, nativeEvent) =>
    fireEvent(screen.getByTestId('row-drag'), name, { nativeEvent });
  send('handlerStateChange', { state: State.BEGAN, ...at(from) });
  send('handlerStateChange', { state: State.ACTIVE, ...at(from) });
  send('gestureEvent', at(to));
  send('handlerStateChange', { state: endState, ...at(to) });
  await pass();
}

it('moves a subject by a drag, but not by one that the phone cancels', async () => {
  const { stored } = await launch(term());
  await tap('Challenges', 'tab');
  await tap(/^Term 1,/);
  await tap('More');
  await tap('Edit challenge');
  await drag(2, 0, State.END);
  await drag(1, 2, State.CANCELLED);
  await tap('Save');
  expect(stored().subjects.map(({ name }) => name)).toEqual(['Science', 'Maths', 'English']);
});
