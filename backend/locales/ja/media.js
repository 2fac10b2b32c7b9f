export default {
  errors: {
    upload_interrupted: 'アップロードが途中で止まりました。もう一度送信してください。',
    photo_too_detailed: '写真の画素数が多すぎます（上限は{{limit}}メガピクセルです）。',
    wrong_purpose: '別の種類の添付としてアップロードされたファイルです。もう一度添付してください。',
    media_in_use: '別のオーナー様に送信済みのファイルです。もう一度添付してください。',
  },
};
