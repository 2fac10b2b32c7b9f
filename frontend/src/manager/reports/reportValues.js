// The editor's values are a report's content as typed: an amount may be any text, and each line has a `key`.
import { pick } from '#common/collections.js';
import { totalsOf } from '#common/reportTotals.js';
import { DETAILS, reportContent } from '#common/schemas/reports.js';
import { parseYen } from '#common/yen.js';
import { newClientId } from '../../services/device/ids';

const BLANK_LINE = { roomId: null, category: 'rent', amount: '', label: null, memo: null, requestId: null };
const BLANK = { lines: [], note: null, remittedAmount: null, remittanceDate: null, pdf: null };

const lineOf = (fields, key) => ({ ...pick({ ...BLANK_LINE, ...fields }, Object.keys(BLANK_LINE)), key });

export const newLine = (fields) => lineOf(fields, newClientId());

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
