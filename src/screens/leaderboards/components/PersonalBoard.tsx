import { selectPersonalBests, type BoardFilter } from '../../../application/selectors/boards';
import type { Profile } from '../../../application/selectors/family';
import { ChildHeading } from '../../../components/ChildHeading';
import { Card } from '../../../components/common/Card';
import { Note } from '../../../components/common/Note';
import { Column } from '../../../components/common/Stacks';
import { useWords } from '../../../hooks/useWords';
import { sayPercent } from '../../../i18n/phrases';
import { sayChange, sayImprovementSource, sayScoreSource } from '../sources';
import { BoardRow } from './BoardRow';

export function PersonalBoard({ family, filter }: { family: Profile[]; filter: BoardFilter }) {
  const t = useWords();
  return (
    <Column gap="md">
      {selectPersonalBests(family, filter).map(({ child, best, improvement }) => (
        <Card key={child.id}>
          <ChildHeading child={child} />
          <BoardRow
            title={t('boards.personal')}
            source={best ? sayScoreSource(t, best.standing) : t('boards.noMarks')}
            result={best && { figure: sayPercent(t, best.value), standing: best.standing }}
          />
          <BoardRow
            title={t('boards.mostImproved')}
            source={
              improvement ? sayImprovementSource(t, improvement) : t('boards.notEnoughHistory')
            }
            result={
              improvement && {
                figure: sayChange(t, improvement.value),
                standing: improvement.standing,
              }
            }
          />
        </Card>
      ))}
      <Note>{t('boards.scoreNote')}</Note>
    </Column>
  );
}
