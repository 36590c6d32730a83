import { isHabit } from '../catalogue';
import { groupByChallenge } from '../challengeRecords';
import type { Child, Records } from '../records';
import { levelOf, type Level } from '../rules/points';
import { isRunning, summarize, type ChallengeSummary } from '../rules/summary';

/** A child with everything derived from their challenges. */
export interface Profile {
  child: Child;
  xp: number;
  level: Level;
  /** All of the child's challenges, newest first. */
  challenges: ChallengeSummary[];
  running: ChallengeSummary[];
  finished: ChallengeSummary[];
}

/** A challenge beside the child whose it is. */
export interface ChallengeWithChild {
  profile: Profile;
  summary: ChallengeSummary;
}

const newestFirst = (a: ChallengeSummary, b: ChallengeSummary) =>
  b.date - a.date || Date.parse(b.challenge.createdAt) - Date.parse(a.challenge.createdAt);

function profileOf(child: Child, inStoredOrder: ChallengeSummary[]): Profile {
  const challenges = inStoredOrder.reverse().sort(newestFirst);
  const xp = challenges.reduce((sum, { total }) => sum + total, 0);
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

  const byChild = new Map<string, ChallengeSummary[]>(
    records.children.map((child) => [child.id, []]),
  );
  for (const group of groupByChallenge(records).values()) {
    byChild.get(group.challenge.childId)?.push(summarize(group));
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
): ChallengeWithChild | undefined {
  const group = challengeId === undefined ? undefined : groupByChallenge(records).get(challengeId);
  const profile = selectProfile(records, group?.challenge.childId);
  return group && profile && { profile, summary: summarize(group) };
}

export const selectRunning = (family: Profile[]): ChallengeWithChild[] =>
  family.flatMap((profile) => profile.running.map((summary) => ({ profile, summary })));

/** Beside a running habit, the child's other ones, which are usually counted in the same sitting. */
export function selectOtherHabits({ profile, summary }: ChallengeWithChild): ChallengeSummary[] {
  const habits = profile.running.filter(({ challenge }) => isHabit(challenge.category));
  return habits.includes(summary) ? habits.filter((other) => other !== summary) : [];
}
