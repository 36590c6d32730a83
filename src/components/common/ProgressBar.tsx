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
  /** For a bar that follows typing, where gliding would be a third of each keystroke's cost. */
  instant?: boolean;
}

export function ProgressBar({
  percent,
  accessibility,
  onBrown,
  instant,
  tone = onBrown ? 'gold' : 'brown',
  height = 10,
}: Props) {
  const slide = useAnimatedTransform('shift', percent - 100, instant ? 0 : motion.fillMs);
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
  return (
    <View {...access} style={[styles.track, onBrown && styles.trackOnBrown, { height }]}>
      <AnimatedView style={[styles.fill, slide]}>
        <Gradient tone={tone} style={styles.fill} />
      </AnimatedView>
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
