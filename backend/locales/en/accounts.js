export default {
  errors: {
    signed_out: 'Please sign in again.',
    manager_only: 'Only the management company can do this.',
    owner_only: 'Only the owner can do this.',
    linked_only: 'Enter your invite code first.',
    wrong_code: 'That code is wrong or has expired. Please check the newest email.',
    mail_unavailable: 'The email could not be sent. Please try again shortly.',
    already_linked: 'This email address already belongs to an owner or a manager.',
    last_manager: 'The company needs at least one manager. Add a colleague first.',
    invitation_unknown: 'That invite code was not found. Please check it and try again.',
    invitation_used:
      'That invite code has already been used. Please ask your management company for a new one.',
    invitation_expired: 'That invite code has expired. Please ask your management company for a new one.',
  },
  mail: {
    code: {
      subject: 'Your Owner Messaging sign-in code',
      text: 'Enter this code in the app to sign in.\n\n{{code}}\n\nIt works for {{minutes}} minutes. If you did not ask for it, you can ignore this email.',
    },
  },
};
