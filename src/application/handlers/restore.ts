import type { Handler } from '../actions';
import { bundlesOf } from '../bundles';
import { commitBundles } from './commit';

/** Takes every record, even past the free limits, and leaves the settings as they are. */
export const replaceRecords: Handler<'records/replace'> = ({ settings }, { records }, { now }) =>
  commitBundles({ settings, records }, [...bundlesOf(records).values()], now);
