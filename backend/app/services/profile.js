import { announceChange, updateSockets } from '../events/announce.js';
import { updateRow } from '../models/rows.js';
import { transact } from '../models/transaction.js';
import { nameColumns } from '../models/users.js';
import { accountResource } from '../resources/user.js';

const asFlag = ([key, value]) => [key, typeof value === 'boolean' ? Number(value) : value];

export const changeProfile = (ctx, actor, changes) =>
  transact(ctx, async (tx) => {
    const columns = {
      ...Object.fromEntries(Object.entries(changes).map(asFlag)),
      ...(changes.displayName && nameColumns(changes.displayName)),
    };
    const user = await updateRow(tx, 'users', actor.id, columns);
    updateSockets(tx, user);
    if (changes.displayName)
      announceChange(tx, { companyId: actor.companyId }, 'owners', 'colleagues', 'threads');
    return accountResource({ ...actor, ...user });
  });
