import { useTranslation } from 'react-i18next';
import { needOf } from '#/application/rules/need';
import type { ChallengeWithChild } from '#/application/selectors/family';
import { Avatar } from '#/components/Avatar';
import { Button } from '#/components/common/Button';
import { Caption } from '#/components/common/Caption';
import { Icon } from '#/components/common/Icon';
import { Row } from '#/components/common/Stacks';
import { Text } from '#/components/common/Text';
import { GoalHint } from '#/components/GoalHint';
import { ProgressHero } from '#/components/ProgressHero';
import { joinWithDots, formatDate } from '#/i18n/format';

interface Props {
  selection: ChallengeWithChild;
  barPercent?: number;
  onChangeGoal: () => void;
}

export function DetailHero({ selection: { profile, summary }, barPercent, onChangeGoal }: Props) {
  const { t } = useTranslation();
  const { child } = profile;
  const { category, status } = summary.challenge;
  const finished = status === 'finished';

  const owner = (
    <Row>
      <Avatar avatarId={child.avatarId} size={36} />
      <Caption color="onBrown" grow>
        {joinWithDots(child.name, t(`category.${category}`))}
      </Caption>
    </Row>
  );

  return (
    <ProgressHero summary={summary} barPercent={barPercent} top={owner}>
      {summary.reached && (
        <Row aria-live="polite">
          <Icon name="trophy" color="gold" />
          <Text variant="label" color="gold" grow>
            {joinWithDots(t('status.goal_reached'), t('detail.cheer', { name: child.name }))}
          </Text>
        </Row>
      )}
      {finished && (
        <Caption color="onBrown">
          {t('detail.finishedOn', { date: formatDate(t, summary.date) })}
        </Caption>
      )}
      {status === 'active' && <GoalHint summary={summary} />}
      {status === 'active' && needOf(summary).kind === 'outOfReach' && (
        <Button kind="onBrown" label={t('need.changeGoal')} onPress={onChangeGoal} />
      )}
    </ProgressHero>
  );
}
