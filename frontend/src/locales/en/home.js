export default {
  greeting: '{{name}}',
  empty: 'No data yet from your management company',
  emptyHint: 'Reports, requests and documents will appear here as they arrive.',
  latestNet: 'Net for {{month}}, all properties',
  pendingRequests: 'Requests to answer',
  unread: 'Unread messages',
  settingsHint: 'Text size, notifications, language',
};
