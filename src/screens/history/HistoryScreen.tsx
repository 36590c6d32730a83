import { FlatList } from 'react-native';
import type { Standing } from '../../application/rules/standing';
import { selectProfile, selectResults } from '../../application/selectors/family';
import { CardButton } from '../../components/common/Card';
import { Invitation } from '../../components/common/Invitation';
import { Note } from '../../components/common/Note';
import { Column, Row } from '../../components/common/Stacks';
import { Text } from '../../components/common/Text';
import { Gone } from '../../components/layout/Gone';
import { LONG_LIST } from '../../components/layout/longList';
import { Screen } from '../../components/layout/Screen';
import type { ScreenProps } from '../../hooks/useStack';
import { useRecords } from '../../hooks/useStored';
import { useWords } from '../../hooks/useWords';
import { dotted, sayDate, sayPercent, spoken } from '../../i18n/phrases';
import { ScoreChart } from './components/ScoreChart';

export function HistoryScreen({ navigation, route }: ScreenProps<'History'>) {
  const t = useWords();
  const profile = selectProfile(useRecords(), route.params.childId);
  if (!profile) return <Gone />;
  const results = selectResults(profile);

  function renderRow({ item: { challenge, marked, score, date } }: { item: Standing }) {
    const about = dotted(sayDate(t, date), t(`category.${challenge.category}`));
    const result = marked > 0 ? sayPercent(t, score) : t('history.noMarks');
    return (
      <CardButton
        label={spoken(challenge.title, about, result)}
        onPress={() => navigation.navigate('ChallengeDetail', { id: challenge.id })}
      >
        <Row>
          <Column gap="none" grow>
            <Text variant="label">{challenge.title}</Text>
            <Note>{about}</Note>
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
          ListHeaderComponent={results.length > 0 ? <ScoreChart newestFirst={results} /> : null}
          ListEmptyComponent={
            <Invitation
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
