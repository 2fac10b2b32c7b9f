import { sql } from 'kysely';

/**
 * What a migration is given. Columns are written `'text'`, `'text?'` (nullable), `'int=0'` (with a default)
 * or `'users.id'` (a foreign key). Instants, days and JSON are text, and flags are 0 or 1, so both engines
 * store and compare the same values. Text has the C collation on PostgreSQL, which is SQLite's order.
 */
export function schemaBuilder(db, engine) {
  const text = engine === 'postgres' ? sql`text collate "C"` : 'text';
  const types = { text, int: 'integer', yen: 'bigint', real: 'double precision' };

  function addColumn(table, [name, description]) {
    const [, type, nullable, initial] = /^([\w.]+)(\?)?(?:=(\d+))?$/.exec(description);
    return table.addColumn(name, types[type] ?? text, (column) => {
      if (!types[type]) column = column.references(type);
      if (initial) column = column.defaultTo(Number(initial));
      return nullable ? column : column.notNull();
    });
  }

  const indexOn = (table, columns) =>
    db.schema
      .createIndex([table, ...columns].join('_').slice(0, 63))
      .on(table)
      .columns(columns);

  return {
    db,
    engine,
    table: (name, columns, primaryKey = ['id']) =>
      Object.entries(columns)
        .reduce(addColumn, db.schema.createTable(name))
        .addPrimaryKeyConstraint(`${name}_key`, primaryKey)
        .execute(),
    index: (table, columns, where) =>
      (where ? indexOn(table, columns).where(where) : indexOn(table, columns)).execute(),
    unique: (table, columns, where) =>
      (where ? indexOn(table, columns).where(where) : indexOn(table, columns)).unique().execute(),
  };
}

/** The columns that the visibility rule reads. Lists are served by indexes that begin with them. */
export const OWNED = { id: 'text', companyId: 'companies.id', ownerId: 'users.id' };
