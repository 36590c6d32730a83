import { useState, type ReactNode } from 'react';
import { StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { motion, TARGET } from '../../theme/metrics';
import { isStrayPress } from './strayPress';
import { EasedPressable, useEased } from './eased';

export interface TapProps extends Pick<
  PressableProps,
  'onLongPress' | 'delayLongPress' | 'disabled' | 'aria-busy'
> {
  label: string;
  onPress: () => void;
  /** Whether a press may replace what is on screen. */
  movesOn?: boolean;
  role?: 'button' | 'radio' | 'tab';
  selected?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const SELECTED_ATTRIBUTE = { button: 'aria-pressed', radio: 'aria-checked', tab: 'aria-selected' };

/** The base of every control: it has a role, a name and a thumb's size, and shows a press. */
export function Tap({
  label,
  role = 'button',
  selected,
  style,
  onPress,
  movesOn = false,
  ...rest
}: TapProps) {
  const [pressed, setPressed] = useState(false);
  const shrink = useEased('scale', pressed ? motion.pressScale : 1, motion.pressMs);
  return (
    <EasedPressable
      {...rest}
      {...{ [SELECTED_ATTRIBUTE[role]]: selected }}
      role={role}
      aria-label={label}
      accessibilityState={role === 'button' ? { selected } : undefined}
      onPress={(event) => isStrayPress(event, movesOn) || onPress()}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      style={[styles.target, style, shrink, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET },
  pressed: { opacity: 0.85 },
});
