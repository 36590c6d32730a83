import { isHabit, type Category } from '../catalogue';
import type { Records } from '../records';
import { goalAtPercent } from '../rules/goal';
import { allSeries } from '../rules/series';
import { findKnownSubject, subjectKey } from '../rules/subjectNames';
import type { ChallengeSummary } from '../rules/summary';
import { isSameName } from '../rules/text';
import { withoutCounter } from '../rules/titles';
import { selectChallenge, selectFamily, type Profile } from '../selectors/family';
import { blankForm, formOf, type ChallengeForm, type SubjectFormRow } from './challengeForm';
import { blankCopyOf, nextTitleFor, withNewIds } from './nextChallenge';

export interface DraftSubject {
  id: string;
  name: string;
  /** Left out until it is typed. */
  maxMark?: string;
  /** Whether it came with a set and has not been touched, so that another set may replace it. */
  fromSet?: boolean;
}

/** What the parent has typed or picked in the editor. `formOfDraft` proposes the rest. */
export interface ChallengeDraft extends Omit<ChallengeForm, 'title' | 'goalPoint' | 'subjects'> {
  /** Left out until it is typed. */
  title?: string;
  /** The challenge that this one follows, whose title it counts on from. */
  repeatId?: string;
  goal: { typed: string } | { percent: number };
  subjects: DraftSubject[];
  /** The stored subjects that have a mark, under each name that brings one back once removed. */
  marked: SubjectFormRow[];
  /** Whether a category was chosen since the last usual set was added. */
  categoryIsNew: boolean;
}

function draftOf({ goalPoint, title, ...form }: ChallengeForm): ChallengeDraft {
  return {
    ...form,
    title: title || undefined,
    goal: { typed: goalPoint },
    marked: [],
    categoryIsNew: form.subjects.length === 0,
  };
}

/** What the editor opens on: a stored challenge, a copy of one, or a blank. */
export function startDraft(
  records: Records,
  { id, repeatId }: { id?: string; repeatId?: string },
  now: Date,
  newId: () => string,
): ChallengeDraft {
  const repeated = selectChallenge(records, repeatId);
  if (repeated) {
    const copy = withNewIds(blankCopyOf(repeated.summary, now), newId(), newId);
    return { ...draftOf(formOf(copy)), title: undefined, repeatId };
  }

  const stored = selectChallenge(records, id)?.summary;
  if (!stored) return draftOf(blankForm(newId(), selectFamily(records)[0]?.child.id ?? ''));
  const form = formOf(stored);
  const markedIds = new Set(stored.markEntries.map((entry) => entry.subjectId));
  return { ...draftOf(form), marked: form.subjects.filter((row) => markedIds.has(row.id)) };
}

/** How far back in a series a title is looked for: a term of weekly papers. */
const RECENT_TITLES = 20;

/** A repeat's next title. Otherwise the category's usual one, counted on from the child's last of that name. */
export function proposeTitle(
  usualTitle: string,
  profile: Profile,
  repeated: ChallengeSummary | undefined,
): string {
  const name = withoutCounter(usualTitle);
  const last =
    repeated ??
    allSeries(profile)
      .flatMap(({ challenges }) => challenges.slice(-RECENT_TITLES).reverse())
      .find(({ challenge }) => isSameName(withoutCounter(challenge.title), name));
  return last ? nextTitleFor(profile, last) : usualTitle;
}

const USUAL_MAX_MARK = 100;
/** A week of daily ticks. */
const USUAL_TARGET = 7;

const usualMax = (category: Category, name: string) =>
  isHabit(category) ? (findKnownSubject(name)?.target ?? USUAL_TARGET) : USUAL_MAX_MARK;

/** The rows as they are saved. One named as a removed marked subject takes its id, and so its mark. */
export function subjectRowsOf({ subjects, marked, category }: ChallengeDraft) {
  const usedIds = new Set(subjects.map((row) => row.id));
  const findRemoved = ({ id, name }: DraftSubject) =>
    marked.some((row) => row.id === id)
      ? undefined
      : marked.find((row) => !usedIds.has(row.id) && subjectKey(row.name) === subjectKey(name));

  return subjects.map((row) => {
    const { id, maxMark = String(usualMax(category, row.name)) } = findRemoved(row) ?? row;
    usedIds.add(id);
    return { id, draftId: row.id, name: row.name, maxMark: row.maxMark ?? maxMark };
  });
}

export function formOfDraft(draft: ChallengeDraft, proposedTitle: string): ChallengeForm {
  const { id, childId, title = proposedTitle, category, goal, rewards } = draft;
  const subjects = subjectRowsOf(draft).map(({ draftId: _, ...row }) => row);
  const goalPoint =
    'typed' in goal ? goal.typed : String(goalAtPercent(goal.percent, subjects.length) || '');
  return { id, childId, title, category, goalPoint, subjects, rewards };
}
