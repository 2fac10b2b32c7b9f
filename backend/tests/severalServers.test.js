import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import pg from 'pg';
import { Client } from './support/client.js';
import { allMessages, deploy, keepSending, missingFrom, via, withPostgres } from './support/deployment.js';
import { eventually } from './support/eventually.js';
import { addProperty, makePdf, sendDocument, sendMessage, sendRequest } from './support/records.js';
import { anyEmail } from './support/server.js';

async function cutListeners(databaseUrl) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'owner-messaging listener'`);
  await client.end();
}

test('two servers on one PostgreSQL database', withPostgres, async (t) => {
  const deployment = await deploy(t);
  // Started together on an empty database, they race to migrate it and to make the secret.
  const [first, second] = await Promise.all([deployment.serve(), deployment.serve()]);
  const { manager, owner } = await deployment.addCompany(first);
  const ownerAtSecond = via(second, owner);

  await t.test('each delivers what the other stores, once, however long', async () => {
    const [near, far] = [await manager.openSocket(), await ownerAtSecond.openSocket()];
    const text = '🏠長'.repeat(3000);
    await sendMessage(manager, owner, { text });
    await sendMessage(ownerAtSecond, owner, { text: '承知しました' });
    for (const socket of [near, far]) {
      // What a server stores itself can overtake what it hears from the other.
      for (const sent of [text, '承知しました'])
        await socket.received('message.created', (message) => message.text === sent);
      const created = socket.frames.filter(({ type }) => type === 'message.created');
      assert.deepEqual(created.map(({ data }) => data.text).sort(), [text, '承知しました'].sort());
    }
  });

  await t.test('a link made by one opens at the other', async () => {
    const bytes = await makePdf();
    const { documentId } = await sendDocument(manager, owner, { bytes });
    const { url } = await owner.get(`/documents/${documentId}/file`);
    assert.deepEqual(await new Client(second.origin).get(url), Buffer.from(bytes));
  });

  await t.test('one clientId sent to both makes one message', async () => {
    const send = (sender) => sendMessage(sender, owner, { clientId: 'same', text: '一度だけ' });
    const replies = await Promise.all([owner, ownerAtSecond, owner, ownerAtSecond].map(send));
    assert.equal(new Set(replies.map(({ id }) => id)).size, 1);
  });

  await t.test('each job runs on one of them', async () => {
    const property = await addProperty(manager, owner);
    await Promise.all([manager, via(second, manager)].map((sender) => sendRequest(sender, owner, property)));
    const notices = () => deployment.mailbox.lettersTo(owner.user.email);
    await eventually(() => notices().length >= 2);
    const database = new pg.Client(deployment.variables.DATABASE_URL);
    await database.connect();
    const due = () => database.query('select 1 from jobs where attempts > 0');
    await eventually(async () => (await due()).rowCount === 0).finally(() => database.end());
    assert.equal(notices().length, 2);
  });

  await t.test('guesses at a code are counted across both', async () => {
    const guess = { email: anyEmail(), code: '000000' };
    const statuses = [];
    for (let count = 0; count < 10; count++)
      statuses.push(
        await new Client([first, second][count % 2].origin).statusOf('POST', '/auth/verify', guess),
      );
    assert.equal(statuses.at(-1), 429);
  });

  await t.test('so are guesses at an invite code', async () => {
    const guesser = await deployment.signIn(first);
    const guess = (server) =>
      via(server, guesser).statusOf('POST', '/invitations/accept', { code: 'AAAAAAAA' });
    for (let count = 0; count < 10; count++) assert.equal(await guess([first, second][count % 2]), 404);
    assert.equal(await guess(first), 429);
  });

  await t.test('signing out at one closes the socket at the other', async () => {
    const session = await deployment.signIn(first, owner.user.email);
    const closed = once(await via(second, session).openSocket(), 'close');
    await session.post('/auth/sign-out');
    assert.equal((await closed)[0], 4401);
  });

  await t.test('when listening is cut, clients are made to catch up and delivery resumes', async () => {
    const sockets = [await owner.openSocket(), await ownerAtSecond.openSocket()];
    const closings = sockets.map((open) => once(open, 'close'));
    await cutListeners(deployment.variables.DATABASE_URL);
    const unheard = await sendMessage(manager, owner, { text: '切断中' });
    for (const [code] of await Promise.all(closings)) assert.equal(code, 1012);

    const socket = await ownerAtSecond.openSocket();
    assert.deepEqual(missingFrom(await allMessages(ownerAtSecond, owner), [unheard]), []);
    const { id } = await sendMessage(manager, owner, { text: '復旧後' });
    await socket.received('message.created', (message) => message.id === id);
  });

  await t.test('when one is killed mid-stream, the other has delivered all that was stored', async () => {
    const listening = await ownerAtSecond.openSocket();
    const earlier = await allMessages(owner, owner);
    const acknowledged = keepSending(await manager.openSocket(), owner);
    await eventually(() => acknowledged.length > 200);
    await first.stop('SIGKILL');

    const last = await sendMessage(ownerAtSecond, owner, { text: 'まだ使えます' });
    const stored = await allMessages(ownerAtSecond, owner);
    assert.deepEqual(missingFrom(stored, [...acknowledged, last]), []);
    const delivered = () => [...earlier, ...listening.frames.map(({ data }) => data)];
    await eventually(() => missingFrom(delivered(), stored).length === 0);
  });
});
