import { sql } from 'kysely';
import { chunks } from '#common/collections.js';
import { searchWords } from '#common/text.js';

/** Below the parameter limit of both engines. */
const MAX_PARAMETERS = 8000;

/** Inserts any number of rows that have the same keys. `adjust` may add a conflict clause. */
export async function insertRows(ctx, table, rows, adjust = (query) => query) {
  if (rows.length === 0) return;
  for (const chunk of chunks(rows, Math.floor(MAX_PARAMETERS / Object.keys(rows[0]).length)))
    await adjust(ctx.db.insertInto(table).values(chunk)).execute();
}

export const insertRow = (ctx, table, row) =>
  ctx.db.insertInto(table).values(row).returningAll().executeTakeFirstOrThrow();

/** Resolves to the changed row. Undefined values are left as they are. */
export const updateRow = (ctx, table, id, changes) =>
  ctx.db
    .updateTable(table)
    .set(Object.values(changes).some((value) => value !== undefined) ? changes : { id })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();

export const deleteRows = (ctx, table, column, value) =>
  ctx.db.deleteFrom(table).where(column, '=', value).execute();

export const hasRows = async (ctx, table, match) =>
  Boolean(
    await ctx.db
      .selectFrom(table)
      .select(sql.lit(1).as('found'))
      .where((eb) => eb.and(match))
      .limit(1)
      .executeTakeFirst(),
  );

/** A condition that `column` is one of any number of texts. They travel as one parameter. */
export const among = (ctx, column, values) =>
  ctx.engine === 'postgres'
    ? sql`${sql.ref(column)} = any(${values})`
    : sql`${sql.ref(column)} in (select value from json_each(${JSON.stringify(values)}))`;

/** A condition that `column` holds `word` literally. */
export const contains = (ctx, column, word) =>
  sql`${sql.raw(ctx.engine === 'postgres' ? 'strpos' : 'instr')}(${sql.ref(column)}, ${word}) > 0`;

/** Keeps the rows whose `searchTextOf` column holds every word of `q`. */
export const searching = (ctx, query, column, q) =>
  searchWords(q).reduce((narrowed, word) => narrowed.where(contains(ctx, column, word)), query);
