import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { toggled } from '#/application/lists';
import {
  selectChallengeRows,
  type ChallengeList,
  type ChildSection,
} from '#/application/selectors/challengeList';
import { selectRunning, type Profile } from '#/application/selectors/family';
import { ChildHeading } from '#/components/Avatar';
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
import { useFamily } from '#/hooks/useStore';
import { useToday } from '#/hooks/useToday';
import { joinWithCommas } from '#/i18n/format';
import { ChallengeCard } from './components/ChallengeCard';

const LISTS = ['active', 'past'] as const;
const EMPTY = { active: 'noActive', past: 'noPast' } as const;

const runningIds = (family: Profile[]) =>
  selectRunning(family).map(({ summary }) => summary.challenge.id);

/** The list on show. A challenge that starts running, from wherever, brings Active up so that it is seen. */
function useChallengeList(family: Profile[]) {
  const [list, setList] = useState<ChallengeList>('active');
  const [seen, setSeen] = useState(family);
  // The chips are at the top already. As a key, this starts any other switch there too.
  const [listKey, setListKey] = useState(0);

  if (seen !== family) {
    setSeen(family);
    const known = new Set(runningIds(seen));
    if (list === 'past' && runningIds(family).some((id) => !known.has(id))) {
      setList('active');
      setListKey(listKey + 1);
    }
  }
  return { list, setList, listKey };
}

function SectionRow({ child, count, fold, onToggle }: ChildSection & { onToggle: () => void }) {
  const t = useT();
  const text =
    fold === 'folded' ? t('common.showAll', { total: count }) : t('challenges.showFewer');
  return (
    <ChildHeading child={child}>
      {fold && <Chip text={text} label={joinWithCommas(text, child.name)} onPress={onToggle} />}
    </ChildHeading>
  );
}

export function ChallengesScreen() {
  const t = useT();
  const family = useFamily();
  const { width } = useBreakpoints();
  const today = useToday();
  const newChallenge = useNewChallenge();
  const usage = useUsage('challenges', selectRunning(family).length);
  const { list, setList, listKey } = useChallengeList(family);
  const [unfoldedIds, setUnfoldedIds] = useState<string[]>([]);

  const toggleFold = (id: string) => setUnfoldedIds((ids) => toggled(ids, id));

  // On a narrow screen the count would squeeze the title, so it follows the chips.
  const count = list === 'active' && usage;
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
      {count && width !== 'large' && <Caption>{count}</Caption>}
    </Row>
  );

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
              <SectionRow {...row} onToggle={() => toggleFold(row.child.id)} />
            ) : (
              <ChallengeCard summary={row} today={today} />
            )
          }
          estimatedRowHeight={124}
          header={chips}
          ListEmptyComponent={empty}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ headerCount: { maxWidth: '42%', textAlign: 'right' } });
