import { splitGraphemes } from 'unicode-segmenter/grapheme';
import type { Problem } from '../problems';
import { fail, ok, type Result } from '../result';

const VISIBLE = /[^\s\u200b-\u200f\u2060]/;

function isLongerThan(text: string, longest: number): boolean {
  if (text.length <= longest) return false;
  const graphemes = splitGraphemes(text);
  for (let seen = 0; seen <= longest; seen += 1) {
    if (graphemes.next().done) return false;
  }
  return true;
}

/** Reads a name or title. Its length is counted in characters as a reader sees them. */
export function readText(typed: string, longest: number): Result<string, Problem> {
  const text = typed.trim();
  if (!VISIBLE.test(text)) return fail({ code: 'required' });
  return isLongerThan(text, longest) ? fail({ code: 'tooLong', max: longest }) : ok(text);
}
