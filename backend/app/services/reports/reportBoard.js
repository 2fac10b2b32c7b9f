import { sql } from 'kysely';
import { BOARD_STATUSES } from '#common/enums.js';
import { MAX_BULK_PUBLISH } from '#common/limits.js';
import { readPage } from '../../models/pages.js';
import { NOT_RETRACTED } from '../../models/reportWrites.js';
import { searching } from '../../models/rows.js';
import { visible } from '../../models/visibility.js';

const STATUS = sql`coalesce(reports.status, 'not_started')`;
const SEARCHED = sql`properties."searchText" || ' ' || users."searchText"`;

/** Each property beside its report for the month. An archived property is listed only if it has one. */
function selectBoard(ctx, actor, { month, ownerId, q }) {
  const rows = visible(ctx, actor, 'properties', ownerId)
    .innerJoin('users', 'users.id', 'properties.ownerId')
    .leftJoin('reports', (join) =>
      join
        .onRef('reports.propertyId', '=', 'properties.id')
        .on('reports.month', '=', month)
        .on(NOT_RETRACTED),
    )
    .where((eb) => eb('properties.archivedAt', 'is', null).or('reports.id', 'is not', null))
    .select([
      'properties.id',
      'properties.name',
      'properties.code',
      'properties.sortKey',
      'users.displayName as ownerName',
      'reports.id as reportId',
      'reports.revision',
      'reports.version',
      'reports.income',
      'reports.expense',
      STATUS.as('status'),
      SEARCHED.as('searchText'),
    ]);
  return searching(ctx, ctx.db.selectFrom(rows.as('board')), 'searchText', q);
}

const figuresOf = ({ reportId, version, income, expense }) => ({
  id: reportId,
  version,
  income,
  expense,
  net: income - expense,
});

const boardItem = (row) => ({
  id: row.id,
  name: row.name,
  code: row.code,
  ownerName: row.ownerName,
  status: row.status,
  report: row.reportId && { ...figuresOf(row), revision: row.revision },
});

async function countStatuses(board) {
  const counts = Object.fromEntries(BOARD_STATUSES.map((status) => [status, 0]));
  const rows = await board
    .select((eb) => ['status', eb.fn.countAll().as('count')])
    .groupBy('status')
    .execute();
  for (const { status, count } of rows) counts[status] = count;
  return counts;
}

/** A page of properties. The first page also has `counts` by status, for all that match the search. */
export async function readBoard(ctx, actor, { status, limit, cursor, ...filter }) {
  const board = selectBoard(ctx, actor, filter);
  const page = await readPage(
    (status ? board.where('status', '=', status) : board).selectAll(),
    { limit, cursor },
    { by: ['sortKey', 'id'], toItem: boardItem },
  );
  return cursor ? page : { ...page, counts: await countStatuses(board) };
}

/** The drafts that match the search, as many as can be published at once. */
export async function listBoardDrafts(ctx, actor, filter) {
  const rows = await selectBoard(ctx, actor, filter)
    .select(['reportId', 'version', 'income', 'expense'])
    .where('status', '=', 'draft')
    .orderBy('sortKey')
    .limit(MAX_BULK_PUBLISH)
    .execute();
  return { items: rows.map(figuresOf), next: null };
}
