import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChallengeSummary } from '#/application/rules/summary';
import { useBreakpoints } from '#/hooks/useBreakpoints';
import { useT } from '#/hooks/useLanguage';
import { formatNumber, formatPoints, formatProgress, joinWithCommas } from '#/i18n/format';
import { space } from '#/theme/metrics';
import { HeroCard } from './common/Card';
import { ProgressBar } from './common/ProgressBar';
import { Text } from './common/Text';

interface Props {
  summary: ChallengeSummary;
  /** Where the bar starts, if it is about to fill to the challenge's progress. */
  barPercent?: number;
  compact?: boolean;
  /** Follows typing, so the bar does not glide. */
  live?: boolean;
  top?: ReactNode;
  children?: ReactNode;
}

/** A challenge's total and progress. Each has a line to itself, so no figure changes the height. */
export function ProgressHero({ summary, barPercent, compact, live, top, children }: Props) {
  const t = useT();
  const { width, wordZoom } = useBreakpoints();
  const { total, challenge } = summary;
  const progress = formatProgress(t, summary);
  const unit =
    total > challenge.goalPoint
      ? t('figures.pointsUnit')
      : t('figures.ofGoal', { goal: challenge.goalPoint });

  return (
    <HeroCard style={compact && (children ? styles.compact : styles.figuresOnly)}>
      {top}
      <Text variant={compact ? 'title' : 'display'} color="onBrown">
        {formatNumber(total) + (width === 'small' ? '\n' : ' ')}
        <Text variant={width === 'small' ? 'tag' : 'label'} color="onBrown" style={styles.inline}>
          {unit}
        </Text>
      </Text>
      <View style={width !== 'small' && styles.row}>
        <View style={width !== 'small' && styles.bar}>
          <ProgressBar
            percent={barPercent ?? summary.progress}
            accessibility={{
              label: t('common.progress'),
              value: joinWithCommas(formatPoints(t, summary), progress),
            }}
            height={12}
            instant={live}
            onBrown
          />
        </View>
        <Text
          variant="tag"
          color="onBrown"
          style={width !== 'small' && [styles.progress, { minWidth: PROGRESS_WIDTH * wordZoom }]}
        >
          {progress}
        </Text>
      </View>
      {children}
    </HeroCard>
  );
}

/** Fits "100% of goal", so that the bar keeps its length as the figure changes. */
const PROGRESS_WIDTH = 84;

const styles = StyleSheet.create({
  compact: { padding: space.md, gap: space.xs },
  figuresOnly: { paddingVertical: space.sm, paddingHorizontal: space.md, gap: 0 },
  // On a phone, a line height of its own would cut the top off the larger total.
  inline: { lineHeight: undefined },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  bar: { flex: 1 },
  progress: { flexShrink: 0, textAlign: 'right' },
});
