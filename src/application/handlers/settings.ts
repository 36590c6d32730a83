import type { Handler } from '../actions';
import { groupByChallenge } from '../challengeRecords';
import { ok } from '../result';
import { notAfter } from '../rules/dates';
import { commitChallenges, commitSettings } from './commit';

export const recordPlan: Handler<'plan/record'> = (state, { active, checkedAt }, { now }) =>
  active || state.settings.isPremium
    ? commitSettings(state, {
        isPremium: active,
        premiumCheckedAt: notAfter(checkedAt ?? now, now),
      })
    : ok(state);

export const chooseLanguage: Handler<'language/choose'> = (state, { language }) =>
  commitSettings(state, { language });

/** Takes every record, even past the free limits. The file counts as a backup of its own date. */
export const replaceRecords: Handler<'records/replace'> = (
  state,
  { records, exportedAt },
  { now },
) => {
  const lastBackupAt = exportedAt && notAfter(exportedAt, now);
  const settings = { ...state.settings, lastBackupAt, childViewChildId: undefined };
  return commitChallenges({ settings, records }, [...groupByChallenge(records).values()], now);
};

export const putOffBackup: Handler<'backup/putOff'> = (state, _, { now }) =>
  commitSettings(state, { backupPutOffAt: now.toISOString() });

export const recordBackup: Handler<'backup/record'> = (state, _, { now }) =>
  commitSettings(state, { lastBackupAt: now.toISOString() });
