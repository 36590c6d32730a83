import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Polygon, Polyline } from 'react-native-svg';
import type { Trend } from '#/application/rules/trend';
import { useBreakpoints } from '#/hooks/useBreakpoints';
import { useT } from '#/hooks/useLanguage';
import { formatPercent, joinWithCommas } from '#/i18n/format';
import { formatDate } from '#/i18n/formatDates';
import { colors } from '#/theme/colors';
import { MAX_CONTENT_WIDTH, radius, space } from '#/theme/metrics';
import { layOutChart } from './chartLayout';
import { Column, Row } from './common/Stacks';
import { Caption, Text } from './common/Text';

const PLOT_HEIGHT = 130;
const DOT_SIZE = 10;
const LABEL = { twoDigits: 20, threeDigits: 26, height: 20 };
/** The page's gutters and the padding of the card that holds the chart. */
const SIDE_SPACE = 2 * (space.lg + space.md);

/** Results over time, oldest at the left. `name` says what the percentages are. */
export function LineChart({ name, trend }: { name: string; trend: Trend }) {
  const t = useT();
  const { zoom } = useBreakpoints();
  const width = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - SIDE_SPACE;
  const { results, first, latest, best } = trend;

  const labelWidth = (best < 100 ? LABEL.twoDigits : LABEL.threeDigits) * zoom;
  const top = LABEL.height * zoom + DOT_SIZE;
  const bottom = top + PLOT_HEIGHT;
  const points = layOutChart(results, { width, top, bottom, labelWidth });
  const dots = points.filter(({ hasDot }) => hasDot);
  const line = points.map(({ x, y }) => `${x},${y}`).join(' ');

  return (
    <Column>
      <View>
        <View
          accessible
          role="img"
          aria-label={t('history.chart', { name, first: first.value, last: latest.value, best })}
        >
          <Svg width={width} height={bottom}>
            <Polygon
              points={`${points[0]?.x},${bottom} ${line} ${points.at(-1)?.x},${bottom}`}
              fill={colors.bar}
            />
            <Polyline
              points={line}
              fill="none"
              stroke={colors.brown}
              strokeWidth={dots.length === points.length ? 2.5 : 1.5}
              strokeLinejoin="round"
            />
          </Svg>
        </View>
        {dots.map(({ x, y, value, summary: { challenge, date } }) => (
          <View
            key={x}
            accessible
            role="img"
            aria-label={joinWithCommas(
              challenge.title,
              formatDate(t, date),
              formatPercent(t, value),
            )}
            style={[
              styles.marker,
              { left: x - labelWidth, width: 2 * labelWidth, bottom: bottom - y - DOT_SIZE / 2 },
            ]}
          >
            <Text variant="tag" style={styles.value}>
              {value}
            </Text>
            <View style={styles.dot} />
          </View>
        ))}
      </View>
      {results.length === 1 ? (
        <Caption center>{formatDate(t, latest.summary.date)}</Caption>
      ) : (
        <Row style={styles.dates}>
          <Caption>{formatDate(t, first.summary.date)}</Caption>
          <Caption style={styles.lastDate}>{formatDate(t, latest.summary.date)}</Caption>
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', alignItems: 'center', gap: 2 },
  value: { backgroundColor: colors.card, borderRadius: radius.pill },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.brown,
  },
  dates: { alignItems: 'flex-start', justifyContent: 'space-between' },
  lastDate: { textAlign: 'right' },
});
