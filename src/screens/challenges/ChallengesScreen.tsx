import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { familyUsage } from '#/application/rules/plan';
import { selectChallengeRows } from '#/application/selectors/challengeList';
import { selectFamily } from '#/application/selectors/family';
import { Button } from '#/components/common/Button';
import { Chip } from '#/components/common/Chip';
import { EmptyView } from '#/components/common/EmptyView';
import { Row } from '#/components/common/Stacks';
import { Caption } from '#/components/common/Text';
import { Screen } from '#/components/layout/Screen';
import { VirtualList } from '#/components/layout/VirtualList';
import { NoChildrenView } from '#/components/NoChildrenView';
import { useBreakpoints } from '#/hooks/useBreakpoints';
import { useT } from '#/hooks/useLanguage';
import { useUsage } from '#/hooks/usePlan';
import { useNewChallenge } from '#/hooks/useRecordActions';
import { useRecords } from '#/hooks/useStore';
import { useToday } from '#/hooks/useToday';
import { ChallengeCard } from './components/ChallengeCard';
import { ChildSectionHeading } from './components/ChildSectionHeading';
import { useChallengeList } from './hooks/useChallengeList';

const LISTS = ['active', 'past'] as const;
const EMPTY = { active: 'noActive', past: 'noPast' } as const;

export function ChallengesScreen() {
  const t = useT();
  const records = useRecords();
  const family = selectFamily(records);
  const { width } = useBreakpoints();
  const today = useToday();
  const newChallenge = useNewChallenge();
  const usage = useUsage('challenges', familyUsage(records).challenges);
  const { list, setList, listKey } = useChallengeList(family);
  const [unfoldedIds, setUnfoldedIds] = useState<string[]>([]);
  const [hasScrolled, setHasScrolled] = useState(false);

  const toggleFold = (id: string) =>
    setUnfoldedIds((ids) =>
      ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id],
    );

  // On a narrow screen the count would squeeze the title, so it follows the chips.
  const count = list === 'active' && usage;
  const chips = (
    <Row wrap>
      {LISTS.map((option) => (
        <Chip
          key={option}
          label={t(`challenges.${option}`)}
          selected={option === list}
          onPress={() => {
            setList(option);
            setHasScrolled(false);
          }}
        />
      ))}
      {count && width !== 'large' && <Caption>{count}</Caption>}
    </Row>
  );

  // Past is mostly opened for its latest rows, so those below the fold wait for a scroll.
  const firstScreenOnly = { windowSize: 1, onScroll: () => setHasScrolled(true) };

  const hasChild = family.length > 0;
  const empty = hasChild ? (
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
      action={count && width === 'large' && <Caption style={styles.headerCount}>{count}</Caption>}
      floating={
        hasChild && (
          <Button kind="floating" icon="add" label={t('challenges.new')} onPress={newChallenge} />
        )
      }
    >
      {(scroll) => (
        <VirtualList
          key={listKey}
          {...scroll}
          data={selectChallengeRows(family, list, unfoldedIds)}
          keyExtractor={(row) =>
            'child' in row ? `child:${row.child.id}` : `challenge:${row.challenge.id}`
          }
          renderRow={(row) =>
            'child' in row ? (
              <ChildSectionHeading t={t} {...row} onToggle={() => toggleFold(row.child.id)} />
            ) : (
              <ChallengeCard t={t} summary={row} today={today} />
            )
          }
          estimatedRowHeight={124}
          {...(list === 'past' && !hasScrolled && firstScreenOnly)}
          header={chips}
          ListEmptyComponent={empty}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ headerCount: { maxWidth: '42%', textAlign: 'right' } });
