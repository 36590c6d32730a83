import type { CategoryFilter } from '#/application/rules/categoryFilter';
import { subjectNameIn } from '#/application/rules/subjectNames';
import type { SubjectRanking } from '#/application/selectors/subjectBoards';
import { useLanguage, useT } from '#/hooks/useLanguage';
import { useStackNavigation } from '#/hooks/useStackNavigation';
import { formatPercent } from '#/i18n/format';
import { latestHighlight } from '../formatDetails';
import { BoardRow } from './BoardRow';
import { BoardSection } from './BoardSection';

export function SubjectBoard({ board, filter }: { board: SubjectRanking; filter: CategoryFilter }) {
  const t = useT();
  const navigation = useStackNavigation();
  const subject = subjectNameIn(useLanguage(), board.name);
  const hint = t('boards.bestIn', { subject });
  return (
    <BoardSection title={subject} measure={t('boards.best')}>
      {board.rows.map((row) => (
        <BoardRow
          key={row.child.id}
          t={t}
          title={row.child.name}
          avatarId={row.child.avatarId}
          place={row}
          figure={formatPercent(t, row.value)}
          highlight={row.trend && latestHighlight(t, row.trend)}
          misdated={row.misdated}
          hint={hint}
          onPress={() => navigation.navigate('History', { childId: row.child.id, subject, filter })}
        />
      ))}
    </BoardSection>
  );
}
