import { selectRunning } from '../application/selectors/family';
import { usePrompt } from '../hooks/useOverlays';
import { useStack } from '../hooks/useStack';
import { useAddChild, useNewChallenge } from '../hooks/useStarters';
import { useFamily } from '../hooks/useStored';
import { useWords } from '../hooks/useWords';
import { dotted, sayMarked } from '../i18n/phrases';
import { Portrait } from '../components/Portrait';

/** The shortest way to Enter Marks: straight there, through a picker, or through the missing step. */
export function useEnterMarks() {
  const t = useWords();
  const navigation = useStack();
  const prompt = usePrompt();
  const family = useFamily();
  const addChild = useAddChild();
  const newChallenge = useNewChallenge();

  const offer = (missing: 'noChild' | 'noActive', label: string, onPress: () => void) =>
    prompt({
      title: t(`challenges.${missing}Title`),
      lines: [t(`challenges.${missing}Body`)],
      choices: [{ label, kind: 'primary', onPress }],
    });

  return () => {
    if (family.length === 0) return offer('noChild', t('family.addChild'), addChild);
    const choices = selectRunning(family).map(({ profile: { child }, standing }) => ({
      label: standing.challenge.title,
      detail: dotted(child.name, sayMarked(t, standing)),
      leading: <Portrait avatarId={child.avatarId} size={44} />,
      onPress: () => navigation.navigate('EnterMarks', { id: standing.challenge.id }),
    }));
    const [first] = choices;
    if (!first) return offer('noActive', t('challenges.new'), newChallenge);
    if (choices.length === 1) return first.onPress();
    prompt({ title: t('marks.pick'), choices });
  };
}
