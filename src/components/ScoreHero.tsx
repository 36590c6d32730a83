import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Standing } from '../application/rules/standing';
import { useWords } from '../hooks/useWords';
import { sayPercent, sayPoints, spoken } from '../i18n/phrases';
import { space } from '../theme/metrics';
import { Bar } from './common/Bar';
import { HeroCard } from './common/Card';
import { Row } from './common/Stacks';
import { Text } from './common/Text';

interface Props {
  standing: Standing;
  /** Where the bar stands, if it is about to move to the standing's progress. */
  barPercent?: number;
  compact?: boolean;
  top?: ReactNode;
  children: ReactNode;
}

/** A challenge's total, percentage and bar. */
export function ScoreHero({ standing, barPercent, compact, top, children }: Props) {
  const t = useWords();
  const percent = sayPercent(t, standing.progress);
  return (
    <HeroCard style={compact && styles.compact}>
      {top}
      <Row style={styles.figures}>
        <Text variant={compact ? 'title' : 'display'} color="onBrown" grow>
          {standing.total}{' '}
          <Text variant="label" color="onBrown" style={styles.inline}>
            {t('common.ofGoal', { goal: standing.challenge.goalPoint })}
          </Text>
        </Text>
        <Text variant="title" color="onBrown" style={styles.percent}>
          {percent}
        </Text>
      </Row>
      <Bar
        percent={barPercent ?? standing.progress}
        speech={{ label: t('common.progress'), value: spoken(sayPoints(t, standing), percent) }}
        height={12}
        onBrown
      />
      {children}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  compact: { paddingVertical: 10, paddingHorizontal: space.md, gap: space.xs },
  figures: { alignItems: 'baseline' },
  // On a phone, a line height of its own would cut the top off the larger total.
  inline: { lineHeight: undefined },
  percent: { flexShrink: 0 },
});
