import type { Profile } from '../../../application/selectors/family';
import { selectHighlight } from '../../../application/selectors/highlight';
import { Bar } from '../../../components/common/Bar';
import { Button } from '../../../components/common/Button';
import { HeroCard } from '../../../components/common/Card';
import { Note } from '../../../components/common/Note';
import { Tap } from '../../../components/common/Tap';
import { Text } from '../../../components/common/Text';
import { useStack } from '../../../hooks/useStack';
import { useNewChallenge } from '../../../hooks/useStarters';
import { useWords } from '../../../hooks/useWords';
import { dotted, spoken } from '../../../i18n/phrases';

function NextGoal() {
  const t = useWords();
  const newChallenge = useNewChallenge();
  return (
    <HeroCard>
      <Text variant="title" color="onBrown">
        {t('family.nextTitle')}
      </Text>
      <Note color="onBrown">{t('family.nextBody')}</Note>
      <Button kind="onBrown" icon="add" label={t('challenges.new')} onPress={newChallenge} />
    </HeroCard>
  );
}

/** The challenge nearest its reward, or the way to start one. */
export function Highlight({ family }: { family: Profile[] }) {
  const t = useWords();
  const navigation = useStack();
  const highlight = selectHighlight(family);
  if (!highlight) return <NextGoal />;

  const { name } = highlight.profile.child;
  const { challenge, rewards, reached, toGo, progress } = highlight.standing;
  const [reward] = rewards;
  const kicker = t(reached ? 'status.goal_reached' : 'family.closest');
  const headline = reached
    ? t('family.reached', { name })
    : t('family.needs', { name, count: toGo });

  return (
    <Tap
      label={spoken(kicker, headline, challenge.title, reward?.title)}
      onPress={() => navigation.navigate('ChallengeDetail', { id: challenge.id })}
    >
      <HeroCard>
        <Note color="onBrown">{kicker}</Note>
        <Text variant="title" color="onBrown">
          {headline}
        </Text>
        <Bar percent={progress} onBrown />
        <Note color="onBrown">
          {dotted(challenge.title, reward && `${reward.icon} ${reward.title}`)}
        </Note>
      </HeroCard>
    </Tap>
  );
}
