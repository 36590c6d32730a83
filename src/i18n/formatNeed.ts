import type { TFunction } from 'i18next';
import { needOf } from '#/application/rules/need';
import type { ChallengeSummary } from '#/application/rules/summary';
import { formatMarked, formatPercent, wordingFor } from './format';

export function formatNeed(t: TFunction, summary: ChallengeSummary): string {
  const need = needOf(summary);
  const { toGo } = summary;
  switch (need.kind) {
    case 'reached':
      return t('need.reached');
    case 'keepCounting':
      return t('need.keepCounting', { toGo });
    case 'spread': {
      const each =
        'mark' in need.each ? t('need.markOutOf', need.each) : formatPercent(t, need.each.percent);
      return t(summary.marked > 0 ? 'need.spread' : 'need.spreadAll', {
        toGo,
        open: need.open,
        each,
      });
    }
    case 'outOfReach':
      if (summary.marked === 0)
        return t(`${wordingFor(summary.challenge.category)}.unreachable`, {
          possible: need.bestTotal,
        });
      return t(need.open > 0 ? 'need.outOfReach' : 'need.short', { toGo, ...need });
    case 'lastSubject':
      return t('need.lastSubject', {
        toGo,
        mark: need.mark,
        max: need.subject.maxMark,
        name: need.subject.name,
      });
  }
}

/** How many papers are back, and what is still needed. */
export function formatGoalHint(t: TFunction, summary: ChallengeSummary): string {
  const marked = summary.reached ? undefined : formatMarked(t, summary);
  const need = formatNeed(t, summary);
  return marked ? t('need.afterMarked', { marked, need }) : need;
}
