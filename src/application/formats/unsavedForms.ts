import * as v from 'valibot';
import { CATEGORIES } from '../catalogue';
import { groupByChallenge, type ChallengeRecords } from '../challengeRecords';
import type { ChallengeDraft } from '../forms/challengeDraft';
import { formOf } from '../forms/challengeForm';
import { MARKS_TARGETS, type MarksDraft } from '../forms/marksForm';
import type { Records } from '../records';
import { isRunning } from '../rules/summary';

const text = v.optional(v.string());

const marksDraftSchema: v.GenericSchema<MarksDraft> = v.object({
  target: v.picklist(MARKS_TARGETS),
  edits: v.record(
    v.string(),
    v.optional(v.object({ text, amount: text, steps: v.optional(v.number()) })),
  ),
  title: text,
  leftOut: v.array(v.string()),
  maxMarks: v.optional(v.record(v.string(), v.string())),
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

/** Changes when this form's Save is stored, and not the other's, so that none is saved twice or lost. */
export function revisionOf(name: keyof UnsavedForms, group: ChallengeRecords | undefined) {
  if (!group) return 'new';
  if (name === 'editor') return JSON.stringify(formOf(group));
  return `${isRunning(group.challenge)}/${group.markEntries.length}/${group.markEntries.at(-1)?.id}`;
}

/** The forms whose child is still there, and whose challenge is as it was. */
export function withoutOutdatedForms(forms: UnsavedForms, records: Records): UnsavedForms {
  function ifCurrent<Name extends keyof UnsavedForms>(name: Name) {
    const form = forms[name];
    const holds =
      records.children.some((child) => child.id === form?.childId) &&
      form?.revision === revisionOf(name, form && groupByChallenge(records).get(form.id));
    return holds ? form : undefined;
  }
  return { marks: ifCurrent('marks'), editor: ifCurrent('editor') };
}

export const readUnsavedForms = (stored: string): UnsavedForms =>
  v.parse(v.fallback(v.pipe(v.string(), v.parseJson(), unsavedFormsSchema), {}), stored);
