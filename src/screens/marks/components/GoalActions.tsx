import { useState } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '#/components/common/Button';
import { useDispatch } from '#/hooks/useDispatch';
import { useT } from '#/hooks/useLanguage';
import { useStackNavigation } from '#/hooks/useStackNavigation';
import { useMarksDraft } from './MarksDraft';

function ChangeGoalButton({ id }: { id: string }) {
  const t = useT();
  const navigation = useStackNavigation();

  function changeGoal() {
    // A screen that mounts under an open keyboard is not told of it on Android.
    Keyboard.dismiss();
    navigation.navigate('ChallengeEditor', { id, focus: 'goalPoint' });
  }

  return <Button kind="outline" label={t('need.changeGoal')} onPress={changeGoal} />;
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
  const { after, changed, child, offersGoalChange } = useMarksDraft();
  const [reachedAtFirst] = useState(after.reached);
  if (after.reached && !changed && !reachedAtFirst) return <ShowToChildButton id={child.id} />;
  return offersGoalChange && <ChangeGoalButton id={after.challenge.id} />;
}
