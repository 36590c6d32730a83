import { formOfDraft, proposeTitle, startDraft } from '#/application/forms/challengeDraft';
import { BLANK_MARKS_DRAFT, editRow, marksBase, previewMarks } from '#/application/forms/marksForm';
import { countingIds } from './memoryStorage';

export const openEditor = (family, params = {}) =>
  startDraft(family.state.records, params, new Date(family.now), countingIds);

/** The form that Repeat opens, for the same child or for a sibling. */
export function repeatForm(family, title, childId = family.summary(title).challenge.childId) {
  const draft = { ...openEditor(family, { repeatId: title }), childId };
  return formOfDraft(draft, proposeTitle('', family.profile(childId), family.summary(title)));
}

/** Enter Marks after these steps. Each is a tab of the switch, or marks typed by subject name. */
export function enterMarks(family, title, ...steps) {
  let draft = BLANK_MARKS_DRAFT;
  for (const step of steps) {
    if (typeof step === 'string') draft = { ...draft, target: step };
    else
      for (const [id, edit] of Object.entries(family.edits(title, step)))
        draft = editRow(draft, id, () => edit);
  }
  const base = marksBase(family.select(title), draft.target, draft, family.today);
  return { draft, base, preview: previewMarks(base, draft.target, draft.edits, family.today) };
}

/** "92 –" for a mark of 92 and an absence. */
export const marksOf = ({ lines }) => lines.map(({ entry }) => entry?.mark ?? '–').join(' ');

/** A refused action's error codes, by field. */
export const errorCodes = ({ error }) =>
  Object.fromEntries([...error.fieldErrors].map(([field, { code }]) => [field, code]));
