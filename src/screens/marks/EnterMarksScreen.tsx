import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { needOf } from '#/application/rules/need';
import { Button } from '#/components/common/Button';
import { Caption } from '#/components/common/Caption';
import { HeroCard } from '#/components/common/Card';
import { GoBackIfDeleted } from '#/components/layout/GoBackIfDeleted';
import { SaveFooter } from '#/components/layout/SaveFooter';
import { Screen } from '#/components/layout/Screen';
import { ProgressHero } from '#/components/ProgressHero';
import { useBreakpoints } from '#/hooks/useBreakpoints';
import { useKeyboardHeight, useKeyboardOpen } from '#/hooks/useKeyboard';
import { useStackNavigation, type ScreenProps } from '#/hooks/useStackNavigation';
import { useChallenge } from '#/hooks/useStore';
import { joinWithDots } from '#/i18n/format';
import { MarkRows } from './components/MarkRows';
import { MarksDraft, useMarksDraft } from './components/MarksDraft';
import { SavePreview } from './components/SavePreview';

/** Below these heights, in units of text, the preview shrinks and then pins only its figures. */
const ROOMY_HEIGHT = 700;
const LOW_HEIGHT = 480;
const LOW_ABOVE_KEYBOARD = 340;

function Preview({ low, compact }: { low: boolean; compact: boolean }) {
  const { after, child } = useMarksDraft();
  const keyboardOpen = useKeyboardOpen();
  const top = !low && !keyboardOpen && (
    <Caption color="onBrown">{joinWithDots(child.name, after.challenge.title)}</Caption>
  );
  return (
    <ProgressHero summary={after} compact={compact || keyboardOpen} top={top}>
      {!low && <SavePreview />}
    </ProgressHero>
  );
}

function GoalOffer() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { after } = useMarksDraft();
  const { id } = after.challenge;

  function changeGoal() {
    // A screen that mounts under an open keyboard is not told of it on Android.
    Keyboard.dismiss();
    navigation.navigate('ChallengeEditor', { id, focus: 'goalPoint' });
  }

  if (needOf(after).kind !== 'outOfReach') return null;
  return <Button kind="outline" label={t('need.changeGoal')} onPress={changeGoal} />;
}

function Footer() {
  const { error, save } = useMarksDraft();
  return <SaveFooter error={error} onSave={save} />;
}

export function EnterMarksScreen({ route }: ScreenProps<'EnterMarks'>) {
  const { t } = useTranslation();
  const selection = useChallenge(route.params.id);
  const { textHeight, zoom } = useBreakpoints();
  const aboveKeyboard = textHeight - useKeyboardHeight() / zoom;
  const low = textHeight < LOW_HEIGHT || aboveKeyboard < LOW_ABOVE_KEYBOARD;
  if (!selection) return <GoBackIfDeleted />;

  return (
    <MarksDraft selection={selection}>
      <Screen
        title={t('marks.enter')}
        pinned={<Preview low={low} compact={textHeight < ROOMY_HEIGHT} />}
        footer={<Footer />}
      >
        <MarkRows />
        {low && (
          <HeroCard>
            <SavePreview />
          </HeroCard>
        )}
        <GoalOffer />
      </Screen>
    </MarksDraft>
  );
}
