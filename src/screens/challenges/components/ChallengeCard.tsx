import type { TFunction } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { isFutureDated, type ChallengeSummary } from '#/application/rules/summary';
import { Badge } from '#/components/common/Badge';
import { CardButton } from '#/components/common/Card';
import { ProgressBar } from '#/components/common/ProgressBar';
import { Caption, FitText } from '#/components/common/Text';
import { FutureDateFlag } from '#/components/FutureDateFlag';
import { useStackNavigation } from '#/hooks/useStackNavigation';
import {
  formatAverage,
  formatMarked,
  formatPoints,
  formatProgress,
  joinWithCommas,
  joinWithDots,
} from '#/i18n/format';
import { formatDate } from '#/i18n/formatDates';
import { colors } from '#/theme/colors';
import { radius, space } from '#/theme/metrics';

interface Props {
  t: TFunction;
  summary: ChallengeSummary;
  today: number;
}

export function ChallengeCard({ t, summary, today }: Props) {
  const navigation = useStackNavigation();
  const { id, title, category, status } = summary.challenge;
  const finished = status === 'finished';
  const statusText = t(`status.${status}`);
  const about = joinWithDots(
    t(`category.${category}`),
    finished ? formatDate(t, summary.date) : formatMarked(t, summary),
    finished && formatAverage(t, summary),
  );
  const misdated = finished && isFutureDated(summary, today);
  const tone = summary.reached ? 'reached' : 'brown';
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
      <Badge text={statusText} reached={status === 'goal_reached'} />
      <Caption style={styles.line}>{about}</Caption>
      {misdated && <FutureDateFlag />}
      <View style={[styles.bar, finished && styles.track]}>
        {finished ? (
          <View
            style={[styles.fill, { width: `${summary.progress}%`, backgroundColor: colors[tone] }]}
          />
        ) : (
          <ProgressBar percent={summary.progress} tone={tone} />
        )}
      </View>
      <Caption>{points}</Caption>
      <Caption>{progress}</Caption>
    </CardButton>
  );
}

// Past mounts many of these, so the card is one wrapping row, and a bar that cannot move is flat.
const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    rowGap: 0,
  },
  line: { width: '100%' },
  bar: { width: '100%', marginVertical: space.sm },
  track: { borderRadius: radius.pill, backgroundColor: colors.wash },
  fill: { height: 10, borderRadius: radius.pill },
});
