import { z } from 'zod';

import { isBlank } from './text';
import { optionContentSchema } from './wheelContent';

/** Code points of zero in the Arabic-Indic, Persian, Devanagari, Bengali and Thai scripts. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50];
const DIRECTION_MARKS = /[\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;
/** A space, an apostrophe or the Arabic thousands separator, before a group of three digits. */
const GROUP_SEPARATOR = /(\d)[ '’\u066C](?=\d{3}(?!\d))/g;
/** A period or comma that groups digits, as shown by the other one marking the decimals. */
const GROUPED_DECIMAL = /^(\d{1,3})(?:,(\d{3})\.|\.(\d{3}),)(\d+)$/;
/** "1,000" and "1.000" are each a thousand in some countries and one in others. */
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}\.\d{3}$/;
const DECIMAL_NUMBER = /^(\d+\.?\d*|\.\d+)$/;

function convertDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

/** Rewrites a typed number with ASCII digits, a decimal point and no digit grouping. */
function normalizeNumber(text: string): string {
  return Array.from(text.normalize('NFKC').replace(DIRECTION_MARKS, ''), convertDigit)
    .join('')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(GROUP_SEPARATOR, '$1')
    .replace(GROUPED_DECIMAL, '$1$2$3.$4')
    .replace(/ ?[.,\u060C\u066B] ?/g, '.');
}

/** Text that is not a number becomes NaN, which the field's own schema rejects with its range. */
function parseNumber(text: string, context: z.RefinementCtx): number {
  const normalized = normalizeNumber(text);
  if (AMBIGUOUS_NUMBER.test(normalized)) {
    const readings = `${normalized.replace('.', '')} or ${Number(normalized)}`;
    context.addIssue(`“${text.trim()}” is unclear. Write ${readings}`);
  }
  return DECIMAL_NUMBER.test(normalized) ? Number(normalized) : NaN;
}

export const weightTextSchema = z
  .string()
  .transform(parseNumber)
  .pipe(optionContentSchema.shape.weight);

/** Blank text means no limit. */
export const maxWinsTextSchema = z
  .string()
  .transform((text, context) => (isBlank(text) ? null : parseNumber(text, context)))
  .pipe(optionContentSchema.shape.maxWins);
