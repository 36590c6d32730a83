import { StyleSheet, View } from 'react-native';
import { isHabit } from '#/application/catalogue';
import { countActivity } from '#/application/rules/counts';
import type { ChallengeSummary, SubjectLine } from '#/application/rules/summary';
import { Card } from '#/components/common/Card';
import { ProgressBar } from '#/components/common/ProgressBar';
import { Caption, FitText, Text } from '#/components/common/Text';
import { useT } from '#/hooks/useLanguage';
import { useToday } from '#/hooks/useToday';
import { formatNumber, wordingFor } from '#/i18n/format';
import { formatActivity } from '#/i18n/formatDates';
import { space } from '#/theme/metrics';

export function SubjectBars({ summary }: { summary: ChallengeSummary }) {
  const t = useT();
  const today = useToday();
  const { category } = summary.challenge;

  function renderLine(line: SubjectLine) {
    const { subject, entry } = line;
    const points = t('common.points', { count: line.points });
    return (
      <View key={subject.id} style={styles.line}>
        <View style={styles.figures}>
          <FitText variant="label" style={styles.name}>
            {subject.name}
          </FitText>
          <Caption>
            {entry
              ? `${formatNumber(entry.mark)} / ${formatNumber(subject.maxMark)}`
              : t(`${wordingFor(category)}.none`)}
          </Caption>
          {entry && <Text variant="tag">{points}</Text>}
        </View>
        <ProgressBar
          percent={line.points}
          height={6}
          accessibility={{ label: subject.name, value: points }}
        />
        {entry && isHabit(category) && (
          <Caption>{formatActivity(t, countActivity(summary, line, today), today)}</Caption>
        )}
      </View>
    );
  }

  return <Card style={styles.card}>{summary.lines.map(renderLine)}</Card>;
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  line: { gap: space.xs },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'flex-end',
    columnGap: 12,
  },
  name: { marginRight: 'auto' },
});
