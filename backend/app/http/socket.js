import { SECOND } from '#common/calendar.js';
import { CLOSE, createHub, cutIfStalled, sendFrame } from '../events/hub.js';
import { actorOfSession } from '../services/accounts/sessions.js';
import { FRAME_HANDLERS, readFrame } from './frames.js';

/** With this many frames unanswered, the socket is not read until they are. */
const MAX_IN_FLIGHT = 100;

/** A socket that has not answered one ping by the next is dead. */
export const PING_EVERY = 30 * SECOND;

/** `attend(client)` serves an open socket, given as `{socket, connection, actor, language}`. */
export function createSockets(ctx, sendMessage) {
  const hub = createHub(ctx.bus);
  const services = { sendMessage, log: ctx.log };
  const clients = new Set();
  const answers = new Set();
  let closing = false;

  const closeAll = (code) => clients.forEach(({ socket }) => socket.close(code));

  // An app catches up over REST each time its socket opens.
  ctx.bus.on('eventsMissed', () => closeAll(CLOSE.reconnect));

  const pinging = setInterval(() => {
    for (const client of clients) {
      if (client.silent) client.socket.terminate();
      else client.socket.ping();
      client.silent = true;
    }
  }, PING_EVERY).unref();

  async function answer(client, { type, data }) {
    const { socket } = client;
    if (++client.inFlight === MAX_IN_FLIGHT) socket.pause();
    sendFrame(client, JSON.stringify(await FRAME_HANDLERS[type](client, data, services)));
    if (--client.inFlight === 0 && socket.isPaused) socket.resume();
  }

  function receive(client, bytes) {
    if (closing || client.socket.readyState !== client.socket.OPEN) return;
    const frame = readFrame(bytes);
    if (!frame) return client.socket.close(CLOSE.badFrame, 'Unknown frame');
    client.silent = false;
    const answered = answer(client, frame).finally(() => answers.delete(answered));
    answers.add(answered);
  }

  /** The session may have ended or changed after it was read, and before the hub knew of this socket. */
  const confirmSession = ({ socket, actor }) =>
    actorOfSession(ctx, actor.sessionHash).then(
      ({ id }) => id === actor.id || socket.close(CLOSE.reconnect),
      ({ status }) => socket.close(status === 401 ? CLOSE.sessionEnded : CLOSE.reconnect),
    );

  function attend(opened) {
    const client = { ...opened, inFlight: 0, silent: false };
    const { socket } = client;
    if (closing) return socket.close(CLOSE.reconnect);
    clients.add(client);
    hub.join(client);
    socket.on('close', () => {
      clients.delete(client);
      hub.leave(client);
    });
    socket.on('message', (bytes) => receive(client, bytes));
    socket.on('pong', () => (client.silent = false));
    // The library answers each ping itself, read or not.
    socket.on('ping', () => cutIfStalled(socket));
    confirmSession(client);
  }

  /** Answers the frames in hand first. */
  async function close() {
    closing = true;
    clearInterval(pinging);
    await Promise.all(answers);
    closeAll(CLOSE.reconnect);
  }
  return { attend, close };
}
