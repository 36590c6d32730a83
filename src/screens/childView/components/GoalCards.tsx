import type { TFunction } from 'i18next';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Reward } from '#/application/records';
import { isOutOfReach } from '#/application/rules/need';
import { isRunning, isStillCounting, type ChallengeSummary } from '#/application/rules/summary';
import { selectPrizes, type ChallengeNews } from '#/application/selectors/childView';
import { AnimatedView, useAnimatedTransform } from '#/components/common/animation';
import { Card } from '#/components/common/Card';
import { Emoji } from '#/components/common/Icon';
import { ProgressBar } from '#/components/common/ProgressBar';
import { Column, Row } from '#/components/common/Stacks';
import { Caption, FitText, Text } from '#/components/common/Text';
import { RewardPicture } from '#/components/RewardCard';
import { useAnnouncement } from '#/hooks/useAnnouncement';
import { useBreakpoints } from '#/hooks/useBreakpoints';
import { useT } from '#/hooks/useLanguage';
import { useReducedMotion } from '#/hooks/useReducedMotion';
import { formatPoints, joinWithCommas, joinWithDots } from '#/i18n/format';
import { space } from '#/theme/metrics';
import { TaskStars } from './TaskStars';

/** Stands at the end of a bar that has no prize. */
const TROPHY = '🏆';
const REVEAL = { afterMs: 300, ms: 700, fromScale: 0.2 };

interface Props {
  news: ChallengeNews;
  today: number;
}

/** "New bicycle and 2 more". */
function formatPrizes(t: TFunction, [first, ...others]: Reward[]) {
  return others.length > 0 && first
    ? t('childView.morePrizes', { prize: first.title, number: others.length })
    : first?.title;
}

function GoodNews({
  news: { rise, bestYet, newLevel },
  center,
}: {
  news: ChallengeNews;
  center?: boolean;
}) {
  const t = useT();
  const lines = [
    rise && { symbol: '🚀', text: t(`childView.rise.${rise.unit}`, { count: rise.amount }) },
    bestYet && { symbol: '🏅', text: t('childView.bestYet') },
    newLevel && { symbol: '⭐', text: t('childView.newLevel', { level: newLevel }) },
  ].flatMap((line) => line || []);
  if (lines.length === 0) return null;
  return (
    <Row wrap style={[styles.news, center && styles.centred]}>
      {lines.map(({ symbol, text }) => (
        <Row key={symbol} gap="xs" style={styles.fits}>
          <Emoji symbol={symbol} size={16} />
          <FitText variant="label" color="reached">
            {text}
          </FitText>
        </Row>
      ))}
    </Row>
  );
}

function GoalBar({ summary }: { summary: ChallengeSummary }) {
  const t = useT();
  return (
    <ProgressBar
      percent={summary.progress}
      tone={summary.reached ? 'reached' : 'brown'}
      height={16}
      accessibility={{ label: summary.challenge.title, value: formatPoints(t, summary) }}
    />
  );
}

/** Grows into view as the confetti falls. */
function RevealedPrize({ icons }: { icons: string[] }) {
  const { short } = useBreakpoints();
  const [revealed, setRevealed] = useState(useReducedMotion());
  const grow = useAnimatedTransform('scale', revealed ? 1 : REVEAL.fromScale, REVEAL.ms);
  useEffect(() => {
    const timer = setTimeout(() => setRevealed(true), REVEAL.afterMs);
    return () => clearTimeout(timer);
  }, []);
  const size = (short ? 72 : 96) / (icons.length > 1 ? 1.4 : 1);
  return (
    <AnimatedView style={[styles.prizes, grow]}>
      {icons.map((icon, index) => (
        <Emoji key={index} symbol={icon} size={size} />
      ))}
    </AnimatedView>
  );
}

/** A newly reached goal. It says so in words too, since with reduced motion nothing moves. */
export function WinCard({ news, otherWins, today }: Props & { otherWins: number }) {
  const t = useT();
  const { summary } = news;
  const prizes = selectPrizes(summary);
  const prize = formatPrizes(t, prizes);
  useAnnouncement(joinWithCommas(t('childView.didIt'), summary.challenge.title, prize));
  return (
    <Card role="alert" gold>
      <FitText variant="figure" center>
        {t('childView.didIt')}
      </FitText>
      <RevealedPrize icons={prize ? prizes.slice(0, 3).map(({ icon }) => icon) : [TROPHY]} />
      {prize && (
        <FitText variant="title" center>
          {prize}
        </FitText>
      )}
      <GoalBar summary={summary} />
      <Row spread>
        <FitText variant="label">{summary.challenge.title}</FitText>
        <Caption>{formatPoints(t, summary)}</Caption>
      </Row>
      <GoodNews news={news} center />
      {isStillCounting(summary) && <TaskStars habit={summary} today={today} />}
      {otherWins > 0 && (
        <Text variant="label" color="brown" center>
          {t('childView.otherWins', { count: otherWins })}
        </Text>
      )}
    </Card>
  );
}

/** A running challenge's bar, which ends in its prize, or a finished one's news. */
export function GoalCard({ news, today }: Props) {
  const t = useT();
  const { summary, missed } = news;
  const running = isRunning(summary.challenge);
  const inReach = running && !summary.reached && !isOutOfReach(summary);
  const prizes = selectPrizes(summary);
  const prize = formatPrizes(t, prizes);
  const standing = inReach
    ? t('childView.toGo', { count: summary.toGo })
    : joinWithDots(
        t('common.points', { count: summary.total }),
        summary.reached && t('status.goal_reached'),
      );

  return (
    <Card style={styles.card}>
      <Row spread>
        <FitText variant="label">{summary.challenge.title}</FitText>
        <Caption color={summary.reached ? 'reached' : 'quiet'}>{standing}</Caption>
      </Row>
      <GoodNews news={news} />
      {running && (
        <Row gap="md">
          <Column grow>
            <GoalBar summary={summary} />
          </Column>
          <View {...(prize && { accessible: true, role: 'img', 'aria-label': prize })}>
            <RewardPicture
              icon={prizes[0]?.icon ?? TROPHY}
              size={48}
              grey={!inReach && !summary.reached}
            />
          </View>
        </Row>
      )}
      {isStillCounting(summary) && <TaskStars habit={summary} today={today} />}
      {missed && <FitText variant="caption">{t('childView.kindWord')}</FitText>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingVertical: 12 },
  news: { rowGap: 0, columnGap: 12 },
  centred: { justifyContent: 'center' },
  fits: { maxWidth: '100%' },
  prizes: { flexDirection: 'row', justifyContent: 'center' },
});
