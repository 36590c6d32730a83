import { useTranslation } from 'react-i18next';
import type { Limit } from '#/application/rules/plan';
import { formatUsage } from '#/i18n/formatUsage';
import { usePlan } from './usePlan';

/** A limit's counter on the free plan, so that the limit is seen before it is met. */
export function useUsage(limit: Limit, used: number): string | undefined {
  const { t } = useTranslation();
  return usePlan() === 'free' ? formatUsage(t, limit, used) : undefined;
}
