export default {
  title: '設定', name: 'お名前', changeName: '名前を変更',
  notifications: '通知', notifyMessages: 'メッセージ', notifyRequests: '確認依頼', notifyReports: '収支報告',
  notificationsHint: 'メールと、アプリを開いている間の画面表示でお知らせします。メールに金額は記載しません。',
  display: '表示', textScale: '文字の大きさ', normal: '標準', large: '大', larger: '特大', largest: '最大',
  language: '言語', appearance: '画面の明るさ', automatic: '自動', light: 'ライト', dark: 'ダーク',
  signOutHint: 'この端末に保存された情報は消去されます。メールアドレスでいつでも再ログインできます。',
  unsent_other: '未送信のものが{{count}}件あります。続けると送信されずに消えます。',
  deleteSignIn: 'ログイン情報を削除', deleteSignInHint: 'メールアドレスの登録を削除します。再び利用するには新しい招待が必要です。管理会社の記録は残ります。',
};
