import { bundlesOf } from '../bundles';
import type { Child, Records } from '../records';
import { levelOf, type Level } from '../rules/points';
import { isRunning, standingOf, type Standing } from '../rules/standing';

/** A child with everything derived from their challenges. */
export interface Profile {
  child: Child;
  xp: number;
  level: Level;
  /** All of the child's challenges, newest first. */
  challenges: Standing[];
  running: Standing[];
  /** Newest finish first. */
  finished: Standing[];
}

/** A challenge beside the child whose it is. */
export interface Owned {
  profile: Profile;
  standing: Standing;
}

function profileOf(child: Child, inCreationOrder: Standing[]): Profile {
  const challenges = inCreationOrder.reverse().sort((a, b) => b.date - a.date);
  const xp = challenges.reduce((sum, standing) => sum + standing.total, 0);
  return {
    child,
    xp,
    level: levelOf(xp),
    challenges,
    running: challenges.filter(({ challenge }) => isRunning(challenge)),
    finished: challenges.filter(({ challenge }) => challenge.status === 'finished'),
  };
}

const familyCache = new WeakMap<Records, Profile[]>();

/** The children, in the order that they were added. */
export function selectFamily(records: Records): Profile[] {
  const cached = familyCache.get(records);
  if (cached) return cached;

  const byChild = new Map<string, Standing[]>(records.children.map((child) => [child.id, []]));
  for (const bundle of bundlesOf(records).values()) {
    byChild.get(bundle.challenge.childId)?.push(standingOf(bundle));
  }
  const family = [...records.children]
    .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt))
    .map((child) => profileOf(child, byChild.get(child.id) ?? []));
  familyCache.set(records, family);
  return family;
}

export const selectProfile = (records: Records, childId: string | undefined) =>
  selectFamily(records).find(({ child }) => child.id === childId);

export function selectChallenge(
  records: Records,
  challengeId: string | undefined,
): Owned | undefined {
  const bundle = challengeId === undefined ? undefined : bundlesOf(records).get(challengeId);
  const profile = selectProfile(records, bundle?.challenge.childId);
  return bundle && profile && { profile, standing: standingOf(bundle) };
}

export const selectRunning = (family: Profile[]): Owned[] =>
  family.flatMap((profile) => profile.running.map((standing) => ({ profile, standing })));

/** What a child's Active or Past list shows. Drafts, which only a backup can bring, are Active. */
export const selectListed = (profile: Profile, list: 'active' | 'past') =>
  list === 'past'
    ? profile.finished
    : profile.challenges.filter(({ challenge }) => challenge.status !== 'finished');

/** Finished challenges that have marks, newest first: the only ones that can be compared. */
export const selectResults = (profile: Profile) =>
  profile.finished.filter(({ marked }) => marked > 0);
