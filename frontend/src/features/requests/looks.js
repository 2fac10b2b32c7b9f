export const TYPE_LOOKS = {
  repair_quote: { icon: 'wrench-outline', tone: 'blue' },
  occupancy_application: { icon: 'account-key-outline', tone: 'purple' },
  other: { icon: 'lightbulb-on-outline', tone: 'grey' },
};

/** For each status, and each event in a request's history. */
export const EVENT_LOOKS = {
  pending: { icon: 'clock-outline', tone: 'amber' },
  approved: { icon: 'check-circle-outline', tone: 'green' },
  rejected: { icon: 'close-circle-outline', tone: 'red' },
  withdrawn: { icon: 'undo-variant', tone: 'grey' },
  sent: { icon: 'send-outline', tone: 'blue' },
  reminded: { icon: 'bell-outline', tone: 'amber' },
  reissued: { icon: 'refresh', tone: 'blue' },
  recalled: { icon: 'file-cancel-outline', tone: 'grey' },
};
