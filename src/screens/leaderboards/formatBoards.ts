import type { TFunction } from 'i18next';
import { isOverAMonthOld } from '#/application/rules/dates';
import { isRunning, type ChallengeSummary } from '#/application/rules/summary';
import { categoryOf, type BoardFilter, type Improvement } from '#/application/selectors/boards';
import { formatChange, formatSoFar, joinWithCommas, joinWithDots } from '#/i18n/format';
import { formatDate } from '#/i18n/formatDates';

export const formatFilter = (t: TFunction, filter: BoardFilter) =>
  t(filter === 'like' || filter === 'all' ? `boards.${filter}` : `category.${filter}`);

/** The challenge behind an average, and how far it has got. A finished or an old one has its date. */
export function formatSource(t: TFunction, summary: ChallengeSummary, today: number) {
  const current = isRunning(summary.challenge) && !isOverAMonthOld(summary.date, today);
  return joinWithDots(
    summary.challenge.title,
    !current && formatDate(t, summary.date),
    formatSoFar(t, summary) ?? (current && t('boards.ongoing')),
  );
}

/** What an improvement compares, its long view, and the newer result that it leaves out, a line each. */
export function formatImprovement(
  t: TFunction,
  improvement: Improvement | undefined,
  uncounted: ChallengeSummary | undefined,
  today: number,
  sinceFirst?: number,
) {
  const note = uncounted
    ? [t('boards.uncounted', { title: uncounted.challenge.title, average: uncounted.average })]
    : [];
  if (!improvement) return [t('boards.notEnoughHistory'), ...note];
  const { value, summary, from } = improvement;
  const direction = value === 0 ? 'same' : value > 0 ? 'up' : 'down';
  const against = t(`boards.${direction}`, { average: from.average, title: from.challenge.title });
  const longView =
    sinceFirst === undefined
      ? []
      : [t('boards.sinceFirst', { change: formatChange(t, sinceFirst) })];
  const date = isOverAMonthOld(summary.date, today) && formatDate(t, summary.date);
  return [
    joinWithCommas(joinWithDots(summary.challenge.title, date), against),
    ...longView,
    ...note,
  ];
}

export function formatNoMarks(t: TFunction, filter: BoardFilter) {
  const category = categoryOf(filter);
  return category
    ? t('boards.noMarksUnder', { filter: t(`category.${category}`) })
    : t('boards.noMarks');
}
