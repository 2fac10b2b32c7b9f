import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY, HOUR, nowInstant, shiftDay, tokyoClock, tokyoDay } from '#common/calendar.js';
import { queueDigests } from '../app/services/notices/digests.js';
import { eventually } from './support/eventually.js';
import {
  addProperty,
  decideRequest,
  draftReport,
  linesOf,
  publishReport,
  sendMessage,
  sendRequest,
} from './support/records.js';
import { anyEmail, useServer } from './support/server.js';

const server = await useServer();
const RENT = [['rent', 80000]];

const mailJobs = () => server.ctx.db.selectFrom('jobs').selectAll().where('kind', 'like', 'mail%');

/** Waits until all the mail that is due has gone, then gives one person's. */
async function lettersTo({ email }) {
  const unsent = mailJobs().where((eb) => eb.or([eb('runAt', '<=', nowInstant()), eb('attempts', '>', 0)]));
  await eventually(async () => (await unsent.execute()).length === 0);
  return server.mailbox.lettersTo(email);
}
const subjectsOf = async (client) =>
  (await lettersTo(client)).map(({ subject }) => subject.replace(/^\[.*?\] /, ''));

async function setUp() {
  const manager = await server.addManager();
  const owner = await server.addOwner(manager);
  for (const client of [manager, owner]) await client.patch('/me', { language: 'en' });
  const property = await addProperty(manager, owner);
  return { manager, owner, property, send: (fields) => sendRequest(manager, owner, property, fields) };
}

test('a request and its decision are mailed in the language of each reader, with a link and no details', async () => {
  const { manager, owner, send } = await setUp();
  await owner.patch('/me', { language: 'ja' });
  const request = await send({ title: '山田様 180,000円' });
  await decideRequest(owner, request, 'rejected', '150,000円なら');
  const letters = [...(await lettersTo(owner)), ...(await lettersTo(manager))];
  assert.deepEqual(
    letters.map(({ subject }) => subject),
    ['【さくら管理】確認依頼が届きました', '[さくら管理] 佐藤 花子 rejected a request'],
  );
  for (const { text } of letters) {
    assert.ok(text.includes(`${server.origin}/app/requests/${request.id}`));
    assert.doesNotMatch(text, /,000|山田/);
  }
});

test('a notice waits out a mail server that is down, and a restart', async () => {
  const { owner, send } = await setUp();
  server.mailbox.down = true;
  await send();
  await eventually(() => mailJobs().where('attempts', '>', 0).executeTakeFirst());
  await server.restart(() => (server.mailbox.down = false));
  assert.equal((await lettersTo(owner)).length, 1);
});

test('each toggle silences its own notices', async () => {
  const { manager, owner, property, send } = await setUp();
  await owner.patch('/me', { notifyRequests: false });
  await send();
  await publishReport(manager, property, '2025-03', RENT);
  assert.deepEqual(await subjectsOf(owner), ['Your report for March 2025']);
  await owner.patch('/me', { notifyRequests: true, notifyReports: false });
  await publishReport(manager, property, '2025-04', RENT);
  await send();
  assert.deepEqual((await subjectsOf(owner)).slice(1), ['A new request needs your answer']);
});

test('a due date is mailed the morning before and after, unless the request was answered', async () => {
  const { owner, send } = await setUp();
  const dueDate = shiftDay(tokyoDay(), 5);
  await send({ dueDate });
  await decideRequest(owner, await send({ dueDate }), 'approved');
  await lettersTo(owner);
  for (const days of [-1, 1]) {
    const jobs = await mailJobs().orderBy('runAt').limit(2).execute();
    assert.equal(tokyoClock(jobs[1].runAt), `${shiftDay(dueDate, days)}T09:00`);
    await server.ctx.db
      .updateTable('jobs')
      .set({ runAt: nowInstant() })
      .where('runAt', '=', jobs[0].runAt)
      .execute();
    await lettersTo(owner);
  }
  assert.deepEqual((await subjectsOf(owner)).slice(2), ['A request is due soon', 'A request is overdue']);
});

test('a decision goes to the whole office once the manager who asked has left', async () => {
  const { manager, owner, send } = await setUp();
  const request = await send();
  const colleagues = [];
  for (const email of [anyEmail(), anyEmail()]) colleagues.push(await manager.post('/colleagues', { email }));
  await manager.delete('/me');
  await decideRequest(owner, request, 'approved');
  const counts = await Promise.all(
    [manager, ...colleagues].map(async (one) => (await lettersTo(one)).length),
  );
  assert.deepEqual(counts, [0, 1, 1]);
});

test('a manager can remind once a day', async () => {
  const { manager, owner, send } = await setUp();
  const { id } = await send();
  const remind = () => manager.statusOf('POST', `/requests/${id}/remind`);
  assert.deepEqual((await Promise.all([remind(), remind()])).sort(), [200, 409]);
  assert.deepEqual((await subjectsOf(owner)).slice(1), ['Reminder: a request needs your answer']);
});

test("a month's reports make one email, and a correction or a fresh start another", async () => {
  const { manager, owner, property } = await setUp();
  const [second, third] = [
    await addProperty(manager, owner, '二号館'),
    await addProperty(manager, owner, '三号館'),
  ];
  const drafts = [
    await draftReport(manager, property, '2025-03', RENT),
    await draftReport(manager, second, '2025-03', RENT),
  ];
  await manager.post('/reports/publish', { reportIds: drafts.map(({ id }) => id) });
  await lettersTo(owner);
  const report = await publishReport(manager, third, '2025-03', RENT);
  const letters = await lettersTo(owner);
  assert.equal(letters.length, 1);
  assert.ok(letters[0].text.includes('/app/reports?month=2025-03'));

  await manager.post(`/reports/${report.id}/corrections`, {
    clientId: randomUUID(),
    reason: '誤記',
    lines: linesOf([['rent', 81000]]),
  });
  await manager.post(`/reports/${report.id}/retract`, { reason: '別の物件でした' });
  await publishReport(manager, third, '2025-03', RENT);
  assert.deepEqual((await subjectsOf(owner)).slice(1), [
    'Your report for March 2025 was corrected',
    'Your report for March 2025',
  ]);
});

test('messages left unread make one digest', async (t) => {
  const { manager, owner } = await setUp();
  async function digestsAfter(delay) {
    const now = Date.now() + delay;
    const clock = t.mock.method(Date, 'now', () => now);
    await queueDigests(server.ctx);
    clock.mock.restore();
    return (await lettersTo(owner)).map(({ text }) => /chat: (\d+)/.exec(text)[1]);
  }

  for (const text of ['一', '二']) await sendMessage(manager, owner, { text });
  assert.deepEqual(await digestsAfter(0), []);
  assert.deepEqual(await digestsAfter(HOUR), ['2']);
  const third = await sendMessage(manager, owner, { text: '三' });
  assert.deepEqual(await digestsAfter(2 * HOUR), ['2']);
  assert.deepEqual(await digestsAfter(2 * DAY), ['2', '3']);
  assert.deepEqual(await digestsAfter(4 * DAY), ['2', '3']);

  await owner.post(`/threads/${owner.threadId}/read`, { upTo: third.sentAt });
  await sendMessage(manager, owner, { text: '四' });
  await sendMessage(owner, owner, { text: '五' });
  await owner.patch('/me', { notifyMessages: false });
  assert.deepEqual(await digestsAfter(HOUR), ['2', '3']);
  assert.deepEqual(await subjectsOf(manager), ['You have unread messages']);
});
