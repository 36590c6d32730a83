import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasPremiumViews } from '#/application/rules/plan';
import {
  hasBoardResults,
  selectBoardFilters,
  type BoardFilter,
  type BoardScope,
} from '#/application/selectors/boards';
import { Button } from '#/components/common/Button';
import { FilterChips } from '#/components/common/Chip';
import { EmptyView } from '#/components/common/EmptyView';
import { SegmentedTabs } from '#/components/common/SegmentedTabs';
import { Screen } from '#/components/layout/Screen';
import { VirtualList } from '#/components/layout/VirtualList';
import { NoChildrenView } from '#/components/NoChildrenView';
import { useT } from '#/hooks/useLanguage';
import { usePlan } from '#/hooks/usePlan';
import { useStackNavigation } from '#/hooks/useStackNavigation';
import { useFamily } from '#/hooks/useStore';
import { useToday } from '#/hooks/useToday';
import { CARD_GAP } from '#/theme/metrics';
import { FamilyBoard } from './components/FamilyBoard';
import { lockedBlocks } from './components/LockedBoards';
import { PersonalBoard } from './components/PersonalBoard';
import { subjectBlocks } from './components/SubjectBoards';
import { formatFilter } from './formatBoards';

const BOARDS = ['personal', 'family', 'subjects'] as const;
type BoardId = (typeof BOARDS)[number];

/** A board as the blocks of a list, so that of thirty subjects only those in view are mounted. */
function blocksOf(
  t: TFunction,
  board: BoardId,
  scope: BoardScope,
  locked: boolean,
): ReactElement[] {
  if (scope.family.length === 0) return [<NoChildrenView key="noChildren" />];
  if (board === 'personal') return [<PersonalBoard key="personal" scope={scope} />];
  if (locked) return lockedBlocks(t, board, scope.family);
  if (!hasBoardResults(scope.family)) {
    const text = { title: t('boards.emptyTitle'), body: t('boards.emptyBody') };
    return [<EmptyView key="empty" icon="trophy-outline" {...text} />];
  }
  return board === 'family' ? [<FamilyBoard key="family" scope={scope} />] : subjectBlocks(scope);
}

export function LeaderboardsScreen() {
  const t = useT();
  const navigation = useStackNavigation();
  const family = useFamily();
  const plan = usePlan();
  const today = useToday();
  const [board, setBoard] = useState<BoardId>('personal');
  const [chosen, setChosen] = useState<BoardFilter>();

  const { options, selected: filter } = selectBoardFilters(family, chosen);
  const locked = board !== 'personal' && !hasPremiumViews(plan);
  const blocks = blocksOf(t, board, { family, filter, today }, locked);

  const header = (
    <View style={styles.header}>
      <SegmentedTabs
        options={BOARDS.map((value) => ({
          value,
          label: t(`boards.${value}`),
          text: t(`boards.${value}Short`),
        }))}
        value={board}
        onChange={setBoard}
      />
      {!locked && (
        <FilterChips
          options={options.map((value) => ({ value, label: formatFilter(t, value) }))}
          value={filter}
          onChange={setChosen}
        />
      )}
    </View>
  );
  const seePremium = () => navigation.navigate('Premium', { reason: 'boards' });

  return (
    <Screen
      tab="Leaderboards"
      title={t('tabs.Leaderboards')}
      footer={
        locked && <Button icon="sparkles" label={t('boards.seePremium')} onPress={seePremium} />
      }
    >
      {(scroll) => (
        <VirtualList
          {...scroll}
          data={blocks}
          keyExtractor={({ key }) => String(key)}
          renderRow={(block) => block}
          estimatedRowHeight={300}
          header={header}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: CARD_GAP } });
