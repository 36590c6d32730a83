import { StyleSheet, View } from 'react-native';
import { isFutureDated, type ChallengeSummary } from '#/application/rules/summary';
import { CardButton } from '#/components/common/Card';
import { ProgressBar } from '#/components/common/ProgressBar';
import { Caption, FitText, Text } from '#/components/common/Text';
import { FutureDateFlag } from '#/components/ResultMarks';
import { useT } from '#/hooks/useLanguage';
import { useStackNavigation } from '#/hooks/useStackNavigation';
import {
  formatAverage,
  formatPoints,
  formatProgress,
  joinWithCommas,
  joinWithDots,
} from '#/i18n/format';
import { formatDate, formatStage } from '#/i18n/formatDates';
import { colors } from '#/theme/colors';
import { radius, space } from '#/theme/metrics';

interface Props {
  summary: ChallengeSummary;
  today: number;
}

export function ChallengeCard({ summary, today }: Props) {
  const t = useT();
  const navigation = useStackNavigation();
  const { id, title, category, status } = summary.challenge;
  const finished = status === 'finished';
  const won = status === 'goal_reached';
  const statusText = t(`status.${status}`);
  const about = joinWithDots(
    t(`category.${category}`),
    finished ? formatDate(t, summary.date) : formatStage(t, summary, today),
    finished && formatAverage(t, summary),
  );
  const misdated = isFutureDated(summary, today);
  const points = formatPoints(t, summary);
  const progress = formatProgress(t, summary);

  return (
    <CardButton
      label={joinWithCommas(
        title,
        statusText,
        about,
        misdated && t('figures.futureDate'),
        points,
        progress,
      )}
      onPress={() =>
        navigation.navigate(status === 'draft' ? 'ChallengeEditor' : 'ChallengeDetail', { id })
      }
      style={styles.card}
    >
      <FitText variant="label">{title}</FitText>
      <View style={[styles.badge, won && styles.won]}>
        <Text variant="tag" color={won ? 'onBrown' : 'quiet'}>
          {statusText}
        </Text>
      </View>
      <Caption style={styles.line}>{about}</Caption>
      {misdated && <FutureDateFlag />}
      <View style={styles.bar}>
        <ProgressBar percent={summary.progress} tone={summary.reached ? 'reached' : 'brown'} />
      </View>
      <Caption>{points}</Caption>
      <Caption>{progress}</Caption>
    </CardButton>
  );
}

// Past mounts many of these, so the card is one wrapping row.
const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    rowGap: 0,
  },
  badge: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.wash,
  },
  won: { backgroundColor: colors.reached },
  line: { width: '100%' },
  bar: { width: '100%', marginVertical: space.sm },
});
