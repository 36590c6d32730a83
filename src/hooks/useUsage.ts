import { useTranslation } from 'react-i18next';
import { FREE_LIMITS, type Limit } from '#/application/rules/plan';
import { usePlan } from './usePlan';

/** "2 of 2" on the free plan, so that a limit is seen before it is met. */
export function useUsage(limit: Limit, used: number): string | undefined {
  const { t } = useTranslation();
  return usePlan() === 'free' ? t('premium.usage', { used, limit: FREE_LIMITS[limit] }) : undefined;
}
