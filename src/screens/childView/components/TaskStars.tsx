import { StyleSheet, View } from 'react-native';
import { changeOnDay, takesAmounts } from '#/application/rules/counts';
import { taskLook } from '#/application/rules/subjectNames';
import type { ChallengeSummary } from '#/application/rules/summary';
import { Emoji, Icon } from '#/components/common/Icon';
import { ProgressBar } from '#/components/common/ProgressBar';
import { Column, Row } from '#/components/common/Stacks';
import { FitText, Text } from '#/components/common/Text';
import { useBreakpoints } from '#/hooks/useBreakpoints';
import { useT } from '#/hooks/useLanguage';
import { formatNumber, formatSigned, joinWithCommas } from '#/i18n/format';
import { formatActivity } from '#/i18n/formatDates';
import { colors } from '#/theme/colors';
import { radius, space } from '#/theme/metrics';

const STAR_SIZE = 20;
const NAME_WIDTH = 108;

/** A star for each count. Today's are on a disc, so that colour is not their only sign. */
function Stars({ count, target, fromToday }: { count: number; target: number; fromToday: number }) {
  return Array.from({ length: target }, (_, index) => {
    const earned = index + 1 <= count;
    const isToday = earned && index + 1 > count - fromToday;
    return (
      <View key={index} style={[styles.star, isToday && styles.today]}>
        <Icon
          name={earned ? 'star' : 'star-outline'}
          size={STAR_SIZE}
          color={isToday ? 'gold' : earned ? 'star' : 'fieldBorder'}
        />
      </View>
    );
  });
}

/** A habit's tasks for a child who cannot read: a picture each, and stars or, for a large target, a bar. */
export function TaskStars({ habit, today }: { habit: ChallengeSummary; today: number }) {
  const t = useT();
  const stacked = useBreakpoints().width !== 'large';
  return habit.lines.map(({ subject, entry, points }) => {
    const { picture, words } = taskLook(subject.name);
    const [count, target] = [entry?.mark ?? 0, subject.maxMark];
    const fromToday = changeOnDay(habit, subject, today);
    const label = joinWithCommas(
      subject.name,
      t('figures.markOutOf', { mark: count, max: target }),
      fromToday > 0 && formatActivity(t, habit, subject, today),
    );
    return (
      <View
        key={subject.id}
        accessible
        role="img"
        aria-label={label}
        style={!stacked && styles.task}
      >
        <Row style={!stacked && styles.name}>
          <Emoji symbol={picture} size={26} />
          <FitText variant="caption" color="quiet">
            {words}
          </FitText>
        </Row>
        {takesAmounts(subject) ? (
          <Row grow={!stacked}>
            <Column grow>
              <ProgressBar percent={points} />
            </Column>
            <Text variant="label">{formatNumber(count)}</Text>
            {fromToday > 0 && (
              <Text variant="tag" color="reached">
                {formatSigned(fromToday)}
              </Text>
            )}
          </Row>
        ) : (
          <Row wrap gap="none" grow={!stacked}>
            <Stars count={count} target={target} fromToday={fromToday} />
          </Row>
        )}
      </View>
    );
  });
}

const styles = StyleSheet.create({
  task: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  name: { width: NAME_WIDTH },
  star: { padding: space.xs, borderRadius: radius.pill },
  today: { backgroundColor: colors.brown },
});
