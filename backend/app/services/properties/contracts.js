import { endsAfterStart } from '#common/schemas/properties.js';
import { deleteRows, insertRow, updateRow } from '../../models/rows.js';
import { transact } from '../../models/transaction.js';
import { findVisible, ownershipOf } from '../../models/visibility.js';
import { contractResource } from '../../resources/property.js';
import { newId } from '../../support/ids.js';
import { invalidField, Refusal } from '../../support/refusal.js';
import { announceProperty } from './properties.js';
import { hasActiveContract, lockOpenRoom } from './rooms.js';

/** Starting a contract occupies its room, and ending or deleting the active one vacates it. */
async function followStatus(tx, room, before, after) {
  announceProperty(tx, room);
  if ((before === 'active') === (after === 'active')) return;
  if (after === 'active' && (await hasActiveContract(tx, room.id))) throw new Refusal(409, 'contract_exists');
  await updateRow(tx, 'rooms', room.id, { status: after === 'active' ? 'occupied' : 'vacant' });
}

async function lockContract(tx, actor, id) {
  const room = await lockOpenRoom(tx, actor, (await findVisible(tx, actor, 'contracts', id)).roomId);
  return { room, contract: await findVisible(tx, actor, 'contracts', id) };
}

export const createContract = (ctx, actor, fields) =>
  transact(ctx, async (tx) => {
    const room = await lockOpenRoom(tx, actor, fields.roomId);
    await followStatus(tx, room, null, fields.status);
    return contractResource(
      await insertRow(tx, 'contracts', {
        id: newId(),
        ...ownershipOf(room),
        propertyId: room.propertyId,
        ...fields,
      }),
    );
  });

export const changeContract = (ctx, actor, id, changes) =>
  transact(ctx, async (tx) => {
    const { room, contract } = await lockContract(tx, actor, id);
    const changed = { ...contract, ...changes };
    if (!endsAfterStart(changed)) throw invalidField('endDate', 'endDate');
    await followStatus(tx, room, contract.status, changed.status);
    return contractResource(await updateRow(tx, 'contracts', id, changes));
  });

export const removeContract = (ctx, actor, id) =>
  transact(ctx, async (tx) => {
    const { room, contract } = await lockContract(tx, actor, id);
    await followStatus(tx, room, contract.status, null);
    await deleteRows(tx, 'contracts', 'id', id);
  });
