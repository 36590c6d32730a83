import { bundlesOf } from '../bundles';
import type { Records } from '../records';
import { standingOf } from '../rules/standing';
import type { Flaw } from './flaws';

const LISTS = ['children', 'challenges', 'subjects', 'rewards', 'markEntries'] as const;

function firstDuplicate(rows: { id: string }[]): number {
  const seen = new Set<string>();
  return rows.findIndex((row, index) => seen.add(row.id).size <= index);
}

/** Finds what a schema cannot: repeated ids, broken references and marks that do not fit. */
export function findFlaw(records: Records): Flaw | undefined {
  const { children, challenges, subjects, rewards, markEntries } = records;
  const bundles = bundlesOf(records);
  const childIds = new Set(children.map((child) => child.id));
  const challengeOfSubject = new Map(subjects.map((subject) => [subject.id, subject.challengeId]));
  const overfull = [...bundles.values()]
    .flatMap((bundle) => standingOf(bundle).lines)
    .find(({ subject, entry }) => entry && entry.mark > subject.maxMark);

  const findings = [
    ...LISTS.map((list) => ['duplicateId', list, firstDuplicate(records[list])] as const),
    ['orphan', 'challenges', challenges.findIndex((row) => !childIds.has(row.childId))],
    ['orphan', 'subjects', subjects.findIndex((row) => !bundles.has(row.challengeId))],
    ['orphan', 'rewards', rewards.findIndex((row) => !bundles.has(row.challengeId))],
    [
      'orphan',
      'markEntries',
      markEntries.findIndex((row) => challengeOfSubject.get(row.subjectId) !== row.challengeId),
    ],
    [
      'noSubjects',
      'challenges',
      challenges.findIndex(
        (row) => row.status !== 'draft' && !bundles.get(row.id)?.subjects.length,
      ),
    ],
    ['markAboveMax', 'markEntries', overfull?.entry ? markEntries.indexOf(overfull.entry) : -1],
  ] as const;

  const found = findings.find(([, , index]) => index >= 0);
  return found && { cause: found[0], where: `${found[1]}.${found[2]}` };
}
