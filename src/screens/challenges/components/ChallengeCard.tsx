import { useTranslation } from 'react-i18next';
import { isFutureDated, type ChallengeSummary } from '#/application/rules/summary';
import { Badge } from '#/components/common/Badge';
import { Caption } from '#/components/common/Caption';
import { CardButton } from '#/components/common/Card';
import { FitText } from '#/components/common/FitText';
import { ProgressBar } from '#/components/common/ProgressBar';
import { Column, Row } from '#/components/common/Stacks';
import { FutureDateFlag } from '#/components/FutureDateFlag';
import { useStackNavigation } from '#/hooks/useStackNavigation';
import {
  formatAverage,
  formatDate,
  formatMarked,
  formatPoints,
  formatProgress,
  joinWithCommas,
  joinWithDots,
} from '#/i18n/format';

export function ChallengeCard({ summary, today }: { summary: ChallengeSummary; today: number }) {
  const { t } = useTranslation();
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
    >
      <Column gap="none">
        <Row spread>
          <FitText variant="label">{title}</FitText>
          <Badge text={statusText} reached={status === 'goal_reached'} />
        </Row>
        <Caption>{about}</Caption>
        {misdated && <FutureDateFlag />}
      </Column>
      <ProgressBar percent={summary.progress} tone={summary.reached ? 'reached' : 'brown'} />
      <Row spread>
        <Caption>{points}</Caption>
        <Caption>{progress}</Caption>
      </Row>
    </CardButton>
  );
}
