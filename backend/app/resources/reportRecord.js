import { pick } from '#common/collections.js';
import { directionOf } from '#common/reportTotals.js';
import { DETAILS } from '#common/schemas/reports.js';

/** The columns that say what a report is and comes to. Events and lists carry no more. */
export const HEAD = [
  'id',
  'ownerId',
  'propertyId',
  'month',
  'status',
  'revision',
  'version',
  'income',
  'expense',
  'pdfDocumentId',
  'publishedAt',
];

export const reportHead = (row) => Object.assign(pick(row, HEAD), { net: row.income - row.expense });

const draftPdfOf = ({ mediaId, title, file }) => ({ mediaId, title, fileName: file.fileName });

/** `pdf` is a draft's attachment. Once published it is the document `pdfDocumentId`. */
export const reportRecord = (row, lines) => ({
  ...reportHead(row),
  ...pick(row, [...DETAILS, 'correctionReason', 'updatedAt', 'editorName']),
  statementDue: Boolean(row.statementDue),
  pdf: row.draftPdf && draftPdfOf(JSON.parse(row.draftPdf)),
  lines: lines.map((line) => ({ ...line, direction: directionOf(line.category) })),
});
