import { useState } from 'react';
import { subjectNameIn } from '#/application/rules/subjectNames';
import { selectProfile } from '#/application/selectors/family';
import { selectHistory } from '#/application/selectors/history';
import { CategoryChips } from '#/components/CategoryChips';
import { EmptyView } from '#/components/common/EmptyView';
import { Column } from '#/components/common/Stacks';
import { GoBackIfDeleted, Screen } from '#/components/layout/Screen';
import { VirtualList } from '#/components/layout/VirtualList';
import { useLanguage, useT } from '#/hooks/useLanguage';
import type { ScreenProps } from '#/hooks/useStackNavigation';
import { useRecords } from '#/hooks/useStore';
import { useToday } from '#/hooks/useToday';
import { HistoryRow } from './components/HistoryRow';
import { TrendCard } from './components/TrendCard';

/** A child's averages over time, or their line in one subject. */
export function HistoryScreen({ route }: ScreenProps<'History'>) {
  const t = useT();
  const language = useLanguage();
  const today = useToday();
  const { childId, subject } = route.params;
  const [filter, setFilter] = useState(route.params.filter);
  const profile = selectProfile(useRecords(), childId);
  if (!profile) return <GoBackIfDeleted />;

  const { filters, entries, trend } = selectHistory(profile, { subject, filter, today });
  const name = subject ? subjectNameIn(language, subject) : t('figures.average');
  const header = (
    <Column gap="md">
      <CategoryChips {...filters} onChange={setFilter} />
      {trend && <TrendCard name={name} trend={trend} />}
    </Column>
  );
  const empty = subject ? 'boards.empty' : 'challenges.noPast';

  return (
    <Screen title={t('family.history', { name: profile.child.name })}>
      {(scroll) => (
        <VirtualList
          {...scroll}
          data={entries}
          keyExtractor={({ summary, line }) => line?.subject.id ?? summary.challenge.id}
          renderRow={(entry) => <HistoryRow entry={entry} today={today} />}
          estimatedRowHeight={84}
          header={header}
          ListEmptyComponent={
            <EmptyView
              icon="stats-chart-outline"
              title={t(`${empty}Title`)}
              body={t(`${empty}Body`)}
            />
          }
        />
      )}
    </Screen>
  );
}
