import type { TFunction } from 'i18next';
import { countsUp, type Category } from '../application/catalogue';
import type { Flaw } from '../application/formats/flaws';
import type { Problem } from '../application/problems';
import { LARGEST_FILE_MB } from '../application/ranges';
import { needOf } from '../application/rules/need';
import type { Standing } from '../application/rules/standing';

/** Joins short facts on one line. */
export const dotted = (...parts: (string | false | undefined)[]) =>
  parts.filter(Boolean).join(' · ');

/** Joins the parts of a spoken name. */
export const spoken = (...parts: (string | false | undefined)[]) =>
  parts.filter(Boolean).join(', ');

/** The group of strings that speaks of subjects and marks, or of tasks and targets. */
export const wordingFor = (category: Category) => (countsUp(category) ? 'tallied' : 'marked');

/** Month names come from the locale files, as `Intl` may give Sinhala's lunar months. */
export function sayDate(t: TFunction, time: number | string): string {
  const date = new Date(time);
  const month = t('common.months').split(',')[date.getMonth()] ?? '';
  return t('common.date', { day: date.getDate(), month, year: date.getFullYear() });
}

export const sayProblem = (t: TFunction, { code, min = 0, max = 0 }: Problem) =>
  t(`problem.${code}`, { min, max });

export const sayFlaw = (t: TFunction, flaw: Flaw) =>
  t(`flaw.${flaw.cause}`, { size: LARGEST_FILE_MB, where: 'where' in flaw ? flaw.where : '' });

export const sayPoints = (t: TFunction, { total, challenge }: Standing) =>
  t('common.pointsOf', { total, goal: challenge.goalPoint });

/** "3 of 9 marked", for challenges that have marks and not tallies. */
export const sayMarked = (t: TFunction, { challenge, marked, subjects }: Standing) =>
  countsUp(challenge.category)
    ? undefined
    : t('challenges.marked', { marked, subjects: subjects.length });

export function sayNeed(t: TFunction, standing: Standing): string {
  const need = needOf(standing);
  const { toGo } = standing;
  switch (need.kind) {
    case 'reached':
      return t('need.reached');
    case 'keepCounting':
      return t('need.keepCounting', { toGo });
    case 'spread':
      return t(standing.marked > 0 ? 'need.spread' : 'need.spreadAll', { toGo, ...need });
    case 'outOfReach':
      if (standing.marked === 0)
        return t(`${wordingFor(standing.challenge.category)}.unreachable`, {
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

export const sayPercent = (t: TFunction, value: number | string) => t('common.percent', { value });
