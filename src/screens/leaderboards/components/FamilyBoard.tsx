import type { Child } from '#/application/records';
import { selectFamilyBoard, type BoardScope } from '#/application/selectors/boards';
import { Column } from '#/components/common/Stacks';
import { Caption } from '#/components/common/Text';
import { useT } from '#/hooks/useLanguage';
import { formatChange, formatPercent } from '#/i18n/format';
import {
  formatImprovement,
  formatNoMarks,
  formatSource,
  longViewHighlight,
} from '../formatDetails';
import { BoardSection } from './BoardSection';
import { LeaderHero } from './LeaderHero';
import { ResultRow } from './ResultRow';

export function FamilyBoard({ scope }: { scope: BoardScope }) {
  const t = useT();
  const { headline, topScorers, withoutActive, mostImproved, withoutHistory } =
    selectFamilyBoard(scope);
  const rowOf = ({ name, avatarId }: Child) => ({ t, title: name, avatarId, today: scope.today });

  return (
    <Column gap="md">
      {headline && <LeaderHero headline={headline} />}
      <BoardSection title={t('boards.topScorer')} measure={t('figures.average')}>
        {topScorers.map((row) => (
          <ResultRow
            key={row.child.id}
            {...rowOf(row.child)}
            place={row}
            figure={formatPercent(t, row.value)}
            details={[formatSource(t, row.summary)]}
            summary={row.summary}
          />
        ))}
        {withoutActive.map(({ child, latest }) => (
          <ResultRow
            key={child.id}
            {...rowOf(child)}
            figure={latest && formatPercent(t, latest.value)}
            details={
              latest
                ? [t('boards.unranked'), formatSource(t, latest.summary)]
                : [formatNoMarks(t, scope.filter)]
            }
            summary={latest?.summary}
          />
        ))}
      </BoardSection>
      <BoardSection title={t('boards.mostImproved')} measure={t('boards.sinceLast')}>
        {mostImproved.map((row) => (
          <ResultRow
            key={row.child.id}
            {...rowOf(row.child)}
            place={row}
            figure={formatChange(t, row.value)}
            details={[formatImprovement(t, row)]}
            highlight={longViewHighlight(t, row)}
            summary={row.summary}
          />
        ))}
        {withoutHistory.map(({ child }) => (
          <ResultRow
            key={child.id}
            {...rowOf(child)}
            details={[t('boards.notEnoughHistory')]}
            summary={undefined}
          />
        ))}
        {mostImproved.length === 0 && <Caption>{t('boards.needsTwo')}</Caption>}
      </BoardSection>
      {scope.family.length === 1 && <Caption>{t('boards.oneChild')}</Caption>}
      <Caption>{t('boards.averageNote')}</Caption>
    </Column>
  );
}
