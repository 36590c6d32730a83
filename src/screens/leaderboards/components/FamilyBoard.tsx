import {
  selectMostImproved,
  selectTopScorers,
  type BoardFilter,
} from '../../../application/selectors/boards';
import type { Profile } from '../../../application/selectors/family';
import { Note } from '../../../components/common/Note';
import { Column } from '../../../components/common/Stacks';
import { useWords } from '../../../hooks/useWords';
import { sayChange, sayImprovementSource, sayScoreSource } from '../sources';
import { RankedBoard } from './RankedBoard';

export function FamilyBoard({ family, filter }: { family: Profile[]; filter: BoardFilter }) {
  const t = useWords();
  const scorers = selectTopScorers(family, filter);
  const improvers = selectMostImproved(family, filter);
  return (
    <Column gap="md">
      <RankedBoard
        title={t('boards.topScorer')}
        rows={scorers.rows}
        sourceOf={(_, row) => sayScoreSource(t, row.standing)}
        unplaced={{ children: scorers.unplaced, reason: t('boards.noActiveMarks') }}
      />
      <RankedBoard
        title={t('boards.mostImproved')}
        rows={improvers.rows}
        sourceOf={sayImprovementSource}
        figureOf={sayChange}
        unplaced={{ children: improvers.unplaced, reason: t('boards.notEnoughHistory') }}
      />
      {family.length === 1 && <Note>{t('boards.oneChild')}</Note>}
      <Note>{t('boards.scoreNote')}</Note>
    </Column>
  );
}
