import type { GestureResponderEvent } from 'react-native';

let lastPressMovedOn = false;

/**
 * Whether a press is the tail of a double click on a button that has already moved on. A browser
 * changes screens at once, so that click would land on whatever took the button's place.
 */
export function isStrayClick(event: GestureResponderEvent | undefined, movesOn: boolean): boolean {
  const click = event?.nativeEvent;
  if (lastPressMovedOn && click && 'detail' in click && Number(click.detail) > 1) return true;
  lastPressMovedOn = movesOn;
  return false;
}
