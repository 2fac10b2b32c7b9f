export default {
  errors: {
    recall_not_sender: '送信を取り消せるのは、書類を送った側だけです。',
    archive_empty: 'ダウンロードできる書類がありません。',
  },
  archive: {
    name: '書類',
    index: '書類一覧',
    superseded: '訂正前',
    columns: {
      date: '日付',
      property: '物件',
      docType: '種類',
      title: '書類名',
      sender: '送信者',
      note: '備考',
      path: 'ファイル',
      sizeBytes: 'サイズ（バイト）',
      sha256: 'SHA-256',
    },
  },
};
