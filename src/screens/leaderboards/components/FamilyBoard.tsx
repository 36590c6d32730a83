import { useTranslation } from 'react-i18next';
import {
  selectMostImproved,
  selectTopScorers,
  type BoardFilter,
} from '#/application/selectors/boards';
import type { Profile } from '#/application/selectors/family';
import { Caption } from '#/components/common/Caption';
import { Column } from '#/components/common/Stacks';
import { formatChange } from '#/i18n/format';
import { formatImprovementSource, formatAverageSource } from '../sources';
import { RankedBoard } from './RankedBoard';

export function FamilyBoard({ family, filter }: { family: Profile[]; filter: BoardFilter }) {
  const { t } = useTranslation();
  const scorers = selectTopScorers(family, filter);
  const improvers = selectMostImproved(family, filter);
  return (
    <Column gap="md">
      <RankedBoard
        title={t('boards.topScorer')}
        rows={scorers.rows}
        sourceOf={(_, row) => formatAverageSource(t, row.summary)}
        unranked={{ children: scorers.unranked, reason: t('boards.noActiveMarks') }}
      />
      <RankedBoard
        title={t('boards.mostImproved')}
        rows={improvers.rows}
        sourceOf={formatImprovementSource}
        figureOf={formatChange}
        unranked={{ children: improvers.unranked, reason: t('boards.notEnoughHistory') }}
      />
      {family.length === 1 && <Caption>{t('boards.oneChild')}</Caption>}
      <Caption>{t('boards.averageNote')}</Caption>
    </Column>
  );
}
