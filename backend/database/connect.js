import { Kysely } from 'kysely';
import { migrate } from './migrate.js';
import { postgresDialect } from './postgres.js';
import { sqliteDialect } from './sqlite.js';

/** Resolves to `{db, engine}`, migrated. */
export async function connect({ databaseUrl, databaseFile }, log) {
  const engine = databaseUrl ? 'postgres' : 'sqlite';
  const db = new Kysely({
    dialect: databaseUrl ? postgresDialect(databaseUrl, log) : sqliteDialect(databaseFile),
  });
  await migrate(db, engine).catch(async (error) => {
    await db.destroy();
    throw error;
  });
  return { db, engine };
}
