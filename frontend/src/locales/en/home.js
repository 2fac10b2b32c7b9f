export default {
  greeting: '{{name}}',
  empty: 'No data yet from your management company',
  emptyHint: 'Reports, requests and documents will appear here as they arrive.',
  latestNet: 'Net for {{month}}, all properties',
  pendingRequests: 'Requests to answer',
  unread: 'Unread messages',
  noReport: 'No reports yet',
  noReportHint: 'Your figures appear here once the first report is published.',
  nextUp: 'Waiting for you',
  settingsHint: 'Text size, notifications, language',
};
