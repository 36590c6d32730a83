import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { previewMarks, type MarkEdits } from '../../application/forms/marksForm';
import { needOf } from '../../application/rules/need';
import type { Owned } from '../../application/selectors/family';
import { Button } from '../../components/common/Button';
import { HeroCard } from '../../components/common/Card';
import { Note } from '../../components/common/Note';
import { Gone } from '../../components/layout/Gone';
import { SaveFooter } from '../../components/layout/SaveFooter';
import { Screen } from '../../components/layout/Screen';
import { ScoreHero } from '../../components/ScoreHero';
import { useForm } from '../../hooks/useForm';
import { useKeyboardOpen } from '../../hooks/useKeyboardOpen';
import { useNotify } from '../../hooks/useOverlays';
import { useRoom } from '../../hooks/useRoom';
import { useStack, type ScreenProps } from '../../hooks/useStack';
import { useChallenge } from '../../hooks/useStored';
import { dotted } from '../../i18n/phrases';
import { MarkRows } from './components/MarkRows';
import { Outlook } from './components/Outlook';

/** Below these heights, in units of text, the preview shrinks and then pins only its figures. */
const ROOMY_HEIGHT = 700;
const LOW_HEIGHT = 480;

function MarksForm({ profile, standing }: Owned) {
  const { t } = useTranslation();
  const navigation = useStack();
  const notify = useNotify();
  const { textHeight } = useRoom();
  const keyboardOpen = useKeyboardOpen();
  const [edits, setEdits] = useState<MarkEdits>(() => new Map());
  const { after, problems, changed, effects } = previewMarks(standing, edits, profile.xp);
  const form = useForm({ changed: changed || problems.size > 0, problems, eager: true });
  const { id, title } = standing.challenge;
  const { name } = profile.child;

  function showSaved() {
    navigation.popTo('ChallengeDetail', {
      id,
      fillFrom: effects.reachesGoal ? standing.progress : undefined,
    });
    if (changed && !effects.reachesGoal) notify(t('marks.saved'));
  }
  const save = () => form.submit({ type: 'marks/save', id, edits }, showSaved, effects.relocks);

  const low = textHeight < LOW_HEIGHT;
  const outlook = <Outlook after={after} effects={effects} name={name} />;
  const preview = (
    <ScoreHero
      standing={after}
      compact={keyboardOpen || textHeight < ROOMY_HEIGHT}
      top={!low && !keyboardOpen && <Note color="onBrown">{dotted(name, title)}</Note>}
    >
      {!low && outlook}
    </ScoreHero>
  );

  return (
    <Screen
      title={t('marks.enter')}
      pinned={preview}
      footer={<SaveFooter error={form.error} onSave={save} />}
    >
      {low && <HeroCard>{outlook}</HeroCard>}
      <MarkRows
        standing={standing}
        after={after}
        edits={edits}
        field={form.field}
        onEdit={(subjectId, text) => setEdits((all) => new Map(all).set(subjectId, text))}
      />
      {needOf(after).kind === 'outOfReach' && (
        <Button
          kind="outline"
          label={t('need.changeGoal')}
          onPress={() => navigation.navigate('ChallengeEditor', { id, focus: 'goalPoint' })}
        />
      )}
    </Screen>
  );
}

export function EnterMarksScreen({ route }: ScreenProps<'EnterMarks'>) {
  const owned = useChallenge(route.params.id);
  return owned ? <MarksForm {...owned} /> : <Gone />;
}
