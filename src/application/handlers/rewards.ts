import type { Handler } from '../actions';
import { groupByChallenge } from '../challengeRecords';
import { readRewardsForm } from '../forms/rewardsForm';
import type { Reward } from '../records';
import { fail, ok } from '../result';
import { rewardState } from '../rules/settle';
import { commitChallenges, commitWithinPlan, whileRunning } from './commit';

export const saveRewards: Handler<'rewards/save'> = (state, { id, rewards }, { now }) =>
  whileRunning(state, id, (summary) => {
    const read = readRewardsForm(rewards, summary);
    if (!read.ok) return fail({ kind: 'invalid', fieldErrors: read.error });
    return commitWithinPlan(state, read.value, now);
  });

/** Only an unlocked reward can be given. It works on finished challenges too. */
export const setRewardsGiven: Handler<'rewards/setGiven'> = (state, { ids, given }, { now }) => {
  const chosen = new Set(ids);
  const givenAt = given ? now.toISOString() : undefined;
  const changes = (reward: Reward) =>
    chosen.has(reward.id) && rewardState(reward) === (given ? 'unlocked' : 'given');
  const changed = [...groupByChallenge(state.records).values()]
    .filter(({ rewards }) => rewards.some(changes))
    .map((group) => ({
      ...group,
      rewards: group.rewards.map((reward) => (changes(reward) ? { ...reward, givenAt } : reward)),
    }));
  return changed.length > 0 ? commitChallenges(state, changed, now) : ok(state);
};

export const giveRewards: Handler<'rewards/give'> = (state, { ids, count }, context) => {
  const owed = new Set(
    state.records.rewards
      .filter((reward) => rewardState(reward) === 'unlocked')
      .map(({ id }) => id),
  );
  const chosen = ids.filter((id) => owed.has(id)).slice(0, count);
  return setRewardsGiven(state, { type: 'rewards/setGiven', ids: chosen, given: true }, context);
};
