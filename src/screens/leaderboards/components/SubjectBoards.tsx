import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isOverAMonthOld } from '#/application/rules/dates';
import { subjectNameIn } from '#/application/rules/subjectNames';
import { categoryOf, type BoardScope, type Place } from '#/application/selectors/boards';
import {
  selectSubjectBoards,
  selectSubjectHeadlines,
  type SubjectBoardRow,
} from '#/application/selectors/subjectBoards';
import { FigureButton } from '#/components/common/PressableBase';
import { Row } from '#/components/common/Stacks';
import { Caption, FitText, Text } from '#/components/common/Text';
import { CHANGE_WIDTH, ChangeMark, FutureDateFlag } from '#/components/ResultMarks';
import { useBreakpoints } from '#/hooks/useBreakpoints';
import { useLanguage, useT } from '#/hooks/useLanguage';
import { useStackNavigation } from '#/hooks/useStackNavigation';
import { formatChangeInWords, formatPercent, joinWithCommas, joinWithDots } from '#/i18n/format';
import { formatDate } from '#/i18n/formatDates';
import { space } from '#/theme/metrics';
import { BoardSection, PlaceAndAvatar } from './BoardRow';
import { Sparkline } from './Sparkline';
import { SubjectHeadlines } from './SubjectHeadlines';

/** Fits "100%". */
const FIGURE_WIDTH = 44;
/** With less room than this for a child's name, their best moves below it. */
const NAME_WIDTH = 84;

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
            <Row wrap gap="xs" style={styles.latest}>
              {row.latest && <Caption>{t('boards.latestOf', { value: row.latest.value })}</Caption>}
              <ChangeMark change={row.change} />
            </Row>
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
      ? [<SubjectHeadlines key="headlines" headlines={headlines} />]
      : []),
    ...shared.map((board) => (
      <RankedBoard key={`subject:${board.name}`} board={board} scope={scope} />
    )),
    ...own.map((card) => <OwnSubjects key={`child:${card.child.id}`} card={card} scope={scope} />),
  ];
}

const styles = StyleSheet.create({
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
  latest: { flexShrink: 1 },
  best: { marginLeft: 'auto' },
  figure: { textAlign: 'right' },
});
