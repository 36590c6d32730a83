import type { Outcome } from '../actions';
import { bundlesOf, recordsFrom, type Bundle } from '../bundles';
import type { Settings, State } from '../records';
import { ok } from '../result';
import { settle } from '../rules/settle';

/** Settles changed or new challenges and puts them in the state. */
export function commitBundles(state: State, changed: Bundle[], now: Date): Outcome {
  const bundles = new Map(bundlesOf(state.records));
  for (const bundle of changed) bundles.set(bundle.challenge.id, settle(bundle, now.toISOString()));
  return ok({ ...state, records: recordsFrom(state.records.children, bundles.values()) });
}

export const commitSettings = (state: State, changes: Partial<Settings>): Outcome =>
  ok({ ...state, settings: { ...state.settings, ...changes } });
