export default {
  notices: {
    subjectPrefix: '[{{company}}] ',
    greeting: 'Dear {{name}},',
    open: 'Open it in the app:',
    footer: 'Replies to this address are not read. You can turn these emails off in the app, under Settings.',
    type: 'Type: {{value}}',
    property: 'Property: {{value}}',
    dueDate: 'Due date: {{value}}',
    sent: {
      subject: 'A new request needs your answer',
      text: '{{company}} has sent you a request to approve or reject.',
    },
    reminded: {
      subject: 'Reminder: a request needs your answer',
      text: '{{company}} is waiting for your answer to a request.',
    },
    dueSoon: { subject: 'A request is due soon', text: 'A request from {{company}} is nearly due.' },
    overdue: {
      subject: 'A request is overdue',
      text: 'A request from {{company}} is past its due date. You can still answer it.',
    },
    approved: { subject: '{{owner}} approved a request', text: '{{owner}} has approved a request.' },
    rejected: {
      subject: '{{owner}} rejected a request',
      text: '{{owner}} has rejected a request. Their comment is in the app.',
    },
    published: {
      subject: 'Your report for {{month}}',
      text: '{{company}} has published your income and expenditure report for {{month}}.',
    },
    corrected: {
      subject: 'Your report for {{month}} was corrected',
      text: '{{company}} has corrected your report for {{month}}. The app shows what changed and why.',
    },
    unread: { subject: 'You have unread messages', text: 'Unread messages in your chat: {{number}}.' },
  },
};
