import type { ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  View,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from '#/hooks/useReducedMotion';
import { colors } from '#/theme/colors';
import { MIN_TOUCH_SIZE, motion, radius } from '#/theme/metrics';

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

export interface PressableBaseProps extends Pick<
  PressableProps,
  'onLongPress' | 'disabled' | 'aria-busy'
> {
  label: string;
  onPress: () => void;
  /** Counts every quick tap, as +1 must. Any other control ignores the second of a double tap. */
  repeatable?: boolean;
  role?: 'button' | 'radio' | 'tab';
  selected?: boolean;
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

// VoiceOver has no tab role, and would read a tab as plain text.
const ROLES = {
  button: 'button',
  radio: 'radio',
  tab: Platform.OS === 'ios' ? 'button' : 'tab',
} as const;
const SELECTED_ATTRIBUTE = { button: 'aria-pressed', radio: 'aria-checked', tab: 'aria-selected' };

/** The base of every control: it has a role, a name and a thumb's size, and shows a press. */
export function PressableBase({
  label,
  role = 'button',
  selected,
  style,
  onPress,
  repeatable,
  pressedStyle,
  ...rest
}: PressableBaseProps) {
  const reducedMotion = useReducedMotion();
  return (
    <Pressable
      {...rest}
      {...{ [SELECTED_ATTRIBUTE[role]]: selected }}
      role={ROLES[role]}
      aria-label={label}
      accessibilityState={role === 'button' ? { selected } : undefined}
      onPress={(event) => isDoubleTap(event, repeatable) || onPress()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && [styles.pressed, pressedStyle, !reducedMotion && styles.shrunk],
        rest.disabled && styles.disabled,
      ]}
    />
  );
}

interface FigureButtonProps extends Pick<
  PressableBaseProps,
  'label' | 'onPress' | 'style' | 'children'
> {
  /** What a screen reader says of the figures, where the button's name does not. */
  figures?: string;
}

/** A button behind figures such as "63 / 100 ▼9", which a screen reader gets in words. */
export const FigureButton = ({ label, figures, onPress, style, children }: FigureButtonProps) => (
  <View>
    <PressableBase
      label={label}
      onPress={onPress}
      style={StyleSheet.absoluteFill}
      pressedStyle={styles.washed}
    />
    <View
      {...(figures
        ? { accessible: true, role: 'img', 'aria-label': figures }
        : { 'aria-hidden': true })}
      style={[styles.figures, style]}
    >
      {children}
    </View>
  </View>
);

const styles = StyleSheet.create({
  figures: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', pointerEvents: 'none' },
  washed: { borderRadius: radius.control, backgroundColor: colors.wash },
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.85 },
  shrunk: { transform: [{ scale: motion.pressScale }] },
  disabled: { opacity: 0.55 },
});
