import { announceChange } from '../../events/announce.js';
import { readPage } from '../../models/pages.js';
import { locking, transact } from '../../models/transaction.js';
import { selectPeople } from '../../models/users.js';
import { visible } from '../../models/visibility.js';
import { personResource } from '../../resources/user.js';
import { notFound, Refusal } from '../../support/refusal.js';
import { addManager } from './companies.js';
import { detachSignIn } from './sessions.js';

const announceColleagues = (tx, { companyId }) => announceChange(tx, { companyId }, 'colleagues');

// A removed manager's user stays, without a sign-in, because records name who made them.
export const listColleagues = (ctx, actor, page) =>
  readPage(selectPeople(ctx, actor, 'manager').where('users.authId', 'is not', null), page, {
    by: ['users.sortKey', 'users.id'],
    toItem: personResource,
  });

export const addColleague = (ctx, actor, colleague) =>
  transact(ctx, async (tx) => {
    announceColleagues(tx, actor);
    const company = { id: actor.companyId, name: actor.companyName };
    const manager = await addManager(tx, company, colleague);
    // They may be signed in already, and waiting for an invitation.
    announceChange(tx, { companyId: company.id }, 'me');
    return personResource(manager);
  });

/** The company always keeps one manager, even when two remove each other at once. */
export const removeColleague = (ctx, actor, id) =>
  transact(ctx, async (tx) => {
    const managers = await locking(
      tx,
      visible(tx, actor, 'users')
        .selectAll()
        .where('role', '=', 'manager')
        .where('authId', 'is not', null)
        .orderBy('id'),
    ).execute();
    const leaving = managers.find((manager) => manager.id === id);
    if (!leaving) throw notFound();
    if (managers.length === 1) throw new Refusal(409, 'last_manager');
    await detachSignIn(tx, leaving);
    announceColleagues(tx, actor);
  });
