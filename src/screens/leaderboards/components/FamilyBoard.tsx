import type { Child } from '#/application/records';
import { selectFamilyBoard, type BoardScope } from '#/application/selectors/boards';
import { Column } from '#/components/common/Stacks';
import { Caption } from '#/components/common/Text';
import { useT } from '#/hooks/useLanguage';
import { formatChange, formatPercent } from '#/i18n/format';
import { formatImprovement, formatNoMarks, formatSource } from '../formatBoards';
import { BoardRow, BoardSection } from './BoardRow';
import { LeaderHero } from './LeaderHero';

export function FamilyBoard({ scope }: { scope: BoardScope }) {
  const t = useT();
  const { today, filter } = scope;
  const { headline, topScorers, unrankedScorers, mostImproved, unrankedImprovers } =
    selectFamilyBoard(scope);
  const rowOf = (child: Child) => ({ title: child.name, child, today });

  return (
    <Column gap="md">
      {headline && <LeaderHero headline={headline} today={today} />}
      <BoardSection
        title={t('boards.topScorer')}
        measure={<Caption>{t('figures.average')}</Caption>}
      >
        {topScorers.map((row) => (
          <BoardRow
            key={row.child.id}
            {...rowOf(row.child)}
            place={row}
            figure={formatPercent(t, row.value)}
            details={[formatSource(t, row.summary, today)]}
            summary={row.summary}
          />
        ))}
        {unrankedScorers.map(({ child, latest }) => (
          <BoardRow
            key={child.id}
            {...rowOf(child)}
            figure={latest && formatPercent(t, latest.average)}
            details={
              latest
                ? [t('boards.unranked'), formatSource(t, latest, today)]
                : [formatNoMarks(t, filter)]
            }
            summary={latest}
          />
        ))}
      </BoardSection>
      <BoardSection
        title={t('boards.mostImproved')}
        measure={<Caption>{t('boards.sinceLast')}</Caption>}
      >
        {mostImproved.map((row) => (
          <BoardRow
            key={row.child.id}
            {...rowOf(row.child)}
            place={row}
            figure={formatChange(t, row.value)}
            details={formatImprovement(t, row, row.uncounted, today, row.sinceFirst)}
            summary={row.summary}
          />
        ))}
        {unrankedImprovers.map(({ child, improvement, uncounted }) => (
          <BoardRow
            key={child.id}
            {...rowOf(child)}
            figure={improvement && formatChange(t, improvement.value)}
            details={[
              ...(improvement ? [t('boards.unranked')] : []),
              ...formatImprovement(t, improvement, uncounted, today),
            ]}
            summary={improvement?.summary ?? uncounted}
          />
        ))}
        {mostImproved.length === 0 && <Caption>{t('boards.needsTwo')}</Caption>}
      </BoardSection>
      {scope.family.length === 1 && <Caption>{t('boards.oneChild')}</Caption>}
      <Caption>{t('boards.averageNote')}</Caption>
    </Column>
  );
}
