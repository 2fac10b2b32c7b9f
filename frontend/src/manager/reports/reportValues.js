// The editor's values are a report's content as typed: an amount may be any text, and each line has a `key`.
import { pick } from '#common/collections.js';
import { directionOf, totalsOf } from '#common/reportTotals.js';
import { DETAILS, reportContent } from '#common/schemas/reports.js';
import { parseYen } from '#common/yen.js';
import { newClientId } from '../../services/device/ids';

const BLANK_LINE = { roomId: null, category: 'rent', amount: '', label: null, memo: null, requestId: null };
const BLANK = { lines: [], note: null, remittedAmount: null, remittanceDate: null, pdf: null };

const lineOf = (fields, key) => ({ ...pick({ ...BLANK_LINE, ...fields }, Object.keys(BLANK_LINE)), key });

export const newLine = (fields) => lineOf(fields, newClientId());

const FIRST_CATEGORY = { income: 'rent', expense: 'management_fee' };

/** The likeliest next line: the category of the last on that side, and for income the room after that line's. */
export function followingLine(lines, rooms, direction) {
  const last = lines.findLast(({ category }) => directionOf(category) === direction);
  const current = rooms.filter(({ archivedAt }) => !archivedAt);
  const index = direction === 'income' ? current.findIndex(({ id }) => id === last?.roomId) : -1;
  const room = index < 0 ? undefined : current[index + 1];
  return newLine({ category: last?.category ?? FIRST_CATEGORY[direction], roomId: room?.id ?? null });
}

/** `report` may be null. */
export const valuesOf = (report) =>
  report ? { ...pick(report, [...DETAILS, 'pdf']), lines: report.lines.map(lineOf) } : BLANK;

export const billingLine = ({ id, title, roomId, amount }) =>
  newLine({ category: 'repair', roomId, amount: amount ?? '', memo: title, requestId: id });

/** An amount that cannot be read yet counts as nothing. */
export const runningTotals = (lines) =>
  totalsOf(lines.map(({ category, amount }) => ({ category, amount: parseYen(amount) ?? 0 })));

const contentOf = (values) => JSON.stringify(reportContent.safeParse(values).data);

export const sameContent = (values, report) => contentOf(values) === contentOf(valuesOf(report));
