import { z } from 'zod';
import { CATEGORIES } from '../enums.js';
import { MAX_BULK_PUBLISH, MAX_NOTE, MAX_REPORT_LINES, MAX_REPORT_YEN, MAX_TITLE } from '../limits.js';
import { directionOf, DIRECTIONS } from '../reportTotals.js';
import { formatYen } from '../yen.js';
import { attachment, day, id, line, month, optional, requiredText, text, yen } from './fields.js';

const reportLine = z
  .object({
    roomId: optional(id),
    category: z.enum(CATEGORIES),
    direction: z.enum(DIRECTIONS).nullish(),
    amount: yen,
    label: optional(line()),
    memo: optional(text(MAX_TITLE)),
    requestId: optional(id),
  })
  .refine(({ category, direction }) => !direction || direction === directionOf(category), {
    path: ['direction'],
    message: 'direction',
  });

/** The index of the line that takes a report past `MAX_REPORT_YEN`, or -1. */
export function findLinePastLimit(lines) {
  let sum = 0;
  return lines.findIndex(({ amount }) => (sum += Math.abs(amount)) > MAX_REPORT_YEN);
}

function checkSum(lines, context) {
  const index = findLinePastLimit(lines);
  if (index >= 0)
    context.addIssue({
      code: 'custom',
      path: [index, 'amount'],
      message: `reportSum:${formatYen(MAX_REPORT_YEN)}`,
    });
}

/** What a revision holds besides its lines and PDF. */
export const DETAILS = ['note', 'remittedAmount', 'remittanceDate'];

/** What a manager enters. In a change, an absent note or remittance stays as it was, and null removes it. */
export const reportContent = z.object({
  lines: z.array(reportLine).max(MAX_REPORT_LINES).superRefine(checkSum),
  note: optional(text(MAX_NOTE)),
  remittedAmount: optional(yen),
  remittanceDate: optional(day),
  pdf: attachment.nullish(),
});

/** The version that the sender last saw. If the report has changed since, the write is refused. */
const version = z.number().int().min(1);

export const asSeen = z.object({ version: version.optional() });
export const withReason = z.object({ reason: requiredText(MAX_NOTE) });

export const newReport = reportContent.extend({ propertyId: id, month });
export const draftChange = reportContent.extend({ version });
export const correction = reportContent.extend({ clientId: id, ...withReason.shape, ...asSeen.shape });
export const retraction = withReason.extend(asSeen.shape);

export const bulkPublication = z.object({
  reportIds: z.array(id).min(1).max(MAX_BULK_PUBLISH),
  versions: z.record(id, version).optional(),
});
