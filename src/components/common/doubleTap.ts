import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_MS = 350;

let movedOn: GestureResponderEvent['nativeEvent'] | undefined;

/**
 * Whether a press is the tail of a double tap on a button that has already moved on. It would land
 * on whatever took that button's place, such as the Delete that confirms a Delete.
 */
export function isDoubleTap(event: GestureResponderEvent | undefined, movesOn: boolean): boolean {
  const press = event?.nativeEvent;
  if (movedOn && press) {
    // A browser counts the clicks itself.
    const repeated =
      'detail' in press
        ? Number(press.detail) > 1
        : press.timestamp - movedOn.timestamp < DOUBLE_TAP_MS;
    if (repeated) return true;
  }
  movedOn = movesOn ? press : undefined;
  return false;
}
