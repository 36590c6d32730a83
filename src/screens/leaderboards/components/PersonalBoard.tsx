import { StyleSheet } from 'react-native';
import { selectStandings, type BoardScope } from '#/application/selectors/boards';
import { ChildHeading } from '#/components/Avatar';
import { Card } from '#/components/common/Card';
import { Column } from '#/components/common/Stacks';
import { Caption } from '#/components/common/Text';
import { useT } from '#/hooks/useLanguage';
import { formatChange, formatPercent } from '#/i18n/format';
import { formatImprovement, formatNoMarks, formatSource } from '../formatBoards';
import { BoardRow } from './BoardRow';

export function PersonalBoard({ scope }: { scope: BoardScope }) {
  const t = useT();
  const { today, filter } = scope;
  return (
    <Column gap="md">
      {selectStandings(scope).map(({ child, best, improvement, uncounted, misdated }) => (
        <Card key={child.id} style={styles.card}>
          <ChildHeading child={child}>
            {best && <Caption>{t('figures.average')}</Caption>}
          </ChildHeading>
          <BoardRow
            title={t('boards.personal')}
            figure={best && formatPercent(t, best.average)}
            details={[best ? formatSource(t, best, today) : formatNoMarks(t, filter)]}
            summary={best}
            today={today}
          />
          <BoardRow
            title={t(
              improvement && improvement.value <= 0 ? 'boards.sinceLast' : 'boards.mostImproved',
            )}
            figure={improvement && formatChange(t, improvement.value)}
            details={formatImprovement(t, improvement, uncounted, today)}
            summary={improvement?.summary ?? uncounted}
            today={today}
          />
          {misdated && (
            <BoardRow title={formatSource(t, misdated, today)} summary={misdated} today={today} />
          )}
        </Card>
      ))}
      <Caption>{t('boards.averageNote')}</Caption>
    </Column>
  );
}

const styles = StyleSheet.create({ card: { gap: 0 } });
