import fs from 'node:fs';
import { Migrator, sql } from 'kysely';
import { schemaBuilder } from './schemaBuilder.js';

const FOLDER = new URL('./migrations/', import.meta.url);

/** The names of the migrations, oldest first. */
export const VERSIONS = fs
  .readdirSync(FOLDER)
  .map((file) => file.replace('.js', ''))
  .sort();

export async function migrate(db, engine, version = VERSIONS.at(-1)) {
  const migrations = {};
  for (const name of VERSIONS) {
    const { up } = await import(new URL(`${name}.js`, FOLDER));
    migrations[name] = { up: (connection) => up(schemaBuilder(connection, engine)) };
  }
  // On PostgreSQL the migrator takes its own lock and transaction. On SQLite it takes neither.
  if (engine === 'sqlite') await sql`begin immediate`.execute(db);
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateTo(version);
  if (engine === 'sqlite') await sql.raw(error ? 'rollback' : 'commit').execute(db);
  if (error) throw error;
}

export async function versionOf(db) {
  const { rows } = await sql`select name from kysely_migration`.execute(db);
  return rows
    .map(({ name }) => name)
    .sort()
    .at(-1);
}
