import { useState } from 'react';
import {
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
  type GestureResponderEvent,
} from 'react-native';
import { Path, Svg } from 'react-native-svg';
import type { ChallengeSummary } from '#/application/rules/summary';
import type { ResultValue, Trend } from '#/application/rules/trend';
import { Card, SectionHeading } from '#/components/common/Card';
import { ListRow } from '#/components/common/ListRow';
import { Row } from '#/components/common/Stacks';
import { Caption, Text } from '#/components/common/Text';
import { useBreakpoints } from '#/hooks/useBreakpoints';
import { useT } from '#/hooks/useLanguage';
import { useStackNavigation } from '#/hooks/useStackNavigation';
import { formatChange, formatPercent, joinWithDots } from '#/i18n/format';
import { formatDate } from '#/i18n/formatDates';
import { colors } from '#/theme/colors';
import { radius, space } from '#/theme/metrics';
import { layOutChart } from '../chartLayout';

const PLOT_HEIGHT = 88;
const LABEL = { width: 26, height: 19 };
const DOT_RADIUS = 4.5;

/** A path of points, which round line ends draw as dots. */
const dotsAt = (points: { x: number; y: number }[]) =>
  points.map(({ x, y }) => `M${x} ${y}h0.01`).join('');

interface Props {
  /** What the percentages are: "Average" or a subject. */
  name: string;
  trend: Trend;
  picked: ResultValue | undefined;
  onPick: (summary: ChallengeSummary) => void;
}

/** Results over time, oldest at the left. A tap picks the nearest one. */
function LineChart({ name, trend: { results, best }, picked, onPick }: Props) {
  const t = useT();
  const { zoom, cardWidth } = useBreakpoints();
  const cardLeft = (useWindowDimensions().width - cardWidth) / 2;
  const [labelWidth, labelHeight] = [LABEL.width * zoom, LABEL.height * zoom];
  const [left, top] = [labelWidth + space.sm, labelHeight + DOT_RADIUS];
  const bottom = top + PLOT_HEIGHT * zoom;
  const { scale, points } = layOutChart(results, {
    left,
    right: cardWidth,
    top,
    bottom,
    labelWidth,
  });
  const dots = points.filter(({ hasDot }) => hasDot);
  const marked = points.find(({ result }) => result === picked);

  function pickNearest(event: GestureResponderEvent) {
    // A press by keyboard or screen reader has no place, and steps back through the results.
    const pageX = event.nativeEvent?.pageX;
    const distance = ({ x }: { x: number }) => Math.abs(cardLeft + x - pageX);
    const point = pageX
      ? points.reduce((a, b) => (distance(b) < distance(a) ? b : a))
      : points.at(marked ? points.indexOf(marked) - 1 : -1);
    if (point) onPick(point.result.summary);
  }

  return (
    <View>
      <View aria-hidden>
        <Svg
          width={cardWidth}
          height={bottom + labelHeight / 2}
          fill="none"
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path
            d={scale.map(({ y }) => `M${left} ${y}H${cardWidth}`).join('')}
            stroke={colors.page}
          />
          {marked && <Path d={`M${marked.x} ${top}V${bottom}`} stroke={colors.fieldBorder} />}
          <Path
            d={`M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`}
            stroke={colors.brown}
            strokeWidth={dots.length === points.length ? 2.5 : 1.5}
          />
          <Path d={dotsAt(dots)} stroke={colors.brown} strokeWidth={2 * DOT_RADIUS} />
          {marked && (
            <Path d={dotsAt([marked])} stroke={colors.star} strokeWidth={3 * DOT_RADIUS} />
          )}
        </Svg>
        {scale.map(({ value, y }) => (
          <Caption
            key={value}
            style={[styles.scale, { top: y - labelHeight / 2, width: labelWidth }]}
          >
            {value}
          </Caption>
        ))}
        {dots.map(({ result, x, y }) => (
          <View
            key={x}
            style={[styles.marker, { left: x - labelWidth, width: 2 * labelWidth, top: y - top }]}
          >
            <Text variant="tag" style={styles.value}>
              {result.value}
            </Text>
          </View>
        ))}
      </View>
      <Pressable
        role="button"
        aria-label={t('history.chart', {
          name,
          first: results[0]?.value ?? 0,
          last: results.at(-1)?.value ?? 0,
          best,
        })}
        onPress={pickNearest}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const Figure = ({ label, value }: { label: string; value: string }) => (
  <Row accessible gap="xs" style={styles.figure}>
    <Caption>{label}</Caption>
    <Text variant="label">{value}</Text>
  </Row>
);

/** The chart under its three key figures, and the result that was tapped on it. */
export function TrendCard(props: Props) {
  const t = useT();
  const navigation = useStackNavigation();
  const {
    name,
    picked,
    trend: { results, best, latest, change },
  } = props;
  // The report card's arrows pick a result too, and a row that came with that would move them.
  const [tapped, setTapped] = useState(false);
  const ends = [...new Set([results[0], latest])].flatMap((result) => result?.summary ?? []);
  return (
    <Card style={styles.card}>
      <SectionHeading title={t('history.overTime', { name })} />
      <Row spread>
        <Figure label={t('boards.best')} value={formatPercent(t, best)} />
        {latest && <Figure label={t('boards.latest')} value={formatPercent(t, latest.value)} />}
        {change !== undefined && (
          <Figure label={t('history.change')} value={formatChange(t, change)} />
        )}
      </Row>
      <LineChart
        {...props}
        onPick={(summary) => {
          setTapped(true);
          props.onPick(summary);
        }}
      />
      <Row style={ends.length === 1 ? styles.centred : styles.ends}>
        {ends.map(({ challenge, date }, index) => (
          <Caption key={challenge.id} style={index > 0 && styles.lastDate}>
            {formatDate(t, date)}
          </Caption>
        ))}
      </Row>
      {tapped && picked && (
        <ListRow
          title={picked.summary.challenge.title}
          detail={joinWithDots(formatDate(t, picked.summary.date), formatPercent(t, picked.value))}
          onPress={() =>
            navigation.navigate('ChallengeDetail', { id: picked.summary.challenge.id })
          }
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingVertical: 12 },
  figure: { maxWidth: '100%', alignItems: 'baseline' },
  centred: { justifyContent: 'center' },
  ends: { alignItems: 'flex-start', justifyContent: 'space-between' },
  lastDate: { textAlign: 'right' },
  scale: { position: 'absolute', textAlign: 'right' },
  marker: { position: 'absolute', alignItems: 'center' },
  value: { backgroundColor: colors.card, borderRadius: radius.pill },
});
