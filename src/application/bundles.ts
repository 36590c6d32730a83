import type { Challenge, MarkEntry, Records, Reward, Subject } from './records';

/**
 * One challenge with every record that belongs to it. Rules work on a bundle, so that a preview
 * costs the same however many records the family has.
 */
export interface Bundle {
  challenge: Challenge;
  subjects: Subject[];
  rewards: Reward[];
  markEntries: MarkEntry[];
}

const byOrder = (a: { order: number }, b: { order: number }) => a.order - b.order;

const bundleCache = new WeakMap<Records, ReadonlyMap<string, Bundle>>();

/** Every challenge's bundle, by challenge id. */
export function bundlesOf(records: Records): ReadonlyMap<string, Bundle> {
  const cached = bundleCache.get(records);
  if (cached) return cached;

  const bundles = new Map<string, Bundle>();
  for (const challenge of records.challenges) {
    bundles.set(challenge.id, { challenge, subjects: [], rewards: [], markEntries: [] });
  }
  for (const row of records.subjects) bundles.get(row.challengeId)?.subjects.push(row);
  for (const row of records.rewards) bundles.get(row.challengeId)?.rewards.push(row);
  for (const row of records.markEntries) bundles.get(row.challengeId)?.markEntries.push(row);
  for (const bundle of bundles.values()) {
    bundle.subjects.sort(byOrder);
    bundle.rewards.sort(byOrder);
  }
  bundleCache.set(records, bundles);
  return bundles;
}

/** The records of a family that has just these children and challenges. */
export function recordsFrom(children: Records['children'], bundles: Iterable<Bundle>): Records {
  const list = [...bundles];
  const records = {
    children,
    challenges: list.map((bundle) => bundle.challenge),
    subjects: list.flatMap((bundle) => bundle.subjects),
    rewards: list.flatMap((bundle) => bundle.rewards),
    markEntries: list.flatMap((bundle) => bundle.markEntries),
  };
  // Untouched bundles keep their identity, and with it everything derived from them.
  bundleCache.set(records, new Map(list.map((bundle) => [bundle.challenge.id, bundle])));
  return records;
}
