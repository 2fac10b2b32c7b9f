const SETTINGS = { messages: 'notifyMessages', requests: 'notifyRequests', reports: 'notifyReports' };

/** The topic on which a socket event is news to `user`, if any. What their own side did is not. */
function topicOf({ type, data }, { role }) {
  if (type === 'report.published') return role === 'owner' && 'reports';
  if (type !== 'message.created' || data.senderRole === role) return false;
  return ['request', 'decision'].includes(data.kind) ? 'requests' : 'messages';
}

/** True if the user's toggle for a topic is on. */
export const wantsNotices = (user, topic) => user[SETTINGS[topic]];

/**
 * The local PushGateway, which makes notices `{topic}` of socket events and so needs no permission. A vendor's
 * gateway would have the same three methods, with `register` resolving to the device's push token.
 */
export function createPushGateway({ onFrame, currentUser }) {
  const handlers = new Set();
  let stopListening = null;

  function receive(frame) {
    const topic = topicOf(frame, currentUser());
    if (topic && wantsNotices(currentUser(), topic)) handlers.forEach((handler) => handler({ topic }));
  }

  return {
    async register() {
      stopListening ??= onFrame(receive);
      return null;
    },
    /** Returns a function that removes the handler. */
    onReceive(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    async unregister() {
      stopListening?.();
      stopListening = null;
    },
  };
}
