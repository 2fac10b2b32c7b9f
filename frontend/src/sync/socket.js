import { backoff } from './backoff';

const PING_EVERY = 25_000;
const ANSWER_WITHIN = 10_000;

/** Keeps one socket open, reconnecting with backoff. `address()` resolves to a fresh URL each time. */
export function openSocket({ address, onOpen, onClose, onFrame }) {
  let socket = null;
  let connecting = false;
  let stopped = false;
  let failures = 0;
  let timer = null;

  function after(delay, action) {
    clearTimeout(timer);
    timer = setTimeout(action, delay);
  }

  function drop() {
    clearTimeout(timer);
    if (!socket) return;
    Object.assign(socket, { onopen: null, onclose: null, onmessage: null }).close();
    socket = null;
  }

  function lost() {
    drop();
    if (stopped) return;
    onClose();
    after(backoff(failures++), connect);
  }

  function send(type, data) {
    if (socket?.readyState !== WebSocket.OPEN) return false;
    socket.send(JSON.stringify({ type, data }));
    return true;
  }

  // A socket can die without closing, so silence after a ping counts as a loss.
  function ping() {
    send('ping');
    after(ANSWER_WITHIN, lost);
  }

  async function connect() {
    if (connecting || stopped) return;
    connecting = true;
    clearTimeout(timer);
    const url = await address().catch(() => null);
    connecting = false;
    if (!url || stopped) return lost();
    socket = new WebSocket(url);
    after(ANSWER_WITHIN, lost);
    socket.onclose = lost;
    socket.onopen = () => {
      failures = 0;
      after(PING_EVERY, ping);
      onOpen();
    };
    socket.onmessage = ({ data }) => {
      after(PING_EVERY, ping);
      onFrame(JSON.parse(data));
    };
  }

  return {
    /** False if the socket is not open. */
    send,
    /** Starts afresh now: on return to the foreground, or when the network changes. */
    reconnect() {
      drop();
      connect();
    },
    stop() {
      stopped = true;
      drop();
    },
  };
}
