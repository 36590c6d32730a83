import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '#/theme/colors';
import { motion, radius } from '#/theme/metrics';
import { AnimatedView, useAnimatedTransform } from './animation';
import { Gradient } from './Gradient';

interface Props {
  percent: number;
  /** What the bar measures and its value in words. Without them it only repeats the text beside it. */
  accessibility?: { label: string; value: string };
  tone?: 'brown' | 'gold' | 'reached';
  height?: number;
  onBrown?: boolean;
  /** For a bar whose value changes in view. Any other is spared the cost of an animated view. */
  glides?: boolean;
}

function GlidingFill({ percent, children }: { percent: number; children: ReactNode }) {
  const slide = useAnimatedTransform('shift', percent - 100, motion.fillMs);
  return <AnimatedView style={[styles.fill, slide]}>{children}</AnimatedView>;
}

export function ProgressBar({ percent, accessibility, onBrown, glides, tone, height = 10 }: Props) {
  const access = accessibility
    ? ({
        accessible: true,
        role: 'progressbar',
        'aria-label': accessibility.label,
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        'aria-valuenow': percent,
        'aria-valuetext': accessibility.value,
      } as const)
    : { 'aria-hidden': true };
  const fill = <Gradient tone={tone ?? (onBrown ? 'gold' : 'brown')} style={styles.fill} />;
  return (
    <View {...access} style={[styles.track, onBrown && styles.trackOnBrown, { height }]}>
      {glides ? (
        <GlidingFill percent={percent}>{fill}</GlidingFill>
      ) : (
        <View style={{ flex: 1, width: `${percent}%` }}>{fill}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    alignSelf: 'stretch',
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.wash,
  },
  trackOnBrown: { backgroundColor: colors.washOnBrown },
  fill: { flex: 1, borderRadius: radius.pill },
});
