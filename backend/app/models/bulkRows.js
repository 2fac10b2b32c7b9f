import { sql } from 'kysely';
import { chunks } from '#common/collections.js';

const ROWS_AT_ONCE = 2000;

const SOURCES = {
  postgres: (table, columns, rows) =>
    sql`select ${sql.join(columns.map((column) => sql.ref(column)))}
        from json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(rows)})`,
  // Without a WHERE, SQLite reads a conflict clause as the start of a join.
  sqlite: (table, columns, rows) =>
    sql`select ${sql.join(columns.map((column, index) => sql`value ->> ${sql.lit(index)}`))}
        from json_each(${JSON.stringify(rows.map((row) => columns.map((column) => row[column])))}) where true`,
};

/** Like `insertRows`, for tens of thousands. They travel as JSON, which spares building a parameter for each value. */
export async function insertBulk(tx, table, rows, adjust = (query) => query) {
  const columns = Object.keys(rows[0] ?? {});
  for (const chunk of chunks(rows, ROWS_AT_ONCE))
    await adjust(
      tx.db
        .insertInto(table)
        .columns(columns)
        .expression(SOURCES[tx.engine](table, columns, chunk)),
    ).execute();
}

/** Inserts rows, or overwrites the given columns of those whose id is already there. */
export function upsertBulk(tx, table, rows) {
  const changing = Object.keys(rows[0] ?? {}).filter((column) => column !== 'id');
  const changes = Object.fromEntries(changing.map((column) => [column, sql.ref(`excluded.${column}`)]));
  return insertBulk(tx, table, rows, (query) =>
    query.onConflict((conflict) => conflict.column('id').doUpdateSet(changes)),
  );
}
