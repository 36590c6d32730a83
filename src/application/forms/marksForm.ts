import type { ChallengeRecords } from '../challengeRecords';
import { collectFieldErrors, rowField } from '../fieldErrors';
import { effectsOf } from '../rules/effects';
import { readMark } from '../rules/numbers';
import { pointsFor } from '../rules/points';
import { settle } from '../rules/settle';
import { summarize, type ChallengeSummary, type SubjectLine } from '../rules/summary';

/** The text of the fields that were typed in, by subject id. The other subjects keep their marks. */
export type MarkEdits = ReadonlyMap<string, string>;

export const markText = ({ subject, entry }: SubjectLine, edits: MarkEdits) =>
  edits.get(subject.id) ?? (entry ? String(entry.mark) : '');

/** Applies every readable edit, and lists the problems of the rest. */
export function applyMarks(
  before: ChallengeSummary,
  edits: MarkEdits,
  now: Date,
  newId: () => string,
) {
  const { fieldErrors, take } = collectFieldErrors();
  let { challenge, markEntries } = before;

  for (const line of before.lines) {
    const { subject, entry } = line;
    const read = readMark(markText(line, edits), subject.maxMark);
    const mark = take(rowField('mark', subject.id), read, entry?.mark);
    if (mark === entry?.mark) continue;
    if (mark === undefined) {
      markEntries = markEntries.filter((other) => other.subjectId !== subject.id);
      continue;
    }
    // A reopened challenge keeps its date only until another subject gets its first mark.
    if (!entry) challenge = { ...challenge, finishedAt: undefined };
    const clockWentBack = entry && Date.parse(entry.enteredAt) > now.getTime();
    markEntries = markEntries.concat({
      id: newId(),
      challengeId: subject.challengeId,
      subjectId: subject.id,
      mark,
      points: pointsFor(mark, subject.maxMark),
      enteredAt: clockWentBack ? entry.enteredAt : now.toISOString(),
    });
  }

  const group: ChallengeRecords = { ...before, challenge, markEntries };
  return { group, fieldErrors, changed: markEntries !== before.markEntries };
}

/** What saving these edits would store, for a child with this much XP. */
export function previewMarks(before: ChallengeSummary, edits: MarkEdits, xp: number) {
  // No shown figure depends on a new entry's time or id.
  const anyTime = new Date(0);
  const { group, fieldErrors, changed } = applyMarks(before, edits, anyTime, () => '');
  const after = summarize(settle(group, anyTime.toISOString()));
  return { after, fieldErrors, changed, effects: effectsOf(before, after, xp) };
}
