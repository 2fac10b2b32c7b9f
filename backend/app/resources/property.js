import { pick } from '#common/collections.js';
import { occupancyOf } from '#common/occupancy.js';

export const propertyResource = ({ roomCount = 0, occupiedCount = 0, ...row }) => ({
  ...pick(row, [
    'id',
    'companyId',
    'ownerId',
    'ownerName',
    'name',
    'code',
    'addressText',
    'buildingType',
    'createdAt',
    'archivedAt',
  ]),
  roomCount,
  occupiedCount,
  occupancy: occupancyOf(occupiedCount, roomCount),
});

export const roomResource = (row) =>
  pick(row, ['id', 'propertyId', 'label', 'areaM2', 'layout', 'rent', 'status', 'archivedAt']);

export const contractResource = (row) =>
  pick(row, ['id', 'roomId', 'tenantLabel', 'startDate', 'endDate', 'rent', 'deposit', 'status']);
