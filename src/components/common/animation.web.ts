import { useReducedMotion } from '#/hooks/useReducedMotion';
import type { AnimatedProperty } from './animation';

export { View as AnimatedView } from 'react-native';

/** A CSS transition, since in a browser `Animated` renders every frame through React. */
export function useAnimatedTransform(
  property: AnimatedProperty,
  value: number,
  milliseconds: number,
) {
  const transforms = {
    scale: `scale(${value})`,
    shift: `translateX(${value}%)`,
    rise: `translateY(${value}px)`,
  };
  return {
    transform: transforms[property],
    transitionProperty: 'transform',
    transitionTimingFunction: 'ease-out',
    transitionDuration: `${useReducedMotion() ? 0 : milliseconds}ms`,
  };
}
