import { StyleSheet, View } from 'react-native';
import { useBreakpoints } from '#/hooks/useBreakpoints';
import { colors } from '#/theme/colors';
import { motion, radius, space } from '#/theme/metrics';
import { AnimatedView, useAnimatedTransform } from './animation';
import { PressableBase } from './PressableBase';
import { FitText } from './Text';

interface Props<Value> {
  /** `text` is shown where it is shorter than the name. */
  options: { value: Value; label: string; text?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A segmented control with a sliding thumb. With very large text its segments stack. */
export function SegmentedTabs<Value extends string>({ options, value, onChange }: Props<Value>) {
  const { width } = useBreakpoints();
  const index = options.findIndex((option) => option.value === value);
  const slide = useAnimatedTransform('shift', index * 100, motion.slideMs);
  return (
    <View style={styles.track}>
      <View role="tablist" collapsable={false} style={width !== 'small' && styles.across}>
        {width !== 'small' && (
          <AnimatedView
            style={[styles.thumb, styles.chosen, { width: `${100 / options.length}%` }, slide]}
          />
        )}
        {options.map((option) => {
          const selected = option.value === value;
          return (
            <PressableBase
              key={option.value}
              role="tab"
              label={option.label}
              selected={selected}
              onPress={() => onChange(option.value)}
              style={[styles.segment, width === 'small' ? selected && styles.chosen : styles.share]}
            >
              <FitText variant="tag" color={selected ? 'onBrown' : 'text'} center>
                {option.text ?? option.label}
              </FitText>
            </PressableBase>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { padding: 3, borderRadius: radius.control + 3, backgroundColor: colors.wash },
  across: { flexDirection: 'row' },
  thumb: { position: 'absolute', top: 0, bottom: 0 },
  chosen: { borderRadius: radius.control, backgroundColor: colors.brown },
  segment: { justifyContent: 'center', paddingHorizontal: space.xs },
  share: { flex: 1 },
});
