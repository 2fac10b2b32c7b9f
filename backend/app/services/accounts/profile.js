import { announceChange, updateSockets } from '../../events/announce.js';
import { deleteRows, updateRow } from '../../models/rows.js';
import { transact } from '../../models/transaction.js';
import { nameColumns } from '../../models/users.js';
import { accountResource } from '../../resources/user.js';
import { removeColleague } from './colleagues.js';
import { detachSignIn } from './sessions.js';

const asFlag = ([key, value]) => [key, typeof value === 'boolean' ? Number(value) : value];

/** A person's name appears in all of these. */
export const announceName = (tx, { companyId }, ownerId) =>
  announceChange(
    tx,
    { companyId, ownerId },
    'me',
    'owners',
    'colleagues',
    'threads',
    'properties',
    'requests',
    'reports',
  );

export const changeProfile = (ctx, actor, changes) =>
  transact(ctx, async (tx) => {
    const columns = {
      ...Object.fromEntries(Object.entries(changes).map(asFlag)),
      ...(changes.displayName && nameColumns(changes.displayName)),
    };
    const user = await updateRow(tx, 'users', actor.id, columns);
    updateSockets(tx, user);
    if (changes.displayName) announceName(tx, actor, actor.id);
    return accountResource({ ...actor, ...user });
  });

/** Forgets the email address. What the company holds about the user stays. */
export const deleteSignIn = (ctx, actor) =>
  transact(ctx, async (tx) => {
    await (actor.role === 'manager' ? removeColleague(tx, actor, actor.id) : detachSignIn(tx, actor));
    if (actor.companyId) announceChange(tx, { companyId: actor.companyId }, 'owners');
    else await deleteRows(tx, 'users', 'id', actor.id);
    await deleteRows(tx, 'signIns', 'id', actor.authId);
  });
