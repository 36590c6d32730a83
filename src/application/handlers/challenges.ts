import type { Handler, Outcome } from '../actions';
import { bundlesOf, recordsFrom, type Bundle } from '../bundles';
import { readChallengeForm } from '../forms/challengeForm';
import { applyMarks } from '../forms/marksForm';
import { readRewardsForm } from '../forms/rewardsForm';
import type { State } from '../records';
import { fail, ok } from '../result';
import { addsPastLimit, familyUsage, hasRoom, planAt, type Limit } from '../rules/plan';
import { isRunning, standingOf } from '../rules/standing';
import { commitBundles } from './commit';

function brokenLimit(state: State, after: Bundle, now: Date): Limit | undefined {
  const plan = planAt(state.settings, now.getTime());
  const before = bundlesOf(state.records).get(after.challenge.id);
  const takesSlot = isRunning(after.challenge) && !(before && isRunning(before.challenge));
  if (takesSlot && !hasRoom(plan, 'challenges', familyUsage(state.records).challenges)) {
    return 'challenges';
  }
  return (['subjects', 'rewards'] as const).find((list) =>
    addsPastLimit(plan, list, before?.[list] ?? [], after[list]),
  );
}

/** Every path that makes or changes a challenge passes the plan's limits here. */
function commitWithinPlan(state: State, after: Bundle, now: Date): Outcome {
  const limit = brokenLimit(state, after, now);
  return limit ? fail({ kind: 'limit', limit }) : commitBundles(state, [after], now);
}

function whileRunning(state: State, id: string, change: (bundle: Bundle) => Outcome): Outcome {
  const bundle = bundlesOf(state.records).get(id);
  if (!bundle) return fail({ kind: 'missing' });
  return isRunning(bundle.challenge) ? change(bundle) : fail({ kind: 'readOnly' });
}

export const saveChallenge: Handler<'challenge/save'> = (state, { form }, { now }) => {
  if (!state.records.children.some((child) => child.id === form.childId))
    return fail({ kind: 'missing' });
  const before = bundlesOf(state.records).get(form.id);
  if (before?.challenge.status === 'finished') return fail({ kind: 'readOnly' });

  const read = readChallengeForm(form, before, now);
  if (!read.ok) return fail({ kind: 'invalid', problems: read.error });
  return commitWithinPlan(state, read.value, now);
};

export const saveMarks: Handler<'marks/save'> = (state, { id, edits }, { now, newId }) =>
  whileRunning(state, id, (before) => {
    const { bundle, problems, changed } = applyMarks(standingOf(before), edits, now, newId);
    if (problems.size > 0) return fail({ kind: 'invalid', problems });
    return changed ? commitWithinPlan(state, bundle, now) : ok(state);
  });

export const saveRewards: Handler<'rewards/save'> = (state, action, { now }) =>
  whileRunning(state, action.id, (before) => {
    const read = readRewardsForm(action.rewards, before);
    if (!read.ok) return fail({ kind: 'invalid', problems: read.error });
    return commitWithinPlan(state, read.value, now);
  });

export const finishChallenge: Handler<'challenge/finish'> = (state, { id }, { now }) =>
  whileRunning(state, id, (before) => {
    const finishedAt = before.challenge.finishedAt ?? now.toISOString();
    const challenge = { ...before.challenge, status: 'finished', finishedAt } as const;
    return commitWithinPlan(state, { ...before, challenge }, now);
  });

export const reopenChallenge: Handler<'challenge/reopen'> = (state, { id }, { now }) => {
  const before = bundlesOf(state.records).get(id);
  if (!before) return fail({ kind: 'missing' });
  if (before.challenge.status !== 'finished') return ok(state);
  return commitWithinPlan(
    state,
    { ...before, challenge: { ...before.challenge, status: 'active' } },
    now,
  );
};

export const deleteChallenge: Handler<'challenge/delete'> = ({ records, settings }, { id }) => {
  const kept = [...bundlesOf(records).values()].filter(({ challenge }) => challenge.id !== id);
  return ok({ settings, records: recordsFrom(records.children, kept) });
};
