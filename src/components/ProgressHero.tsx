import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ChallengeSummary } from '#/application/rules/summary';
import { formatPercent, formatPoints, joinWithCommas } from '#/i18n/format';
import { space } from '#/theme/metrics';
import { HeroCard } from './common/Card';
import { ProgressBar } from './common/ProgressBar';
import { Row } from './common/Stacks';
import { Text } from './common/Text';

interface Props {
  summary: ChallengeSummary;
  /** Where the bar stands, if it is about to move to the standing's progress. */
  barPercent?: number;
  compact?: boolean;
  top?: ReactNode;
  children: ReactNode;
}

/** A challenge's total, percentage and bar. */
export function ProgressHero({ summary, barPercent, compact, top, children }: Props) {
  const { t } = useTranslation();
  const percent = formatPercent(t, summary.progress);
  return (
    <HeroCard style={compact && styles.compact}>
      {top}
      <Row style={styles.figures}>
        <Text variant={compact ? 'title' : 'display'} color="onBrown" grow>
          {summary.total}{' '}
          <Text variant="label" color="onBrown" style={styles.inline}>
            {t('figures.ofGoal', { goal: summary.challenge.goalPoint })}
          </Text>
        </Text>
        <Text variant="title" color="onBrown" style={styles.percent}>
          {percent}
        </Text>
      </Row>
      <ProgressBar
        percent={barPercent ?? summary.progress}
        accessibility={{
          label: t('common.progress'),
          value: joinWithCommas(formatPoints(t, summary), percent),
        }}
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
