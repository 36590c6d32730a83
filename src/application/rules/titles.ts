import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { MAX_LENGTH } from '../ranges';
import { foldName, readText } from './text';

/** 2027, 2026/27. */
const YEAR = /\b(?:19|20)\d\d(?:[/–-](?:20)?\d\d)?\b/g;

/** Numbers that never count challenges. */
const NOT_COUNTERS = [
  // A date, a time, a decimal or a percentage. "3-2027" is a counter and a year.
  /(?!\d-20\d\d)\d+(?:[.:-]\d+)+|\d+\/\d+\/\d+|\d+%/g,
  YEAR,
  // A school grade, in any of the three languages, or with its class as in 7B.
  /\b\d+[A-Z]\b/g,
  /(?:\b(?:grade|gr|g|year|yr)|தரம்)[\s.:–-]*\d+/gi,
  /\d+\s*(?:(?:st|nd|rd|th) grade|(?:වන|ஆம்)?\s*(?:ශ්\u200d?රේණි|වසර|தரம்))/gi,
  /ශ්\u200d?රේණිය[\s:–-]*\d+/g,
  // The 4 of "1 of 4" or "1/4".
  /(?<=\d)\s*(?:\/|of)\s*\d+/gi,
];

/** A pattern for these English words, and for any word that starts with one of the stems. */
const anyOf = (words: string, stems: string) =>
  `(?:(?<![a-z])(?:${words})(?![a-z])|(?:${stems})[^\\s\\d]*)`;

const TERM = anyOf('term', 'වාර|தவணை');
const TEST = anyOf('test|exam', 'පරීක්ෂණ|විභාග|பரீட்சை|தேர்வு');
const OTHER = anyOf(
  'week|paper|practice|mock|quiz|round|unit|lesson',
  'සති|පත්\u200d?ර|පුහුණු|පෙරහුරු|வார|வினாத்தா|பயிற்சி|மாதிரி',
);
const ORDINAL = '(?:(?:st|nd|rd|th)\\b|\\s*(?:වන|වෙනි|ஆ?ம்|ஆ?வது)(?!\\S))?';

/** The 20 of "Test: 20 words" belongs to the word that follows it. */
const startsPhrase = ({ before, after }: Counter) =>
  /(?::|\s[–-])\s*$/.test(before) && /^\s+(?!of \d)[^\d\s(]/i.test(after);

/** Tests whether a number stands right after, or right before, this word. */
function besideWord(word: string) {
  const endsInWord = new RegExp(`${word}[\\s#:–-]*(?:no\\.?\\s*)?$`, 'i');
  const startsWithWord = new RegExp(`^${ORDINAL}\\s*${word}`, 'i');
  return (number: Counter) =>
    (endsInWord.test(number.before) && !startsPhrase(number)) || startsWithWord.test(number.after);
}

const isBesideCounterWord = besideWord(`(?:${TERM}|${TEST}|${OTHER})`);
const isTermNumber = besideWord(`${TERM}(?:\\s+${TEST})?`);
const COUNTER_TAIL = new RegExp(`^${ORDINAL}(?:\\s*(?:/|of)\\s*(\\d+))?`, 'i');

const TERMS_IN_A_YEAR = 3n;

/** A title, split around a number. */
interface Counter {
  before: string;
  digits: string;
  after: string;
}

/** The number that is plainly a counter: beside a word such as "week", or else small and last. */
function findCounter(title: string): Counter | undefined {
  const hide = (text: string, pattern: RegExp) =>
    text.replace(pattern, ({ length }) => '_'.repeat(length));
  const numbers = [...NOT_COUNTERS.reduce(hide, title).matchAll(/\d+/g)]
    .map(({ 0: digits, index }) => ({
      before: title.slice(0, index),
      digits,
      after: title.slice(index + digits.length),
    }))
    .reverse();
  return (
    numbers.find(isBesideCounterWord) ??
    numbers.find(({ digits, after }) => Number(digits) < 100 && /^(?: of \d+)?$/i.test(after))
  );
}

/** "Term test" for "Term 3 test". */
export function withoutCounter(title: string): string {
  const counter = findCounter(title);
  if (!counter) return title;
  const before = counter.before.replace(/[\s#:–-]+$/, '');
  return (before + counter.after.replace(COUNTER_TAIL, '')).trim() || title;
}

const ordinalSuffix = (count: bigint) =>
  ((count % 100n) / 10n !== 1n && ['th', 'st', 'nd', 'rd'][Number(count % 10n)]) || 'th';

const inNextYear = (text: string) =>
  text.replace(YEAR, (years) =>
    years.replace(/\d+/g, (year) => String(Number(year) + 1).padStart(year.length, '0')),
  );

/** After Term 3 comes next year's Term 1, and after "4 of 4" comes "1 of 4". */
function countOn(counter: Counter): Counter {
  const { before, digits, after } = counter;
  const count = BigInt(digits);
  const endsYear = count === TERMS_IN_A_YEAR && isTermNumber(counter);
  const total = COUNTER_TAIL.exec(after)?.[1];
  const next = endsYear || (total && BigInt(total) === count) ? 1n : count + 1n;
  const moveOn = (text: string) => (endsYear ? inNextYear(text) : text);
  return {
    before: moveOn(before),
    digits: String(next).padStart(digits.startsWith('0') ? digits.length : 0, '0'),
    after: moveOn(after)
      .replace(/^(?:st|nd|rd|th)\b/, ordinalSuffix(next))
      .replace(/^(?:ST|ND|RD|TH)\b/, ordinalSuffix(next).toUpperCase()),
  };
}

/** Drops the last character that is not a space. */
function shorten(text: string): string {
  const words = text.trimEnd();
  return [...splitGraphemes(words)].slice(0, -1).join('').trimEnd() + text.slice(words.length);
}

/** Joins the parts, and cuts the words, never the counter, until the title is short enough. */
function toTitle({ before, digits, after }: Counter): string {
  const title = (before + digits + after).trim();
  if (readText(title, MAX_LENGTH.title).ok) return title;
  if (after) return toTitle({ before, digits, after: shorten(after) });
  return before.trim() ? toTitle({ before: shorten(before), digits, after }) : digits.slice(1);
}

/**
 * "Practice 8" after "Practice 7". It counts on past the titles that are taken, each of them once,
 * since terms come round again.
 */
export function nextTitle(title: string, taken: string[]): string {
  const left = taken.map(foldName);
  let counter = findCounter(title) ?? { before: `${title} `, digits: '1', after: '' };
  for (;;) {
    counter = countOn(counter);
    const index = left.indexOf(foldName(toTitle(counter)));
    if (index < 0) return toTitle(counter);
    left.splice(index, 1);
  }
}
