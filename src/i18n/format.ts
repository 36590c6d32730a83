import type { TFunction } from 'i18next';
import { isHabit, type Category } from '#/application/catalogue';
import type { FieldError } from '#/application/fieldErrors';
import type { LoadError } from '#/application/formats/document';
import { MAX_FILE_MB } from '#/application/ranges';
import { FREE_LIMITS, type Limit } from '#/application/rules/plan';
import type { ChallengeSummary } from '#/application/rules/summary';

const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** Fences in a name in Arabic or Hebrew, which would otherwise reorder the figures beside it. */
export const isolateDirection = (text: string) =>
  RIGHT_TO_LEFT.test(text) ? `\u200e\u2068${text}\u2069` : text;

/** Joins short facts on one line. */
export const joinWithDots = (...parts: (string | false | undefined)[]) =>
  parts.flatMap((part) => (part ? isolateDirection(part) : [])).join(' · ');

/** Joins the parts of a spoken name. */
export const joinWithCommas = (...parts: (string | false | undefined)[]) =>
  parts.filter(Boolean).join(', ');

export const joinSentences = (...parts: (string | false | undefined)[]) =>
  parts.filter(Boolean).join(' ');

/** The group of strings that speaks of subjects and marks, or of tasks and targets. */
export const wordingFor = (category: Category) => (isHabit(category) ? 'habit' : 'school');

/** The same choice for the editor's list. */
export const listWordingFor = (category: Category) =>
  isHabit(category) ? 'taskList' : 'subjectList';

/** Groups thousands. Every shown number passes here, and `Intl` is slow, most of all on Hermes. */
export const formatNumber = (value: number) => String(value).replace(/\B(?=(\d{3})+\b)/g, ',');

export const formatFieldError = (t: TFunction, { code, min = 0, max = 0 }: FieldError) =>
  t(`fieldError.${code}`, { min, max });

export const formatPoints = (t: TFunction, { total, challenge }: ChallengeSummary) =>
  t(total > challenge.goalPoint ? 'figures.pointsPast' : 'figures.pointsOf', {
    total,
    goal: challenge.goalPoint,
  });

export const formatPercent = (t: TFunction, value: number | string) =>
  t('common.percent', { value });

export const formatSigned = (change: number) =>
  (change > 0 ? '+' : change < 0 ? '−' : '') + formatNumber(Math.abs(change));

/** A rise or a fall in percent, with its sign. */
export const formatChange = (t: TFunction, change: number) =>
  formatPercent(t, formatSigned(change));

/** "up 2", for a screen reader. */
export function formatChangeInWords(t: TFunction, change: number | undefined) {
  if (change === undefined) return undefined;
  return change === 0
    ? t('figures.same')
    : t(change > 0 ? 'figures.up' : 'figures.down', { value: Math.abs(change) });
}

/** "77% of goal". */
export const formatProgress = (t: TFunction, { progress }: ChallengeSummary) =>
  t('figures.progress', { value: progress });

/** "so far, 3 of 9", while papers are still to come. */
export const formatSoFar = (
  t: TFunction,
  { challenge, partial, marked, subjects }: ChallengeSummary,
) =>
  partial && !isHabit(challenge.category)
    ? t('figures.soFar', { marked, subjects: subjects.length })
    : undefined;

/** "Average 85% so far, 3 of 9", once there is a mark. */
export const formatAverage = (
  t: TFunction,
  summary: ChallengeSummary,
  value: number | string = summary.average,
) =>
  summary.marked > 0
    ? joinSentences(t('figures.averageOf', { value }), formatSoFar(t, summary))
    : undefined;

export const formatLoadError = (t: TFunction, { cause }: LoadError) =>
  t(`loadError.${cause}`, { size: MAX_FILE_MB });

/** "2 of 8", or after a lapse "10 (free plan allows 8)". The challenges' counter has a label. */
export function formatUsage(t: TFunction, limit: Limit, used: number) {
  const counter = limit === 'challenges' ? 'activeUsage' : 'usage';
  const allowed = FREE_LIMITS[limit];
  return t(`premium.${counter}.${used > allowed ? 'past' : 'within'}`, { used, limit: allowed });
}

/** "Ice cream ×5". */
export const formatRepeated = (t: TFunction, title: string, number: number) =>
  number > 1 ? t('figures.repeated', { title, number }) : title;
