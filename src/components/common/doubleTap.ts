import type { GestureResponderEvent } from 'react-native';
import { MIN_TOUCH_SIZE } from '#/theme/metrics';

const DOUBLE_TAP_MS = 350;
const DOUBLE_TAP_DISTANCE = MIN_TOUCH_SIZE / 2;

let previous = { x: 0, y: 0, time: -Infinity, repeatable: false };

/**
 * Whether a press is the second half of a double tap. It is judged by time and place, not by
 * control, because it lands on whatever took the first one's place: the next row's ✕, or a sheet.
 */
export function isDoubleTap(event: GestureResponderEvent | undefined, repeatable = false): boolean {
  // A press by keyboard or screen reader has no place, and in a browser no `nativeEvent` either.
  if (!event?.nativeEvent?.pageX) return false;
  // A browser's click has only `timeStamp`.
  const { pageX: x, pageY: y, timestamp: time = event.timeStamp } = event.nativeEvent;
  const soon = time - previous.time < DOUBLE_TAP_MS;
  const near = Math.hypot(x - previous.x, y - previous.y) < DOUBLE_TAP_DISTANCE;
  if (soon && near && !(repeatable && previous.repeatable)) return true;
  previous = { x, y, time, repeatable };
  return false;
}
