import { sql } from 'kysely';
import { z } from 'zod';
import { text } from '#common/schemas/fields.js';
import { invalidField } from '../support/refusal.js';

function readCursor(cursor, length) {
  try {
    return z
      .array(text(cursor.length))
      .length(length)
      .parse(JSON.parse(Buffer.from(cursor, 'base64url')));
  } catch {
    throw invalidField('cursor', 'value');
  }
}

/**
 * One page of a select, as `{items, next}`. `by` names selected, non-null text columns that together are
 * unique. `toItem` shapes each row.
 */
export async function readPage(query, { limit, cursor }, { by, direction = 'asc', toItem = (row) => row }) {
  if (cursor) {
    const columns = sql.join(by.map((column) => sql.ref(column)));
    query = query.where(
      sql`(${columns}) ${sql.raw(direction === 'asc' ? '>' : '<')} (${sql.join(readCursor(cursor, by.length))})`,
    );
  }
  const rows = await by
    .reduce((ordered, column) => ordered.orderBy(column, direction), query)
    .limit(limit + 1)
    .execute();
  const last = rows.length > limit && by.map((column) => rows[limit - 1][column.split('.').at(-1)]);
  return {
    items: rows.slice(0, limit).map(toItem),
    next: last ? Buffer.from(JSON.stringify(last)).toString('base64url') : null,
  };
}
