export default {
  notices: {
    subjectPrefix: '【{{company}}】',
    greeting: '{{name}} 様',
    open: 'こちらからご確認ください。',
    footer: 'このメールは送信専用です。お知らせメールは、アプリの「設定」で停止できます。',
    type: '種類：{{value}}',
    property: '物件：{{value}}',
    dueDate: '回答期限：{{value}}',
    sent: {
      subject: '確認依頼が届きました',
      text: '{{company}}から確認依頼が届きました。内容をご確認のうえ、ご回答をお願いいたします。',
    },
    reminded: {
      subject: '確認依頼へのご回答のお願い',
      text: '{{company}}がご回答をお待ちしている確認依頼がございます。お手すきの際にご確認をお願いいたします。',
    },
    dueSoon: {
      subject: '確認依頼の回答期限が近づいています',
      text: '{{company}}からの確認依頼の回答期限が近づいています。',
    },
    overdue: {
      subject: '確認依頼の回答期限が過ぎています',
      text: '{{company}}からの確認依頼の回答期限が過ぎています。期限後もご回答いただけます。',
    },
    approved: {
      subject: '{{owner}}様が確認依頼を承認しました',
      text: '{{owner}}様が確認依頼を承認しました。',
    },
    rejected: {
      subject: '{{owner}}様が確認依頼を否認しました',
      text: '{{owner}}様が確認依頼を否認しました。理由はアプリでご確認ください。',
    },
    published: {
      subject: '{{month}}の収支報告が届きました',
      text: '{{company}}から{{month}}の収支報告が届きました。',
    },
    corrected: {
      subject: '{{month}}の収支報告が訂正されました',
      text: '{{company}}が{{month}}の収支報告を訂正しました。訂正の内容と理由はアプリでご確認いただけます。',
    },
    unread: {
      subject: '未読のメッセージがあります',
      text: 'チャットに未読のメッセージが{{number}}件あります。',
    },
  },
};
