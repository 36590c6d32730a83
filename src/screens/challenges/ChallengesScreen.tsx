import { useState } from 'react';
import { FlatList } from 'react-native';
import { familyUsage } from '../../application/rules/plan';
import type { Standing } from '../../application/rules/standing';
import { selectFamily, selectListed, type Profile } from '../../application/selectors/family';
import { ChildHeading } from '../../components/ChildHeading';
import { Button } from '../../components/common/Button';
import { Chip } from '../../components/common/Chip';
import { Invitation } from '../../components/common/Invitation';
import { Note } from '../../components/common/Note';
import { Row } from '../../components/common/Stacks';
import { FirstStep } from '../../components/FirstStep';
import { LONG_LIST } from '../../components/layout/longList';
import { Screen } from '../../components/layout/Screen';
import { useNewChallenge } from '../../hooks/useStarters';
import { useRecords } from '../../hooks/useStored';
import { useUsage } from '../../hooks/useUsage';
import { useWords } from '../../hooks/useWords';
import { ChallengeCard } from './components/ChallengeCard';

const LISTS = ['active', 'past'] as const;
const EMPTY = { active: 'noActive', past: 'noPast' } as const;

/** A child's heading, or one of their challenges. */
type Item = Profile | Standing;

export function ChallengesScreen() {
  const t = useWords();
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
    <Invitation
      icon="flag-outline"
      title={t(`challenges.${EMPTY[list]}Title`)}
      body={t(`challenges.${EMPTY[list]}Body`)}
    />
  ) : (
    <FirstStep />
  );

  return (
    <Screen
      icon="flag"
      title={t('tabs.Challenges')}
      action={usage && <Note>{usage}</Note>}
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
            'child' in item ? (
              <ChildHeading child={item.child} />
            ) : (
              <ChallengeCard standing={item} />
            )
          }
          ListHeaderComponent={chips}
          ListEmptyComponent={nothing}
        />
      )}
    </Screen>
  );
}
