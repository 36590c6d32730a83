import * as v from 'valibot';
import { AVATAR_IDS, CATEGORIES, DEFAULT_AVATAR, LANGUAGES } from './catalogue';
import { GOAL_POINT_RANGE, MAX_LENGTH, MAX_MARK_RANGE, type Range } from './ranges';
import { readText } from './rules/text';

const id = v.pipe(v.string(), v.nonEmpty());
const integer = v.pipe(v.number(), v.safeInteger());

export const timestamp = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((value) => !Number.isNaN(Date.parse(value))),
);

const within = ({ min, max }: Range) =>
  v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));

const text = (maxLength: number) =>
  v.pipe(
    v.string(),
    v.trim(),
    v.check((value) => readText(value, maxLength).ok),
  );

const optionalTimestamp = v.optional(
  v.pipe(
    v.nullable(timestamp),
    v.transform((value) => value ?? undefined),
  ),
);

const childSchema = v.object({
  id,
  name: text(MAX_LENGTH.childName),
  avatarId: v.pipe(
    v.string(),
    v.transform((value) => (AVATAR_IDS.includes(value) ? value : DEFAULT_AVATAR)),
  ),
  createdAt: timestamp,
});

const challengeSchema = v.object({
  id,
  childId: id,
  title: text(MAX_LENGTH.title),
  category: v.picklist(CATEGORIES),
  goalPoint: within(GOAL_POINT_RANGE),
  status: v.picklist(['draft', 'active', 'goal_reached', 'finished']),
  createdAt: timestamp,
  finishedAt: optionalTimestamp,
  confettiShown: v.boolean(),
});

const subjectSchema = v.object({
  id,
  challengeId: id,
  name: text(MAX_LENGTH.subjectName),
  maxMark: within(MAX_MARK_RANGE),
  order: integer,
});

const rewardSchema = v.object({
  id,
  challengeId: id,
  title: text(MAX_LENGTH.title),
  icon: text(MAX_LENGTH.title),
  order: integer,
  unlockedAt: optionalTimestamp,
  givenAt: optionalTimestamp,
});

const markEntrySchema = v.object({
  id,
  challengeId: id,
  subjectId: id,
  mark: v.pipe(
    v.number(),
    v.minValue(0),
    v.maxValue(MAX_MARK_RANGE.max),
    v.check((mark) => Math.round(mark * 10) / 10 === mark),
  ),
  points: integer,
  enteredAt: timestamp,
});

/** The lists that the stored document and a backup file share. */
export const recordsSchema = v.object({
  children: v.array(childSchema),
  challenges: v.array(challengeSchema),
  subjects: v.array(subjectSchema),
  rewards: v.array(rewardSchema),
  markEntries: v.array(markEntrySchema),
});

export const settingsSchema = v.object({
  isPremium: v.boolean(),
  premiumCheckedAt: optionalTimestamp,
  language: v.picklist(['system', ...LANGUAGES]),
  childViewChildId: v.optional(id),
  childViewMisses: integer,
  childViewLockUntil: optionalTimestamp,
});

export type Child = v.InferOutput<typeof childSchema>;
export type Challenge = v.InferOutput<typeof challengeSchema>;
export type Subject = v.InferOutput<typeof subjectSchema>;
export type Reward = v.InferOutput<typeof rewardSchema>;
export type MarkEntry = v.InferOutput<typeof markEntrySchema>;
export type Records = v.InferOutput<typeof recordsSchema>;
export type Settings = v.InferOutput<typeof settingsSchema>;

export interface State {
  records: Records;
  settings: Settings;
}

export const EMPTY_STATE: State = {
  records: { children: [], challenges: [], subjects: [], rewards: [], markEntries: [] },
  settings: { isPremium: false, language: 'system', childViewMisses: 0 },
};
