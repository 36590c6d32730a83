import type { Child } from '../records';
import type { ChallengeSummary } from '../rules/summary';
import type { Profile } from './family';

export type ChallengeList = 'active' | 'past';

/** What a child's Active or Past list shows. Drafts, which only a backup can bring, are Active. */
const selectListed = (profile: Profile, list: ChallengeList) =>
  list === 'past'
    ? profile.finished
    : profile.challenges.filter(({ challenge }) => challenge.status !== 'finished');

/** How many of a child's past challenges show while the rest are folded away. */
const FOLDED_ROWS = 2;

export interface ChildSection {
  child: Child;
  count: number;
  /** Undefined where there is nothing to fold. */
  fold: 'folded' | 'unfolded' | undefined;
}

/**
 * Each child's heading and then their challenges. Where children share Past, a long run is folded,
 * so that one child's year does not bury the next child. One row alone is not worth folding away.
 */
export function selectChallengeRows(family: Profile[], list: ChallengeList, unfoldedIds: string[]) {
  const sections = family
    .map((profile) => ({ child: profile.child, rows: selectListed(profile, list) }))
    .filter(({ rows }) => rows.length > 0);

  return sections.flatMap(({ child, rows }): (ChildSection | ChallengeSummary)[] => {
    const count = rows.length;
    const folds = list === 'past' && sections.length > 1 && count > FOLDED_ROWS + 1;
    if (!folds) return [{ child, count, fold: undefined }, ...rows];
    return unfoldedIds.includes(child.id)
      ? [{ child, count, fold: 'unfolded' }, ...rows]
      : [{ child, count, fold: 'folded' }, ...rows.slice(0, FOLDED_ROWS)];
  });
}
