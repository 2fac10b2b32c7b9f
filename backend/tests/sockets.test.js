import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { WebSocket } from 'ws';
import { instantIn, SECOND } from '#common/calendar.js';
import { MB } from '#common/limits.js';
import { createSockets, PING_EVERY } from '../app/http/socket.js';
import { actorOfToken } from '../app/services/accounts/sessions.js';
import { allMessages } from './support/deployment.js';
import { eventually } from './support/eventually.js';
import { sendMessage } from './support/records.js';
import { useServer } from './support/server.js';

const server = await useServer();
const manager = await server.addManager();
const owner = await server.addOwner(manager);

const openWith = (token) => new WebSocket(`${server.origin.replace('http', 'ws')}/ws?token=${token}`);
const closeCodeOf = async (socket) => (await once(socket, 'close'))[0];

/** A client's socket, and the server's end of it. */
async function openBothEnds(client) {
  const accepted = once(server.app.websocketServer, 'connection');
  const socket = (await client.openSocket()).on('error', () => {});
  const [serverEnd, request] = await accepted;
  return { socket, serverEnd, connection: request.socket };
}

test('a socket token opens one socket, even when used twice at once', async () => {
  const { token } = await owner.post('/auth/socket-token');
  const outcomes = await Promise.allSettled([1, 2, 3].map(() => once(openWith(token), 'open')));
  assert.deepEqual(outcomes.map(({ status }) => status).sort(), ['fulfilled', 'rejected', 'rejected']);
});

test('a socket token lasts 30 seconds, and a session’s own token opens no socket', async () => {
  const { token } = await owner.post('/auth/socket-token');
  const expired = await server.ctx.db
    .updateTable('socketTokens')
    .set({ expiresAt: instantIn(-1) })
    .where('expiresAt', '<=', instantIn(30 * SECOND))
    .returning('tokenHash')
    .execute();
  assert.equal(expired.length, 1);
  for (const refused of [token, owner.token]) await assert.rejects(once(openWith(refused), 'open'), /401/);
});

test('a socket opened before the invitation was accepted hears the thread afterwards', async () => {
  const newcomer = await server.signIn();
  const socket = await newcomer.openSocket();
  await newcomer.post('/invitations/accept', await manager.post('/invitations', { ownerName: '鈴木 一郎' }));
  const [{ id: threadId }] = await newcomer.all('/threads');
  const { id } = await sendMessage(manager, { threadId }, { text: 'ようこそ' });
  assert.equal((await socket.received('message.created')).id, id);
  socket.close();
});

test('a frame that is unreadable or too large ends the socket', async () => {
  const frames = [
    ['{', 1008],
    ['null', 1008],
    ['{"type":"constructor"}', 1008],
    ['x'.repeat(MB), 1009],
  ];
  for (const [frame, code] of frames) {
    const { socket } = await openBothEnds(owner);
    socket.send(frame);
    assert.ok([code, 1006].includes(await closeCodeOf(socket)));
  }
});

test('a flood is held back, and all of it is stored in order', async () => {
  const { socket, serverEnd } = await openBothEnds(owner);
  let paused = false;
  serverEnd.on('message', () => (paused ||= serverEnd.isPaused));
  const texts = Array.from({ length: 2000 }, (_, index) => `${index}`);
  for (const text of texts)
    socket.sendFrame('message.send', { threadId: owner.threadId, clientId: text, text });
  await socket.received('message.ack', ({ text }) => text === texts.at(-1));
  assert.ok(paused);
  assert.deepEqual(
    (await allMessages(owner, owner)).map(({ text }) => text),
    texts,
  );
});

test('a client that stops reading is cut off, whether events or its own pings fill the buffer', async () => {
  const event = { ownerId: owner.user.id, type: 'message.created', data: 'x'.repeat(MB / 2) };
  const fillers = [
    () => server.ctx.bus.emit('events', [event]),
    (socket) => Array.from({ length: 5000 }, () => socket.ping('x'.repeat(125))),
  ];
  for (const fill of fillers) {
    const { socket, serverEnd } = await openBothEnds(owner);
    socket.pause();
    await eventually(() => {
      assert.ok(serverEnd.readyState !== WebSocket.OPEN || serverEnd.bufferedAmount < 5 * MB);
      fill(socket);
      return serverEnd.readyState === WebSocket.CLOSED;
    });
    socket.terminate();
  }
});

test('a socket whose session ended while it was opening is closed', async () => {
  const session = await server.signIn();
  const actor = await actorOfToken(server.ctx, session.token);
  await session.post('/auth/sign-out');
  const { socket, serverEnd, connection } = await openBothEnds(owner);
  server.app.sockets.attend({ socket: serverEnd, connection, actor });
  assert.equal(await closeCodeOf(socket), 4401);
});

test('a socket that no longer answers pings is dropped, and one that does is kept', async (t) => {
  const [live, dead] = [await openBothEnds(owner), await openBothEnds(owner)];
  const actor = await actorOfToken(server.ctx, owner.token);
  t.mock.timers.enable({ apis: ['setInterval'] });
  const sockets = createSockets(server.ctx);
  for (const { serverEnd, connection } of [live, dead])
    sockets.attend({ socket: serverEnd, connection, actor });
  dead.socket.pause();

  t.mock.timers.tick(PING_EVERY);
  await once(live.serverEnd, 'pong');
  t.mock.timers.tick(PING_EVERY);
  await once(dead.serverEnd, 'close');
  assert.equal(live.serverEnd.readyState, WebSocket.OPEN);
  dead.socket.terminate();
});
