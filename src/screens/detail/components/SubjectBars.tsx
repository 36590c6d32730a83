import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ChallengeSummary } from '#/application/rules/summary';
import { Caption } from '#/components/common/Caption';
import { Card } from '#/components/common/Card';
import { ProgressBar } from '#/components/common/ProgressBar';
import { Column, Row } from '#/components/common/Stacks';
import { Text } from '#/components/common/Text';
import { wordingFor } from '#/i18n/format';

export function SubjectBars({ summary: { challenge, lines } }: { summary: ChallengeSummary }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      {lines.map(({ subject, entry, points }) => {
        const mark = entry
          ? `${entry.mark} / ${subject.maxMark}`
          : t(`${wordingFor(challenge.category)}.none`);
        return (
          <Column key={subject.id} gap="xs">
            <Row spread>
              <Text variant="label">{subject.name}</Text>
              <Row gap="md" style={styles.figures}>
                <Caption>{mark}</Caption>
                <Text variant="label" style={styles.points}>
                  {entry ? points : '–'}
                </Text>
              </Row>
            </Row>
            <ProgressBar
              percent={points}
              height={6}
              accessibility={{ label: subject.name, value: t('common.points', { count: points }) }}
            />
          </Column>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  figures: { marginLeft: 'auto', maxWidth: '100%' },
  points: { minWidth: 28, flexShrink: 0, textAlign: 'right' },
});
