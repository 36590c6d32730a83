import { StyleSheet, View } from 'react-native';
import type { Subject } from '#/application/records';
import { subjectChange } from '#/application/rules/series';
import {
  correctedFrom,
  isRunning,
  isStillCounting,
  type ChallengeSummary,
  type SubjectLine,
} from '#/application/rules/summary';
import { selectOtherHabits, type ChallengeWithChild } from '#/application/selectors/family';
import { Card } from '#/components/common/Card';
import { Icon } from '#/components/common/Icon';
import { ListRow } from '#/components/common/ListRow';
import { FigureButton } from '#/components/common/PressableBase';
import { ProgressBar } from '#/components/common/ProgressBar';
import { Caption, FitText, Text } from '#/components/common/Text';
import { CHANGE_WIDTH, ChangeMark } from '#/components/ResultMarks';
import { useBreakpoints } from '#/hooks/useBreakpoints';
import { useT } from '#/hooks/useLanguage';
import { useStackNavigation } from '#/hooks/useStackNavigation';
import { formatChangeInWords, formatNumber, joinWithCommas } from '#/i18n/format';
import { formatActivity, formatLastCounted } from '#/i18n/formatDates';
import { space } from '#/theme/metrics';

interface Props {
  summary: ChallengeSummary;
  lastTime: ChallengeSummary | undefined;
  today: number;
}

interface BarProps {
  subject: Subject;
  mark: number | undefined;
  points: number;
  /** "was 53", "+1 today" or "No mark yet". */
  note: string | undefined;
  change: number | undefined;
  /** The width of the column of changes, if any subject has one. */
  changeWidth: number | undefined;
  /** With less room than this for the name, the figures move below it. */
  nameWidth: number;
}

/** A subject's mark, change and bar. A tap opens Enter Marks at its field. */
function SubjectBar({ subject, mark, points, note, change, changeWidth, nameWidth }: BarProps) {
  const t = useT();
  const navigation = useStackNavigation();
  const { id, challengeId, name, maxMark } = subject;
  const label = joinWithCommas(
    name,
    mark !== undefined && t('figures.markOutOf', { mark, max: maxMark }),
    note,
    formatChangeInWords(t, change),
  );
  return (
    <FigureButton
      label={label}
      onPress={() => navigation.navigate('EnterMarks', { id: challengeId, focusId: id })}
      style={styles.line}
    >
      <View style={styles.figures}>
        <View style={[styles.name, { flexBasis: nameWidth }]}>
          <FitText variant="label">{name}</FitText>
          {note !== undefined && <Caption>{note}</Caption>}
        </View>
        {mark !== undefined && mark !== points && (
          <Caption>{t('common.points', { count: points })}</Caption>
        )}
        {mark !== undefined && (
          <Text variant="label">
            {formatNumber(mark)}
            <Caption style={styles.inline}>{` / ${formatNumber(maxMark)}`}</Caption>
          </Text>
        )}
        {changeWidth !== undefined && <ChangeMark change={change} width={changeWidth} />}
      </View>
      <ProgressBar percent={points} height={6} />
    </FigureButton>
  );
}

export function SubjectBars({ summary, lastTime, today }: Props) {
  const t = useT();
  const { zoom, wordZoom } = useBreakpoints();
  const { challenge, lines } = summary;
  const counting = isStillCounting(summary);
  const changes = lines.map((line) => (counting ? undefined : subjectChange(line, lastTime)));
  const changeWidth = changes.some((change) => change !== undefined)
    ? CHANGE_WIDTH * zoom
    : undefined;

  function noteOn({ subject, entry }: SubjectLine) {
    if (counting) return formatActivity(t, summary, subject, today);
    if (!entry) return t(isRunning(challenge) ? 'school.none' : 'figures.noMark');
    const mark = correctedFrom(summary, subject);
    return mark === undefined ? undefined : t('detail.was', { mark });
  }

  return (
    <Card style={styles.card}>
      {lines.map((line, index) => (
        <SubjectBar
          key={line.subject.id}
          subject={line.subject}
          mark={line.entry?.mark}
          points={line.points}
          note={noteOn(line)}
          change={changes[index]}
          changeWidth={changeWidth}
          nameWidth={100 * wordZoom}
        />
      ))}
    </Card>
  );
}

/** One tap to count the child's other reading or chores. */
export function OtherHabits({
  selection,
  today,
}: {
  selection: ChallengeWithChild;
  today: number;
}) {
  const t = useT();
  const navigation = useStackNavigation();
  const habits = selectOtherHabits(selection);
  if (habits.length === 0) return null;
  return (
    <Card style={styles.card}>
      {habits.map((habit) => (
        <ListRow
          key={habit.challenge.id}
          leading={<Icon name="pencil" />}
          title={t('habit.countOther', { title: habit.challenge.title })}
          detail={formatLastCounted(t, habit, today)}
          onPress={() => navigation.navigate('EnterMarks', { id: habit.challenge.id })}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 6 },
  line: { gap: space.xs, paddingVertical: 7 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'flex-end',
    columnGap: space.sm,
  },
  name: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
    flexGrow: 1,
    flexShrink: 1,
  },
  inline: { lineHeight: undefined },
});
