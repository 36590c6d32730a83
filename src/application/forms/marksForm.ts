import { isHabit } from '../catalogue';
import type { ChallengeRecords } from '../challengeRecords';
import { collectFieldErrors, rowField } from '../fieldErrors';
import type { Subject } from '../records';
import { ok } from '../result';
import { readCount, type MarkEdit } from '../rules/counts';
import { endOfDay, startOfDay } from '../rules/dates';
import { effectsOf } from '../rules/effects';
import { isOutOfReach } from '../rules/need';
import { readMark } from '../rules/numbers';
import { pointsFor } from '../rules/points';
import { earlierResults, resultsOf, seriesOf } from '../rules/series';
import { settle } from '../rules/settle';
import {
  entriesInOrder,
  isFutureDated,
  isRunning,
  isSchool,
  isStillCounting,
  isWhole,
  summarize,
  type ChallengeSummary,
  type SubjectLine,
} from '../rules/summary';
import type { ChallengeWithChild } from '../selectors/family';
import { blankCopyOf, readMaxMarks, type RowChanges } from './nextChallenge';

/** The rows that the parent touched, by subject id. The other subjects keep their marks. */
export type MarkEdits = Partial<Record<string, MarkEdit>>;

/** Where the marks go: this challenge, this one as of yesterday, or the next one. */
export const MARKS_TARGETS = ['current', 'yesterday', 'next'] as const;
export type MarksTarget = (typeof MARKS_TARGETS)[number];

/** What the parent has typed or picked in Enter Marks. The edits follow a change of target. */
export interface MarksDraft extends RowChanges {
  target: MarksTarget;
  edits: MarkEdits;
  /** The next challenge's title, once it is typed. */
  title?: string;
  leftOut: string[];
}

export const BLANK_MARKS_DRAFT: MarksDraft = { target: 'current', edits: {}, leftOut: [] };

/** The choices of the switch above the fields. With one, there is no switch. */
export function marksTargets({ challenge, marked }: ChallengeSummary): readonly MarksTarget[] {
  if (!isRunning(challenge)) return ['current'];
  if (isHabit(challenge.category)) return MARKS_TARGETS;
  return marked > 0 ? ['current', 'next'] : ['current'];
}

export function editRow(
  draft: MarksDraft,
  subjectId: string,
  change: (edit: MarkEdit) => MarkEdit,
): MarksDraft {
  const edit = change(draft.edits[subjectId] ?? {});
  // A field emptied on the next challenge must not clear the saved mark after a switch back.
  const text = draft.target === 'next' && edit.text?.trim() === '' ? undefined : edit.text;
  return { ...draft, edits: { ...draft.edits, [subjectId]: { ...edit, text } } };
}

export const editMaxMark = (draft: MarksDraft, subjectId: string, typed: string): MarksDraft => ({
  ...draft,
  maxMarks: { ...draft.maxMarks, [subjectId]: typed },
});

export const hasMaxMarkField = ({ maxMarks }: MarksDraft, { id }: Subject) =>
  maxMarks?.[id] !== undefined;

/** Gives every subject a field for its max mark, and keeps any that was typed. */
export const withMaxMarkFields = (draft: MarksDraft, subjects: Subject[]) =>
  subjects
    .filter((subject) => !hasMaxMarkField(draft, subject))
    .reduce((next, { id, maxMark }) => editMaxMark(next, id, String(maxMark)), draft);

export const markText = ({ entry }: SubjectLine, edit: MarkEdit | undefined) =>
  edit?.text ?? (entry ? String(entry.mark) : '');

function readLine(summary: ChallengeSummary, line: SubjectLine, edit: MarkEdit) {
  if (isSchool(summary)) return readMark(markText(line, edit), line.subject.maxMark);
  const read = readCount(edit, line);
  return read.ok ? ok(read.value.count) : read;
}

/** Whether anything was typed over a saved mark, the same number included. Only the parent knows why. */
export const typesOverSavedMark = ({ challenge, lines }: ChallengeSummary, edits: MarkEdits) =>
  isRunning(challenge) &&
  !isHabit(challenge.category) &&
  lines.some(({ subject, entry }) => entry && edits[subject.id]?.text?.trim());

/**
 * The marks and times to record for a subject's new mark. The latest is never stamped before the
 * one that it follows, so a clock set back cannot hide it.
 */
function stampMark(
  before: ChallengeSummary,
  { subject, entry }: SubjectLine,
  mark: number,
  time: Date,
) {
  const enteredAt = time.toISOString();
  if (!entry || Date.parse(entry.enteredAt) <= time.getTime()) return [{ mark, enteredAt }];
  const latest = { mark, enteredAt: entry.enteredAt };
  if (!isStillCounting(before)) return [latest];

  // Yesterday's count, made after today's, moves yesterday's total and leaves today's change as it is.
  const byThen = entriesInOrder(before, subject).filter(
    (other) => Date.parse(other.enteredAt) <= time.getTime(),
  );
  const earlier = readCount({ steps: mark - entry.mark }, { subject, entry: byThen.at(-1) });
  const count = earlier.ok ? earlier.value.count : undefined;
  return count === undefined ? [latest] : [{ mark: count, enteredAt }, latest];
}

/** When marks that are typed now count as entered. */
export const entryTime = (target: MarksTarget | undefined, now: Date) =>
  target === 'yesterday' ? new Date(startOfDay(now) - 1) : now;

export const countDay = (target: MarksTarget, today: number) =>
  startOfDay(entryTime(target, new Date(today)));

/** Applies the edits. A subject whose field is refused is left out, and its error is listed. */
export function applyMarks(
  before: ChallengeSummary,
  edits: MarkEdits,
  time: Date,
  newId: () => string,
) {
  const { fieldErrors, take } = collectFieldErrors();
  let { markEntries } = before;

  for (const line of before.lines) {
    const { id: subjectId, challengeId, maxMark } = line.subject;
    const edit = edits[subjectId];
    if (!edit) continue;
    const mark = take(rowField('mark', subjectId), readLine(before, line, edit), undefined);
    if (mark === line.entry?.mark) continue;
    markEntries =
      mark === undefined
        ? markEntries.filter((other) => other.subjectId !== subjectId)
        : markEntries.concat(
            stampMark(before, line, mark, time).map((stamped) => ({
              id: newId(),
              challengeId,
              subjectId,
              ...stamped,
              points: pointsFor(stamped.mark, maxMark),
            })),
          );
  }

  const { challenge, subjects, rewards } = before;
  const group: ChallengeRecords = { challenge, subjects, rewards, markEntries };
  return { group, fieldErrors, changed: markEntries !== before.markEntries };
}

/** The challenge that the fields start from, and the results that it is compared with. */
export function marksBase(
  { profile, summary }: ChallengeWithChild,
  target: MarksTarget,
  changes: RowChanges,
  today: number,
) {
  const series = seriesOf(profile, summary);
  if (target !== 'next') {
    // Its last mark will date it today, after every other result.
    const isUndated = summary.partial && !summary.challenge.finishedAt;
    const earlier = isUndated ? resultsOf(series, today) : earlierResults(profile, summary);
    return { xp: profile.xp, before: summary, earlier };
  }
  // Saving finishes this challenge, so it is a whole result even with an absence.
  const earlier = series?.challenges.filter(
    (other) => other === summary || (isWhole(other) && !isFutureDated(other, today)),
  );
  return {
    xp: profile.xp,
    before: summarize(blankCopyOf(summary, new Date(today), changes)),
    earlier: earlier ?? [],
    maxErrors: readMaxMarks(changes).fieldErrors,
  };
}

/** What saving these edits would store. */
export function previewMarks(
  { xp, before, earlier, maxErrors }: ReturnType<typeof marksBase>,
  target: MarksTarget,
  edits: MarkEdits,
  today: number,
) {
  const time = entryTime(target, new Date(endOfDay(today)));
  const usable = Object.entries(edits).filter(([id]) => !maxErrors?.has(rowField('maxMark', id)));
  // No shown figure depends on a new entry's id.
  const { group, fieldErrors, changed } = applyMarks(
    before,
    Object.fromEntries(usable),
    time,
    () => '',
  );
  maxErrors?.forEach((error, field) => fieldErrors.set(field, error));
  const after = summarize(settle(group, time.toISOString()));
  const refused = fieldErrors.size > 0;
  const typesOver = typesOverSavedMark(before, edits);
  return {
    after,
    fieldErrors,
    changed: changed || refused || typesOver,
    /** Whether Save must ask "New paper, or a correction?" */
    asksIfNewPaper: typesOver && !refused,
    /** A low mark on what may be the next paper is no reason to change the last one's goal. */
    offersGoalChange:
      target !== 'next' &&
      isRunning(after.challenge) &&
      !typesOver &&
      !refused &&
      isOutOfReach(after),
    /** Nothing is promised while Save would be refused. */
    effects: refused ? undefined : effectsOf(before, after, xp, earlier),
  };
}
