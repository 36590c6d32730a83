import type { Outcome } from '../actions';
import type { State } from '../records';
import { fail } from '../result';
import { isRunning } from '../rules/summary';
import { selectChallenge, type ChallengeWithChild } from '../selectors/family';

/** Makes a change that a finished challenge does not take. */
export function whileRunning(
  state: State,
  id: string,
  change: (selection: ChallengeWithChild) => Outcome,
): Outcome {
  const selection = selectChallenge(state.records, id);
  if (!selection) return fail({ kind: 'missing' });
  return isRunning(selection.summary.challenge) ? change(selection) : fail({ kind: 'readOnly' });
}
