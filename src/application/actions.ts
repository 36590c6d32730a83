import type { FieldErrors } from './fieldErrors';
import type { ChallengeForm } from './forms/challengeForm';
import type { MarkEdits, MarksTarget } from './forms/marksForm';
import type { NextChallenge } from './forms/nextChallenge';
import type { RewardRow } from './forms/rewardsForm';
import type { Records, Settings, State } from './records';
import type { Result } from './result';
import type { LimitError } from './rules/plan';

export type Action =
  | { type: 'child/save'; id: string; name: string; avatarId: string }
  | { type: 'child/delete'; id: string }
  | { type: 'challenge/save'; form: ChallengeForm }
  /** `day` is any time on the result's day. */
  | { type: 'challenge/finish'; id: string; day?: number; next?: NextChallenge }
  | { type: 'challenge/setDate'; id: string; day: number }
  | { type: 'challenge/reopen'; id: string }
  | { type: 'challenge/delete'; id: string }
  /** Without `correction`, the parent's own answer, no saved mark of a running paper is typed over. */
  | { type: 'marks/save'; id: string; edits: MarkEdits; target?: MarksTarget; correction?: boolean }
  | { type: 'marks/saveAsNext'; id: string; edits: MarkEdits; next: NextChallenge }
  | { type: 'rewards/setGiven'; ids: string[]; given: boolean }
  /** Gives the first `count` of these that are still owed, so that two quick taps give two. */
  | { type: 'rewards/give'; ids: string[]; count: number }
  | { type: 'rewards/save'; id: string; rewards: RewardRow[] }
  | { type: 'childView/open'; id: string }
  | { type: 'childView/celebrate'; challengeIds: string[] }
  | { type: 'childView/answer'; answer: string }
  | { type: 'childView/unlock' }
  | { type: 'plan/record'; active: boolean; checkedAt?: string }
  | { type: 'language/choose'; language: Settings['language'] }
  | { type: 'backup/record' }
  | { type: 'backup/putOff' }
  /** A restore gives the date of its file. A fresh start has none. */
  | { type: 'records/replace'; records: Records; exportedAt?: string };

/** Why an action changed nothing. */
export type ActionError =
  | { kind: 'invalid'; fieldErrors: FieldErrors }
  | LimitError
  | { kind: 'missing' | 'readOnly' | 'locked' | 'childViewing' | 'alreadyMarked' | 'noMarks' };

/** The time, the ids and the random numbers that the reducer is given, which keeps it pure. */
export interface Context {
  now: Date;
  newId: () => string;
  random: () => number;
}

export type Outcome = Result<State, ActionError>;

export type Handler<Type extends Action['type']> = (
  state: State,
  action: Extract<Action, { type: Type }>,
  context: Context,
) => Outcome;

/** How long Undo is offered, unless records change first. */
export const UNDO_MS = 10_000;

/** Whether it can take a child away, so that no old copy of the records may stay behind. */
export const removesChildren = ({ type }: Action) =>
  type === 'child/delete' || type === 'records/replace';

export const isUndoable = (action: Action) =>
  removesChildren(action) || action.type === 'challenge/delete' || action.type === 'rewards/give';

const isGateAction = ({ type }: Action) =>
  type === 'childView/open' || type === 'childView/answer' || type === 'childView/unlock';

/**
 * Whether it counts even if it is not stored. Child View must open, lock and close even when nothing can
 * be written, and a check that only confirms the plan is not worth a write of its own.
 */
export const appliesWithoutWrite = (action: Action, { settings }: State) =>
  isGateAction(action) || (action.type === 'plan/record' && action.active === settings.isPremium);
