import { nowInstant } from '#common/calendar.js';
import { searchTextOf, sortKeyOf } from '#common/text.js';
import { newId } from '../support/ids.js';
import { notFound } from '../support/refusal.js';
import { among, insertRow } from './rows.js';
import { findVisible, visible } from './visibility.js';

export const nameColumns = (displayName) => ({
  displayName,
  searchText: searchTextOf(displayName),
  sortKey: sortKeyOf(displayName),
});

export const insertUser = (tx, { displayName, ...fields }) =>
  insertRow(tx, 'users', { id: newId(), createdAt: nowInstant(), ...nameColumns(displayName), ...fields });

/** Finds or makes the sign-in for an address, and holds it until commit. */
export const lockSignIn = (tx, email) =>
  tx.db
    .insertInto('signIns')
    .values({ id: newId(), email, createdAt: nowInstant() })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returningAll()
    .executeTakeFirstOrThrow();

/** Users who can sign in, with their address and company name: what an actor is. */
export const selectAccounts = (ctx) =>
  ctx.db
    .selectFrom('users')
    .innerJoin('signIns', 'signIns.id', 'users.authId')
    .leftJoin('companies', 'companies.id', 'users.companyId')
    .selectAll('users')
    .select(['signIns.email', 'companies.name as companyName']);

export const findAccount = (ctx, email) =>
  selectAccounts(ctx).where('signIns.email', '=', email).executeTakeFirst();

/** The company's users of one role, with the address of those who can sign in. */
export const selectPeople = (ctx, actor, role) =>
  visible(ctx, actor, 'users')
    .where('users.role', '=', role)
    .leftJoin('signIns', 'signIns.id', 'users.authId')
    .selectAll('users')
    .select('signIns.email');

export async function findOwner(ctx, actor, id, options) {
  const user = await findVisible(ctx, actor, 'users', id, options);
  if (user.role !== 'owner') throw notFound();
  return user;
}

/** The managers who can sign in, for any number of companies. */
export const findManagers = (ctx, companyIds) =>
  ctx.db
    .selectFrom('users')
    .select(['id', 'companyId'])
    .where(among(ctx, 'companyId', companyIds))
    .where('role', '=', 'manager')
    .where('authId', 'is not', null)
    .execute();
