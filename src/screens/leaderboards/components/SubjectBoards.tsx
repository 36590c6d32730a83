import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isOverAMonthOld } from '#/application/rules/dates';
import { subjectNameIn } from '#/application/rules/subjectNames';
import { categoryOf, type BoardScope, type Place } from '#/application/selectors/boards';
import {
  selectSubjectBoards,
  selectSubjectHeadlines,
  type SubjectBoardRow,
  type SubjectRun,
} from '#/application/selectors/subjectBoards';
import { Avatar } from '#/components/Avatar';
import { HeroCard } from '#/components/common/Card';
import { FigureButton } from '#/components/common/PressableBase';
import { Column, Row } from '#/components/common/Stacks';
import { Caption, FitText, Text } from '#/components/common/Text';
import { CHANGE_WIDTH, ChangeMark, FutureDateFlag } from '#/components/ResultMarks';
import { useBreakpoints } from '#/hooks/useDisplay';
import { useLanguage, useT } from '#/hooks/useLanguage';
import { useStackNavigation } from '#/hooks/useStackNavigation';
import {
  formatChangeInWords,
  formatPercent,
  isolateDirection,
  joinWithCommas,
  joinWithDots,
} from '#/i18n/format';
import { formatDate } from '#/i18n/formatDates';
import { colors } from '#/theme/colors';
import { radius, space } from '#/theme/metrics';
import { BoardSection, PlaceAndAvatar } from './BoardRow';

const LINE = { width: 56, height: 28, dot: 3 };
/** A line spans at least this many points, so that a small change looks small. */
const MIN_LINE_RANGE = 30;
/** Fits "100%". */
const FIGURE_WIDTH = 44;
/** With less room than this for a child's name, their best moves below it. */
const NAME_WIDTH = 84;

/** Each child's biggest fall and biggest rise, in words that the child may read too. */
function Headlines({ headlines }: { headlines: ReturnType<typeof selectSubjectHeadlines> }) {
  const t = useT();
  const language = useLanguage();
  const { width } = useBreakpoints();
  const formatRuns = (runs: SubjectRun[]) => ({
    subjects: joinWithCommas(
      ...runs.map(
        ({ name, values }) =>
          `${isolateDirection(subjectNameIn(language, name))} ${values.join('\u00a0→\u00a0')}`,
      ),
    ),
  });

  if (headlines.length === 0) return <Caption>{t('boards.needsSecondMark')}</Caption>;
  return (
    <HeroCard style={styles.hero}>
      {headlines.map(({ child, falls, rises }) => (
        <Row key={child.id}>
          {width === 'large' && <Avatar avatarId={child.avatarId} size={36} />}
          <Column gap="none" grow>
            <FitText variant="label" color="onBrown">
              {child.name}
            </FitText>
            {falls.length > 0 && (
              <FitText variant="caption" color="onBrown">
                {t('boards.fall', formatRuns(falls))}
              </FitText>
            )}
            {rises.length > 0 && (
              <FitText variant="caption" color="gold">
                {t('boards.rise', formatRuns(rises))}
              </FitText>
            )}
            {falls.length + rises.length === 0 && (
              <Caption color="onBrown">{t('boards.steady')}</Caption>
            )}
          </Column>
        </Row>
      ))}
    </HeroCard>
  );
}

/** A few turned views, as loading the SVG library would double the time that the board takes to open. */
function Sparkline({ values, falling }: { values: number[]; falling: boolean }) {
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

/** The date of marks that are over a month old. */
function OldDate({ date, today }: { date: number | undefined; today: number }) {
  const t = useT();
  if (!date || !isOverAMonthOld(date, today)) return null;
  return <Caption>{t('boards.lastMarked', { date: formatDate(t, date) })}</Caption>;
}

interface RowProps {
  row: SubjectBoardRow & Partial<Place>;
  scope: BoardScope;
  /** The date that the card gives once, for all the rows that share it. */
  cardDate?: number;
  children: ReactNode;
}

/** Opens the child's line in the subject. Its name says all that the row shows. */
function SubjectRowButton({ row, scope, cardDate, children }: RowProps) {
  const t = useT();
  const navigation = useStackNavigation();
  const { child, latest } = row;
  const subject = subjectNameIn(useLanguage(), row.name);
  const label = joinWithCommas(
    row.rank !== undefined && t('boards.rank', { rank: row.rank }),
    child.name,
    subject,
    t('boards.bestOf', { value: row.value }),
    latest && t('boards.latestOf', { value: latest.value }),
    formatChangeInWords(t, row.change),
    latest && formatDate(t, latest.summary.date),
    row.misdated && t('figures.futureDate'),
  );
  const open = () =>
    navigation.navigate('History', {
      childId: child.id,
      subject,
      category: categoryOf(scope.filter),
    });
  return (
    <FigureButton label={label} onPress={open} style={styles.button}>
      <View style={styles.row}>{children}</View>
      {latest?.summary.date !== cardDate && (
        <OldDate date={latest?.summary.date} today={scope.today} />
      )}
      {row.misdated && <FutureDateFlag />}
    </FigureButton>
  );
}

type Boards = ReturnType<typeof selectSubjectBoards>;

function RankedBoard({ board, scope }: { board: Boards['shared'][number]; scope: BoardScope }) {
  const t = useT();
  const { wordZoom } = useBreakpoints();
  return (
    <BoardSection
      title={subjectNameIn(useLanguage(), board.name)}
      measure={<Caption>{t('boards.best')}</Caption>}
    >
      {board.rows.map((row) => (
        <SubjectRowButton key={row.child.id} row={row} scope={scope}>
          <PlaceAndAvatar child={row.child} place={row} />
          <View style={[styles.words, { minWidth: NAME_WIDTH * wordZoom }]}>
            <FitText variant="label">{row.child.name}</FitText>
            {row.latest && <Caption>{t('boards.latestOf', { value: row.latest.value })}</Caption>}
            <ChangeMark change={row.change} />
          </View>
          <Text variant="title" style={styles.best}>
            {formatPercent(t, row.value)}
          </Text>
        </SubjectRowButton>
      ))}
    </BoardSection>
  );
}

/** A child's subjects that have no rival, each with its line, latest, change and best. */
function OwnSubjects({
  card: { child, rows, sharesAny },
  scope,
}: {
  card: Boards['own'][number];
  scope: BoardScope;
}) {
  const t = useT();
  const language = useLanguage();
  const { width, zoom } = useBreakpoints();
  const stacked = width === 'small';
  const newest = Math.max(...rows.map(({ latest }) => latest?.summary.date ?? 0));
  const figure = [styles.figure, { minWidth: stacked ? 0 : FIGURE_WIDTH * zoom }];
  const measure = (
    <Caption>{joinWithDots(t('boards.latest'), t('history.change'), t('boards.best'))}</Caption>
  );
  return (
    <BoardSection
      title={t(sharesAny ? 'boards.otherSubjects' : 'boards.ownSubjects', { name: child.name })}
      measure={measure}
    >
      <OldDate date={newest} today={scope.today} />
      {rows.map((row) => (
        <SubjectRowButton key={row.name} row={row} scope={scope} cardDate={newest}>
          <View
            style={
              width === 'medium'
                ? styles.nameOverLine
                : [styles.nameAndLine, stacked && styles.wholeLine]
            }
          >
            <FitText variant="label">{subjectNameIn(language, row.name)}</FitText>
            <Sparkline values={row.recent} falling={(row.change ?? 0) < 0} />
          </View>
          <Text variant="label" style={figure}>
            {row.latest && formatPercent(t, row.latest.value)}
          </Text>
          <ChangeMark change={row.change} width={stacked ? undefined : CHANGE_WIDTH * zoom} />
          <Caption style={figure}>{formatPercent(t, row.value)}</Caption>
        </SubjectRowButton>
      ))}
    </BoardSection>
  );
}

export function subjectBlocks(scope: BoardScope): ReactElement[] {
  const { shared, own } = selectSubjectBoards(scope);
  const headlines = selectSubjectHeadlines(scope);
  const hasChanges = [...shared, ...own].some(({ rows }) =>
    rows.some(({ change }) => change !== undefined),
  );
  return [
    ...(headlines.length > 0 || !hasChanges
      ? [<Headlines key="headlines" headlines={headlines} />]
      : []),
    ...shared.map((board) => (
      <RankedBoard key={`subject:${board.name}`} board={board} scope={scope} />
    )),
    ...own.map((card) => <OwnSubjects key={`child:${card.child.id}`} card={card} scope={scope} />),
  ];
}

const styles = StyleSheet.create({
  hero: { padding: 14, gap: 12 },
  button: { paddingVertical: space.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.xs },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
    paddingLeft: space.xs,
  },
  nameAndLine: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  nameOverLine: { flex: 1 },
  wholeLine: { flexBasis: '100%' },
  stroke: { position: 'absolute', borderRadius: radius.pill },
  best: { marginLeft: 'auto' },
  figure: { textAlign: 'right' },
});
