import type { TFunction } from 'i18next';
import { needOf } from '../../../application/rules/need';
import type { Owned, Profile } from '../../../application/selectors/family';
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
import { dotted, sayPoints, spoken } from '../../../i18n/phrases';

function sayHighlight(t: TFunction, { profile, standing }: Owned) {
  const { name } = profile.child;
  const { kind } = needOf(standing);
  if (kind === 'reached')
    return { kicker: t('status.goal_reached'), headline: t('family.reached', { name }) };
  if (kind === 'outOfReach') return { kicker: name, headline: sayPoints(t, standing) };
  return {
    kicker: t(standing.rewards.length > 0 ? 'family.closest' : 'status.active'),
    headline: t('family.needs', { name, count: standing.toGo }),
  };
}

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

  const { challenge, rewards, progress } = highlight.standing;
  const [reward] = rewards;
  const { kicker, headline } = sayHighlight(t, highlight);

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
