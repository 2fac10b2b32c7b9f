export default {
  title: 'Settings', name: 'Name', changeName: 'Change name',
  notifications: 'Notifications', notifyMessages: 'Messages', notifyRequests: 'Requests', notifyReports: 'Reports',
  notificationsHint: 'Notices come by email, and in the app while it is open. Emails never show amounts.',
  display: 'Display', textScale: 'Text size', normal: 'Normal', large: 'Large', larger: 'Larger', largest: 'Largest',
  language: 'Language', appearance: 'Appearance', automatic: 'Automatic', light: 'Light', dark: 'Dark',
  signOutHint: 'What is saved on this device will be removed. You can sign in again with your email address.',
  unsent_one: '{{count}} item has not been sent, and will be lost.', unsent_other: '{{count}} items have not been sent, and will be lost.',
  deleteSignIn: 'Delete my sign-in', deleteSignInHint: 'Your email address is removed, and you will need a new invitation to return. The management company keeps its records.',
};
