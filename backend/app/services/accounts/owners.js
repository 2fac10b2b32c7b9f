import { nowInstant } from '#common/calendar.js';
import { announceChange, updateSockets } from '../../events/announce.js';
import { readPage } from '../../models/pages.js';
import { searching, updateRow } from '../../models/rows.js';
import { transact } from '../../models/transaction.js';
import { findOwner, nameColumns, selectPeople } from '../../models/users.js';
import { visible } from '../../models/visibility.js';
import { personResource } from '../../resources/user.js';
import { notFound } from '../../support/refusal.js';
import { voidInvitations } from './invitations.js';
import { announceName } from './profile.js';
import { detachSignIn } from './sessions.js';

const selectOwners = (ctx, actor) =>
  selectPeople(ctx, actor, 'owner').select(
    visible(ctx, actor, 'properties')
      .select((eb) => eb.fn.countAll().as('count'))
      .whereRef('properties.ownerId', '=', 'users.id')
      .where('properties.archivedAt', 'is', null)
      .as('propertyCount'),
  );

const ownerResource = (row) => ({ ...personResource(row), propertyCount: row.propertyCount });

export const listOwners = (ctx, actor, { q, ...page }) =>
  readPage(searching(ctx, selectOwners(ctx, actor), 'users.searchText', q), page, {
    by: ['users.sortKey', 'users.id'],
    toItem: ownerResource,
  });

/** The owner, with the `invitation` that can still be used, or null. */
export async function readOwner(ctx, actor, id) {
  const owner = await selectOwners(ctx, actor).where('users.id', '=', id).executeTakeFirstOrThrow(notFound);
  const invitation = await visible(ctx, actor, 'invitations', id)
    .selectAll()
    .where('status', '=', 'active')
    .where('expiresAt', '>', nowInstant())
    .executeTakeFirst();
  return { ...ownerResource(owner), invitation: invitation ?? null };
}

export const renameOwner = (ctx, actor, id, { displayName }) =>
  transact(ctx, async (tx) => {
    await findOwner(tx, actor, id);
    updateSockets(tx, await updateRow(tx, 'users', id, nameColumns(displayName)));
    announceName(tx, actor, id);
    return readOwner(tx, actor, id);
  });

/** Ends the owner's access at once, and voids any code that could give it back. */
export const unlinkOwner = (ctx, actor, id) =>
  transact(ctx, async (tx) => {
    await detachSignIn(tx, await findOwner(tx, actor, id, { lock: true }));
    await voidInvitations(tx, id);
    announceChange(tx, { companyId: actor.companyId }, 'owners');
    return readOwner(tx, actor, id);
  });
