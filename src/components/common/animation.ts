import { useEffect, useRef, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useReducedMotion } from '#/hooks/useReducedMotion';

/** `shift` moves a view along by a percentage of its own width, and `rise` by points. */
export type AnimatedProperty = 'scale' | 'shift' | 'rise';

export const AnimatedView = Animated.View;

/**
 * A style, for `AnimatedView`, that animates to each new value. It does without
 * Reanimated, which slowed the start and every screen in the benchmark.
 */
export function useAnimatedTransform(
  property: AnimatedProperty,
  value: number,
  milliseconds: number,
) {
  const [animated] = useState(() => new Animated.Value(value));
  const target = useRef(value);
  const duration = useReducedMotion() ? 0 : milliseconds;

  useEffect(() => {
    if (target.current === value) return;
    target.current = value;
    const easing = Easing.out(Easing.cubic);
    Animated.timing(animated, {
      toValue: value,
      duration,
      easing,
      useNativeDriver: property !== 'shift',
    }).start();
  }, [animated, duration, property, value]);

  if (property === 'scale') return { transform: [{ scale: animated }] };
  if (property === 'rise') return { transform: [{ translateY: animated }] };
  const percent = animated.interpolate({ inputRange: [0, 100], outputRange: ['0%', '100%'] });
  return { transform: [{ translateX: percent }] };
}
