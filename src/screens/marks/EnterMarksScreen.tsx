import { Keyboard } from 'react-native';
import { needOf } from '../../application/rules/need';
import { Button } from '../../components/common/Button';
import { HeroCard } from '../../components/common/Card';
import { Note } from '../../components/common/Note';
import { Gone } from '../../components/layout/Gone';
import { SaveFooter } from '../../components/layout/SaveFooter';
import { Screen } from '../../components/layout/Screen';
import { ScoreHero } from '../../components/ScoreHero';
import { useKeyboardHeight, useKeyboardOpen } from '../../hooks/useKeyboard';
import { useRoom } from '../../hooks/useRoom';
import { useStack, type ScreenProps } from '../../hooks/useStack';
import { useChallenge } from '../../hooks/useStored';
import { useWords } from '../../hooks/useWords';
import { dotted } from '../../i18n/phrases';
import { MarkRows } from './components/MarkRows';
import { MarksDraft, useMarksDraft } from './components/MarksDraft';
import { Outlook } from './components/Outlook';

/** Below these heights, in units of text, the preview shrinks and then pins only its figures. */
const ROOMY_HEIGHT = 700;
const LOW_HEIGHT = 480;
const LOW_ABOVE_KEYBOARD = 340;

function Preview({ low, compact }: { low: boolean; compact: boolean }) {
  const { after, child } = useMarksDraft();
  const keyboardOpen = useKeyboardOpen();
  const top = !low && !keyboardOpen && (
    <Note color="onBrown">{dotted(child.name, after.challenge.title)}</Note>
  );
  return (
    <ScoreHero standing={after} compact={compact || keyboardOpen} top={top}>
      {!low && <Outlook />}
    </ScoreHero>
  );
}

function GoalOffer() {
  const t = useWords();
  const navigation = useStack();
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
  const t = useWords();
  const owned = useChallenge(route.params.id);
  const { textHeight, zoom } = useRoom();
  const aboveKeyboard = textHeight - useKeyboardHeight() / zoom;
  const low = textHeight < LOW_HEIGHT || aboveKeyboard < LOW_ABOVE_KEYBOARD;
  if (!owned) return <Gone />;

  return (
    <MarksDraft owned={owned}>
      <Screen
        title={t('marks.enter')}
        pinned={<Preview low={low} compact={textHeight < ROOMY_HEIGHT} />}
        footer={<Footer />}
      >
        <MarkRows />
        {low && (
          <HeroCard>
            <Outlook />
          </HeroCard>
        )}
        <GoalOffer />
      </Screen>
    </MarksDraft>
  );
}
