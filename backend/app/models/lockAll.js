import { notFound } from '../support/refusal.js';
import { among } from './rows.js';
import { locking } from './transaction.js';
import { canSee } from './visibility.js';

/**
 * Locks rows in order of id, or gives a 404 unless `actor` may see them all. Visibility is checked on the rows:
 * as a condition, it makes SQLite read the company's whole history instead of looking up the ids.
 */
export async function lockAllVisible(tx, actor, table, ids, columns = []) {
  const query = tx.db
    .selectFrom(table)
    .select([...new Set(['companyId', 'ownerId', ...columns])])
    .where(among(tx, 'id', ids))
    .orderBy('id');
  const rows = await locking(tx, query).execute();
  if (rows.length < ids.length || !rows.every((row) => canSee(actor, row))) throw notFound();
  return rows;
}
