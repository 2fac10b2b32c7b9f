/** Why the server closes a socket. */
export const CLOSE = { badFrame: 1008, reconnect: 1012, sessionEnded: 4401 };

/** A client with this much unread is cut off. It catches up over REST when it returns. */
const MAX_BUFFERED_BYTES = 4 * 1024 * 1024;

const channelsOf = ({ id, authId, role, companyId }) => [
  `auth:${authId}`,
  role === 'manager' ? `company:${companyId}` : `owner:${id}`,
];

export function cutIfStalled(socket) {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
}

/** Frames sent to one client in the same turn of the event loop leave in one write. */
export function sendFrame({ socket, connection }, frame) {
  cutIfStalled(socket);
  if (!connection.writableCorked) {
    connection.cork();
    process.nextTick(() => connection.uncork());
  }
  socket.send(frame);
}

/** This server's open sockets. A client is `{socket, connection, actor}`. */
export function createHub(bus) {
  const channels = new Map();
  const clientsOf = (channel) => channels.get(channel) ?? [];

  function join(client) {
    for (const channel of channelsOf(client.actor))
      channels.set(channel, (channels.get(channel) ?? new Set()).add(client));
  }

  function leave(client) {
    for (const channel of channelsOf(client.actor)) {
      channels.get(channel)?.delete(client);
      if (channels.get(channel)?.size === 0) channels.delete(channel);
    }
  }

  function applyControl({ control, authId, sessionHash, account }) {
    for (const client of [...clientsOf(`auth:${authId}`)]) {
      if (sessionHash && sessionHash !== client.actor.sessionHash) continue;
      leave(client);
      if (control === 'close') client.socket.close(CLOSE.sessionEnded);
      else join(Object.assign(client, { actor: { ...client.actor, ...account } }));
    }
  }

  function deliver({ companyId, ownerId, type, data }) {
    const frame = JSON.stringify({ type, data });
    for (const client of clientsOf(`owner:${ownerId}`)) sendFrame(client, frame);
    for (const client of clientsOf(`company:${companyId}`)) sendFrame(client, frame);
  }

  bus.on('events', (events) =>
    events.forEach((event) => (event.control ? applyControl(event) : deliver(event))),
  );
  return { join, leave };
}
