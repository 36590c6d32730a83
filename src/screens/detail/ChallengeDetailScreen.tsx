import { useEffect, useState } from 'react';
import { nextSteps, type Step } from '#/application/rules/nextSteps';
import { lastTimeOf } from '#/application/rules/series';
import type { ChallengeWithChild } from '#/application/selectors/family';
import { Button, ButtonRow } from '#/components/common/Button';
import { IconButton } from '#/components/common/IconButton';
import { GoBackIfDeleted, Screen } from '#/components/layout/Screen';
import { useDispatch } from '#/hooks/useDispatch';
import { useT } from '#/hooks/useLanguage';
import { useOverlays } from '#/hooks/useOverlays';
import { useDeleteChallenge, useNewChallenge } from '#/hooks/useRecordActions';
import { useStackNavigation, type ScreenProps } from '#/hooks/useStackNavigation';
import { useChallenge } from '#/hooks/useStore';
import { useToday } from '#/hooks/useToday';
import { DetailHero } from './components/DetailHero';
import { ResultDateSheet } from './components/ResultDateSheet';
import { RewardRows } from './components/RewardRows';
import { OtherHabits, SubjectBars } from './components/SubjectBars';

const STEP_LABELS = {
  enterMarks: 'marks.enter',
  correctMarks: 'detail.correctMarks',
  showToChild: 'detail.showToChild',
  finish: 'detail.finish',
  changeGoal: 'detail.changeGoal',
  changeDate: 'detail.changeDate',
  edit: 'editor.editTitle',
  repeat: 'detail.repeat',
  reopen: 'detail.reopen',
  remove: 'common.delete',
} as const;

/** Long enough for the screen to slide in before anything on it moves. */
const SLIDE_IN_MS = 400;

/** The value that the screen was mounted with, and then undefined. */
function useDelayedClear(value: number | undefined) {
  const [held, setHeld] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setHeld(undefined), SLIDE_IN_MS);
    return () => clearTimeout(timer);
  }, []);
  return held;
}

function Detail({
  selection,
  reachedFrom,
}: {
  selection: ChallengeWithChild;
  reachedFrom?: number;
}) {
  const t = useT();
  const navigation = useStackNavigation();
  const { prompt } = useOverlays();
  const dispatch = useDispatch();
  const deleteChallenge = useDeleteChallenge();
  const newChallenge = useNewChallenge();
  const today = useToday();
  const fillFrom = useDelayedClear(reachedFrom);
  const [sheetOpen, setSheetOpen] = useState(false);
  const { profile, summary } = selection;
  const { id, childId, title } = summary.challenge;
  const lastTime = lastTimeOf(profile, summary);
  const { main, more } = nextSteps(summary, today);

  const actions: Record<Step, () => void> = {
    enterMarks: () => navigation.navigate('EnterMarks', { id }),
    correctMarks: () => navigation.navigate('EnterMarks', { id }),
    showToChild: () => dispatch({ type: 'childView/open', id: childId }),
    finish: () => setSheetOpen(true),
    changeDate: () => setSheetOpen(true),
    changeGoal: () => navigation.navigate('ChallengeEditor', { id, focus: 'goalPoint' }),
    edit: () => navigation.navigate('ChallengeEditor', { id }),
    repeat: () => newChallenge({ repeatId: id }),
    reopen: () =>
      dispatch({ type: 'challenge/reopen', id }, { toast: t('detail.reopened', { title }) }),
    remove: () => deleteChallenge(selection),
  };
  const choiceFor = (step: Step) => ({ label: t(STEP_LABELS[step]), onPress: actions[step] });
  const showMore = () => prompt({ title: t('detail.more'), choices: more.map(choiceFor) });

  return (
    <Screen
      title={title}
      action={<IconButton icon="ellipsis-horizontal" label={t('detail.more')} onPress={showMore} />}
      footer={
        <ButtonRow>
          {main
            .map((step, index) => (
              <Button
                key={step}
                kind={index === 0 ? 'primary' : 'outline'}
                grow
                {...choiceFor(step)}
              />
            ))
            .reverse()}
        </ButtonRow>
      }
    >
      <DetailHero selection={selection} lastTime={lastTime} today={today} barPercent={fillFrom} />
      <RewardRows summary={summary} greyed={fillFrom !== undefined} />
      <SubjectBars summary={summary} lastTime={lastTime} today={today} />
      <OtherHabits selection={selection} today={today} />
      {sheetOpen && <ResultDateSheet selection={selection} onClose={() => setSheetOpen(false)} />}
    </Screen>
  );
}

export function ChallengeDetailScreen({ route }: ScreenProps<'ChallengeDetail'>) {
  const { id, justReached } = route.params;
  const selection = useChallenge(id);
  if (!selection) return <GoBackIfDeleted />;
  // The key starts the screen afresh, at its top, for another challenge or a goal just reached.
  return (
    <Detail
      key={`${id} ${justReached?.savedAt}`}
      selection={selection}
      reachedFrom={justReached?.from}
    />
  );
}
