export default {
  errors: {
    delete_not_sender: 'メッセージを削除できるのは送信した側のみです。',
    message_is_record: '確認依頼とその回答は記録として残るため、削除できません。',
  },
};
