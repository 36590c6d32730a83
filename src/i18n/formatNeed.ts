import type { TFunction } from 'i18next';
import { needOf } from '#/application/rules/need';
import { isRunning, type ChallengeSummary } from '#/application/rules/summary';
import { formatPercent, wordingFor } from './format';

/** What it still takes to reach the goal, as a sentence. */
export function formatNeed(t: TFunction, summary: ChallengeSummary): string {
  const need = needOf(summary);
  const count = summary.toGo;
  if (!summary.reached && !isRunning(summary.challenge)) return t('need.short', { count });
  switch (need.kind) {
    case 'reached':
      return t('need.reached');
    case 'keepCounting':
      return t('need.keepCounting', { count });
    case 'spread': {
      const each =
        'mark' in need.each
          ? t('figures.markOutOf', need.each)
          : formatPercent(t, need.each.percent);
      return t(summary.marked > 0 ? 'need.spread' : 'need.spreadAll', {
        count,
        open: need.open,
        each,
      });
    }
    case 'outOfReach':
      if (summary.marked === 0)
        return t(`${wordingFor(summary.challenge.category)}.unreachable`, {
          possible: need.bestTotal,
        });
      return t(need.open > 0 ? 'need.outOfReach' : 'need.short', {
        count,
        bestTotal: need.bestTotal,
      });
    case 'lastSubject':
      return t('need.lastSubject', {
        count,
        mark: need.mark,
        max: need.subject.maxMark,
        name: need.subject.name,
      });
  }
}

/** What a Save that reaches the goal does. */
export const formatUnlocks = (t: TFunction, count: number) =>
  count > 0 ? t('marks.unlocks', { count }) : t('marks.reachesGoal');
