export default {
  owner: 'Owner', name: 'Owner’s name', view: 'List', search: { owners: 'Search by name or email', properties: 'Search by name, code or address' },
  none: 'No owners yet', noneHint: 'Invite an owner, then add their properties.', noPropertiesHint: 'Open an owner to add their properties.',
  invite: 'Invite an owner', inviteHint: 'You can add properties and reports before they join.', makeCode: 'Create invite code', notJoined: 'Not joined',
  code: 'Invite code', codeHint: 'The owner signs in at {{address}} and enters this code. It works once, until {{time}}.',
  sendRequest: 'Send a request', reports: 'Reports as the owner sees them', access: 'Sign-in',
  reissue: 'Issue a new code', reissueHint: 'Earlier codes stop working. Once the new code is used, whoever signs in as this owner now loses access.', reissued: 'A new code is at the top of this page',
  unlink: 'End access', unlinkHint: 'This owner is signed out at once and needs a new code to return. All records stay.', unlinked: 'Access has ended',
  colleagues: 'Colleagues', addColleague: 'Add a colleague', addColleagueHint: 'They sign in with this address, and can see and change all the company’s records.',
  removeColleague: 'Remove {{name}}', removeColleagueHint: 'They are signed out at once. What they sent stays.',
};
