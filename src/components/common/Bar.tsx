import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { motion, radius } from '../../theme/metrics';
import { EasedView, useEased } from './eased';
import { Gradient } from './Gradient';

interface Props {
  percent: number;
  /** What the bar measures and its value in words. Without them it only repeats the text beside it. */
  speech?: { label: string; value: string };
  tone?: 'brown' | 'gold' | 'reached';
  height?: number;
  onBrown?: boolean;
}

export function Bar({
  percent,
  speech,
  onBrown,
  tone = onBrown ? 'gold' : 'brown',
  height = 10,
}: Props) {
  const slide = useEased('shift', percent - 100, motion.fillMs);
  const access = speech
    ? ({
        accessible: true,
        role: 'progressbar',
        'aria-label': speech.label,
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        'aria-valuenow': percent,
        'aria-valuetext': speech.value,
      } as const)
    : { 'aria-hidden': true };
  return (
    <View {...access} style={[styles.track, onBrown && styles.trackOnBrown, { height }]}>
      <EasedView style={[styles.fill, slide]}>
        <Gradient tone={tone} style={styles.fill} />
      </EasedView>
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
