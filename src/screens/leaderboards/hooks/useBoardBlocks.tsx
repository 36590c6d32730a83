import type { ReactElement } from 'react';
import { subjectNameIn } from '#/application/rules/subjectNames';
import { hasBoardResults, type BoardScope } from '#/application/selectors/boards';
import { selectSubjectBoards, selectSubjectPreviews } from '#/application/selectors/subjectBoards';
import { EmptyView } from '#/components/common/EmptyView';
import { NoChildrenView } from '#/components/NoChildrenView';
import { useLanguage, useT } from '#/hooks/useLanguage';
import { BiggestChanges } from '../components/BiggestChanges';
import { BoardOffer } from '../components/BoardOffer';
import { FamilyBoard } from '../components/FamilyBoard';
import { LockedBoard } from '../components/LockedBoard';
import { PersonalBoard } from '../components/PersonalBoard';
import { SubjectBoard } from '../components/SubjectBoard';

export const BOARDS = ['personal', 'family', 'subjects'] as const;
export type BoardId = (typeof BOARDS)[number];

/** A board as the blocks of a list, so that of thirty subjects only those in view are mounted. */
export function useBoardBlocks(board: BoardId, scope: BoardScope, locked: boolean): ReactElement[] {
  const t = useT();
  const language = useLanguage();
  const { family, filter } = scope;

  if (family.length === 0) return [<NoChildrenView key="noChildren" />];
  if (board === 'personal') return [<PersonalBoard key="personal" scope={scope} />];

  if (locked) {
    const everyone = family.map(({ child }) => child);
    const sections = board === 'family' ? (['topScorer', 'mostImproved'] as const) : [];
    const subjects = board === 'subjects' ? selectSubjectPreviews(family) : [];
    return [
      <BoardOffer key="offer" board={board} />,
      ...sections.map((key) => (
        <LockedBoard key={key} title={t(`boards.${key}`)} rows={everyone} />
      )),
      ...subjects.map(({ key, name, children }) => (
        <LockedBoard key={`locked:${key}`} title={subjectNameIn(language, name)} rows={children} />
      )),
    ];
  }

  if (!hasBoardResults(family)) {
    const text = { title: t('boards.emptyTitle'), body: t('boards.emptyBody') };
    return [<EmptyView key="empty" icon="trophy-outline" {...text} />];
  }
  if (board === 'family') return [<FamilyBoard key="family" scope={scope} />];

  const boards = selectSubjectBoards(scope);
  return [
    <BiggestChanges key="changes" family={family} boards={boards} />,
    ...boards.map((subject) => (
      <SubjectBoard key={`subject:${subject.key}`} board={subject} filter={filter} />
    )),
  ];
}
