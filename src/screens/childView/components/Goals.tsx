import { StyleSheet } from 'react-native';
import type { Challenge } from '../../../application/records';
import type { Standing } from '../../../application/rules/standing';
import { Bar } from '../../../components/common/Bar';
import { Card } from '../../../components/common/Card';
import { Emoji } from '../../../components/common/Glyph';
import { Note } from '../../../components/common/Note';
import { Pill } from '../../../components/common/Pill';
import { Column, Row } from '../../../components/common/Stacks';
import { Text } from '../../../components/common/Text';
import { useWords } from '../../../hooks/useWords';
import { sayPoints, spoken } from '../../../i18n/phrases';
import { colors } from '../../../theme/colors';

const MOST_NAMED = 5;

interface Props {
  running: Standing[];
  celebrated: Challenge[];
}

/** The still message for newly reached goals, and a bar for each running challenge. */
export function Goals({ running, celebrated }: Props) {
  const t = useWords();
  const named = celebrated.slice(0, MOST_NAMED).map((goal) => goal.title);
  const titles = spoken(...named, celebrated.length > MOST_NAMED && '…');
  return (
    <>
      {celebrated.length > 0 && (
        <Card role="alert" style={styles.cheer}>
          <Row>
            <Column gap="none" grow>
              <Text variant="title">{t('childView.didIt')}</Text>
              <Text>
                {t('childView.celebrate', {
                  titles,
                })}
              </Text>
            </Column>
            <Emoji symbol="🏆" size={40} />
          </Row>
        </Card>
      )}
      {running.map((standing) => (
        <Card key={standing.challenge.id}>
          <Row spread>
            <Text variant="label">{standing.challenge.title}</Text>
            {standing.reached && <Pill text={t('status.goal_reached')} reached />}
          </Row>
          <Bar
            percent={standing.progress}
            tone={standing.reached ? 'reached' : 'brown'}
            height={16}
            speech={{ label: standing.challenge.title, value: sayPoints(t, standing) }}
          />
          <Note>{sayPoints(t, standing)}</Note>
        </Card>
      ))}
      {running.length === 0 && (
        <Card>
          <Text color="quiet">{t('childView.noChallenge')}</Text>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({ cheer: { backgroundColor: colors.paleGold } });
