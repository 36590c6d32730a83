import { isFutureDated } from '#/application/rules/summary';
import type { ChallengeWithChild } from '#/application/selectors/family';
import { Avatar } from '#/components/Avatar';
import { Icon } from '#/components/common/Icon';
import { IconButton } from '#/components/common/IconButton';
import { Column, Row } from '#/components/common/Stacks';
import { Caption, FitText, Text } from '#/components/common/Text';
import { ProgressHero } from '#/components/ProgressHero';
import { useBreakpoints } from '#/hooks/useBreakpoints';
import { useT } from '#/hooks/useLanguage';
import { useToday } from '#/hooks/useToday';
import { formatAverage, joinWithDots } from '#/i18n/format';
import { formatDate } from '#/i18n/formatDates';
import { formatGoalHint, formatNeed } from '#/i18n/formatNeed';

interface Props {
  selection: ChallengeWithChild;
  barPercent?: number;
  onChangeDate: () => void;
}

export function DetailHero({ selection: { profile, summary }, barPercent, onChangeDate }: Props) {
  const t = useT();
  const { short } = useBreakpoints();
  const today = useToday();
  const { name, avatarId } = profile.child;
  const { category, status, goalPoint } = summary.challenge;
  const average = formatAverage(t, summary);

  const owner = (
    <Row>
      <Avatar avatarId={avatarId} size={36} />
      <FitText variant="caption" color="onBrown" grow>
        {joinWithDots(name, t(`category.${category}`))}
      </FitText>
    </Row>
  );

  return (
    <ProgressHero summary={summary} barPercent={barPercent} compact={short} top={owner}>
      {average && (
        <Text variant="tag" color="onBrown">
          {average}
        </Text>
      )}
      {summary.reached && (
        <Row aria-live="polite">
          <Icon name="trophy" color="gold" />
          <FitText variant={short ? 'tag' : 'label'} color="gold" grow>
            {joinWithDots(
              t('detail.goalReached', { goal: goalPoint }),
              t('detail.cheer', { name }),
            )}
          </FitText>
        </Row>
      )}
      {status === 'active' && (
        <Caption color="onBrown">
          {average ? formatNeed(t, summary) : formatGoalHint(t, summary)}
        </Caption>
      )}
      {status === 'finished' && (
        <Row>
          <Column gap="none" grow>
            <Caption color="onBrown">
              {t('detail.finishedOn', { date: formatDate(t, summary.date) })}
            </Caption>
            {isFutureDated(summary, today) && (
              <Text variant="tag" color="gold">
                {t('figures.futureDate')}
              </Text>
            )}
          </Column>
          <IconButton
            kind="onBrown"
            icon="calendar-outline"
            label={t('detail.changeDate')}
            onPress={onChangeDate}
          />
        </Row>
      )}
    </ProgressHero>
  );
}
