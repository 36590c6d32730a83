import type { Challenge, MarkEntry, Records, Reward, Subject } from './records';

/**
 * One challenge with every record that belongs to it. Rules work on these, so that a preview
 * costs the same however many records the family has.
 */
export interface ChallengeRecords {
  challenge: Challenge;
  subjects: Subject[];
  rewards: Reward[];
  markEntries: MarkEntry[];
}

const byOrder = (a: { order: number }, b: { order: number }) => a.order - b.order;

const groupCache = new WeakMap<Records, ReadonlyMap<string, ChallengeRecords>>();

/** Every challenge's records, by challenge id. */
export function groupByChallenge(records: Records): ReadonlyMap<string, ChallengeRecords> {
  const cached = groupCache.get(records);
  if (cached) return cached;

  const groups = new Map<string, ChallengeRecords>();
  for (const challenge of records.challenges) {
    groups.set(challenge.id, { challenge, subjects: [], rewards: [], markEntries: [] });
  }
  for (const row of records.subjects) groups.get(row.challengeId)?.subjects.push(row);
  for (const row of records.rewards) groups.get(row.challengeId)?.rewards.push(row);
  for (const row of records.markEntries) groups.get(row.challengeId)?.markEntries.push(row);
  for (const group of groups.values()) {
    group.subjects.sort(byOrder);
    group.rewards.sort(byOrder);
  }
  groupCache.set(records, groups);
  return groups;
}

/** The records of a family that has just these children and challenges. */
export function recordsFrom(
  children: Records['children'],
  groups: Iterable<ChallengeRecords>,
): Records {
  const list = [...groups];
  const records = {
    children,
    challenges: list.map((group) => group.challenge),
    subjects: list.flatMap((group) => group.subjects),
    rewards: list.flatMap((group) => group.rewards),
    markEntries: list.flatMap((group) => group.markEntries),
  };
  // Untouched groups keep their identity, and with it everything derived from them.
  groupCache.set(records, new Map(list.map((group) => [group.challenge.id, group])));
  return records;
}
