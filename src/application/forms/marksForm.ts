import { isHabit } from '../catalogue';
import type { ChallengeRecords } from '../challengeRecords';
import { collectFieldErrors, rowField } from '../fieldErrors';
import { ok } from '../result';
import { readCount } from '../rules/counts';
import { effectsOf } from '../rules/effects';
import { isOutOfReach } from '../rules/need';
import { looksLikeNextPaper } from '../rules/nextPaper';
import { readMark } from '../rules/numbers';
import { pointsFor } from '../rules/points';
import { settle } from '../rules/settle';
import { summarize, type ChallengeSummary, type SubjectLine } from '../rules/summary';
import type { ChallengeWithChild } from '../selectors/family';

/** The text of the fields that were typed in, by subject id. The other subjects keep their marks. */
export type MarkEdits = ReadonlyMap<string, string>;

export const markText = ({ subject, entry }: SubjectLine, edits: MarkEdits) =>
  edits.get(subject.id) ?? (entry ? String(entry.mark) : '');

function readLine({ challenge }: ChallengeSummary, line: SubjectLine, typed: string) {
  if (!isHabit(challenge.category)) return readMark(typed, line.subject.maxMark);
  const read = readCount(typed, line);
  return read.ok ? ok(read.value.count) : read;
}

/** Applies the edits. A subject whose field is refused is left out, and its error is listed. */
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
    const read = readLine(before, line, markText(line, edits));
    const mark = take(rowField('mark', subject.id), read, undefined);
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

/** What saving these edits would store. */
export function previewMarks(
  { profile, summary }: ChallengeWithChild,
  edits: MarkEdits,
  today: number,
) {
  const now = new Date(today);
  // No shown figure depends on a new entry's id.
  const { group, fieldErrors, changed } = applyMarks(summary, edits, now, () => '');
  const after = summarize(settle(group, now.toISOString()));
  const refused = fieldErrors.size > 0;
  const nextPaper = changed && looksLikeNextPaper(summary, after, today);
  return {
    after,
    fieldErrors,
    changed: changed || refused,
    /** Whether Save must ask "New paper, or a correction?" */
    asksIfNewPaper: nextPaper && !refused,
    /** A low mark on what may be the next paper is no reason to change the last one's goal. */
    offersGoalChange: isOutOfReach(after) && !nextPaper && !refused,
    /** Nothing is promised while Save would be refused. */
    effects: refused ? undefined : effectsOf(summary, after, profile),
  };
}

/** What the next challenge would hold if these edits were a new paper, and what that would do. */
export function previewNextPaper(
  { profile, summary }: ChallengeWithChild,
  edits: MarkEdits,
  today: number,
) {
  // Under another id the last paper counts as a result to beat.
  const blank = summarize({
    ...summary,
    challenge: { ...summary.challenge, id: '' },
    markEntries: [],
  });
  return previewMarks({ profile, summary: blank }, edits, today);
}
