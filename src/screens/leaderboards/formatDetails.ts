import type { TFunction } from 'i18next';
import type { CategoryFilter } from '#/application/rules/categoryFilter';
import { isRunning, type ChallengeSummary } from '#/application/rules/summary';
import type { Trend } from '#/application/rules/trend';
import type { Improvement } from '#/application/selectors/boards';
import { formatFilter } from '#/components/CategoryChips';
import { formatChange, formatSoFar, joinWithCommas, joinWithDots } from '#/i18n/format';
import { formatDate } from '#/i18n/formatDates';

/** The challenge behind an average, and its date or how far it has got. */
export const formatSource = (t: TFunction, summary: ChallengeSummary) =>
  joinWithDots(
    summary.challenge.title,
    isRunning(summary.challenge)
      ? (formatSoFar(t, summary) ?? t('boards.ongoing'))
      : formatDate(t, summary.date),
  );

export function formatImprovement(t: TFunction, { value, summary, from }: Improvement) {
  const direction = value === 0 ? 'same' : value > 0 ? 'up' : 'down';
  return joinWithCommas(
    summary.challenge.title,
    t(`boards.${direction}`, { average: from.value, title: from.summary.challenge.title }),
  );
}

export const longViewHighlight = (t: TFunction, { sinceFirst }: Improvement) => ({
  text: t('boards.sinceFirst', { change: formatChange(t, sinceFirst) }),
  isRise: sinceFirst > 0,
});

export const latestHighlight = (t: TFunction, { latest, sinceLast }: Trend) => ({
  text: joinWithDots(
    t('boards.latestOf', { value: latest.value }),
    sinceLast && t('boards.changeOf', { change: formatChange(t, sinceLast.value) }),
  ),
  isRise: sinceLast !== undefined && sinceLast.value > 0,
});

export const formatNoMarks = (t: TFunction, filter: CategoryFilter) =>
  filter === 'all'
    ? t('boards.noMarks')
    : t('boards.noMarksUnder', { filter: formatFilter(t, filter) });
