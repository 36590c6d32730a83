import type { TFunction } from 'i18next';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { countDay } from '#/application/forms/marksForm';
import { dayNumber } from '#/application/rules/counts';
import { isStillCounting } from '#/application/rules/summary';
import { Avatar } from '#/components/Avatar';
import { Button } from '#/components/common/Button';
import { IconButton } from '#/components/common/IconButton';
import { Row } from '#/components/common/Stacks';
import { Caption, FitText, Text } from '#/components/common/Text';
import { ProgressHero } from '#/components/ProgressHero';
import { useAnnouncement } from '#/hooks/useAnnouncement';
import { useBreakpoints } from '#/hooks/useBreakpoints';
import { useDispatch } from '#/hooks/useDispatch';
import { useT } from '#/hooks/useLanguage';
import { useStackNavigation } from '#/hooks/useStackNavigation';
import { joinSentences, joinWithDots, wordingFor } from '#/i18n/format';
import { formatNeed, formatUnlocks } from '#/i18n/formatNeed';
import { useMarksForm, type MarksForm } from '../hooks/useMarksForm';

// What Save would store and do, shown as the parent types.

/** "Kavi · Chores week 21 · day 5". */
function useChallengeName() {
  const t = useT();
  const {
    child,
    before,
    draft: { target },
    title,
    today,
  } = useMarksForm();
  const day = isStillCounting(before) && dayNumber(before, countDay(target, today));
  return joinWithDots(
    child.name,
    target === 'next' ? title : before.challenge.title,
    day !== false && t('habit.day', { day }),
  );
}

function EditTitleButton({ kind }: { kind: 'bare' | 'onBrown' }) {
  const t = useT();
  const { draft, title, edit } = useMarksForm();
  if (draft.target !== 'next' || draft.title !== undefined) return null;
  const showField = () => edit((current) => ({ ...current, title }));
  return (
    <IconButton
      kind={kind}
      icon="create-outline"
      label={t('marks.editTitle')}
      onPress={showField}
    />
  );
}

/** Whose marks these are, for a screen too short to say so in the preview. */
export function ChallengeName() {
  return (
    <Row>
      <FitText variant="caption" color="quiet" grow>
        {useChallengeName()}
      </FitText>
      <EditTitleButton kind="bare" />
    </Row>
  );
}

/** The total and progress. Typing never changes its height. */
export function SavePreview() {
  const { preview, child } = useMarksForm();
  const name = useChallengeName();
  if (useBreakpoints().short) return <ProgressHero summary={preview.after} live />;
  return (
    <ProgressHero
      summary={preview.after}
      live
      caption={name}
      leading={<Avatar avatarId={child.avatarId} size={40} />}
      trailing={<EditTitleButton kind="onBrown" />}
    />
  );
}

function formatOutcome(t: TFunction, { summary, draft, preview, child: { name } }: MarksForm) {
  const { after, effects, asksIfNewPaper } = preview;
  if (!effects) return { hint: t('marks.fixFirst') };
  // Until the parent has answered, it is not known whether anything is taken back.
  if (asksIfNewPaper) return { hint: t('marks.question.hint') };

  const { reachesGoal, unlocks, relocks, removesMarks, level, levelChange, bestYet } = effects;
  return {
    hint: joinSentences(
      !reachesGoal && formatNeed(t, after),
      draft.target === 'next' &&
        t('marks.keeps', { title: summary.challenge.title, average: summary.average }),
    ),
    changes: joinSentences(
      reachesGoal && formatUnlocks(t, unlocks),
      relocks > 0 && t('marks.relocks', { count: relocks }),
      removesMarks > 0 &&
        t(`${wordingFor(after.challenge.category)}.removes`, { count: removesMarks }),
      bestYet && t('marks.bestYet', { name }),
      levelChange !== 0 &&
        t(levelChange > 0 ? 'marks.levelUp' : 'marks.levelDown', { name, level }),
    ),
  };
}

/** What is still needed after these marks, and what saving them will do. */
export function SaveOutcome() {
  const t = useT();
  const { hint, changes } = formatOutcome(t, useMarksForm());
  useAnnouncement(changes);
  return (
    <View aria-live="polite" collapsable={false} style={styles.outcome}>
      {changes ? (
        <Text variant="tag" color="deepBrown">
          {changes}
        </Text>
      ) : null}
      {hint ? <Caption>{hint}</Caption> : null}
    </View>
  );
}

function ChangeGoalButton({ id }: { id: string }) {
  const t = useT();
  const navigation = useStackNavigation();

  function changeGoal() {
    // A screen that mounts under an open keyboard is not told of it on Android.
    Keyboard.dismiss();
    navigation.navigate('ChallengeEditor', { id, focus: 'goalPoint' });
  }

  return <Button kind="outline" label={t('detail.changeGoal')} onPress={changeGoal} />;
}

function ShowToChildButton({ id }: { id: string }) {
  const t = useT();
  const dispatch = useDispatch();
  return (
    <Button
      kind="outline"
      icon="sparkles"
      label={t('detail.showToChild')}
      onPress={() => dispatch({ type: 'childView/open', id })}
    />
  );
}

/** Offers to change a goal that is out of reach, and to show the child once the new one is met. */
export function GoalActions() {
  const { preview, child, saving } = useMarksForm();
  const { after, changed, offersGoalChange } = preview;
  const [reachedAtFirst] = useState(after.reached);
  if (saving) return null;
  if (after.reached && !changed && !reachedAtFirst) return <ShowToChildButton id={child.id} />;
  return offersGoalChange && <ChangeGoalButton id={after.challenge.id} />;
}

// Two lines, so that the fields stay where they are as the words change.
const styles = StyleSheet.create({ outcome: { minHeight: 38, justifyContent: 'center' } });
