/** The topic on which a socket event is news to a user in `role`, if any. What their own side did is not. */
function topicOf({ type, data }, role) {
  if (type === 'report.published') return role === 'owner' && 'reports';
  if (type !== 'message.created' || data.senderRole === role) return false;
  return ['request', 'decision'].includes(data.kind) ? 'requests' : 'messages';
}

/**
 * The local PushGateway, which makes notices `{topic}` of socket events and so needs no permission. A vendor's
 * gateway would have the same three methods, with `register` resolving to the device's push token.
 */
export function createPushGateway({ onFrame, role }) {
  const handlers = new Set();
  let stopListening = null;

  function receive(frame) {
    const topic = topicOf(frame, role);
    if (topic) handlers.forEach((handler) => handler({ topic }));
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
