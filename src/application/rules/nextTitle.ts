import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { MAX_LENGTH } from '../ranges';
import { readText } from './text';

/** Numbers that do not count papers: a year (2027, 2026/27) and a school grade in any language. */
const YEAR_OR_GRADE =
  /\b(?:19|20)\d\d(?:[/–-](?:20)?\d\d)?\b|(?:grade|தரம்)\s*\d+|\d+\s*(?:වන\s*)?ශ්\u200d?රේණිය/gi;
const LAST_NUMBER = /\d+(?=\D*$)/;

function splitAtCounter(title: string) {
  const match = LAST_NUMBER.exec(title.replace(YEAR_OR_GRADE, (text) => ' '.repeat(text.length)));
  if (!match) return { before: `${title} `, digits: '1', after: '' };
  const [digits] = match;
  return {
    before: title.slice(0, match.index),
    digits,
    after: title.slice(match.index + digits.length),
  };
}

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
    const next = joinWithinLimit(before, String(count).padStart(digits.length, '0'), after);
    if (!used.has(next.toLowerCase())) return next;
  }
}
