import { useState } from 'react';
import { nextSteps, type Step } from '#/application/rules/nextSteps';
import { isRunning } from '#/application/rules/summary';
import type { ChallengeWithChild } from '#/application/selectors/family';
import { Button } from '#/components/common/Button';
import { IconButton } from '#/components/common/IconButton';
import { Column } from '#/components/common/Stacks';
import { GoBackIfDeleted, Screen } from '#/components/layout/Screen';
import { useT } from '#/hooks/useLanguage';
import type { ScreenProps } from '#/hooks/useStackNavigation';
import { useChallenge } from '#/hooks/useStore';
import { DateSheet, FinishSheet } from './components/DateSheets';
import { DetailHero } from './components/DetailHero';
import { OtherHabits } from './components/OtherHabits';
import { RewardSection } from './components/RewardSection';
import { SubjectBars } from './components/SubjectBars';
import { useChallengeActions } from './hooks/useChallengeActions';
import { useDelayedClear } from './hooks/useDelayedClear';

const STEP_LABELS = {
  enterMarks: 'marks.enter',
  showToChild: 'detail.showToChild',
  finish: 'detail.finish',
  changeGoal: 'need.changeGoal',
  repeat: 'detail.repeat',
  reopen: 'detail.reopen',
} as const;

function Detail({ selection, from }: { selection: ChallengeWithChild; from?: number }) {
  const t = useT();
  const fillFrom = useDelayedClear(from);
  const [sheet, setSheet] = useState<'finish' | 'date'>();
  const actions = {
    ...useChallengeActions(selection),
    finish: () => setSheet('finish'),
    changeDate: () => setSheet('date'),
  };
  const closeSheet = () => setSheet(undefined);
  const { summary } = selection;
  const running = isRunning(summary.challenge);
  const { main, other } = nextSteps(summary);

  const renderStep = (step: Step) => (
    <Button
      key={step}
      kind={step === main[0] ? 'primary' : 'outline'}
      label={t(STEP_LABELS[step])}
      onPress={actions[step]}
    />
  );
  const rewards = (
    <RewardSection
      rewards={summary.rewards}
      greyed={fillFrom !== undefined}
      onEdit={running ? actions.editRewards : undefined}
      onToggleGiven={actions.toggleGiven}
    />
  );

  return (
    <Screen
      title={summary.challenge.title}
      action={
        running && (
          <IconButton icon="create-outline" label={t('editor.editTitle')} onPress={actions.edit} />
        )
      }
      // The likeliest step is lowest, under the thumb.
      footer={main.map(renderStep).reverse()}
    >
      <DetailHero selection={selection} barPercent={fillFrom} onChangeDate={actions.changeDate} />
      <OtherHabits selection={selection} />
      {summary.reached && rewards}
      <SubjectBars summary={summary} />
      {!summary.reached && rewards}
      <Column>
        {other.map(renderStep)}
        <Button kind="danger" label={t('common.delete')} onPress={actions.remove} />
      </Column>
      {sheet === 'finish' && (
        <FinishSheet
          selection={selection}
          onFinish={actions.finishOn}
          onStartNext={actions.startNextOn}
          onClose={closeSheet}
        />
      )}
      {sheet === 'date' && (
        <DateSheet selection={selection} onSave={actions.setDate} onClose={closeSheet} />
      )}
    </Screen>
  );
}

export function ChallengeDetailScreen({ route }: ScreenProps<'ChallengeDetail'>) {
  const { id, moment } = route.params;
  const selection = useChallenge(id);
  if (!selection) return <GoBackIfDeleted />;
  const { status } = selection.summary.challenge;
  // The key starts the screen afresh, at its top, whenever the status changes.
  return (
    <Detail
      key={[id, status, moment?.savedAt].join()}
      selection={selection}
      from={status === 'goal_reached' ? moment?.from : undefined}
    />
  );
}
