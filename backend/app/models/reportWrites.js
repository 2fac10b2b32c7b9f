import { sql } from 'kysely';
import { unique } from '#common/collections.js';
import { categoriesOf, totalsOf } from '#common/reportTotals.js';
import { DETAILS } from '#common/schemas/reports.js';
import { among, insertRows } from './rows.js';

/** Written as the unique index on property and month has it, so that the index is used. */
export const NOT_RETRACTED = sql`reports.status <> 'retracted'`;

export const LINE_COLUMNS = ['roomId', 'category', 'amount', 'label', 'memo', 'requestId'];

export const reportKeyOf = ({ propertyId, month }) => `${propertyId} ${month}`;

/** The drafts and published reports that may be at some `{propertyId, month}`. Match them up by `reportKeyOf`. */
export const selectReportsAt = (ctx, places) =>
  ctx.db
    .selectFrom('reports')
    .where(among(ctx, 'month', unique(places.map(({ month }) => month))))
    .where(among(ctx, 'propertyId', unique(places.map(({ propertyId }) => propertyId))))
    .where(NOT_RETRACTED);

/** Joins to each report the lines of its latest revision. */
export const withLines = (reports) =>
  reports.innerJoin('reportLines', (join) =>
    join
      .onRef('reportLines.reportId', '=', 'reports.id')
      .onRef('reportLines.revision', '=', 'reports.revision'),
  );

/** The columns of a report that follow from its content. A detail that is absent stays as in `before`. */
export function contentColumns(content, before) {
  const { income, expense } = totalsOf(content.lines);
  const sums = categoriesOf(content.lines).map(({ category, amount }) => [category, amount]);
  const columns = { income, expense, categories: JSON.stringify(Object.fromEntries(sums)) };
  for (const name of DETAILS)
    columns[name] = (content[name] === undefined ? before?.[name] : content[name]) ?? null;
  return columns;
}

/** Writes the lines of each `{report, lines}` at the report's revision. */
export const insertLines = (tx, entries) =>
  insertRows(
    tx,
    'reportLines',
    entries.flatMap(({ report, lines }) =>
      lines.map((line, position) => ({
        reportId: report.id,
        revision: report.revision,
        position,
        month: report.month,
        roomId: line.roomId ?? null,
        category: line.category,
        amount: line.amount,
        label: line.label ?? null,
        memo: line.memo ?? null,
        requestId: line.requestId ?? null,
      })),
    ),
  );

export const readLines = (ctx, { id, revision }) =>
  ctx.db
    .selectFrom('reportLines')
    .select(LINE_COLUMNS)
    .where('reportId', '=', id)
    .where('revision', '=', revision)
    .orderBy('position')
    .execute();

/** Records the latest revision of each report as published by `actor`. */
export const insertRevisions = (tx, actor, ids, clientId = null) =>
  tx.db
    .insertInto('reportRevisions')
    .columns(['reportId', 'revision', 'reason', ...DETAILS, 'publishedAt', 'publisherId', 'clientId'])
    .expression(
      tx.db
        .selectFrom('reports')
        .select(['id', 'revision', 'correctionReason', ...DETAILS, 'publishedAt'])
        .select([sql.val(actor.id).as('publisherId'), sql.val(clientId).as('clientId')])
        .where(among(tx, 'id', ids)),
    )
    .execute();

/** Points each report at its statement that has been neither replaced nor recalled. */
export const linkStatements = (tx, ids) =>
  tx.db
    .updateTable('reports')
    .set((eb) => ({
      statementDue: 0,
      pdfDocumentId: eb
        .selectFrom('documents')
        .select('documents.id')
        .whereRef('documents.reportId', '=', 'reports.id')
        .where('documents.supersededAt', 'is', null)
        .where('documents.recalledAt', 'is', null),
    }))
    .where(among(tx, 'id', ids))
    .execute();
