import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChallengeSummary } from '#/application/rules/summary';
import { Badge } from '#/components/common/Badge';
import { Caption } from '#/components/common/Caption';
import { CardButton } from '#/components/common/Card';
import { ProgressBar } from '#/components/common/ProgressBar';
import { Column, Row } from '#/components/common/Stacks';
import { Text } from '#/components/common/Text';
import { useStackNavigation } from '#/hooks/useStackNavigation';
import {
  joinWithDots,
  formatDate,
  formatMarked,
  formatPercent,
  formatPoints,
  joinWithCommas,
} from '#/i18n/format';

export const ChallengeCard = memo(function ChallengeCard({
  summary,
}: {
  summary: ChallengeSummary;
}) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { id, title, category, status } = summary.challenge;
  const about = joinWithDots(
    t(`category.${category}`),
    status === 'finished' ? formatDate(t, summary.date) : formatMarked(t, summary),
  );
  const points = formatPoints(t, summary);
  const percent = formatPercent(t, summary.progress);

  return (
    <CardButton
      label={joinWithCommas(title, t(`status.${status}`), about, points, percent)}
      onPress={() =>
        navigation.navigate(status === 'draft' ? 'ChallengeEditor' : 'ChallengeDetail', { id })
      }
    >
      <Column gap="none">
        <Row spread>
          <Text variant="label">{title}</Text>
          <Badge text={t(`status.${status}`)} reached={status === 'goal_reached'} />
        </Row>
        <Caption>{about}</Caption>
      </Column>
      <ProgressBar percent={summary.progress} tone={summary.reached ? 'reached' : 'brown'} />
      <Row spread>
        <Caption>{points}</Caption>
        <Caption>{percent}</Caption>
      </Row>
    </CardButton>
  );
});
