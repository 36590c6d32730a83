import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';
import type { ChallengeSummary } from '#/application/rules/summary';
import { formatDate, formatPercent } from '#/i18n/format';
import { colors } from '#/theme/colors';
import { space } from '#/theme/metrics';
import { Caption } from './common/Caption';
import { Card } from './common/Card';
import { Row } from './common/Stacks';
import { Text } from './common/Text';

const WIDTH = 280;
const HEIGHT = 150;
const INSET = 8;
const GRID = [100, 50, 0];
/** Beyond this many results the dots would merge, and the line stands alone. */
const MAX_DOTS = 24;

const yOf = (average: number) => INSET + (1 - average / 100) * (HEIGHT - 2 * INSET);

export function LineChart({ newestFirst }: { newestFirst: ChallengeSummary[] }) {
  const { t } = useTranslation();
  const results = [...newestFirst].reverse();
  const [first] = results;
  const [last] = newestFirst;
  if (!first || !last) return null;

  const dots = results.map(({ average }, index) => ({
    x: INSET + (first === last ? 0.5 : index / (results.length - 1)) * (WIDTH - 2 * INSET),
    y: yOf(average),
  }));
  const best = results.reduce((most, { average }) => Math.max(most, average), 0);
  const few = dots.length <= MAX_DOTS;

  return (
    <Card>
      <View
        accessible
        role="img"
        aria-label={t('history.chart', { first: first.average, last: last.average, best })}
        style={styles.chart}
      >
        <View style={styles.axis}>
          {GRID.map((value) => (
            <Text key={value} variant="tab" color="quiet">
              {formatPercent(t, value)}
            </Text>
          ))}
        </View>
        <View style={styles.plot}>
          <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
            {GRID.map((average) => (
              <Line
                key={average}
                x1={0}
                x2={WIDTH}
                y1={yOf(average)}
                y2={yOf(average)}
                stroke={colors.page}
              />
            ))}
            <Polyline
              points={dots.map(({ x, y }) => `${x},${y}`).join(' ')}
              fill="none"
              stroke={colors.brown}
              strokeWidth={few ? 3 : 1.5}
              strokeLinejoin="round"
            />
            {few &&
              dots.map(({ x, y }) => <Circle key={x} cx={x} cy={y} r={5} fill={colors.brown} />)}
          </Svg>
        </View>
      </View>
      {first !== last && (
        <Row spread>
          <Caption>{formatDate(t, first.date)}</Caption>
          <Caption>{formatDate(t, last.date)}</Caption>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: space.xs },
  axis: { justifyContent: 'space-between', alignItems: 'flex-end' },
  plot: { flex: 1, aspectRatio: WIDTH / HEIGHT },
});
