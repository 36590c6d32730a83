import { CATEGORIES, type Category } from '../catalogue';
import type { Child } from '../records';
import { rank, type Ranked } from '../rules/ranking';
import { subjectKey } from '../rules/subjectNames';
import { isRunning, type ChallengeSummary, type SubjectLine } from '../rules/summary';
import type { Profile } from './family';

export type BoardFilter = Category | 'all';

/** A child's number on a board, and the challenge that it comes from. */
export interface LeaderboardEntry {
  child: Child;
  value: number;
  summary: ChallengeSummary;
}

export type Improvement = LeaderboardEntry & { previous: ChallengeSummary };
export type SubjectEntry = LeaderboardEntry & { line: SubjectLine };

export interface Board<Row> {
  rows: Ranked<Row>[];
  /** The children who have no number for this board. */
  unranked: Child[];
}

/** The child's challenges that count on a board, newest first. */
const contenders = ({ challenges }: Profile, filter: BoardFilter) =>
  challenges.filter(
    ({ challenge, marked }) =>
      marked > 0 &&
      challenge.status !== 'draft' &&
      (filter === 'all' || challenge.category === filter),
  );

function bestOf(child: Child, summaries: ChallengeSummary[]): LeaderboardEntry | undefined {
  const [summary] = [...summaries].sort((a, b) => b.average - a.average);
  return summary && { child, value: summary.average, summary };
}

function improvementOf(profile: Profile, filter: BoardFilter): Improvement | undefined {
  const [summary, previous] = contenders(profile, filter).filter(
    ({ challenge }) => challenge.status === 'finished',
  );
  if (!summary || !previous) return undefined;
  return { child: profile.child, value: summary.average - previous.average, summary, previous };
}

function boardOf<Row extends LeaderboardEntry>(
  family: Profile[],
  place: (profile: Profile) => Row | undefined,
): Board<Row> {
  const rows = family.flatMap((profile) => place(profile) ?? []);
  const placed = new Set(rows.map((row) => row.child));
  const children = family.map((profile) => profile.child);
  return { rows: rank(rows), unranked: children.filter((child) => !placed.has(child)) };
}

/** The categories that have anything to show. */
export function selectBoardCategories(family: Profile[]): Category[] {
  const summaries = family.flatMap((profile) => contenders(profile, 'all'));
  const used = new Set(summaries.map(({ challenge }) => challenge.category));
  return CATEGORIES.filter((category) => used.has(category));
}

/** Each child against their own record. */
export const selectPersonalBests = (family: Profile[], filter: BoardFilter) =>
  family.map((profile) => ({
    child: profile.child,
    best: bestOf(profile.child, contenders(profile, filter)),
    improvement: improvementOf(profile, filter),
  }));

export const selectTopScorers = (family: Profile[], filter: BoardFilter) =>
  boardOf(family, (profile) =>
    bestOf(
      profile.child,
      contenders(profile, filter).filter(({ challenge }) => isRunning(challenge)),
    ),
  );

export const selectMostImproved = (family: Profile[], filter: BoardFilter) =>
  boardOf(family, (profile) => improvementOf(profile, filter));

/** One board for each subject, with every child's best; the most contested come first. */
export function selectSubjectBoards(family: Profile[], filter: BoardFilter) {
  const boards = new Map<string, { name: string; bests: Map<Child, SubjectEntry> }>();

  const consider = (child: Child, summary: ChallengeSummary, line: SubjectLine) => {
    const { name } = line.subject;
    const key = subjectKey(name);
    const board = boards.get(key) ?? { name, bests: new Map<Child, SubjectEntry>() };
    boards.set(key, board);
    const best = board.bests.get(child);
    if (!best || line.points > best.value) {
      board.bests.set(child, { child, value: line.points, summary, line });
    }
  };

  for (const profile of family) {
    for (const summary of contenders(profile, filter)) {
      for (const line of summary.lines) if (line.entry) consider(profile.child, summary, line);
    }
  }
  return [...boards]
    .map(([key, { name, bests }]) => ({ key, name, rows: rank([...bests.values()]) }))
    .sort((a, b) => b.rows.length - a.rows.length);
}
