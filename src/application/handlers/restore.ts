import type { Handler } from '../actions';
import { groupByChallenge } from '../challengeRecords';
import { commitChallenges, commitSettings } from './commit';

/** Takes every record, even past the free limits, and leaves the settings as they are. */
export const replaceRecords: Handler<'records/replace'> = ({ settings }, { records }, { now }) =>
  commitChallenges({ settings, records }, [...groupByChallenge(records).values()], now);

export const recordBackup: Handler<'backup/record'> = (state, _, { now }) =>
  commitSettings(state, { lastBackupAt: now.toISOString() });
