import type { TFunction } from 'i18next';
import { formatDate, joinWithCommas } from './format';

/** "3 Mar 2026, 14:30", in the phone's time zone. */
export function formatDateTime(t: TFunction, time: string): string {
  const date = new Date(time);
  const clock = [date.getHours(), date.getMinutes()].map((part) => String(part).padStart(2, '0'));
  return joinWithCommas(formatDate(t, time), clock.join(':'));
}
