export default {
  errors: {
    property_archived: 'This property is archived and can no longer be changed.',
    room_archived: 'This room is archived and can no longer be changed.',
    owner_fixed: 'A property cannot change owner. Archive it and create it anew.',
    property_has_contract: 'This property has an active contract. End the contract first.',
    room_has_contract: 'This room has an active contract. End the contract first.',
    contract_exists: 'This room already has an active contract.',
  },
};
