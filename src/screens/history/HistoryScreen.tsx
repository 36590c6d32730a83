import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import type { ChallengeSummary } from '#/application/rules/summary';
import { selectProfile, selectResults } from '#/application/selectors/family';
import { Caption } from '#/components/common/Caption';
import { CardButton } from '#/components/common/Card';
import { EmptyView } from '#/components/common/EmptyView';
import { Column, Row } from '#/components/common/Stacks';
import { Text } from '#/components/common/Text';
import { GoBackIfDeleted } from '#/components/layout/GoBackIfDeleted';
import { LONG_LIST } from '#/components/layout/longList';
import { Screen } from '#/components/layout/Screen';
import { LineChart } from '#/components/LineChart';
import type { ScreenProps } from '#/hooks/useStackNavigation';
import { useRecords } from '#/hooks/useStore';
import { joinWithDots, formatDate, formatPercent, joinWithCommas } from '#/i18n/format';

export function HistoryScreen({ navigation, route }: ScreenProps<'History'>) {
  const { t } = useTranslation();
  const profile = selectProfile(useRecords(), route.params.childId);
  if (!profile) return <GoBackIfDeleted />;
  const results = selectResults(profile);

  function renderRow({ item: { challenge, marked, average, date } }: { item: ChallengeSummary }) {
    const about = joinWithDots(formatDate(t, date), t(`category.${challenge.category}`));
    const result = marked > 0 ? formatPercent(t, average) : t('history.noMarks');
    return (
      <CardButton
        label={joinWithCommas(challenge.title, about, result)}
        onPress={() => navigation.navigate('ChallengeDetail', { id: challenge.id })}
      >
        <Row>
          <Column gap="none" grow>
            <Text variant="label">{challenge.title}</Text>
            <Caption>{about}</Caption>
          </Column>
          <Text variant={marked > 0 ? 'title' : 'caption'}>{result}</Text>
        </Row>
      </CardButton>
    );
  }

  return (
    <Screen title={t('family.history', { name: profile.child.name })}>
      {(scroll) => (
        <FlatList
          {...scroll}
          {...LONG_LIST}
          data={profile.finished}
          keyExtractor={({ challenge }) => challenge.id}
          renderItem={renderRow}
          ListHeaderComponent={results.length > 0 ? <LineChart newestFirst={results} /> : null}
          ListEmptyComponent={
            <EmptyView
              icon="stats-chart-outline"
              title={t('challenges.noPastTitle')}
              body={t('challenges.noPastBody')}
            />
          }
        />
      )}
    </Screen>
  );
}
