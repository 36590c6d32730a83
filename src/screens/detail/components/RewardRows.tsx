import type { Reward } from '#/application/records';
import { rewardState } from '#/application/rules/settle';
import { isRunning, type ChallengeSummary } from '#/application/rules/summary';
import { Button } from '#/components/common/Button';
import { IconButton } from '#/components/common/IconButton';
import { Column, Row } from '#/components/common/Stacks';
import { Caption } from '#/components/common/Text';
import { GivenButton, RewardCard } from '#/components/RewardCard';
import { useBreakpoints } from '#/hooks/useBreakpoints';
import { useDispatch } from '#/hooks/useDispatch';
import { useT } from '#/hooks/useLanguage';
import { useStackNavigation } from '#/hooks/useStackNavigation';

interface Props {
  summary: ChallengeSummary;
  /** Holds unlocked rewards grey, for the moment before they turn to colour. */
  greyed: boolean;
}

export function RewardRows({ summary: { challenge, rewards }, greyed }: Props) {
  const t = useT();
  const navigation = useStackNavigation();
  const dispatch = useDispatch();
  const { width } = useBreakpoints();
  const edit = isRunning(challenge)
    ? () => navigation.navigate('EditRewards', { id: challenge.id })
    : undefined;

  function renderReward(reward: Reward) {
    const { id, icon, title } = reward;
    const state = rewardState(reward);
    const given = state === 'given';
    return (
      <RewardCard
        key={id}
        icon={icon}
        title={title}
        state={greyed ? 'locked' : state}
        detail={given ? undefined : t(`rewardState.${state}`)}
      >
        {state !== 'locked' && (
          <GivenButton
            label={t('giving.mark', { title })}
            text={t('rewardState.given')}
            given={given}
            onPress={() => dispatch({ type: 'rewards/setGiven', ids: [id], given: !given })}
          />
        )}
      </RewardCard>
    );
  }

  if (rewards.length > 0 && edit && width === 'large') {
    return (
      <Row gap="xs">
        <Column grow>{rewards.map(renderReward)}</Column>
        <IconButton icon="create-outline" label={t('rewards.edit')} onPress={edit} />
      </Row>
    );
  }
  return (
    (rewards.length > 0 || edit) && (
      <Column gap="xs">
        {rewards.map(renderReward)}
        {edit && (
          <Row spread>
            <Caption>{rewards.length === 0 && t('rewards.none')}</Caption>
            <Button kind="link" label={t('rewards.edit')} onPress={edit} />
          </Row>
        )}
      </Column>
    )
  );
}
