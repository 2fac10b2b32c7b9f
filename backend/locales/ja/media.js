export default {
  errors: {
    document_too_large: '書類は{{limit}}MBまで送信できます。',
    photo_too_large: '写真は{{limit}}MBまで送信できます。',
    video_too_large: '動画は{{limit}}MBまで送信できます。',
    document_type: '書類はPDF・JPEG・PNG形式のみ送信できます。',
    photo_type: '写真として読み込めないファイルです。',
    video_type: '動画として読み込めないファイルです。',
    file_empty: 'ファイルの中身が空です。',
    wrong_purpose: '別の種類の添付としてアップロードされたファイルです。もう一度添付してください。',
    media_in_use: '別のオーナー様に送信済みのファイルです。もう一度添付してください。',
  },
};
