import { sql } from 'kysely';
import { MAX_BULK_PUBLISH } from '#common/limits.js';
import { readPage } from '../../models/pages.js';
import { NOT_RETRACTED } from '../../models/reportWrites.js';
import { searching } from '../../models/rows.js';
import { visible } from '../../models/visibility.js';

const STATUS = sql`coalesce(reports.status, 'not_started')`;
const SEARCHED = ['properties.searchText', 'users.searchText'];

const withOwners = (properties) => properties.innerJoin('users', 'users.id', 'properties.ownerId');

/** Each property beside its report for the month. An archived property is listed only if it has one. */
function selectBoard(ctx, actor, { month, ownerId, q }) {
  const rows = searching(ctx, withOwners(visible(ctx, actor, 'properties', ownerId)), SEARCHED, q)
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
    ]);
  return ctx.db.selectFrom(rows.as('board'));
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

/** Reports and properties are counted apart, each from one index. Joining them takes twenty times as long. */
async function countStatuses(ctx, actor, { month, ownerId, q }) {
  let properties = visible(ctx, actor, 'properties', ownerId);
  let reports = visible(ctx, actor, 'reports', ownerId).where('month', '=', month);
  const of = (some) => reports.where('propertyId', 'in', some.select('properties.id'));
  if (q) {
    properties = searching(ctx, withOwners(properties), SEARCHED, q);
    reports = of(properties);
  }
  const archived = properties.where('archivedAt', 'is not', null);
  const counted = {
    properties,
    archived,
    draft: reports.where('status', '=', 'draft'),
    published: reports.where('status', '=', 'published'),
    ofArchived: of(archived).where('status', 'in', ['draft', 'published']),
  };
  const { draft, published, ...counts } = await ctx.db
    .selectNoFrom(({ fn }) =>
      Object.entries(counted).map(([name, rows]) => rows.select(fn.countAll().as('count')).as(name)),
    )
    .executeTakeFirstOrThrow();
  const listed = counts.properties - counts.archived + counts.ofArchived;
  return { not_started: listed - draft - published, draft, published };
}

/** A page of properties. The first page also has `counts` by status, for all that match the search. */
export async function readBoard(ctx, actor, { status, limit, cursor, ...filter }) {
  const board = selectBoard(ctx, actor, filter);
  const page = await readPage(
    (status ? board.where('status', '=', status) : board).selectAll(),
    { limit, cursor },
    { by: ['sortKey', 'id'], toItem: boardItem },
  );
  return cursor ? page : { ...page, counts: await countStatuses(ctx, actor, filter) };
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
