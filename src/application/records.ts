import * as v from 'valibot';
import { AVATAR_IDS, CATEGORIES, DEFAULT_AVATAR, LANGUAGES } from './catalogue';
import { listSchema } from './formats/listSchema';
import {
  GATE_FACTOR_RANGE,
  GATE_TRIES,
  GOAL_POINT_RANGE,
  MAX_LENGTH,
  MAX_MARK_RANGE,
  type Range,
} from './ranges';
import { isTimestamp } from './rules/dates';
import { cleanText, readText } from './rules/text';

// One check and not a pipe of two, since ids are most of the values that a load checks.
const id = v.custom<string>((value) => typeof value === 'string' && value !== '');
const integer = v.pipe(v.number(), v.safeInteger());

export const timestamp = v.pipe(v.string(), v.check(isTimestamp));

const within = ({ min, max }: Range) =>
  v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));

const text = (maxLength: number) =>
  v.pipe(
    v.string(),
    v.transform(cleanText),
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
  children: listSchema(childSchema),
  challenges: listSchema(challengeSchema),
  subjects: listSchema(subjectSchema),
  rewards: listSchema(rewardSchema),
  markEntries: listSchema(markEntrySchema),
});

/** The grown-up question: two numbers to multiply. */
const questionSchema = v.object({ a: within(GATE_FACTOR_RANGE), b: within(GATE_FACTOR_RANGE) });

const DEFAULT_SETTINGS = { isPremium: false, language: 'system', childViewMisses: 0 } as const;

const optionalSetting = <Value>(schema: v.GenericSchema<Value>) =>
  v.fallback(v.optional(schema), undefined);

/** A setting that cannot be read takes its default, and so costs no record. */
export const settingsSchema = v.fallback(
  v.object({
    isPremium: v.fallback(v.boolean(), DEFAULT_SETTINGS.isPremium),
    premiumCheckedAt: optionalSetting(timestamp),
    language: v.fallback(v.picklist(['system', ...LANGUAGES]), DEFAULT_SETTINGS.language),
    lastBackupAt: optionalSetting(timestamp),
    backupPutOffAt: optionalSetting(timestamp),
    childViewChildId: optionalSetting(id),
    childViewQuestion: optionalSetting(questionSchema),
    childViewMisses: v.fallback(
      within({ min: 0, max: GATE_TRIES - 1 }),
      DEFAULT_SETTINGS.childViewMisses,
    ),
    childViewLockUntil: optionalSetting(timestamp),
  }),
  DEFAULT_SETTINGS,
);

export type Child = v.InferOutput<typeof childSchema>;
export type Challenge = v.InferOutput<typeof challengeSchema>;
export type Subject = v.InferOutput<typeof subjectSchema>;
export type Reward = v.InferOutput<typeof rewardSchema>;
export type MarkEntry = v.InferOutput<typeof markEntrySchema>;
export type Records = v.InferOutput<typeof recordsSchema>;
export type Question = v.InferOutput<typeof questionSchema>;
export type Settings = v.InferOutput<typeof settingsSchema>;

export interface State {
  records: Records;
  settings: Settings;
}

export const EMPTY_STATE: State = {
  records: { children: [], challenges: [], subjects: [], rewards: [], markEntries: [] },
  settings: DEFAULT_SETTINGS,
};
