import { useState } from 'react';
import type { CategoryFilter } from '#/application/rules/categoryFilter';
import { hasPremiumViews } from '#/application/rules/plan';
import { selectBoardFilters } from '#/application/selectors/boards';
import { CategoryChips } from '#/components/CategoryChips';
import { SegmentedTabs } from '#/components/common/SegmentedTabs';
import { Column } from '#/components/common/Stacks';
import { Screen } from '#/components/layout/Screen';
import { VirtualList } from '#/components/layout/VirtualList';
import { useT } from '#/hooks/useLanguage';
import { usePlan } from '#/hooks/usePlan';
import { useFamily } from '#/hooks/useStore';
import { useToday } from '#/hooks/useToday';
import { SeePremiumButton } from './components/BoardOffer';
import { BOARDS, useBoardBlocks, type BoardId } from './hooks/useBoardBlocks';

/** A subject's board is about this tall: its heading and card, and a row for each child. */
const BOARD_HEIGHT = { frame: 48, row: 64 };

export function LeaderboardsScreen() {
  const t = useT();
  const family = useFamily();
  const plan = usePlan();
  const today = useToday();
  const [board, setBoard] = useState<BoardId>('personal');
  const [chosen, setChosen] = useState<CategoryFilter>();

  const filters = selectBoardFilters(family, chosen);
  const locked = board !== 'personal' && !hasPremiumViews(plan);
  const blocks = useBoardBlocks(board, { family, filter: filters.selected, today }, locked);

  const header = (
    <Column gap="md">
      <SegmentedTabs
        options={BOARDS.map((value) => ({
          value,
          label: t(`boards.${value}`),
          text: t(`boards.${value}Short`),
        }))}
        value={board}
        onChange={setBoard}
      />
      {!locked && <CategoryChips {...filters} onChange={setChosen} />}
    </Column>
  );

  return (
    <Screen
      tab="Leaderboards"
      title={t('tabs.Leaderboards')}
      footer={locked && <SeePremiumButton />}
    >
      {(scroll) => (
        <VirtualList
          {...scroll}
          data={blocks}
          keyExtractor={({ key }) => String(key)}
          renderRow={(block) => block}
          estimatedRowHeight={BOARD_HEIGHT.frame + BOARD_HEIGHT.row * family.length}
          windowSize={2}
          header={header}
        />
      )}
    </Screen>
  );
}
