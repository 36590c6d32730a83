import { splitGraphemes } from 'unicode-segmenter/grapheme';
import type { FieldError } from '../fieldErrors';
import { MAX_TEXT_UNITS } from '../ranges';
import { fail, ok, type Result } from '../result';

const VISIBLE = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]/u;

/** These come unseen with pasted text, and would turn the figures beside a name around. */
const DIRECTION_CONTROLS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

export const cleanText = (typed: string) => typed.replace(DIRECTION_CONTROLS, '').trim();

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
  const text = cleanText(typed);
  if (!VISIBLE.test(text)) return fail({ code: 'required' });
  return isLongerThan(text, maxLength) ? fail({ code: 'tooLong', max: maxLength }) : ok(text);
}

/** Makes legal a text that an earlier version stored: one that cannot be seen, or has too many units. */
export function repairText(text: string): string {
  const start = text.search(VISIBLE);
  if (start < 0) return text.trim() && '?';
  if (text.length <= MAX_TEXT_UNITS) return text;
  return text.slice(start, start + MAX_TEXT_UNITS).replace(/[\ud800-\udbff]$/, '');
}

/** Equal for names that read the same. Sinhala keyboards differ in whether they type the joiner. */
export const foldName = (name: string) =>
  name
    .normalize('NFKC')
    .replace(/[\u200b-\u200d]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toUpperCase()
    .toLowerCase();

export const isSameName = (a: string, b: string) => foldName(a) === foldName(b);
