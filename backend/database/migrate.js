import fs from 'node:fs';
import { Migrator, sql } from 'kysely';
import { schemaBuilder } from './schemaBuilder.js';

const FOLDER = new URL('./migrations/', import.meta.url);

export async function migrate(db, engine) {
  const migrations = {};
  for (const file of fs.readdirSync(FOLDER)) {
    const { up } = await import(new URL(file, FOLDER));
    migrations[file.replace('.js', '')] = { up: (connection) => up(schemaBuilder(connection, engine)) };
  }
  // On PostgreSQL the migrator takes its own lock and transaction. On SQLite it takes neither.
  if (engine === 'sqlite') await sql`begin immediate`.execute(db);
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => migrations },
  }).migrateToLatest();
  if (engine === 'sqlite') await sql.raw(error ? 'rollback' : 'commit').execute(db);
  if (error) throw error;
}
