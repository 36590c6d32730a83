import { selectLatestResult } from '#/application/selectors/childView';
import type { Profile } from '#/application/selectors/family';
import { Card } from '#/components/common/Card';
import { Emoji } from '#/components/common/Icon';
import { SectionHeading } from '#/components/common/SectionHeading';
import { Column, Row } from '#/components/common/Stacks';
import { Caption, FitText } from '#/components/common/Text';
import { useT } from '#/hooks/useLanguage';
import { useToday } from '#/hooks/useToday';
import { formatAverage, joinWithDots } from '#/i18n/format';

const GoodNews = ({ symbol, children }: { symbol: string; children: string }) => (
  <Row>
    <Emoji symbol={symbol} size={20} />
    <FitText variant="label" color="reached" grow>
      {children}
    </FitText>
  </Row>
);

/** The latest result and what is good about it, whether or not it met its goal. */
export function LatestResultCard({ profile }: { profile: Profile }) {
  const t = useT();
  const latest = selectLatestResult(profile, useToday());
  if (!latest) return null;
  const { summary, rise, newBest, newLevel } = latest;

  return (
    <Column>
      <SectionHeading title={t('childView.latest')} />
      <Card>
        <Row spread>
          <FitText variant="label">{summary.challenge.title}</FitText>
          <Caption>
            {joinWithDots(t('common.points', { count: summary.total }), formatAverage(t, summary))}
          </Caption>
        </Row>
        {summary.reached && <GoodNews symbol="🎯">{t('need.reached')}</GoodNews>}
        {rise && (
          <GoodNews symbol="🚀">
            {t(`childView.rise.${rise.unit}`, { count: rise.amount })}
          </GoodNews>
        )}
        {newBest && <GoodNews symbol="🏅">{t('childView.newBest')}</GoodNews>}
        {newLevel && (
          <GoodNews symbol="⭐">{t('childView.newLevel', { level: newLevel })}</GoodNews>
        )}
        {!summary.reached && <FitText>{t('childView.kindWord')}</FitText>}
      </Card>
    </Column>
  );
}
