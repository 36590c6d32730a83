import { selectRunning } from '#/application/selectors/family';
import { Avatar } from '#/components/Avatar';
import { useT } from '#/hooks/useLanguage';
import { useOverlays } from '#/hooks/useOverlays';
import { useAddChild, useNewChallenge } from '#/hooks/useRecordActions';
import { useStackNavigation } from '#/hooks/useStackNavigation';
import { useFamily } from '#/hooks/useStore';
import { useToday } from '#/hooks/useToday';
import { formatMarked, joinWithDots } from '#/i18n/format';
import { formatLastCounted } from '#/i18n/formatDates';

/** The shortest way to Enter Marks: straight there, through a picker, or through the missing step. */
export function useEnterMarks() {
  const t = useT();
  const navigation = useStackNavigation();
  const { prompt } = useOverlays();
  const family = useFamily();
  const today = useToday();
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
    const choices = selectRunning(family).map(({ profile: { child }, summary }) => ({
      label: summary.challenge.title,
      detail: joinWithDots(
        child.name,
        formatMarked(t, summary) ?? formatLastCounted(t, summary, today),
      ),
      leading: <Avatar avatarId={child.avatarId} size={44} />,
      onPress: () => navigation.navigate('EnterMarks', { id: summary.challenge.id }),
    }));
    const [first] = choices;
    if (!first) return offer('noActive', t('challenges.new'), newChallenge);
    if (choices.length === 1) return first.onPress();
    prompt({ title: t('marks.pick'), choices });
  };
}
