import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';
import type { Standing } from '../../../application/rules/standing';
import { Card } from '../../../components/common/Card';
import { Note } from '../../../components/common/Note';
import { Row } from '../../../components/common/Stacks';
import { Text } from '../../../components/common/Text';
import { useWords } from '../../../hooks/useWords';
import { sayDate, sayPercent } from '../../../i18n/phrases';
import { colors } from '../../../theme/colors';
import { space } from '../../../theme/metrics';

const WIDTH = 280;
const HEIGHT = 150;
const INSET = 8;
const GRID = [100, 50, 0];
/** Beyond this many results the dots would merge, and the line stands alone. */
const MOST_DOTS = 24;

const yOf = (score: number) => INSET + (1 - score / 100) * (HEIGHT - 2 * INSET);

export function ScoreChart({ newestFirst }: { newestFirst: Standing[] }) {
  const t = useWords();
  const results = [...newestFirst].reverse();
  const [first] = results;
  const [last] = newestFirst;
  if (!first || !last) return null;

  const dots = results.map(({ score }, index) => ({
    x: INSET + (first === last ? 0.5 : index / (results.length - 1)) * (WIDTH - 2 * INSET),
    y: yOf(score),
  }));
  const best = results.reduce((most, { score }) => Math.max(most, score), 0);
  const few = dots.length <= MOST_DOTS;

  return (
    <Card>
      <View
        accessible
        role="img"
        aria-label={t('history.chart', { first: first.score, last: last.score, best })}
        style={styles.chart}
      >
        <View style={styles.axis}>
          {GRID.map((value) => (
            <Text key={value} variant="tab" color="quiet">
              {sayPercent(t, value)}
            </Text>
          ))}
        </View>
        <View style={styles.plot}>
          <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
            {GRID.map((score) => (
              <Line
                key={score}
                x1={0}
                x2={WIDTH}
                y1={yOf(score)}
                y2={yOf(score)}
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
          <Note>{sayDate(t, first.date)}</Note>
          <Note>{sayDate(t, last.date)}</Note>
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
