import { isHabit } from '../catalogue';
import type { Child } from '../records';
import { applyFilter } from '../rules/categoryFilter';
import { hasResult } from '../rules/personalBest';
import { rank, type Ranked } from '../rules/ranking';
import { subjectKey } from '../rules/subjectNames';
import { isFutureDated, type ChallengeSummary, type SubjectLine } from '../rules/summary';
import { bestValue, trendOf, type ResultValue, type Trend } from '../rules/trend';
import type { BoardScope } from './boards';
import type { Profile } from './family';

export type SubjectResult = ResultValue & { line: SubjectLine };

export interface SubjectBoardRow {
  child: Child;
  /** The child's best percentage. */
  value: number;
  trend: Trend | undefined;
  /** Whether any of the results is dated after today. */
  misdated: boolean;
}

export interface SubjectRanking {
  key: string;
  name: string;
  isTask: boolean;
  rows: Ranked<SubjectBoardRow>[];
}

/** A subject's change since last time. */
export interface SubjectChange {
  name: string;
  value: number;
}

interface SubjectGroup extends Omit<SubjectRanking, 'rows'> {
  byChild: Map<Child, SubjectResult[]>;
}

type ChildChallenges = Pick<Profile, 'child' | 'challenges'>;

const markedLines = (summary: ChallengeSummary) =>
  hasResult(summary) ? summary.lines.filter(({ entry }) => entry) : [];

/** School subjects come before tasks, and then those that more children take. No mark has a say. */
function groupBySubject(
  family: ChildChallenges[],
  linesOf: (summary: ChallengeSummary) => SubjectLine[],
) {
  const byKey = new Map<string, SubjectGroup>();
  // Thousands of lines share a few spellings, and each spelling is normalised once.
  const bySpelling = new Map<string, SubjectGroup>();

  function addSpelling(name: string) {
    const key = subjectKey(name);
    const group = byKey.get(key) ?? { key, name, isTask: true, byChild: new Map() };
    byKey.set(key, group);
    bySpelling.set(name, group);
    return group;
  }

  for (const { child, challenges } of family) {
    for (const summary of challenges) {
      for (const line of linesOf(summary)) {
        const group: SubjectGroup =
          bySpelling.get(line.subject.name) ?? addSpelling(line.subject.name);
        group.isTask &&= isHabit(summary.challenge.category);
        const results = group.byChild.get(child) ?? [];
        results.push({ value: line.points, summary, line });
        group.byChild.set(child, results);
      }
    }
  }
  return [...byKey.values()].sort(
    (a, b) => Number(a.isTask) - Number(b.isTask) || b.byChild.size - a.byChild.size,
  );
}

/** A child's results in one subject, under any of its names, newest first. */
export function selectSubjectResults(profile: ChildChallenges, name: string): SubjectResult[] {
  const key = subjectKey(name);
  const group = groupBySubject([profile], markedLines).find((other) => other.key === key);
  return group?.byChild.get(profile.child) ?? [];
}

/** One board for each subject, ranked by each child's best. */
export function selectSubjectBoards({ family, filter, today }: BoardScope): SubjectRanking[] {
  const narrowed = family.map(({ child, challenges }) => ({
    child,
    challenges: applyFilter(challenges, filter),
  }));
  return groupBySubject(narrowed, markedLines).map(({ byChild, ...subject }) => ({
    ...subject,
    rows: rank(
      [...byChild].map(([child, results]) => ({
        child,
        value: bestValue(results),
        trend: trendOf(results, today),
        misdated: results.some(({ summary }) => isFutureDated(summary, today)),
      })),
    ),
  }));
}

/** What the free plan sees of the boards: who takes each subject, in the family's own order. */
export const selectSubjectPreviews = (family: Profile[]) =>
  groupBySubject(family, ({ lines }) => lines).map(({ key, name, byChild }) => ({
    key,
    name,
    children: [...byChild.keys()],
  }));

/**
 * The biggest rise and fall of each child who has a change to show. They stand above the boards, so
 * tasks count only where there is no school subject.
 */
export function selectBiggestChanges(family: Profile[], boards: SubjectRanking[]) {
  const school = boards.filter(({ isTask }) => !isTask);
  const counted = school.length > 0 ? school : boards;
  return family.flatMap(({ child }) => {
    const changes = counted.flatMap(({ name, rows }) => {
      const change = rows.find((row) => row.child === child)?.trend?.sinceLast;
      return change ? { name, value: change.value } : [];
    });
    const biggest = (sign: number): SubjectChange | undefined =>
      changes
        .filter(({ value }) => Math.sign(value) === sign)
        .sort((a, b) => Math.abs(b.value) - Math.abs(a.value))[0];
    return changes.length > 0 ? { child, rise: biggest(1), fall: biggest(-1) } : [];
  });
}
