// Building blocks for the input rules that forms and the server share. A message is a key under
// `invalid` in the locales, with an optional limit after a colon; `describeIssue` puts it into words.
import { z } from 'zod';
import { DOC_TYPES } from '../enums.js';
import { MAX_NAME, MAX_PAGE, MAX_TITLE } from '../limits.js';
import { isBlank } from '../text.js';
import { groupDigits, parseYen } from '../yen.js';

const TOO_BIG = { string: 'tooLong', array: 'tooMany' };

z.config({
  customError: ({ code, input, origin, maximum }) => {
    if (input === undefined || input === null || input === '') return 'required';
    return code === 'too_big' ? `${TOO_BIG[origin] ?? 'tooLarge'}:${groupDigits(maximum)}` : 'value';
  },
});

export function describeIssue(t, message) {
  const [key, limit] = message.split(':');
  return t([`invalid.${key}`, 'invalid.value'], { limit });
}

/** Text kept exactly as typed. NUL and half surrogate pairs cannot be stored. */
export const text = (max) =>
  z
    .string()
    .max(max)
    .refine((value) => !/[\0\uD800-\uDFFF]/u.test(value), 'characters');

export const requiredText = (max) => text(max).refine((value) => !isBlank(value), 'required');

/** One trimmed line, such as a name or title. */
export const line = (max = MAX_NAME) =>
  requiredText(max).transform((value) => value.replace(/[\r\n\t]+/g, ' ').trim());

/** Absent stays absent; null and an empty form field become null. */
export const optional = (schema) =>
  z
    .preprocess((value) => (typeof value === 'string' && isBlank(value) ? null : value), schema.nullable())
    .optional();

export const id = z.string().regex(/^[\w-]{1,64}$/);

export const yen = z.union([z.number(), z.string().max(40)]).transform((value, context) => {
  const amount = parseYen(value);
  if (amount === null)
    context.addIssue({ code: 'custom', message: isBlank(`${value}`) ? 'required' : 'amount' });
  return amount;
});

export const unsignedYen = yen.refine((amount) => amount >= 0, 'negative');

export const year = z.string().regex(/^(19|20|21)\d\d$/);

export const month = z.string().regex(/^(19|20|21)\d\d-(0[1-9]|1[0-2])$/, 'month');

export const day = z.iso
  .date({ error: ({ input }) => (input ? 'date' : 'required'), abort: true })
  .refine((value) => value >= '1900' && value < '2200', 'date');

export const instant = z.iso.datetime({ offset: true }).transform((value) => new Date(value).toISOString());

/** A code or address, accepted in full-width characters and with stray spaces. */
export const typedCode = z
  .string()
  .max(300)
  .transform((value) => value.normalize('NFKC').replace(/[\s\u200B]/g, ''));

export const search = text(MAX_TITLE).optional();

export const byId = z.object({ id });

export const listQuery = z.object({
  limit: z.coerce.number().int().min(1).max(MAX_PAGE).default(50),
  cursor: text(8000).optional(),
  ownerId: id.optional(),
});

/** An upload to be filed as a document. */
export const attachment = z.object({
  mediaId: id,
  title: line(MAX_TITLE),
  propertyId: optional(id),
  docType: optional(z.enum(DOC_TYPES)),
});
