import { splitGraphemes } from 'unicode-segmenter/grapheme';
import type { FieldError } from '../fieldErrors';
import { MAX_TEXT_UNITS } from '../ranges';
import { fail, ok, type Result } from '../result';

const VISIBLE = /[^\s\u200b-\u200f\u2060]/;

function isLongerThan(text: string, maxLength: number): boolean {
  if (text.length <= maxLength) return false;
  if (text.length > MAX_TEXT_UNITS) return true;
  const graphemes = splitGraphemes(text);
  for (let seen = 0; seen <= maxLength; seen += 1) {
    if (graphemes.next().done) return false;
  }
  return true;
}

/** Reads a name or title. Its length is counted in characters as a reader sees them. */
export function readText(typed: string, maxLength: number): Result<string, FieldError> {
  const text = typed.trim();
  if (!VISIBLE.test(text)) return fail({ code: 'required' });
  return isLongerThan(text, maxLength) ? fail({ code: 'tooLong', max: maxLength }) : ok(text);
}

/** Cuts a text to the most UTF-16 units allowed, from its first visible one, with no half character. */
export function truncateText(text: string): string {
  if (text.length <= MAX_TEXT_UNITS) return text;
  const start = text.search(VISIBLE);
  return text.slice(start, start + MAX_TEXT_UNITS).replace(/[\ud800-\udbff]$/, '');
}
