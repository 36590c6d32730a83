import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import type { SubjectRow } from '#/application/forms/challengeForm';
import { Icon } from '#/components/common/Icon';
import { Text } from '#/components/common/Text';
import { colors } from '#/theme/colors';
import { motion, radius, shadow, space, MIN_TOUCH_SIZE } from '#/theme/metrics';
import { stepAside, type Span } from '../dragLayout';
import type { Drag } from '../rowDrag';

function MovingRow({
  row,
  span,
  layout: { dragged },
  offset,
}: Drag & { row?: SubjectRow; span: Span }) {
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
      <Text grow>{row?.name}</Text>
      <Text color="quiet">{row?.maxMark}</Text>
    </Animated.View>
  );
}

export const DragOverlay = ({ rows, drag }: { rows: SubjectRow[]; drag: Drag }) => (
  <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
    {drag.layout.rows.map((span, index) => (
      <MovingRow key={span.id} {...drag} row={rows[index]} span={span} />
    ))}
  </View>
);

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    marginVertical: space.xs,
    paddingLeft: 11,
    paddingRight: MIN_TOUCH_SIZE + 20,
    borderRadius: radius.control,
    backgroundColor: colors.bar,
  },
  lifted: { zIndex: 1, backgroundColor: colors.field, boxShadow: shadow.raised },
});
