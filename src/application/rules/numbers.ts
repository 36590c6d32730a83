import type { FieldError } from '../fieldErrors';
import type { Range } from '../ranges';
import { fail, ok, type Result } from '../result';

/** Thousands as in 100,000, 100 000 or the South Asian 1,00,000. */
const GROUPED = /^[1-9](?:\d{0,2}(?:[,\s]\d{3})+|\d?(?:[,\s]\d{2})+[,\s]\d{3})$/;
const DECIMAL = /^(?=[.,]?\d)(\d*)(?:[.,](\d*))?$/;
const NEGATIVE = /^[-−]\s*[.,]?\d/;
const WORDS_OR_DASH = /^[^\d.,]+$/;

/** Reads a Goal Point or a max mark. */
export function readWhole(typed: string, range: Range): Result<number, FieldError> {
  const text = typed.trim();
  if (text === '') return fail({ code: 'required' });
  if (NEGATIVE.test(text)) return fail({ code: 'outOfRange', ...range });
  if (!/^\d+$/.test(text) && !GROUPED.test(text)) {
    return fail({ code: DECIMAL.test(text) ? 'notWhole' : 'notANumber' });
  }
  const value = Number(text.replace(/\D/g, ''));
  return value >= range.min && value <= range.max
    ? ok(value)
    : fail({ code: 'outOfRange', ...range });
}

function whyNotAMark(text: string): FieldError['code'] {
  if (NEGATIVE.test(text)) return 'negative';
  if (WORDS_OR_DASH.test(text)) return 'absent';
  return text.includes('/') ? 'fraction' : 'notANumber';
}

/** Reads a mark. A blank field is no mark, and a comma is a decimal point in every language. */
export function readMark(typed: string, maxMark: number): Result<number | undefined, FieldError> {
  const text = typed.trim();
  if (text === '') return ok(undefined);
  if (GROUPED.test(text)) return fail({ code: 'grouped' });
  const match = DECIMAL.exec(text);
  if (!match) return fail({ code: whyNotAMark(text) });

  const [, whole = '', decimals = ''] = match;
  if (!/^(\d0?)?$/.test(decimals)) return fail({ code: 'decimals' });
  const mark = (Number(whole) * 10 + Number(decimals.charAt(0))) / 10;
  return mark > maxMark ? fail({ code: 'aboveMax', max: maxMark }) : ok(mark);
}
