import { dayNumber } from '#/application/rules/counts';
import {
  averageInTenths,
  isFutureDated,
  isStillCounting,
  type ChallengeSummary,
} from '#/application/rules/summary';
import type { ChallengeWithChild } from '#/application/selectors/family';
import { Avatar } from '#/components/Avatar';
import { Caption, FitText, Text } from '#/components/common/Text';
import { ProgressHero } from '#/components/ProgressHero';
import { useT } from '#/hooks/useLanguage';
import { formatAverage, joinWithDots } from '#/i18n/format';
import { formatDate } from '#/i18n/formatDates';
import { formatNeed } from '#/i18n/formatNeed';

interface Props {
  selection: ChallengeWithChild;
  lastTime: ChallengeSummary | undefined;
  today: number;
  barPercent?: number;
}

export function DetailHero({
  selection: { profile, summary },
  lastTime,
  today,
  barPercent,
}: Props) {
  const t = useT();
  const { name, avatarId } = profile.child;
  const { category, status } = summary.challenge;
  const finished = status === 'finished';
  const counting = isStillCounting(summary);
  const caption = joinWithDots(
    name,
    t(`category.${category}`),
    counting
      ? t('habit.day', { day: dayNumber(summary, today) })
      : (finished || summary.marked > 0) && formatDate(t, summary.date, today),
    finished && t('status.finished'),
  );

  return (
    <ProgressHero
      summary={summary}
      barPercent={barPercent}
      caption={caption}
      leading={<Avatar avatarId={avatarId} size={40} />}
    >
      {summary.marked > 0 && (
        <FitText variant="tag" color="onBrown">
          {joinWithDots(
            formatAverage(t, summary, averageInTenths(summary)),
            lastTime &&
              !counting &&
              t('detail.lastTime', {
                title: lastTime.challenge.title,
                value: averageInTenths(lastTime),
              }),
          )}
        </FitText>
      )}
      {!summary.reached && (summary.marked > 0 || !finished) && (
        <Caption color="onBrown">{formatNeed(t, summary)}</Caption>
      )}
      {isFutureDated(summary, today) && (
        <Text variant="tag" color="gold">
          {t('figures.futureDate')}
        </Text>
      )}
    </ProgressHero>
  );
}
