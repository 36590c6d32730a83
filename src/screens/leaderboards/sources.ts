import type { TFunction } from 'i18next';
import { isRunning, type ChallengeSummary } from '#/application/rules/summary';
import type { Improvement, SubjectEntry } from '#/application/selectors/boards';
import { joinWithDots, formatDate, formatMarked, joinWithCommas } from '#/i18n/format';

function formatWhen(t: TFunction, summary: ChallengeSummary): string {
  return isRunning(summary.challenge) ? t('boards.ongoing') : formatDate(t, summary.date);
}

export function formatAverageSource(t: TFunction, summary: ChallengeSummary): string {
  const partly = summary.marked < summary.subjects.length;
  return joinWithDots(
    summary.challenge.title,
    partly && formatMarked(t, summary),
    formatWhen(t, summary),
  );
}

export function formatImprovementSource(
  t: TFunction,
  { value, summary, previous }: Improvement,
): string {
  const change = value === 0 ? 'same' : value > 0 ? 'up' : 'down';
  const from = t(`boards.${change}`, {
    average: previous.average,
    title: previous.challenge.title,
  });
  return joinWithCommas(summary.challenge.title, from);
}

export const formatSubjectSource = (t: TFunction, { summary, line }: SubjectEntry) =>
  joinWithDots(
    `${line.entry?.mark} / ${line.subject.maxMark}`,
    summary.challenge.title,
    formatWhen(t, summary),
  );
