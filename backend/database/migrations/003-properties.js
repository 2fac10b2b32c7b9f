import { sql } from 'kysely';
import { OWNED } from '../schemaBuilder.js';

export async function up({ table, index, unique }) {
  await table('properties', {
    ...OWNED,
    name: 'text',
    code: 'text?',
    addressText: 'text',
    buildingType: 'text',
    searchText: 'text',
    sortKey: 'text',
    createdAt: 'text',
    archivedAt: 'text?',
  });
  await index('properties', ['companyId', 'ownerId', 'sortKey', 'id']);
  await index('properties', ['companyId', 'sortKey', 'id']);
  await index('properties', ['companyId'], sql`"archivedAt" is not null`);

  await table('rooms', {
    ...OWNED,
    propertyId: 'properties.id',
    label: 'text',
    sortKey: 'text',
    areaM2: 'real?',
    layout: 'text?',
    rent: 'yen',
    status: 'text',
    archivedAt: 'text?',
  });
  await index('rooms', ['companyId', 'ownerId']);
  await index('rooms', ['propertyId', 'companyId', 'ownerId']);

  await table('contracts', {
    ...OWNED,
    propertyId: 'properties.id',
    roomId: 'rooms.id',
    tenantLabel: 'text',
    startDate: 'text',
    endDate: 'text?',
    rent: 'yen',
    deposit: 'yen',
    status: 'text',
  });
  await index('contracts', ['propertyId', 'status']);
  await index('contracts', ['roomId', 'startDate']);
  await unique('contracts', ['roomId'], sql`status = 'active'`);
}
