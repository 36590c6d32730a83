import type { Category } from '../catalogue';
import { excessRows, type Plan } from '../rules/plan';
import { withoutTaken } from '../rules/subjectNames';
import type { SubjectSet } from '../subjectCatalogue';
import { subjectRowsOf, type ChallengeDraft, type DraftSubject } from './challengeDraft';
import type { RewardRow } from './rewardsForm';

/** A change to the draft. Rows are found by id, so one that comes late still finds its row or none. */
export type DraftEdit = (draft: ChallengeDraft) => ChallengeDraft;

export const setFields =
  (fields: Partial<Pick<ChallengeDraft, 'childId' | 'title' | 'goal'>>): DraftEdit =>
  (draft) => ({ ...draft, ...fields });

export const changeRewards =
  (change: (rows: RewardRow[]) => RewardRow[]): DraftEdit =>
  (draft) => ({ ...draft, rewards: change(draft.rewards) });

export const chooseCategory =
  (category: Category): DraftEdit =>
  (draft) => ({ ...draft, category, categoryIsNew: true });

export const addSubjects =
  (rows: DraftSubject[]): DraftEdit =>
  (draft) => ({ ...draft, subjects: [...draft.subjects, ...rows] });

/** The draft without the untouched rows of an earlier set. */
export const withoutSet: DraftEdit = (draft) => ({
  ...draft,
  subjects: draft.subjects.filter((row) => !row.fromSet),
});

export const addSet =
  (rows: DraftSubject[]): DraftEdit =>
  (draft) => ({
    ...addSubjects(rows.map((row) => ({ ...row, fromSet: true })))(withoutSet(draft)),
    categoryIsNew: false,
  });

export const editSubject =
  (id: string, fields: Partial<Pick<DraftSubject, 'name' | 'maxMark'>>): DraftEdit =>
  (draft) => ({
    ...draft,
    subjects: draft.subjects.map((row) =>
      row.id === id ? { ...row, ...fields, fromSet: false } : row,
    ),
  });

/** A marked subject is remembered as it was last edited too, so that either name brings it back. */
export const removeSubject =
  (id: string): DraftEdit =>
  (draft) => {
    const stored = draft.marked.find((row) => row.id === id);
    const edited = draft.subjects.find((row) => row.id === id);
    return {
      ...draft,
      subjects: draft.subjects.filter((row) => row !== edited),
      marked: stored ? [{ ...stored, ...edited }, ...draft.marked] : draft.marked,
    };
  };

export const moveSubject =
  (id: string, toIndex: number): DraftEdit =>
  (draft) => {
    const subjects = draft.subjects.filter((row) => row.id !== id);
    subjects.splice(toIndex, 0, ...draft.subjects.filter((row) => row.id === id));
    return { ...draft, subjects };
  };

/** The sets that would change the list, less what the parent has typed or picked there themselves. */
export function offeredSets(draft: ChallengeDraft, sets: SubjectSet[]): SubjectSet[] {
  const { categoryIsNew, subjects } = draft;
  const kept = withoutSet(draft).subjects;
  if (!categoryIsNew && kept.length > 0) return [];
  const isIn = (rows: { name: string }[]) => (row: { name: string }) =>
    withoutTaken([row.name], rows).length === 0;
  // The parent, or the free plan, may have left a few of its rows out.
  const isChosen = ({ rows }: SubjectSet) =>
    subjects.length >= rows.length / 2 && subjects.every(isIn(rows));
  return sets
    .filter((set) => categoryIsNew || !isChosen(set))
    .map((set) => ({ ...set, rows: set.rows.filter((row) => !isIn(kept)(row)) }))
    .filter(({ rows }) => rows.length > 0);
}

/** The names that Save would accept on this plan. A marked subject's return is no addition. */
export function namesWithinPlan(
  draft: ChallengeDraft,
  names: string[],
  plan: Plan,
  stored: { id: string }[] = [],
): string[] {
  return names.reduce<string[]>((fitting, name) => {
    const tried = [...fitting, name];
    const after = addSubjects(tried.map((added) => ({ id: '', name: added })))(draft);
    return excessRows(plan, 'subjects', stored, subjectRowsOf(after)) > 0 ? fitting : tried;
  }, []);
}
