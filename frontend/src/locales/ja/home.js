export default {
  greeting: '{{name}} 様',
  empty: '管理会社からの情報はまだありません',
  emptyHint: '収支報告や確認依頼、書類が届くと、ここに表示されます。',
  latestNet: '{{month}}の収支（全物件）',
  pendingRequests: '回答待ちの依頼',
  unread: '未読メッセージ',
  noReport: '収支報告はまだありません',
  noReportHint: '最初の報告が届くと、ここに収支が表示されます。',
  nextUp: 'ご確認ください',
  settingsHint: '文字の大きさ・通知・言語',
};
