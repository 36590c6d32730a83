import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { hasRankedBoards } from '#/application/rules/plan';
import {
  selectBoardCategories,
  selectSubjectBoards,
  type BoardFilter,
} from '#/application/selectors/boards';
import { Chip } from '#/components/common/Chip';
import { EmptyView } from '#/components/common/EmptyView';
import { SegmentedTabs } from '#/components/common/SegmentedTabs';
import { Column, Row } from '#/components/common/Stacks';
import { LONG_LIST } from '#/components/layout/longList';
import { Screen } from '#/components/layout/Screen';
import { NoChildrenView } from '#/components/NoChildrenView';
import { usePlan } from '#/hooks/usePlan';
import { useFamily } from '#/hooks/useStore';
import { BoardOffer } from './components/BoardOffer';
import { FamilyBoard } from './components/FamilyBoard';
import { PersonalBoard } from './components/PersonalBoard';
import { SubjectBoard } from './components/SubjectBoard';

const BOARDS = ['personal', 'family', 'subjects'] as const;

export function LeaderboardsScreen() {
  const { t } = useTranslation();
  const family = useFamily();
  const plan = usePlan();
  const [board, setBoard] = useState<(typeof BOARDS)[number]>('personal');
  const [chosen, setChosen] = useState<BoardFilter>('all');

  const categories = selectBoardCategories(family);
  const filter = categories.find((category) => category === chosen) ?? 'all';
  const offered = board !== 'personal' && !hasRankedBoards(plan) ? board : undefined;

  const top = (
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
      {!offered && categories.length > 0 && (
        <Row wrap>
          {(['all', ...categories] as const).map((option) => (
            <Chip
              key={option}
              label={t(option === 'all' ? 'boards.all' : `category.${option}`)}
              selected={option === filter}
              onPress={() => setChosen(option)}
            />
          ))}
        </Row>
      )}
    </Column>
  );

  const ready = !offered && family.length > 0 && categories.length > 0;
  const subjectBoards = ready && board === 'subjects' ? selectSubjectBoards(family, filter) : [];

  function rest() {
    if (offered) return <BoardOffer board={offered} />;
    if (family.length === 0) return <NoChildrenView />;
    if (board === 'personal') return <PersonalBoard family={family} filter={filter} />;
    if (!ready)
      return (
        <EmptyView
          icon="trophy-outline"
          title={t('boards.emptyTitle')}
          body={t('boards.emptyBody')}
        />
      );
    return board === 'family' ? <FamilyBoard family={family} filter={filter} /> : null;
  }

  return (
    <Screen tab="Leaderboards" title={t('tabs.Leaderboards')}>
      {(scroll) => (
        <FlatList
          {...scroll}
          {...LONG_LIST}
          initialNumToRender={2}
          data={subjectBoards}
          renderItem={({ item }) => <SubjectBoard name={item.name} rows={item.rows} />}
          ListHeaderComponent={top}
          ListFooterComponent={rest()}
        />
      )}
    </Screen>
  );
}
