export default {
  owner: 'オーナー', name: 'オーナー名', view: '一覧', search: { owners: '名前・メールで検索', properties: '物件名・コード・住所で検索' },
  none: 'オーナーはまだ登録されていません', noneHint: 'オーナーを招待してから、物件を登録してください。', noPropertiesHint: 'オーナーの画面から物件を追加できます。',
  invite: 'オーナーを招待', inviteHint: 'オーナー様の利用開始前でも、物件や収支報告を登録できます。', makeCode: '招待コードを発行', notJoined: '利用開始前',
  code: '招待コード', codeHint: '{{address}} でログイン後、このコードを入力していただきます。{{time}} まで、1回限り有効です。',
  sendRequest: '確認依頼を送る', reports: '収支（オーナー様の画面）', access: 'ログイン情報',
  reissue: 'コードを再発行', reissueHint: '以前のコードは使えなくなります。新しいコードが使われると、現在のメールアドレスでは利用できなくなります。', reissued: '新しいコードを画面の上部に表示しました',
  unlink: '連携を解除', unlinkHint: 'オーナー様はすぐにログアウトされ、再開には新しいコードが必要です。記録はすべて残ります。', unlinked: '連携を解除しました',
  colleagues: '担当者', addColleague: '担当者を追加', addColleagueHint: 'このアドレスでログインすると、会社のすべての情報を閲覧・編集できます。',
  removeColleague: '{{name}}さんを削除', removeColleagueHint: 'すぐにログアウトされます。送信済みの内容は残ります。',
};
