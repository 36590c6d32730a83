import * as v from 'valibot';
import { CATEGORIES } from '../catalogue';
import { groupByChallenge, type ChallengeRecords } from '../challengeRecords';
import type { ChallengeDraft } from '../forms/challengeDraft';
import { MARKS_TARGETS, type MarksDraft } from '../forms/marksForm';
import type { Records } from '../records';

const text = v.optional(v.string());

const marksDraftSchema: v.GenericSchema<MarksDraft> = v.object({
  target: v.picklist(MARKS_TARGETS),
  edits: v.record(
    v.string(),
    v.optional(v.object({ text, amount: text, steps: v.optional(v.number()) })),
  ),
  title: text,
  leftOut: v.array(v.string()),
});

const row = { id: v.string(), name: v.string() };

const challengeDraftSchema: v.GenericSchema<ChallengeDraft> = v.object({
  id: v.string(),
  childId: v.string(),
  category: v.picklist(CATEGORIES),
  title: text,
  repeatId: text,
  goal: v.union([v.object({ typed: v.string() }), v.object({ percent: v.number() })]),
  subjects: v.array(v.object({ ...row, maxMark: text, fromSet: v.optional(v.boolean()) })),
  rewards: v.array(v.object({ id: v.string(), title: v.string(), icon: v.string() })),
  marked: v.array(v.object({ ...row, maxMark: v.string() })),
  categoryIsNew: v.boolean(),
});

const formSchema = <Draft>(draft: v.GenericSchema<Draft>) =>
  v.optional(v.object({ id: v.string(), childId: v.string(), revision: v.string(), draft }));

const unsavedFormsSchema = v.object({
  marks: formSchema(marksDraftSchema),
  editor: formSchema(challengeDraftSchema),
});

/** What was typed in Enter Marks and the editor, kept in case the phone ends the app. */
export type UnsavedForms = v.InferOutput<typeof unsavedFormsSchema>;

/** Changes when marks or a new challenge are stored, so that neither is brought back to be saved twice. */
export const revisionOf = (group: ChallengeRecords | undefined) =>
  group
    ? `${group.challenge.status}/${group.markEntries.length}/${group.markEntries.at(-1)?.id}`
    : 'new';

/** The forms whose child is still there, and whose challenge is as it was. */
export function withoutOutdatedForms(
  { marks, editor }: UnsavedForms,
  records: Records,
): UnsavedForms {
  const holds = (form: UnsavedForms[keyof UnsavedForms]) =>
    records.children.some((child) => child.id === form?.childId) &&
    form?.revision === revisionOf(form && groupByChallenge(records).get(form.id));
  return { marks: holds(marks) ? marks : undefined, editor: holds(editor) ? editor : undefined };
}

export const readUnsavedForms = (stored: string): UnsavedForms =>
  v.parse(v.fallback(v.pipe(v.string(), v.parseJson(), unsavedFormsSchema), {}), stored);
