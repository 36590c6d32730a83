import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChallengeSummary } from '#/application/rules/summary';
import { useBreakpoints } from '#/hooks/useBreakpoints';
import { useT } from '#/hooks/useLanguage';
import { formatNumber, formatPoints, formatProgress, joinWithCommas } from '#/i18n/format';
import { space } from '#/theme/metrics';
import { HeroCard } from './common/Card';
import { ProgressBar } from './common/ProgressBar';
import { FitText, Text } from './common/Text';

/** Fits "100% of goal", so that the bar keeps its length as the figure changes. */
const PROGRESS_WIDTH = 84;

interface Props {
  summary: ChallengeSummary;
  /** Where the bar starts, if it is about to fill to the challenge's progress. */
  barPercent?: number;
  /** Follows typing, so the bar does not glide. */
  live?: boolean;
  /** Whose challenge it is, above the total, and what stands on either side of the two. */
  caption?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  children?: ReactNode;
}

/** A challenge's total and progress. Each has a line to itself, so no figure changes the height. */
export function ProgressHero({
  summary,
  barPercent,
  live,
  caption,
  leading,
  trailing,
  children,
}: Props) {
  const t = useT();
  const { width, short, wordZoom } = useBreakpoints();
  const stacked = width === 'small';
  const { total, challenge } = summary;
  const progress = formatProgress(t, summary);
  const unit = t(total > challenge.goalPoint ? 'figures.pastGoal' : 'figures.ofGoal', {
    goal: challenge.goalPoint,
  });

  return (
    <HeroCard style={[styles.hero, short && styles.short]}>
      <View style={styles.row}>
        {width === 'large' && leading}
        <View style={styles.fill}>
          {caption !== undefined && (
            <FitText variant="caption" color="onBrown">
              {caption}
            </FitText>
          )}
          <Text variant={short || width !== 'large' ? 'title' : 'figure'} color="onBrown">
            {formatNumber(total) + (stacked ? '\n' : ' ')}
            <Text
              variant={width === 'large' ? 'label' : 'tag'}
              color="onBrown"
              style={styles.inline}
            >
              {unit}
            </Text>
          </Text>
        </View>
        {trailing}
      </View>
      <View style={!stacked && styles.row}>
        <View style={!stacked && styles.fill}>
          <ProgressBar
            percent={barPercent ?? summary.progress}
            accessibility={{
              label: t('common.progress'),
              value: joinWithCommas(formatPoints(t, summary), progress),
            }}
            glides={!live}
            onBrown
          />
        </View>
        <Text
          variant="tag"
          color="onBrown"
          style={!stacked && [styles.progress, { minWidth: PROGRESS_WIDTH * wordZoom }]}
        >
          {progress}
        </Text>
      </View>
      {children}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  hero: { paddingVertical: 12, paddingHorizontal: space.md, gap: space.xs },
  short: { paddingVertical: space.sm, gap: 0 },
  // On a phone, a line height of its own would cut the top off the larger total.
  inline: { lineHeight: undefined },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  fill: { flex: 1 },
  progress: { flexShrink: 0, textAlign: 'right' },
});
