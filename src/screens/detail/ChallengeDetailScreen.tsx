import { useTranslation } from 'react-i18next';
import { isRunning } from '#/application/rules/summary';
import type { ChallengeWithChild } from '#/application/selectors/family';
import { Button } from '#/components/common/Button';
import { IconButton } from '#/components/common/IconButton';
import { Column } from '#/components/common/Stacks';
import { GoBackIfDeleted } from '#/components/layout/GoBackIfDeleted';
import { Screen } from '#/components/layout/Screen';
import type { ScreenProps } from '#/hooks/useStackNavigation';
import { useChallenge } from '#/hooks/useStore';
import { DetailHero } from './components/DetailHero';
import { RewardSection } from './components/RewardSection';
import { SubjectBars } from './components/SubjectBars';
import { useChallengeActions } from './hooks/useChallengeActions';
import { useHeldBriefly } from './hooks/useHeldBriefly';

function Detail({ selection, from }: { selection: ChallengeWithChild; from?: number }) {
  const { t } = useTranslation();
  const fillFrom = useHeldBriefly(from);
  const actions = useChallengeActions(selection);
  const { summary } = selection;
  const running = isRunning(summary.challenge);
  const rewards = (
    <RewardSection
      rewards={summary.rewards}
      veiled={fillFrom !== undefined}
      onEdit={running ? actions.editRewards : undefined}
    />
  );

  const enterMarks = (
    <Button
      kind={summary.reached ? 'outline' : 'primary'}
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
  const mainAction = summary.reached ? showToChild : enterMarks;

  return (
    <Screen
      title={summary.challenge.title}
      action={
        running && (
          <IconButton icon="create-outline" label={t('editor.editTitle')} onPress={actions.edit} />
        )
      }
      footer={running ? mainAction : repeat}
    >
      <DetailHero selection={selection} barPercent={fillFrom} onChangeGoal={actions.changeGoal} />
      {summary.reached && rewards}
      {summary.reached && running && enterMarks}
      <SubjectBars summary={summary} />
      {!summary.reached && rewards}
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
  const selection = useChallenge(id);
  if (!selection) return <GoBackIfDeleted />;
  // The key starts the screen afresh, at its top, whenever the status changes.
  const { status } = selection.summary.challenge;
  if (status !== 'goal_reached') return <Detail key={status} selection={selection} />;
  return <Detail key={moment?.savedAt} selection={selection} from={moment?.from} />;
}
