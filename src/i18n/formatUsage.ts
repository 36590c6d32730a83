import type { TFunction } from 'i18next';
import { FREE_LIMITS, type Limit } from '#/application/rules/plan';

/** "2 of 8", or after a lapse "10 (free plan allows 8)". The challenges' counter has a label. */
export function formatUsage(t: TFunction, limit: Limit, used: number) {
  const counter = limit === 'challenges' ? 'activeUsage' : 'usage';
  const allowed = FREE_LIMITS[limit];
  return t(`premium.${counter}.${used > allowed ? 'past' : 'within'}`, { used, limit: allowed });
}
