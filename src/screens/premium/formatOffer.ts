import type { TFunction } from 'i18next';
import { isHabit } from '#/application/catalogue';
import { FREE_LIMITS, LIMITED_LISTS, type Limit } from '#/application/rules/plan';
import type { PremiumParams } from '#/hooks/usePremiumOffer';

/** Names each limit that led to the Premium screen, and what it takes to stay within it. */
export function formatOffer(t: TFunction, params: PremiumParams) {
  const { reason, category, toFinish = 0, excess, afterFinish } = params;
  if (!reason) return { title: t('premium.offerTitle'), body: t('premium.offerBody') };
  if (reason === 'boards' || reason === 'reportCard')
    return { title: t(`premium.reason.${reason}`), body: t('premium.why.boards') };

  const rows = {
    subjects: category && isHabit(category) ? 'tasks' : 'subjects',
    rewards: 'rewards',
  } as const;
  const wordFor = (limit: Limit) => (limit === 'subjects' ? rows.subjects : limit);
  const why = (limit: Limit) => t(`premium.why.${wordFor(limit)}`, { limit: FREE_LIMITS[limit] });
  const list = LIMITED_LISTS.find((name) => name === reason);

  const lines: string[] = [why(reason)];
  if (reason === 'challenges') lines.push(t('premium.toFinish', { count: toFinish }));
  for (const name of LIMITED_LISTS) {
    if (!excess?.[name]) continue;
    if (name !== reason) lines.push(why(name));
    const extra = t(`premium.rows.${rows[name]}`, { count: excess[name] });
    lines.push(t(afterFinish ? 'premium.toLeaveOut' : 'premium.toRemove', { extra }));
  }
  if (list) lines.push(t(afterFinish ? 'premium.finishThenRepeat' : 'premium.kept'));

  const title =
    list && excess
      ? t(`premium.keepAll.${rows[list]}`, { total: FREE_LIMITS[list] + excess[list] })
      : t(`premium.reason.${wordFor(reason)}`);
  return { title, body: lines.join(' ') };
}
