import { StyleSheet, View } from 'react-native';
import { hasPremiumViews } from '#/application/rules/plan';
import { isSchool, type ChallengeSummary } from '#/application/rules/summary';
import type { Profile } from '#/application/selectors/family';
import { selectReportCard, type ReportCardRow } from '#/application/selectors/history';
import { Button } from '#/components/common/Button';
import { Card } from '#/components/common/Card';
import type { IconName } from '#/components/common/Icon';
import { IconButton } from '#/components/common/IconButton';
import { Row } from '#/components/common/Stacks';
import { Caption, FitText, longestWord, Text } from '#/components/common/Text';
import { CHANGE_WIDTH, ChangeMark, LockedValue } from '#/components/ResultMarks';
import { useBreakpoints } from '#/hooks/useBreakpoints';
import { useT } from '#/hooks/useLanguage';
import { usePlan } from '#/hooks/usePlan';
import { useStackNavigation } from '#/hooks/useStackNavigation';
import { formatChangeInWords, formatPercent, joinSentences, joinWithCommas } from '#/i18n/format';
import { formatDate } from '#/i18n/formatDates';
import { colors } from '#/theme/colors';
import { space } from '#/theme/metrics';

/** At the usual text size, in points. */
const WIDTH = { name: 84, cell: 56 };
const MAX_WORD_BESIDE_CELLS = 11;
const MAX_COLUMNS = 6;

interface Props {
  profile: Profile;
  /** The result in the last column. */
  last: ChallengeSummary;
  today: number;
  onPick: (summary: ChallengeSummary) => void;
}

interface Layout {
  /** Puts each name on a line of its own, above its marks. */
  stacked: boolean;
  cellWidth: number;
  changeWidth: number;
}

interface RowProps extends ReportCardRow {
  /** Each column's date, for a screen reader. */
  dates: string[];
  layout: Layout;
  /** On the free plan a row is given no values, and draws their shape. */
  locked: boolean;
  total?: boolean;
}

function TableRow({ name, cells, change, dates, layout, locked, total }: RowProps) {
  const t = useT();
  const spoken = cells.map(({ value, taken, grade }) => {
    if (locked) return t('rewardState.locked');
    if (value === undefined) return t(taken ? 'figures.noMark' : 'history.notTaken');
    return joinSentences(formatPercent(t, value), grade);
  });
  const changeInWords = formatChangeInWords(t, change);
  return (
    // A phone has no table to move through, so there a row is read whole, with its dates.
    <View
      role="row"
      accessible
      aria-label={joinWithCommas(
        name,
        ...spoken.map((text, index) => `${dates[index]}: ${text}`),
        changeInWords,
      )}
      style={[styles.row, total && styles.total]}
    >
      <FitText
        role="rowheader"
        variant="label"
        style={layout.stacked ? styles.wholeLine : styles.name}
      >
        {name}
      </FitText>
      {cells.map(({ value, taken, grade }, index) => (
        <View
          key={index}
          role="cell"
          aria-label={spoken[index]}
          style={[styles.cell, { width: layout.cellWidth }]}
        >
          {locked ? <LockedValue /> : <Text variant="label">{value ?? (taken ? '–' : '')}</Text>}
          {grade && (
            <Caption style={{ minWidth: layout.cellWidth / 4 }} center>
              {grade}
            </Caption>
          )}
        </View>
      ))}
      <View role="cell" aria-label={changeInWords}>
        <ChangeMark change={change} width={layout.changeWidth} />
      </View>
    </View>
  );
}

const withoutValues = ({ name, cells }: ReportCardRow): ReportCardRow => ({
  name,
  cells: cells.map(() => ({ value: undefined, taken: true })),
  change: undefined,
});

/** A table of subjects by results. It shows as many results as fit, and steps through the others. */
export function ReportCard({ profile, last, today, onPick }: Props) {
  const t = useT();
  const navigation = useStackNavigation();
  const locked = !hasPremiumViews(usePlan());
  const { zoom, wordZoom, cardWidth } = useBreakpoints();

  const changeWidth = CHANGE_WIDTH * zoom;
  const besideName = cardWidth - changeWidth - WIDTH.name * wordZoom;
  const stacked =
    besideName < 2 * WIDTH.cell * wordZoom ||
    longestWord(last.subjects.map(({ name }) => name)) * wordZoom > MAX_WORD_BESIDE_CELLS;
  const room = stacked ? cardWidth - changeWidth : besideName;
  const columns = Math.min(Math.max(Math.floor(room / (WIDTH.cell * wordZoom)), 1), MAX_COLUMNS);
  const layout = { stacked, changeWidth, cellWidth: Math.min(WIDTH.cell * wordZoom, room) };
  const { results, rows, averages, previous, next } = selectReportCard(
    profile,
    last,
    columns,
    today,
  );
  const title = t(isSchool(last) ? 'history.reportCard' : 'history.taskCard');
  const dates = results.map(({ date }) => formatDate(t, date));

  const step = (icon: IconName, label: string, to: ChallengeSummary | undefined) => (
    <IconButton
      repeatable
      kind="bare"
      icon={icon}
      label={label}
      disabled={!to}
      onPress={() => to && onPick(to)}
    />
  );

  return (
    <Card style={styles.card}>
      <Row gap="none">
        <Text variant="section" color="quiet" heading={2} grow>
          {title}
        </Text>
        {!locked && (previous ?? next) && (
          <>
            {step('chevron-back', t('history.earlier'), previous)}
            {step('chevron-forward', t('history.later'), next)}
          </>
        )}
      </Row>
      <View role="table" aria-label={title} collapsable={false}>
        <View role="row" style={styles.row}>
          <View role="cell" style={!stacked && styles.name} />
          {results.map(({ challenge, date }) => (
            <FitText
              key={challenge.id}
              role="columnheader"
              variant="caption"
              color="quiet"
              style={[styles.heading, { width: layout.cellWidth }]}
            >
              {formatDate(t, date, today)}
            </FitText>
          ))}
          <View role="cell" style={{ width: changeWidth }} />
        </View>
        {[...rows, { name: t('figures.average'), ...averages }].map((row, index) => (
          <TableRow
            key={index}
            {...(locked ? withoutValues(row) : row)}
            dates={dates}
            layout={layout}
            locked={locked}
            total={index === rows.length}
          />
        ))}
      </View>
      {locked && (
        <Button
          kind="outline"
          icon="lock-closed"
          label={t('boards.seePremium')}
          onPress={() => navigation.navigate('Premium', { reason: 'reportCard' })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingVertical: 12 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingVertical: 5,
  },
  total: { borderTopWidth: 1, borderColor: colors.page },
  name: { flex: 1 },
  wholeLine: { width: '100%' },
  heading: { flexShrink: 0, textAlign: 'right' },
  cell: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'flex-end', gap: 2 },
});
