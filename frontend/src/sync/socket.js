import { backoff } from '#common/backoff.js';

const PING_EVERY = 25_000;
const ANSWER_WITHIN = 10_000;

/**
 * Keeps one socket open, reconnecting with backoff. `address()` resolves to a fresh URL each time, and
 * `onUnreachable` hears when it does not. `onBlocked` hears when the server answers but no socket opens, as
 * behind some office proxies.
 */
export function openSocket({ address, onOpen, onUnreachable, onBlocked, onFrame }) {
  const unanswered = new Map();
  let socket = null;
  let latestTry = 0;
  let failures = 0;
  let timer = null;

  function after(delay, action) {
    clearTimeout(timer);
    timer = setTimeout(action, delay);
  }

  function drop() {
    latestTry += 1;
    clearTimeout(timer);
    if (socket) Object.assign(socket, { onopen: null, onclose: null, onmessage: null }).close();
    socket = null;
    for (const answer of unanswered.values()) answer(null);
  }

  function retry() {
    drop();
    after(backoff(failures++), connect);
  }

  function blocked() {
    retry();
    onBlocked();
  }

  // A socket can die without closing, so silence after a ping counts as a loss.
  function ping() {
    socket.send(JSON.stringify({ type: 'ping' }));
    after(ANSWER_WITHIN, retry);
  }

  function receive(frame) {
    if (frame.type === 'pong') {
      failures = 0;
      after(PING_EVERY, ping);
    }
    if (frame.type === 'message.ack') unanswered.get(frame.data.clientId)?.(frame.data);
    if (frame.type === 'message.refused') unanswered.get(frame.data.clientId)?.(null);
    onFrame(frame);
  }

  async function connect() {
    drop();
    const thisTry = latestTry;
    const url = await address().catch(() => null);
    if (thisTry !== latestTry) return;
    if (!url) {
      retry();
      return onUnreachable();
    }
    socket = new WebSocket(url);
    after(ANSWER_WITHIN, blocked);
    socket.onerror = () => {};
    socket.onclose = blocked;
    socket.onmessage = ({ data }) => receive(JSON.parse(data));
    socket.onopen = () => {
      socket.onclose = retry;
      ping();
      onOpen();
    };
  }

  return {
    /** Resolves to the stored message, or to null unless it is acknowledged in time. */
    async sendMessage(data) {
      if (socket?.readyState !== WebSocket.OPEN) return null;
      const limit = setTimeout(retry, ANSWER_WITHIN);
      const message = await new Promise((resolve) => {
        unanswered.set(data.clientId, resolve);
        socket.send(JSON.stringify({ type: 'message.send', data }));
      });
      clearTimeout(limit);
      unanswered.delete(data.clientId);
      return message;
    },
    /** Starts afresh now: on return to the foreground, or when the network changes. */
    connect,
    close: drop,
  };
}
