import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { MAX_LENGTH } from '../ranges';
import { readText } from './text';

/** Numbers that do not count papers. */
const NOT_COUNTERS = [
  // A year: 2027, 2026/27.
  /\b(?:19|20)\d\d(?:[/–-](?:20)?\d\d)?\b/g,
  // A school grade, in any of the three languages.
  /(?:grade|year|தரம்)\s*\d+|\d+\s*(?:වන|ஆம்)?\s*(?:ශ්\u200d?රේණිය|වසර|தரம்)/gi,
  // An amount: Read 5 books.
  /\d+ (?:books|pages|minutes|days|times)\b/gi,
  // A date after the title: Practice 7 (12 Jan).
  /[(,] ?\d+ (?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)/gi,
];
const ORDINAL_SUFFIX = /^(?:st|nd|rd|th)\b/;
const LAST_NUMBER = /\d+(?=\D*$)/;

function splitAtCounter(title: string) {
  const blankOut = (text: string, pattern: RegExp) =>
    text.replace(pattern, ({ length }) => ' '.repeat(length));
  const match = LAST_NUMBER.exec(NOT_COUNTERS.reduce(blankOut, title));
  if (!match) return { before: `${title} `, digits: '1', after: '' };
  const [digits] = match;
  return {
    before: title.slice(0, match.index),
    digits,
    after: title.slice(match.index + digits.length),
  };
}

const ordinalSuffix = (count: bigint) =>
  ((count % 100n) / 10n !== 1n && ['th', 'st', 'nd', 'rd'][Number(count % 10n)]) || 'th';

/** Drops the last character that is not a space. */
function shorten(text: string): string {
  const words = text.trimEnd();
  return [...splitGraphemes(words)].slice(0, -1).join('').trimEnd() + text.slice(words.length);
}

/** Joins the parts, and cuts the words, never the counter, until the title is short enough. */
function joinWithinLimit(before: string, counter: string, after: string): string {
  const title = (before + counter + after).trim();
  if (readText(title, MAX_LENGTH.title).ok) return title;
  if (after) return joinWithinLimit(before, counter, shorten(after));
  return before.trim() ? joinWithinLimit(shorten(before), counter, '') : counter.slice(1);
}

/** "Practice 8" after "Practice 7". It counts on past the titles that are taken. */
export function nextTitle(title: string, taken: string[]): string {
  const { before, digits, after } = splitAtCounter(title);
  const used = new Set(taken.map((other) => other.toLowerCase()));
  for (let count = BigInt(digits) + 1n; ; count += 1n) {
    const counter = String(count).padStart(digits.length, '0');
    const next = joinWithinLimit(
      before,
      counter,
      after.replace(ORDINAL_SUFFIX, ordinalSuffix(count)),
    );
    if (!used.has(next.toLowerCase())) return next;
  }
}
