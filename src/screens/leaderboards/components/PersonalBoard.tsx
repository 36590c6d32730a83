import { selectPersonalBests, type BoardScope } from '#/application/selectors/boards';
import { ChildHeading } from '#/components/ChildHeading';
import { Card } from '#/components/common/Card';
import { Column } from '#/components/common/Stacks';
import { Caption } from '#/components/common/Text';
import { useT } from '#/hooks/useLanguage';
import { formatChange, formatPercent } from '#/i18n/format';
import { formatImprovement, formatNoMarks, formatSource } from '../formatDetails';
import { ResultRow } from './ResultRow';

export function PersonalBoard({ scope }: { scope: BoardScope }) {
  const t = useT();
  const { today, filter } = scope;
  return (
    <Column gap="md">
      {selectPersonalBests(scope).map(({ child, best, improvement, misdated }) => (
        <Card key={child.id}>
          <ChildHeading child={child}>
            {best && <Caption>{t('figures.average')}</Caption>}
          </ChildHeading>
          <ResultRow
            t={t}
            title={t('boards.personal')}
            figure={best && formatPercent(t, best.average)}
            details={[best ? formatSource(t, best) : formatNoMarks(t, filter)]}
            summary={best}
            today={today}
          />
          <ResultRow
            t={t}
            title={t(
              improvement && improvement.value <= 0 ? 'boards.sinceLast' : 'boards.mostImproved',
            )}
            figure={improvement && formatChange(t, improvement.value)}
            details={[
              improvement ? formatImprovement(t, improvement) : t('boards.notEnoughHistory'),
            ]}
            summary={improvement?.summary}
            today={today}
          />
          {misdated && (
            <ResultRow t={t} title={formatSource(t, misdated)} summary={misdated} today={today} />
          )}
        </Card>
      ))}
      <Caption>{t('boards.averageNote')}</Caption>
    </Column>
  );
}
