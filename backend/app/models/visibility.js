// Who may see what. Every query made for a user starts here.
import { notFound } from '../support/refusal.js';
import { locking } from './transaction.js';

/** A manager sees the company's records, and an owner their own. An unlinked owner has no company, so matches nothing. */
const scopeOf = ({ id, role, companyId }) => ({ companyId, ownerId: role === 'owner' ? id : undefined });

const OWNER_COLUMN = { users: 'id' };

/** A select on the rows of `table` that `actor` may see, narrowed to one owner if `onlyOwnerId` is given. */
export function visible(ctx, actor, table, onlyOwnerId) {
  const { companyId, ownerId } = scopeOf(actor);
  const ownerColumn = `${table}.${OWNER_COLUMN[table] ?? 'ownerId'}`;
  let query = ctx.db.selectFrom(table).where(`${table}.companyId`, '=', companyId);
  if (ownerId) query = query.where(ownerColumn, '=', ownerId);
  if (onlyOwnerId) query = query.where(ownerColumn, '=', onlyOwnerId);
  if (ownerId && table === 'reports') query = query.where('reports.status', '=', 'published');
  return query;
}

/** The same rule for a row in hand. */
export function canSee(actor, row) {
  const { companyId, ownerId = row.ownerId } = scopeOf(actor);
  return row.companyId === companyId && row.ownerId === ownerId;
}

/** The row, or a 404. `lock` holds it until commit; `ownerId` also requires it to be that owner's. */
export function findVisible(ctx, actor, table, id, { lock, ownerId } = {}) {
  const query = visible(ctx, actor, table, ownerId).selectAll().where(`${table}.id`, '=', id);
  return (lock ? locking(ctx, query) : query).executeTakeFirstOrThrow(notFound);
}

/** What a record takes from its parent to be visible to the same people. */
export const ownershipOf = ({ companyId, ownerId }) => ({ companyId, ownerId });
