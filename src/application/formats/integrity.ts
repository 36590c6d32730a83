import { groupByChallenge } from '../challengeRecords';
import type { Records } from '../records';
import { summarize } from '../rules/summary';
import type { LoadError } from './loadError';

const LISTS = ['children', 'challenges', 'subjects', 'rewards', 'markEntries'] as const;

function firstDuplicate(rows: { id: string }[]): number {
  const seen = new Set<string>();
  return rows.findIndex((row, index) => seen.add(row.id).size <= index);
}

/** Finds what a schema cannot: repeated ids, broken references and marks that do not fit. */
export function findIntegrityError(records: Records): LoadError | undefined {
  const { children, challenges, subjects, rewards, markEntries } = records;
  const groups = groupByChallenge(records);
  const childIds = new Set(children.map((child) => child.id));
  const challengeOfSubject = new Map(subjects.map((subject) => [subject.id, subject.challengeId]));
  const overfull = [...groups.values()]
    .flatMap((group) => summarize(group).lines)
    .find(({ subject, entry }) => entry && entry.mark > subject.maxMark);

  const findings = [
    ...LISTS.map((list) => ['duplicateId', list, firstDuplicate(records[list])] as const),
    ['orphan', 'challenges', challenges.findIndex((row) => !childIds.has(row.childId))],
    ['orphan', 'subjects', subjects.findIndex((row) => !groups.has(row.challengeId))],
    ['orphan', 'rewards', rewards.findIndex((row) => !groups.has(row.challengeId))],
    [
      'orphan',
      'markEntries',
      markEntries.findIndex((row) => challengeOfSubject.get(row.subjectId) !== row.challengeId),
    ],
    [
      'noSubjects',
      'challenges',
      challenges.findIndex((row) => row.status !== 'draft' && !groups.get(row.id)?.subjects.length),
    ],
    ['markAboveMax', 'markEntries', overfull?.entry ? markEntries.indexOf(overfull.entry) : -1],
  ] as const;

  const found = findings.find(([, , index]) => index >= 0);
  return found && { cause: found[0], where: `${found[1]}.${found[2]}` };
}
