import { useState, type ReactNode } from 'react';
import {
  Platform,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { motion, MIN_TOUCH_SIZE } from '#/theme/metrics';
import { AnimatedPressable, useAnimatedTransform } from './animation';
import { isDoubleTap } from './doubleTap';

export interface PressableBaseProps extends Pick<
  PressableProps,
  'onLongPress' | 'delayLongPress' | 'disabled' | 'aria-busy'
> {
  label: string;
  onPress: () => void;
  /** Counts every quick tap, as +1 must. Any other control ignores the second of a double tap. */
  repeatable?: boolean;
  role?: 'button' | 'radio' | 'tab';
  selected?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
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
  ...rest
}: PressableBaseProps) {
  const [pressed, setPressed] = useState(false);
  const shrink = useAnimatedTransform('scale', pressed ? motion.pressScale : 1, motion.pressMs);
  return (
    <AnimatedPressable
      {...rest}
      {...{ [SELECTED_ATTRIBUTE[role]]: selected }}
      role={ROLES[role]}
      aria-label={label}
      accessibilityState={role === 'button' ? { selected } : undefined}
      onPress={(event) => isDoubleTap(event, repeatable) || onPress()}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      style={[styles.target, style, shrink, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.85 },
});
