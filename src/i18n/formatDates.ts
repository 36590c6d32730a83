import type { TFunction } from 'i18next';
import type { Subject } from '#/application/records';
import { changeOnDay, countedDays } from '#/application/rules/counts';
import { daysBetween } from '#/application/rules/dates';
import { isSchool, type ChallengeSummary } from '#/application/rules/summary';
import { formatSigned, joinWithCommas } from './format';

/**
 * The year is left out if it is that of `today`. Month names come from the locale files, as `Intl`
 * may give Sinhala's lunar months.
 */
export function formatDate(t: TFunction, time: number | string, today = NaN): string {
  const date = new Date(time);
  const month = t('common.months').split(',')[date.getMonth()] ?? '';
  const year = date.getFullYear();
  return t(year === new Date(today).getFullYear() ? 'common.dayAndMonth' : 'common.date', {
    day: date.getDate(),
    month,
    year: String(year),
  });
}

/** "3 Mar 2026, 14:30", in the phone's time zone. */
export function formatDateTime(t: TFunction, time: string): string {
  const date = new Date(time);
  const clock = [date.getHours(), date.getMinutes()].map((part) => String(part).padStart(2, '0'));
  return joinWithCommas(formatDate(t, time), clock.join(':'));
}

/** "today", "yesterday", a weekday within the last week, or else the date. */
function formatDay(t: TFunction, time: number | string, today: number): string {
  const weekdays = t('days.weekdays').split(',');
  const daysAgo = daysBetween(time, today);
  if (daysAgo < 0 || daysAgo >= weekdays.length) return formatDate(t, time);
  return [t('days.today'), t('days.yesterday')][daysAgo] ?? weekdays[new Date(time).getDay()] ?? '';
}

/** When these tasks, or any of the habit's, were last counted. */
export function formatLastCounted(
  t: TFunction,
  habit: ChallengeSummary,
  today: number,
  tasks = habit.subjects,
): string {
  const day = countedDays(habit, tasks).at(-1);
  return day === undefined
    ? t('habit.none')
    : t('habit.lastCounted', { when: formatDay(t, day, today) });
}

/** "+1 today" for a task that moved on that day, and otherwise when it was last counted. */
export function formatActivity(
  t: TFunction,
  habit: ChallengeSummary,
  task: Subject,
  today: number,
  day = today,
): string {
  const change = changeOnDay(habit, task, day);
  return change === 0
    ? formatLastCounted(t, habit, today, [task])
    : t('habit.changeOn', { change: formatSigned(change), when: formatDay(t, day, today) });
}

/** How far a running challenge has got: "3 of 9 marked", or when it was last counted. */
export const formatStage = (t: TFunction, summary: ChallengeSummary, today: number) =>
  isSchool(summary)
    ? t('figures.marked', { marked: summary.marked, subjects: summary.subjects.length })
    : formatLastCounted(t, summary, today);
