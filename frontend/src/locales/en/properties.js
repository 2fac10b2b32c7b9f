export default {
  title: 'Properties', count_one: '{{count}} property', count_other: '{{count}} properties',
  occupancy: 'Occupancy {{percent}} ({{occupiedCount}}/{{roomCount}} rooms)',
  none: 'No properties yet', noneHint: 'They will appear once your management company adds them.',
  name: 'Property name', address: 'Address', buildingType: 'Building type', code: 'Property code', codeHint: 'Your own code for it. Imports can use this in place of the name.',
  seeReports: 'See reports', archivedHint: 'This property is archived. Its reports and documents are kept.',
  rooms: 'Rooms', noRooms: 'No rooms yet', roomLabel: 'Room number or name', layout: 'Layout', layoutHint: 'Such as 1K or 2LDK', area: 'Area', areaM2: 'Area in m²', askingRent: 'Asking rent', status: 'Status',
  currentContract: 'Current contract', pastContracts: 'Past contracts', noContract: 'There is no active contract.',
  tenant: 'Tenant', tenantHint: 'The owner sees this. Initials are enough.', startDate: 'Start date', endDate: 'End date', openEnded: 'Not set', term: '{{from}} – {{to}}', contractRent: 'Rent', deposit: 'Deposit',
  contractStatusHint: 'A contract stays active past its end date until you end it. Ending it makes the room vacant.',
  addProperty: 'Add a property', editProperty: 'Edit property', addRoom: 'Add a room', editRoom: 'Edit room', addContract: 'Add a contract', editContract: 'Edit contract', saveAndAdd: 'Save and add another',
  remove: { properties: 'Delete this property?', rooms: 'Delete this room?', contracts: 'Delete this contract?' },
  removeHint: {
    properties: 'If it has reports, requests or documents it is archived instead, and those are kept.',
    rooms: 'If it appears in reports or requests it is archived instead, and those are kept.',
    contracts: 'Delete it only if it was entered by mistake. When a tenant moves out, set it to Ended.',
  },
  deleted: 'Deleted', archived: 'Archived. Its past records are kept.',
};
