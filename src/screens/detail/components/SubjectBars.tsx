import { StyleSheet } from 'react-native';
import type { Standing } from '../../../application/rules/standing';
import { Bar } from '../../../components/common/Bar';
import { Card } from '../../../components/common/Card';
import { Note } from '../../../components/common/Note';
import { Column, Row } from '../../../components/common/Stacks';
import { Text } from '../../../components/common/Text';
import { useWords } from '../../../hooks/useWords';
import { wordingFor } from '../../../i18n/phrases';

export function SubjectBars({ standing: { challenge, lines } }: { standing: Standing }) {
  const t = useWords();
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
                <Note>{mark}</Note>
                <Text variant="label" style={styles.points}>
                  {entry ? points : '–'}
                </Text>
              </Row>
            </Row>
            <Bar
              percent={points}
              height={6}
              speech={{ label: subject.name, value: t('common.points', { count: points }) }}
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
