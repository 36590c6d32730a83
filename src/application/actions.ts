import type { ChallengeForm } from './forms/challengeForm';
import type { MarkEdits } from './forms/marksForm';
import type { RewardRow } from './forms/rewardsForm';
import type { Problems } from './problems';
import type { Records, Settings, State } from './records';
import type { Result } from './result';
import type { Question } from './rules/gate';
import type { Limit } from './rules/plan';

export type Action =
  | { type: 'child/save'; id: string; name: string; avatarId: string }
  | { type: 'child/delete'; id: string }
  | { type: 'challenge/save'; form: ChallengeForm }
  | { type: 'challenge/finish'; id: string }
  | { type: 'challenge/reopen'; id: string }
  | { type: 'challenge/delete'; id: string }
  | { type: 'marks/save'; id: string; edits: MarkEdits }
  | { type: 'rewards/save'; id: string; rewards: RewardRow[] }
  | { type: 'childView/open'; id: string }
  | { type: 'childView/celebrate'; challengeIds: string[] }
  | { type: 'childView/answer'; question: Question; answer: string }
  | { type: 'childView/unlock' }
  | { type: 'plan/record'; active: boolean; checkedAt?: string }
  | { type: 'language/choose'; language: Settings['language'] }
  | { type: 'records/replace'; records: Records };

/** Why an action changed nothing. */
export type Refusal =
  | { kind: 'invalid'; problems: Problems }
  | { kind: 'limit'; limit: Limit }
  | { kind: 'missing' | 'readOnly' | 'locked' };

/** The time and the ids that the reducer is given, which keeps it pure. */
export interface Context {
  now: Date;
  newId: () => string;
}

export type Outcome = Result<State, Refusal>;

export type Handler<Type extends Action['type']> = (
  state: State,
  action: Extract<Action, { type: Type }>,
  context: Context,
) => Outcome;
