import { sql } from 'kysely';
import { chunks } from '#common/collections.js';
import { formsOf, searchWords } from '#common/text.js';

const ROWS_AT_ONCE = 2000;

const SOURCES = {
  postgres: (table, columns, rows) =>
    sql`select ${sql.raw(columns.map((column) => `"${column}"`).join())} from json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(rows)})`,
  // Without a WHERE, SQLite reads a conflict clause as the start of a join.
  sqlite: (table, columns, rows) =>
    sql`select ${sql.raw(columns.map((column, index) => `value ->> ${index}`).join())} from jsonb_each(${JSON.stringify(rows.map((row) => columns.map((column) => row[column])))}) where true`,
};

/**
 * Inserts any number of rows that have the same keys. They travel as JSON, which spares a parameter for each
 * value. `adjust` may add a conflict or returning clause.
 */
export async function insertRows(ctx, table, rows, adjust = (query) => query) {
  const columns = Object.keys(rows[0] ?? {});
  const results = [];
  for (const chunk of chunks(rows, ROWS_AT_ONCE))
    results.push(
      await adjust(
        ctx.db
          .insertInto(table)
          .columns(columns)
          .expression(SOURCES[ctx.engine](table, columns, chunk)),
      ).execute(),
    );
  return results.flat();
}

/** Inserts rows. Where a row's `key` is taken, overwrites the `changing` columns: by default, all the others. */
export function upsertRows(ctx, table, rows, { key = ['id'], changing } = {}) {
  const columns = changing ?? Object.keys(rows[0] ?? {}).filter((column) => !key.includes(column));
  const changes = Object.fromEntries(columns.map((column) => [column, sql.ref(`excluded.${column}`)]));
  return insertRows(ctx, table, rows, (query) =>
    query.onConflict((conflict) => conflict.columns(key).doUpdateSet(changes)),
  );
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

/** A condition that `column` holds a search word in any of its forms. */
export const matchesWord = (ctx, column, word) =>
  sql`(${sql.join(
    formsOf(word).map((form) => contains(ctx, column, form)),
    sql` or `,
  )})`;

/** Keeps the rows in which every word of `q` is in one of these `searchTextOf` columns. Takes one column or a list. */
export const searching = (ctx, query, columns, q) =>
  searchWords(q).reduce(
    (narrowed, word) =>
      narrowed.where((eb) => eb.or([columns].flat().map((column) => matchesWord(ctx, column, word)))),
    query,
  );
