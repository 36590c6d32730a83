import { useTranslation } from 'react-i18next';
import type { ChallengeSummary } from '#/application/rules/summary';
import { formatMarked } from '#/i18n/format';
import { formatNeed } from '#/i18n/formatNeed';
import { Caption } from './common/Caption';

/** What is still needed, on a hero card. */
export function GoalHint({ summary }: { summary: ChallengeSummary }) {
  const { t } = useTranslation();
  const marked = summary.reached ? undefined : formatMarked(t, summary);
  const need = formatNeed(t, summary);
  return (
    <Caption color="onBrown">{marked ? t('need.afterMarked', { marked, need }) : need}</Caption>
  );
}
