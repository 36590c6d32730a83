import type { TFunction } from 'i18next';
import type { CountActivity } from '#/application/rules/counts';
import { daysBetween } from '#/application/rules/dates';
import { lastEntryTime, type ChallengeSummary } from '#/application/rules/summary';
import { formatSigned, joinWithCommas } from './format';

/** Month names come from the locale files, as `Intl` may give Sinhala's lunar months. */
export function formatDate(t: TFunction, time: number | string): string {
  const date = new Date(time);
  const month = t('common.months').split(',')[date.getMonth()] ?? '';
  return t('common.date', { day: date.getDate(), month, year: String(date.getFullYear()) });
}

/** "3 Mar 2026, 14:30", in the phone's time zone. */
export function formatDateTime(t: TFunction, time: string): string {
  const date = new Date(time);
  const clock = [date.getHours(), date.getMinutes()].map((part) => String(part).padStart(2, '0'));
  return joinWithCommas(formatDate(t, time), clock.join(':'));
}

/** "today", "yesterday", a weekday within the last week, or else the date. */
export function formatDay(t: TFunction, time: number | string, today: number): string {
  const weekdays = t('days.weekdays').split(',');
  const daysAgo = daysBetween(time, today);
  if (daysAgo < 0 || daysAgo >= weekdays.length) return formatDate(t, time);
  return [t('days.today'), t('days.yesterday')][daysAgo] ?? weekdays[new Date(time).getDay()] ?? '';
}

/** "+1 today" or "Last counted Tuesday". */
export function formatActivity(t: TFunction, activity: CountActivity, today: number): string {
  switch (activity.kind) {
    case 'none':
      return t('habit.none');
    case 'today':
      return t('habit.today', { change: formatSigned(activity.change) });
    case 'earlier':
      return t('habit.lastCounted', { when: formatDay(t, activity.time, today) });
  }
}

/** When any task of a running habit was last counted. */
export const formatLastCounted = (t: TFunction, summary: ChallengeSummary, today: number) =>
  summary.marked > 0
    ? t('habit.lastCounted', { when: formatDay(t, lastEntryTime(summary), today) })
    : t('habit.none');
