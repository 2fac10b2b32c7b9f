export default {
  errors: {
    wrong_purpose: '別の種類の添付としてアップロードされたファイルです。もう一度添付してください。',
    media_in_use: '別のオーナー様に送信済みのファイルです。もう一度添付してください。',
  },
};
