import type { Handler } from '../actions';
import { groupByChallenge } from '../challengeRecords';
import { ok } from '../result';
import { commitChallenges, commitSettings } from './commit';

export const recordPlan: Handler<'plan/record'> = (state, { active, checkedAt }, { now }) => {
  if (!active && !state.settings.isPremium) return ok(state);
  // A store's clock may run ahead of the phone's, and a check time in the future is not trusted.
  const reported = new Date(checkedAt ?? now);
  const time = reported < now ? reported : now;
  return commitSettings(state, { isPremium: active, premiumCheckedAt: time.toISOString() });
};

export const chooseLanguage: Handler<'language/choose'> = (state, { language }) =>
  commitSettings(state, { language });

/** Takes every record, even past the free limits, and leaves the settings as they are. */
export const replaceRecords: Handler<'records/replace'> = ({ settings }, { records }, { now }) =>
  commitChallenges({ settings, records }, [...groupByChallenge(records).values()], now);

export const recordBackup: Handler<'backup/record'> = (state, _, { now }) =>
  commitSettings(state, { lastBackupAt: now.toISOString() });
