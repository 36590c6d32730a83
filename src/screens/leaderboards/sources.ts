import type { TFunction } from 'i18next';
import { isRunning, type Standing } from '../../application/rules/standing';
import type { Improvement, SubjectPlacing } from '../../application/selectors/boards';
import { dotted, sayDate, sayMarked, sayPercent, spoken } from '../../i18n/phrases';

function sayWhen(t: TFunction, standing: Standing): string {
  return isRunning(standing.challenge) ? t('boards.ongoing') : sayDate(t, standing.date);
}

export function sayScoreSource(t: TFunction, standing: Standing): string {
  const partly = standing.marked < standing.subjects.length;
  return dotted(standing.challenge.title, partly && sayMarked(t, standing), sayWhen(t, standing));
}

export function sayImprovementSource(
  t: TFunction,
  { value, standing, previous }: Improvement,
): string {
  const change = value === 0 ? 'same' : value > 0 ? 'up' : 'down';
  const from = t(`boards.${change}`, { score: previous.score, title: previous.challenge.title });
  return spoken(standing.challenge.title, from);
}

export const saySubjectSource = (t: TFunction, { standing, line }: SubjectPlacing) =>
  dotted(
    `${line.entry?.mark} / ${line.subject.maxMark}`,
    standing.challenge.title,
    sayWhen(t, standing),
  );

/** A rise or a fall, with its sign. */
export function sayChange(t: TFunction, change: number): string {
  const sign = change > 0 ? '+' : change < 0 ? '−' : '';
  return sayPercent(t, sign + Math.abs(change));
}
