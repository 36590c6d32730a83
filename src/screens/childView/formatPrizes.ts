import type { TFunction } from 'i18next';
import type { Reward } from '#/application/records';

/** "🚲 New bicycle and 2 more". */
export function formatPrizes(t: TFunction, [first, ...others]: Reward[]): string | undefined {
  if (!first) return undefined;
  const prize = `${first.icon} ${first.title}`;
  return others.length > 0 ? t('childView.morePrizes', { prize, number: others.length }) : prize;
}
