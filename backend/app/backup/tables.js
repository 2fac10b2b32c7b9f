import { sql } from 'kysely';
import { connect } from '../../database/connect.js';

/**
 * The tables that hold records at a version, each after those it refers to. They are read from an empty
 * database built for the purpose, so a new table cannot be missed. Search indexes rebuild themselves.
 */
export async function tablesAt(version) {
  const { db } = await connect({ databaseFile: ':memory:' }, null, version);
  const { rows } = await sql`
    select name from sqlite_schema
    where name in (select name from pragma_table_list where type = 'table') and name not glob 'kysely_*'
    order by rowid`.execute(db);
  await db.destroy();
  return rows.map(({ name }) => name);
}

const BEGIN_SNAPSHOT = {
  sqlite: 'begin deferred',
  postgres: 'begin isolation level repeatable read read only',
};

/** Runs `read(db)` on the database as it is at one instant, without holding up any write. */
export const withSnapshot = ({ db, engine }, read) =>
  db.connection().execute(async (connection) => {
    await sql.raw(BEGIN_SNAPSHOT[engine]).execute(connection);
    await read(connection);
    await sql`commit`.execute(connection);
  });
