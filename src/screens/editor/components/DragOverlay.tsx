import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import type { DraftSubject } from '#/application/forms/challengeDraft';
import { Icon } from '#/components/common/Icon';
import { Text } from '#/components/common/Text';
import { colors } from '#/theme/colors';
import { motion, radius, shadow, space } from '#/theme/metrics';
import { stepAside, type Span } from '../dragLayout';
import type { Drag } from '../rowDrag';

function MovingRow({
  name,
  span,
  layout: { dragged },
  offset,
}: Drag & { name?: string; span: Span }) {
  const lifted = span === dragged;
  const shift = useDerivedValue(
    () => stepAside(span, dragged, offset.get()) * (dragged.bottom - dragged.top),
  );
  const moving = useAnimatedStyle(() => ({
    transform: [
      { translateY: lifted ? offset.get() : withTiming(shift.get(), { duration: motion.slideMs }) },
    ],
  }));
  const height = span.bottom - span.top - space.sm;
  return (
    <Animated.View style={[styles.row, { height }, lifted && styles.lifted, moving]}>
      <Icon name="reorder-two-outline" size={22} />
      <Text grow>{name}</Text>
    </Animated.View>
  );
}

export const DragOverlay = ({ rows, drag }: { rows: DraftSubject[]; drag: Drag }) => (
  <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
    {drag.layout.rows.map((span) => (
      <MovingRow
        key={span.id}
        {...drag}
        name={rows.find(({ id }) => id === span.id)?.name}
        span={span}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none' },
  row: {
    flexDirection: 'row',
    gap: space.lg,
    marginVertical: space.xs,
    padding: 11,
    borderRadius: radius.control,
    backgroundColor: colors.bar,
  },
  lifted: { zIndex: 1, backgroundColor: colors.field, boxShadow: shadow.raised },
});
