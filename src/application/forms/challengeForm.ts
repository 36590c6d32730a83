import type { Category } from '../catalogue';
import type { ChallengeRecords } from '../challengeRecords';
import { collectFieldErrors, rowField, type FieldErrors } from '../fieldErrors';
import { GOAL_POINT_RANGE, MAX_LENGTH, MAX_MARK_RANGE } from '../ranges';
import type { Subject } from '../records';
import { fail, ok, type Result } from '../result';
import { effectsOf } from '../rules/effects';
import { readWhole } from '../rules/numbers';
import { settle } from '../rules/settle';
import { subjectKey } from '../rules/subjectNames';
import { latestEntries, summarize } from '../rules/summary';
import { readText } from '../rules/text';
import type { ChallengeWithChild } from '../selectors/family';
import { readRewards, rewardRowsOf, type RewardRow } from './rewardsForm';

export interface SubjectFormRow {
  id: string;
  name: string;
  maxMark: string;
}

/** The editor's contents, as typed. */
export interface ChallengeForm {
  id: string;
  childId: string;
  title: string;
  category: Category;
  goalPoint: string;
  subjects: SubjectFormRow[];
  rewards: RewardRow[];
}

export const blankForm = (id: string, childId: string): ChallengeForm => ({
  id,
  childId,
  title: '',
  category: 'term_test',
  goalPoint: '',
  subjects: [],
  rewards: [],
});

export const formOf = ({ challenge, subjects, rewards }: ChallengeRecords): ChallengeForm => ({
  id: challenge.id,
  childId: challenge.childId,
  title: challenge.title,
  category: challenge.category,
  goalPoint: String(challenge.goalPoint),
  subjects: subjects.map(({ id, name, maxMark }) => ({ id, name, maxMark: String(maxMark) })),
  rewards: rewardRowsOf(rewards),
});

export const isChildFixed = (group: ChallengeRecords | undefined) =>
  Boolean(group?.markEntries.length);

function readSubjects(
  form: ChallengeForm,
  before: ChallengeRecords | undefined,
  { fieldErrors, take }: ReturnType<typeof collectFieldErrors>,
): Subject[] {
  const latest = latestEntries(before?.markEntries ?? []);
  const seen = new Set<string>();

  return form.subjects.map((row, order) => {
    const [nameField, maxField] = [rowField('name', row.id), rowField('maxMark', row.id)];
    const name = take(nameField, readText(row.name, MAX_LENGTH.subjectName), '');
    const key = subjectKey(name);
    if (name && seen.has(key)) fieldErrors.set(nameField, { code: 'duplicateSubject' });
    seen.add(key);

    const maxMark = take(maxField, readWhole(row.maxMark, MAX_MARK_RANGE), MAX_MARK_RANGE.max);
    const mark = latest.get(row.id)?.mark ?? 0;
    if (mark > maxMark) fieldErrors.set(maxField, { code: 'belowMark', min: mark });
    const stored = before?.subjects.find(({ id }) => id === row.id);
    return { ...stored, id: row.id, challengeId: form.id, name, maxMark, order };
  });
}

/** The running challenge that the form describes, before it is settled. */
export function readChallengeForm(
  form: ChallengeForm,
  before: ChallengeRecords | undefined,
  now: Date,
): Result<ChallengeRecords, FieldErrors> {
  const collector = collectFieldErrors();
  const { fieldErrors, take } = collector;
  const sameChild = form.childId === before?.challenge.childId;
  if (isChildFixed(before) && !sameChild) fieldErrors.set('child', { code: 'childFixed' });

  const title = take('title', readText(form.title, MAX_LENGTH.title), '');
  const subjects = readSubjects(form, before, collector);
  if (subjects.length === 0) fieldErrors.set('subjects', { code: 'noSubjects' });
  const goalPoint = take('goalPoint', readWhole(form.goalPoint, GOAL_POINT_RANGE), 0);
  const rewards = readRewards(form.rewards, form.id, before?.rewards ?? [], collector);
  if (fieldErrors.size > 0) return fail(fieldErrors);

  const { id, childId, category } = form;
  const kept = before?.challenge ?? { createdAt: now.toISOString(), confettiShown: false };
  return ok({
    challenge: { ...kept, id, childId, title, category, goalPoint, status: 'active' },
    subjects,
    rewards,
    markEntries: before?.markEntries ?? [],
  });
}

/** What saving the form would do to a challenge that has marks. Nothing is promised while it is refused. */
export function previewEdit(
  read: Result<ChallengeRecords, FieldErrors>,
  { profile, summary }: ChallengeWithChild,
  now: Date,
) {
  if (!read.ok) return undefined;
  const after = summarize(settle(read.value, now.toISOString()));
  return { total: after.total, ...effectsOf(summary, after, profile.xp, []) };
}
