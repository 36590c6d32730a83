import { isRunning } from '../../application/rules/standing';
import type { Owned } from '../../application/selectors/family';
import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { Column } from '../../components/common/Stacks';
import { Gone } from '../../components/layout/Gone';
import { Screen } from '../../components/layout/Screen';
import type { ScreenProps } from '../../hooks/useStack';
import { useChallenge } from '../../hooks/useStored';
import { useWords } from '../../hooks/useWords';
import { DetailHero } from './components/DetailHero';
import { RewardSection } from './components/RewardSection';
import { SubjectBars } from './components/SubjectBars';
import { useChallengeActions } from './hooks/useChallengeActions';
import { useHeldBriefly } from './hooks/useHeldBriefly';

function Detail({ owned, from }: { owned: Owned; from?: number }) {
  const t = useWords();
  const fillFrom = useHeldBriefly(from);
  const actions = useChallengeActions(owned);
  const { standing } = owned;
  const running = isRunning(standing.challenge);
  const rewards = (
    <RewardSection
      rewards={standing.rewards}
      veiled={fillFrom !== undefined}
      onEdit={running ? actions.editRewards : undefined}
    />
  );

  const enterMarks = (
    <Button
      kind={standing.reached ? 'outline' : 'primary'}
      label={t('marks.enter')}
      onPress={actions.enterMarks}
    />
  );
  const showToChild = (
    <Button icon="sparkles" label={t('detail.showToChild')} onPress={actions.showToChild} />
  );
  const repeat = (
    <Button
      kind={running ? 'outline' : 'primary'}
      label={t('detail.repeat')}
      onPress={actions.repeat}
    />
  );
  const mainAction = standing.reached ? showToChild : enterMarks;

  return (
    <Screen
      title={standing.challenge.title}
      action={
        running && (
          <IconButton icon="create-outline" label={t('editor.editTitle')} onPress={actions.edit} />
        )
      }
      footer={running ? mainAction : repeat}
    >
      <DetailHero owned={owned} barPercent={fillFrom} onChangeGoal={actions.changeGoal} />
      {standing.reached && rewards}
      {standing.reached && running && enterMarks}
      <SubjectBars standing={standing} />
      {!standing.reached && rewards}
      <Column>
        {running ? (
          <>
            <Button kind="outline" label={t('detail.finish')} onPress={actions.finish} />
            {repeat}
          </>
        ) : (
          <Button kind="outline" label={t('detail.reopen')} onPress={actions.reopen} />
        )}
        <Button kind="danger" label={t('common.delete')} onPress={actions.remove} />
      </Column>
    </Screen>
  );
}

export function ChallengeDetailScreen({ route }: ScreenProps<'ChallengeDetail'>) {
  const { id, moment } = route.params;
  const owned = useChallenge(id);
  if (!owned) return <Gone />;
  // The key starts the screen afresh, at its top, whenever the status changes.
  const { status } = owned.standing.challenge;
  if (status !== 'goal_reached') return <Detail key={status} owned={owned} />;
  return <Detail key={moment?.savedAt} owned={owned} from={moment?.from} />;
}
