import { StyleSheet, View } from 'react-native';
import { colors } from '#/theme/colors';
import { radius } from '#/theme/metrics';

const LINE = { width: 56, height: 28, dot: 3 };
/** A line spans at least this many points, so that a small change looks small. */
const MIN_LINE_RANGE = 30;

/** A few turned views, as loading the SVG library would double the time that the board takes to open. */
export function Sparkline({ values, falling }: { values: number[]; falling: boolean }) {
  const { width, height, dot } = LINE;
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const range = Math.max(high - low, MIN_LINE_RANGE);
  const points = values.map((value, index) => ({
    x:
      width -
      dot -
      ((width - 2 * dot) * (values.length - 1 - index)) / Math.max(values.length - 1, 1),
    y: height / 2 - ((height - 2 * dot) * (value - (low + high) / 2)) / range,
  }));
  const backgroundColor = falling ? colors.error : colors.reached;
  const shapes = points.map(({ x, y }, index) => {
    const next = points[index + 1];
    if (!next) return { left: x - dot, top: y - dot, width: 2 * dot, height: 2 * dot };
    const length = Math.hypot(next.x - x, next.y - y) + 1;
    return {
      left: (x + next.x - length) / 2,
      top: (y + next.y) / 2 - 1,
      width: length,
      height: 2,
      transform: [{ rotate: `${Math.atan2(next.y - y, next.x - x)}rad` }],
    };
  });
  return (
    <View style={{ width, height }}>
      {shapes.map((shape, index) => (
        <View key={index} style={[styles.stroke, shape, { backgroundColor }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ stroke: { position: 'absolute', borderRadius: radius.pill } });
