import { Kysely } from 'kysely';
import { blame } from '../config/blame.js';
import { migrate } from './migrate.js';
import { postgresDialect } from './postgres.js';
import { sqliteDialect } from './sqlite.js';

/** `{db, engine}`, with the tables as they are. */
export const openDatabase = ({ databaseUrl, databaseFile }, log) => ({
  engine: databaseUrl ? 'postgres' : 'sqlite',
  db: new Kysely({ dialect: databaseUrl ? postgresDialect(databaseUrl, log) : sqliteDialect(databaseFile) }),
});

const blameDatabase = ({ databaseUrl }) =>
  blame(`The database ${databaseUrl ? 'at DATABASE_URL' : 'in DATA_DIR'} cannot be used`);

/** Resolves to `{db, engine}`, migrated to the latest version or the one named. */
export async function connect(settings, log, version) {
  const { db, engine } = openDatabase(settings, log);
  await migrate(db, engine, version).catch(async (error) => {
    await db.destroy();
    blameDatabase(settings)(error);
  });
  return { db, engine };
}
