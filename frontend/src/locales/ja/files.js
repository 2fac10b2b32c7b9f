export default {
  attach: '添付する',
  sources: { camera: '写真を撮る', gallery: '写真・動画を選ぶ', files: '書類を選ぶ' },
  sourceHints: {
    camera: 'カメラが起動します',
    gallery: '動画は{{minutes}}分まで',
    files: 'PDF・JPEG・PNG（{{megabytes}} MBまで）。「書類」に自動で保管されます',
  },
  cameraDenied: 'カメラの使用が許可されていません。',
  libraryDenied: '写真へのアクセスが許可されていません。',
  openSettings: '設定を開く',
  refused: '「{{name}}」は添付できません。{{reason}}',
  pickFailed: 'ファイルを読み込めませんでした。もう一度選択してください。',
  save: '保存',
  share: '共有',
  saveFailed: '処理できませんでした。端末の空き容量をご確認のうえ、もう一度お試しください。',
};
