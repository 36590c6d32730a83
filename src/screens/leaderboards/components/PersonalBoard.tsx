import { useTranslation } from 'react-i18next';
import { selectPersonalBests, type BoardFilter } from '#/application/selectors/boards';
import type { Profile } from '#/application/selectors/family';
import { ChildHeading } from '#/components/ChildHeading';
import { Caption } from '#/components/common/Caption';
import { Card } from '#/components/common/Card';
import { Column } from '#/components/common/Stacks';
import { formatChange, formatPercent } from '#/i18n/format';
import { formatImprovementSource, formatAverageSource } from '../sources';
import { BoardRow } from './BoardRow';

export function PersonalBoard({ family, filter }: { family: Profile[]; filter: BoardFilter }) {
  const { t } = useTranslation();
  return (
    <Column gap="md">
      {selectPersonalBests(family, filter).map(({ child, best, improvement }) => (
        <Card key={child.id}>
          <ChildHeading child={child} />
          <BoardRow
            title={t('boards.personal')}
            source={best ? formatAverageSource(t, best.summary) : t('boards.noMarks')}
            result={best && { figure: formatPercent(t, best.value), summary: best.summary }}
          />
          <BoardRow
            title={t('boards.mostImproved')}
            source={
              improvement ? formatImprovementSource(t, improvement) : t('boards.notEnoughHistory')
            }
            result={
              improvement && {
                figure: formatChange(t, improvement.value),
                summary: improvement.summary,
              }
            }
          />
        </Card>
      ))}
      <Caption>{t('boards.averageNote')}</Caption>
    </Column>
  );
}
