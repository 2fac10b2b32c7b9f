import { nowInstant } from '#common/calendar.js';
import { indexBy } from '#common/collections.js';
import { searchTextOf, sortKeyOf } from '#common/text.js';
import { announceChange } from '../../events/announce.js';
import { readPage } from '../../models/pages.js';
import { deleteRows, hasRows, insertRow, searching, updateRow } from '../../models/rows.js';
import { transact } from '../../models/transaction.js';
import { findOwner } from '../../models/users.js';
import { findVisible, visible } from '../../models/visibility.js';
import { contractResource, propertyResource, roomResource } from '../../resources/property.js';
import { newId } from '../../support/ids.js';
import { notFound, Refusal } from '../../support/refusal.js';

const countRooms = (eb) =>
  eb
    .selectFrom('rooms')
    .select(eb.fn.countAll().as('count'))
    .whereRef('rooms.propertyId', '=', 'properties.id')
    .where('rooms.archivedAt', 'is', null);

const selectProperties = (ctx, actor, ownerId) =>
  visible(ctx, actor, 'properties', ownerId)
    .innerJoin('users', 'users.id', 'properties.ownerId')
    .selectAll('properties')
    .select((eb) => [
      'users.displayName as ownerName',
      countRooms(eb).as('roomCount'),
      countRooms(eb).where('rooms.status', '=', 'occupied').as('occupiedCount'),
    ]);

const lookupColumns = ({ name, code, addressText }) => ({
  searchText: searchTextOf(name, code, addressText),
  sortKey: sortKeyOf(name),
});

/** Property and room names appear in all of these. */
export const announceProperty = (tx, record) =>
  announceChange(tx, record, 'properties', 'owners', 'reports', 'documents', 'requests', 'home');

/** Locks a property that can still be changed. Take this lock before adding anything to it. */
export async function lockOpenProperty(tx, actor, id, ownerId) {
  const property = await findVisible(tx, actor, 'properties', id, { lock: true, ownerId });
  if (property.archivedAt) throw new Refusal(409, 'property_archived');
  return property;
}

export function listProperties(ctx, actor, { ownerId, q, includeArchived, ...page }) {
  const matches = searching(ctx, selectProperties(ctx, actor, ownerId), 'properties.searchText', q);
  return readPage(includeArchived ? matches : matches.where('properties.archivedAt', 'is', null), page, {
    by: ['properties.sortKey', 'properties.id'],
    toItem: propertyResource,
  });
}

/** The property with its rooms, each with its active `contract` or null. */
export async function readProperty(ctx, actor, id) {
  const property = await selectProperties(ctx, actor)
    .where('properties.id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  const within = (table) => visible(ctx, actor, table).selectAll().where('propertyId', '=', id);
  const rooms = await within('rooms').where('archivedAt', 'is', null).orderBy('sortKey').execute();
  const contracts = indexBy(
    (await within('contracts').where('status', '=', 'active').execute()).map(contractResource),
    ({ roomId }) => roomId,
  );
  return {
    ...propertyResource(property),
    rooms: rooms.map((room) => ({ ...roomResource(room), contract: contracts.get(room.id) ?? null })),
  };
}

export const createProperty = (ctx, actor, fields) =>
  transact(ctx, async (tx) => {
    const owner = await findOwner(tx, actor, fields.ownerId);
    const property = await insertRow(tx, 'properties', {
      id: newId(),
      companyId: owner.companyId,
      ...fields,
      ...lookupColumns(fields),
      createdAt: nowInstant(),
    });
    announceProperty(tx, property);
    return propertyResource({ ...property, ownerName: owner.displayName });
  });

export const changeProperty = (ctx, actor, id, { ownerId, ...changes }) =>
  transact(ctx, async (tx) => {
    const property = await lockOpenProperty(tx, actor, id);
    if (ownerId && ownerId !== property.ownerId) throw new Refusal(409, 'owner_fixed');
    await updateRow(tx, 'properties', id, { ...changes, ...lookupColumns({ ...property, ...changes }) });
    announceProperty(tx, property);
    return readProperty(tx, actor, id);
  });

/** Resolves to `{archived}`: a property with history is archived, so that past totals and folders never change. */
export const removeProperty = (ctx, actor, id) =>
  transact(ctx, async (tx) => {
    const property = await lockOpenProperty(tx, actor, id);
    if (await hasRows(tx, 'contracts', { propertyId: id, status: 'active' }))
      throw new Refusal(409, 'property_has_contract');
    announceProperty(tx, property);
    for (const table of ['reports', 'requests', 'documents'])
      if (await hasRows(tx, table, { propertyId: id })) {
        await updateRow(tx, 'properties', id, { archivedAt: nowInstant() });
        return { archived: true };
      }
    for (const table of ['contracts', 'rooms']) await deleteRows(tx, table, 'propertyId', id);
    await deleteRows(tx, 'properties', 'id', id);
    return { archived: false };
  });
