export default {
  greeting: '{{name}}',
  empty: 'No data yet from your management company',
  emptyHint: 'Reports, requests and documents will appear here as they arrive.',
  latestNet: 'Net for {{month}}, all properties',
  partly: '{{reported}} of {{expected}} properties reported',
  missing: 'Not yet reported: {{names}}',
  and: ', ',
  pendingRequests: 'Requests to answer',
  unread: 'Unread messages',
  settingsHint: 'Text size, notifications, language',
};
