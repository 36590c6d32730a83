import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Challenge } from '#/application/records';
import type { ChallengeSummary } from '#/application/rules/summary';
import { Badge } from '#/components/common/Badge';
import { Caption } from '#/components/common/Caption';
import { Card } from '#/components/common/Card';
import { Emoji } from '#/components/common/Icon';
import { ProgressBar } from '#/components/common/ProgressBar';
import { Column, Row } from '#/components/common/Stacks';
import { Text } from '#/components/common/Text';
import { formatPoints, joinWithCommas } from '#/i18n/format';
import { colors } from '#/theme/colors';

const MAX_NAMED = 5;

interface Props {
  running: ChallengeSummary[];
  celebrated: Challenge[];
}

/** The still message for newly reached goals, and a bar for each running challenge. */
export function Goals({ running, celebrated }: Props) {
  const { t } = useTranslation();
  const named = celebrated.slice(0, MAX_NAMED).map((goal) => goal.title);
  const titles = joinWithCommas(...named, celebrated.length > MAX_NAMED && '…');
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
      {running.map((summary) => (
        <Card key={summary.challenge.id}>
          <Row spread>
            <Text variant="label">{summary.challenge.title}</Text>
            {summary.reached && <Badge text={t('status.goal_reached')} reached />}
          </Row>
          <ProgressBar
            percent={summary.progress}
            tone={summary.reached ? 'reached' : 'brown'}
            height={16}
            accessibility={{ label: summary.challenge.title, value: formatPoints(t, summary) }}
          />
          <Caption>{formatPoints(t, summary)}</Caption>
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
