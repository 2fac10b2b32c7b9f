import { nowInstant } from '#common/calendar.js';
import { sortKeyOf } from '#common/text.js';
import { deleteRows, hasRows, insertRow, updateRow } from '../../models/rows.js';
import { transact } from '../../models/transaction.js';
import { findVisible, ownershipOf, visible } from '../../models/visibility.js';
import { contractResource, roomResource } from '../../resources/property.js';
import { newId } from '../../support/ids.js';
import { invalidField, Refusal } from '../../support/refusal.js';
import { announceProperty, lockOpenProperty } from './properties.js';

export const hasActiveContract = (ctx, roomId) => hasRows(ctx, 'contracts', { roomId, status: 'active' });

/** Locks the room's property, then reads the room as it stands under that lock. */
export async function lockOpenRoom(tx, actor, id) {
  await lockOpenProperty(tx, actor, (await findVisible(tx, actor, 'rooms', id)).propertyId);
  const room = await findVisible(tx, actor, 'rooms', id);
  if (room.archivedAt) throw new Refusal(409, 'room_archived');
  return room;
}

/** Imports find rooms by label, so two in one property cannot share one. */
async function freeSortKey(tx, propertyId, label, ownKey) {
  const sortKey = sortKeyOf(label);
  if (sortKey !== ownKey && (await hasRows(tx, 'rooms', { propertyId, sortKey, archivedAt: null })))
    throw invalidField('label', 'roomTaken');
  return sortKey;
}

/** The room with its active `contract`, and all its `contracts`, newest first. */
export async function readRoom(ctx, actor, id) {
  const room = await findVisible(ctx, actor, 'rooms', id);
  const contracts = (
    await visible(ctx, actor, 'contracts')
      .selectAll()
      .where('roomId', '=', id)
      .orderBy('startDate', 'desc')
      .execute()
  ).map(contractResource);
  return {
    ...roomResource(room),
    contract: contracts.find(({ status }) => status === 'active') ?? null,
    contracts,
  };
}

export const createRoom = (ctx, actor, fields) =>
  transact(ctx, async (tx) => {
    const property = await lockOpenProperty(tx, actor, fields.propertyId);
    const sortKey = await freeSortKey(tx, property.id, fields.label);
    announceProperty(tx, property);
    return roomResource(
      await insertRow(tx, 'rooms', { id: newId(), ...ownershipOf(property), ...fields, sortKey }),
    );
  });

export const changeRoom = (ctx, actor, id, changes) =>
  transact(ctx, async (tx) => {
    const room = await lockOpenRoom(tx, actor, id);
    if (changes.status === 'vacant' && (await hasActiveContract(tx, id)))
      throw new Refusal(409, 'room_has_contract');
    const sortKey = await freeSortKey(tx, room.propertyId, changes.label ?? room.label, room.sortKey);
    announceProperty(tx, room);
    return roomResource(await updateRow(tx, 'rooms', id, { ...changes, sortKey }));
  });

/** Resolves to `{archived}`, as for a property. */
export const removeRoom = (ctx, actor, id) =>
  transact(ctx, async (tx) => {
    const room = await lockOpenRoom(tx, actor, id);
    if (await hasActiveContract(tx, id)) throw new Refusal(409, 'room_has_contract');
    announceProperty(tx, room);
    if (
      (await hasRows(tx, 'reportLines', { roomId: id })) ||
      (await hasRows(tx, 'requests', { roomId: id }))
    ) {
      await updateRow(tx, 'rooms', id, { archivedAt: nowInstant() });
      return { archived: true };
    }
    await deleteRows(tx, 'contracts', 'roomId', id);
    await deleteRows(tx, 'rooms', 'id', id);
    return { archived: false };
  });
