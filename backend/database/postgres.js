import { PostgresDialect } from 'kysely';
import pg from 'pg';

export function postgresDialect(connectionString, log) {
  // Yen columns are bigint and their sums numeric; both arrive as strings otherwise.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 10_000 });
  pool.on('error', (error) => log.warn({ err: error }, 'An idle database connection was lost'));
  return new PostgresDialect({ pool });
}
