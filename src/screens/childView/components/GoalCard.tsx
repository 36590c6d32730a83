import type { TFunction } from 'i18next';
import { isOutOfReach } from '#/application/rules/need';
import type { ChallengeSummary } from '#/application/rules/summary';
import { selectPrizes } from '#/application/selectors/childView';
import { Card } from '#/components/common/Card';
import { ProgressBar } from '#/components/common/ProgressBar';
import { Row } from '#/components/common/Stacks';
import { Caption, FitText } from '#/components/common/Text';
import { useT } from '#/hooks/useLanguage';
import { formatPoints } from '#/i18n/format';
import { formatPrizes } from '../formatPrizes';

function formatWhatIsLeft(t: TFunction, summary: ChallengeSummary): string {
  const prize = formatPrizes(t, selectPrizes(summary));
  const count = summary.toGo;
  if (summary.reached) return prize ? t('childView.won', { prize }) : t('need.reached');
  if (isOutOfReach(summary))
    return prize ? t('childView.prizeMissed', { prize }) : t('childView.goalMissed');
  return prize ? t('childView.toPrize', { prize, count }) : t('childView.toGoal', { count });
}

/** A running challenge's bar, with its prize and what is left in a child's words. */
export function GoalCard({ summary }: { summary: ChallengeSummary }) {
  const t = useT();
  const { title } = summary.challenge;
  const points = formatPoints(t, summary);
  const tone = summary.reached ? 'reached' : 'brown';
  return (
    <Card>
      <Row spread>
        <FitText variant="label">{title}</FitText>
        <Caption>{points}</Caption>
      </Row>
      <ProgressBar
        percent={summary.progress}
        tone={tone}
        height={16}
        accessibility={{ label: title, value: points }}
      />
      <FitText variant="label" color={tone}>
        {formatWhatIsLeft(t, summary)}
      </FitText>
    </Card>
  );
}
