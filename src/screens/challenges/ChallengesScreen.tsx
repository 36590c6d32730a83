import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { familyUsage } from '#/application/rules/plan';
import type { ChallengeSummary } from '#/application/rules/summary';
import { selectFamily, selectListed, type Profile } from '#/application/selectors/family';
import { ChildHeading } from '#/components/ChildHeading';
import { Button } from '#/components/common/Button';
import { Caption } from '#/components/common/Caption';
import { Chip } from '#/components/common/Chip';
import { EmptyView } from '#/components/common/EmptyView';
import { Row } from '#/components/common/Stacks';
import { LONG_LIST } from '#/components/layout/longList';
import { Screen } from '#/components/layout/Screen';
import { NoChildrenView } from '#/components/NoChildrenView';
import { useNewChallenge } from '#/hooks/useNewChallenge';
import { useRecords } from '#/hooks/useStore';
import { useUsage } from '#/hooks/useUsage';
import { ChallengeCard } from './components/ChallengeCard';

const LISTS = ['active', 'past'] as const;
const EMPTY = { active: 'noActive', past: 'noPast' } as const;

/** A child's heading, or one of their challenges. */
type Item = Profile | ChallengeSummary;

export function ChallengesScreen() {
  const { t } = useTranslation();
  const records = useRecords();
  const family = selectFamily(records);
  const newChallenge = useNewChallenge();
  const usage = useUsage('challenges', familyUsage(records).challenges);
  const [list, setList] = useState<(typeof LISTS)[number]>('active');

  const items = family.flatMap((profile): Item[] => {
    const listed = selectListed(profile, list);
    return listed.length > 0 ? [profile, ...listed] : [];
  });

  const chips = (
    <Row wrap>
      {LISTS.map((option) => (
        <Chip
          key={option}
          label={t(`challenges.${option}`)}
          selected={option === list}
          onPress={() => setList(option)}
        />
      ))}
    </Row>
  );

  const hasChild = family.length > 0;
  const nothing = hasChild ? (
    <EmptyView
      icon="flag-outline"
      title={t(`challenges.${EMPTY[list]}Title`)}
      body={t(`challenges.${EMPTY[list]}Body`)}
    />
  ) : (
    <NoChildrenView />
  );

  return (
    <Screen
      tab="Challenges"
      title={t('tabs.Challenges')}
      action={usage && <Caption>{usage}</Caption>}
      floating={
        hasChild && (
          <Button kind="floating" icon="add" label={t('challenges.new')} onPress={newChallenge} />
        )
      }
    >
      {(scroll) => (
        <FlatList
          {...scroll}
          {...LONG_LIST}
          data={items}
          keyExtractor={(item) =>
            'child' in item ? `child:${item.child.id}` : `challenge:${item.challenge.id}`
          }
          renderItem={({ item }) =>
            'child' in item ? <ChildHeading child={item.child} /> : <ChallengeCard summary={item} />
          }
          ListHeaderComponent={chips}
          ListEmptyComponent={nothing}
        />
      )}
    </Screen>
  );
}
