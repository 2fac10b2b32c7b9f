export default {
  errors: {
    not_found: '見つかりませんでした。削除された可能性があります。',
    invalid: '入力内容をご確認ください。',
    malformed: '送信内容を読み取れませんでした。',
    too_large: '送信内容が大きすぎます。',
    unsupported_type: 'この形式には対応していません。',
    too_many_tries: '操作の回数が上限に達しました。{{minutes}}分後にもう一度お試しください。',
    link_expired: 'リンクの有効期限が切れました。もう一度ファイルを開いてください。',
    https_required: 'このサーバーはHTTPS接続でのみご利用いただけます。',
    storage_full: 'サーバーの空き容量が不足しているため、保存できませんでした。時間をおいてお試しください。',
    database_unavailable: 'ただいまデータを読み書きできません。しばらくしてからもう一度お試しください。',
    server_error: 'サーバーでエラーが発生しました。もう一度お試しください。',
  },
};
