import Database from 'better-sqlite3';
import { CompiledQuery, SqliteDialect, SqliteDriver } from 'kysely';
import { LRUCache } from 'lru-cache';

/** better-sqlite3's own row objects take nearly twice as long to make as these, built from its raw arrays. */
function withQuickRows(statement) {
  if (!statement.reader) return statement;
  const names = statement
    .raw()
    .columns()
    .map(({ name }) => name);
  const blank = Object.fromEntries(names.map((name) => [name, null]));
  function toRow(values) {
    const row = { ...blank };
    for (let index = 0; index < names.length; index += 1) row[names[index]] = values[index];
    return row;
  }
  return {
    reader: true,
    source: statement.source,
    all: (parameters) => statement.all(parameters).map(toRow),
    *iterate(parameters) {
      for (const values of statement.iterate(parameters)) yield toRow(values);
    },
  };
}

function openFile(file) {
  const database = new Database(file, { timeout: 10_000 });
  database.pragma('journal_mode = WAL');
  // In WAL mode only FULL syncs every commit, and an acknowledged write must be on disk.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  const statements = new LRUCache({
    max: 500,
    maxSize: 2_000_000,
    sizeCalculation: (statement) => statement.source.length,
    memoMethod: (sql) => withQuickRows(database.prepare(sql)),
  });
  return {
    prepare: (sql) => statements.memo(sql),
    close: () => database.close(),
  };
}

/** Takes the write lock at the start, so that a transaction waits for another process and never fails midway. */
class ImmediateDriver extends SqliteDriver {
  async beginTransaction(connection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }

  /** On a full disk SQLite has rolled back already, and its complaint at a second try would hide the cause. */
  async rollbackTransaction(connection) {
    await super.rollbackTransaction(connection).catch((error) => {
      if (!/no transaction is active/.test(error.message)) throw error;
    });
  }
}

export function sqliteDialect(file) {
  const config = { database: () => openFile(file) };
  return Object.assign(new SqliteDialect(config), { createDriver: () => new ImmediateDriver(config) });
}
