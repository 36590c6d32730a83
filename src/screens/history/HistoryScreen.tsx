import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { subjectNameIn } from '#/application/rules/subjectNames';
import { isFutureDated, isRunning, type ChallengeSummary } from '#/application/rules/summary';
import type { ResultValue } from '#/application/rules/trend';
import { selectProfile } from '#/application/selectors/family';
import { selectHistory } from '#/application/selectors/history';
import { Card } from '#/components/common/Card';
import { FilterChips } from '#/components/common/Chip';
import { EmptyView } from '#/components/common/EmptyView';
import { FigureButton } from '#/components/common/PressableBase';
import { Column } from '#/components/common/Stacks';
import { Caption, FitText, Text } from '#/components/common/Text';
import { GoBackIfDeleted, Screen } from '#/components/layout/Screen';
import { VirtualList } from '#/components/layout/VirtualList';
import { FutureDateFlag } from '#/components/ResultMarks';
import { useLanguage, useT } from '#/hooks/useLanguage';
import { useStackNavigation, type ScreenProps } from '#/hooks/useStackNavigation';
import { useRecords } from '#/hooks/useStore';
import { useToday } from '#/hooks/useToday';
import { formatPercent, joinWithCommas, joinWithDots } from '#/i18n/format';
import { formatDate } from '#/i18n/formatDates';
import { CARD_GAP, space } from '#/theme/metrics';
import { ReportCard } from './components/ReportCard';
import { TrendCard } from './components/TrendCard';

function HistoryRow({
  entry: { value, summary, line },
  today,
}: {
  entry: ResultValue;
  today: number;
}) {
  const t = useT();
  const navigation = useStackNavigation();
  const { challenge } = summary;
  const about = joinWithDots(
    formatDate(t, summary.date, today),
    line?.entry && t('figures.markOutOf', { mark: line.entry.mark, max: line.subject.maxMark }),
    isRunning(challenge) && t('history.notFinished'),
    summary.marked === 0 && t('history.noMarks'),
  );
  const figure = summary.marked > 0 && formatPercent(t, value);
  const misdated = isFutureDated(summary, today);

  return (
    <Card style={styles.card}>
      <FigureButton
        label={joinWithCommas(challenge.title, figure, about, misdated && t('figures.futureDate'))}
        onPress={() => navigation.navigate('ChallengeDetail', { id: challenge.id })}
        style={styles.row}
      >
        <Column gap="none" grow>
          <FitText variant="label">{challenge.title}</FitText>
          <Caption>{about}</Caption>
          {misdated && <FutureDateFlag />}
        </Column>
        {figure && <Text variant="title">{figure}</Text>}
      </FigureButton>
    </Card>
  );
}

/** A child's averages over time with the report card, or their line in one subject. */
export function HistoryScreen({ route }: ScreenProps<'History'>) {
  const t = useT();
  const language = useLanguage();
  const today = useToday();
  const { childId, subject, category } = route.params;
  const [chosenSeries, setChosenSeries] = useState<string | null>();
  // The chart and the report card show the same result, which is the newest until another is picked.
  const [pickedId, setPickedId] = useState<string>();
  const profile = selectProfile(useRecords(), childId);
  if (!profile) return <GoBackIfDeleted />;

  const { chips, seriesId, entries, trend } = selectHistory(
    profile,
    { subject, category, seriesId: chosenSeries },
    today,
  );
  const picked = trend.results.find(({ summary }) => summary.challenge.id === pickedId);
  const shown = picked ?? trend.latest;
  const pick = ({ challenge }: ChallengeSummary) => setPickedId(challenge.id);

  const options = chips.map(({ id, name, date }) => ({
    value: id,
    label: joinWithDots(
      name,
      chips.some((other) => other.id !== id && other.name === name) && formatDate(t, date),
    ),
  }));
  const header = (
    <View style={styles.header}>
      <FilterChips<string | null>
        options={[...options, { value: null, label: t('boards.all') }]}
        value={seriesId}
        onChange={(chosen) => {
          setChosenSeries(chosen);
          setPickedId(undefined);
        }}
      />
      {shown && (
        <TrendCard
          key={seriesId}
          name={subject ? subjectNameIn(language, subject) : t('figures.average')}
          trend={trend}
          picked={picked}
          onPick={pick}
        />
      )}
      {shown && !subject && (
        <ReportCard profile={profile} last={shown.summary} today={today} onPick={pick} />
      )}
    </View>
  );

  return (
    <Screen title={t('family.history', { name: profile.child.name })}>
      {(scroll) => (
        <VirtualList
          {...scroll}
          data={entries}
          keyExtractor={({ summary, line }) => line?.subject.id ?? summary.challenge.id}
          renderRow={(entry) => <HistoryRow entry={entry} today={today} />}
          estimatedRowHeight={65}
          header={header}
          ListEmptyComponent={
            <EmptyView
              icon="stats-chart-outline"
              title={t('boards.emptyTitle')}
              body={t('history.emptyBody')}
            />
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: CARD_GAP },
  card: { padding: 0 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: 12,
    paddingHorizontal: space.md,
  },
});
