import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { DAY, instantIn } from '#common/calendar.js';
import { Client } from './support/client.js';
import { anyEmail, useServer } from './support/server.js';

const server = await useServer();
const { visitor, mailbox } = server;

async function askForCode(email = anyEmail()) {
  await visitor.post('/auth/request-code', { email });
  return { email, code: await mailbox.takeCode(email) };
}
const verify = (body) => visitor.request('POST', '/auth/verify', body);
const otherThan = (code) => (code === '000000' ? '000001' : '000000');
const fullWidth = (text) =>
  text.replace(/[!-~]/g, (character) => String.fromCharCode(character.charCodeAt(0) + 0xfee0));

test('a code works once, typed in full width with stray spaces', async () => {
  const { email, code } = await askForCode();
  assert.equal((await verify({ email, code: otherThan(code) })).status, 422);
  const { body } = await verify({
    email: ` ${fullWidth(email.toUpperCase())}\u3000`,
    code: fullWidth(`${code.slice(0, 3)} ${code.slice(3)}`),
  });
  assert.deepEqual([body.user.email, body.user.role, body.user.companyId], [email, 'owner', null]);
  assert.equal((await verify({ email, code })).status, 422);
});

test('an old carrier address with a dot before the @ signs in', async () => {
  const email = 'taro.@example.com';
  await visitor.post('/auth/request-code', { email });
  const { body } = await verify({ email, code: await mailbox.takeCode('"taro."@example.com') });
  assert.equal(body.user.email, email);
});

test('an expired code is refused', async () => {
  const attempt = await askForCode();
  await server.ctx.db
    .updateTable('signInCodes')
    .set({ expiresAt: instantIn(-1) })
    .where('email', '=', attempt.email)
    .execute();
  assert.equal((await verify(attempt)).body.code, 'wrong_code');
});

test('guessing ends in a 429 with a wait time, even for the right code', async () => {
  const { email, code } = await askForCode();
  for (let guess = 0; guess < 8; guess += 1)
    assert.equal((await verify({ email, code: otherThan(code) })).status, 422);
  const { status, headers, body } = await verify({ email, code });
  assert.deepEqual([status, Number(headers.get('retry-after'))], [429, body.retryAfterSec]);
  assert.ok(body.retryAfterSec <= 600);
  assert.ok(body.message.includes(`wait ${Math.ceil(body.retryAfterSec / 60)} min`));
});

test('a session lasts 90 days from its last use, and its token is not stored', async () => {
  const person = await server.signIn();
  const own = (query) => query.where('authId', '=', person.user.authId);
  const expireIn = (time) =>
    own(server.ctx.db.updateTable('sessions'))
      .set({ expiresAt: instantIn(time) })
      .execute();
  await expireIn(DAY);
  await person.get('/me');
  const stored = await own(server.ctx.db.selectFrom('sessions')).selectAll().executeTakeFirstOrThrow();
  assert.ok(stored.expiresAt > instantIn(90 * DAY));
  assert.ok(!JSON.stringify(stored).includes(person.token));
  await expireIn(-1);
  assert.equal(await person.statusOf('GET', '/me'), 401);
});

test('errors follow Accept-Language, and mail follows the user', async () => {
  const japanese = Object.assign(new Client(server.origin), {
    headers: { 'accept-language': 'ja-JP,en;q=0.5' },
  });
  assert.match(
    (await japanese.request('POST', '/auth/request-code', { email: 'x' })).body.fields.email,
    /メールアドレス/,
  );
  const person = await server.signIn();
  await person.patch('/me', { language: 'ja' });
  await visitor.post('/auth/request-code', { email: person.email });
  assert.match(mailbox.lettersTo(person.email)[0].subject, /確認コード/);
});

test('with mail down, asking for a code says so', async () => {
  mailbox.down = true;
  const { status, body } = await visitor.request('POST', '/auth/request-code', { email: anyEmail() });
  mailbox.down = false;
  assert.deepEqual([status, body.code], [503, 'mail_unavailable']);
});

test('three codes in a row are mailed, each as its letter’s only six digits and with no link', async () => {
  const email = anyEmail();
  for (const language of ['en', 'ja', 'en']) {
    const asker = Object.assign(new Client(server.origin), { headers: { 'accept-language': language } });
    await asker.post('/auth/request-code', { email });
  }
  const letters = mailbox.lettersTo(email);
  assert.deepEqual(
    letters.map(({ text }) => text.match(/\d{6}|:\/\//g).length),
    [1, 1, 1],
  );
  assert.equal((await verify({ email, code: await mailbox.takeCode(email) })).status, 200);
});

test('signing out ends that session and its socket, and no other', async () => {
  const phone = await server.signIn();
  const desk = await server.signIn(phone.email);
  const closed = once(await phone.openSocket(), 'close');
  await phone.post('/auth/sign-out');
  assert.equal((await closed)[0], 4401);
  assert.deepEqual([await phone.statusOf('GET', '/me'), await desk.statusOf('GET', '/me')], [401, 200]);
});
