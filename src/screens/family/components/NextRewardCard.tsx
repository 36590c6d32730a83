import type { TFunction } from 'i18next';
import { needOf } from '#/application/rules/need';
import { selectPrizes } from '#/application/selectors/childView';
import type { ChallengeWithChild, Profile } from '#/application/selectors/family';
import { selectNextReward } from '#/application/selectors/nextReward';
import { Button } from '#/components/common/Button';
import { HeroCard } from '#/components/common/Card';
import { PressableBase } from '#/components/common/PressableBase';
import { ProgressBar } from '#/components/common/ProgressBar';
import { Caption, FitText, Text } from '#/components/common/Text';
import { useT } from '#/hooks/useLanguage';
import { useNewChallenge } from '#/hooks/useRecordActions';
import { useStackNavigation } from '#/hooks/useStackNavigation';
import { formatPoints, joinWithCommas, joinWithDots } from '#/i18n/format';

function formatHeadline(t: TFunction, { profile, summary }: ChallengeWithChild) {
  const { name } = profile.child;
  const { kind } = needOf(summary);
  if (kind === 'reached')
    return { kicker: t('status.goal_reached'), headline: t('family.reached', { name }) };
  if (kind === 'outOfReach') return { kicker: name, headline: formatPoints(t, summary) };
  return {
    kicker: t(selectPrizes(summary).length > 0 ? 'family.closest' : 'status.active'),
    headline: t('family.needs', { name, count: summary.toGo }),
  };
}

function NextGoal() {
  const t = useT();
  const newChallenge = useNewChallenge();
  return (
    <HeroCard>
      <Text variant="title" color="onBrown">
        {t('family.nextTitle')}
      </Text>
      <Caption color="onBrown">{t('family.nextBody')}</Caption>
      <Button kind="onBrown" icon="add" label={t('challenges.new')} onPress={newChallenge} />
    </HeroCard>
  );
}

/** The challenge nearest its reward, or the way to start one. */
export function NextRewardCard({ family }: { family: Profile[] }) {
  const t = useT();
  const navigation = useStackNavigation();
  const nearest = selectNextReward(family);
  if (!nearest) return <NextGoal />;

  const { challenge, progress } = nearest.summary;
  const [reward] = selectPrizes(nearest.summary);
  const { kicker, headline } = formatHeadline(t, nearest);

  return (
    <PressableBase
      label={joinWithCommas(kicker, headline, challenge.title, reward?.title)}
      onPress={() => navigation.navigate('ChallengeDetail', { id: challenge.id })}
    >
      <HeroCard>
        <Caption color="onBrown">{kicker}</Caption>
        <FitText variant="title" color="onBrown">
          {headline}
        </FitText>
        <ProgressBar percent={progress} onBrown />
        <Caption color="onBrown">
          {joinWithDots(challenge.title, reward && `${reward.icon} ${reward.title}`)}
        </Caption>
      </HeroCard>
    </PressableBase>
  );
}
