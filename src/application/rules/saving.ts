import type { Action } from '../actions';

/** How long Undo is offered, unless records change first. */
export const UNDO_MS = 10_000;

/** Whether it can take a child away, so that no old copy of the records may stay behind. */
export const removesChildren = ({ type }: Action) =>
  type === 'child/delete' || type === 'records/replace';

export const isUndoable = (action: Action) =>
  removesChildren(action) || action.type === 'challenge/delete';

/** The gate must let a parent out, and lock, even when nothing can be stored. */
export const countsUnsaved = ({ type }: Action) =>
  type === 'childView/answer' || type === 'childView/unlock';
