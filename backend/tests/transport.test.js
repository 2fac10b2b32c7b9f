import assert from 'node:assert/strict';
import { once } from 'node:events';
import https from 'node:https';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { WebSocket } from 'ws';
import { useCertificate } from './support/certificate.js';
import { Client } from './support/client.js';
import { deploy } from './support/deployment.js';
import { sendDocument, sendMessage } from './support/records.js';
import { anyEmail, useServer } from './support/server.js';

const certificate = await useCertificate();
const server = await useServer({ TRUST_PROXY: '10.0.0.1' });

test('with a certificate it speaks HTTPS and WSS, and nothing plain', async () => {
  const { origin, mailbox } = await useServer(certificate.variables);
  const { ca } = certificate;
  async function post(path, body, token) {
    const headers = { 'content-type': 'application/json', authorization: `Bearer ${token}` };
    const request = https.request(origin + path, { method: 'POST', ca, headers });
    const [reply] = await once(request.end(JSON.stringify(body)), 'response');
    assert.match(reply.headers['strict-transport-security'], /max-age=\d+/);
    return JSON.parse((await text(reply)) || '{}');
  }

  const email = anyEmail();
  await post('/auth/request-code', { email });
  const session = await post('/auth/verify', { email, code: await mailbox.takeCode(email) });
  const { token } = await post('/auth/socket-token', {}, session.token);
  const socket = new WebSocket(`${origin.replace('https', 'wss')}/ws?token=${token}`, { ca });
  await once(socket, 'open');
  socket.send('{"type":"ping"}');
  assert.equal(JSON.parse((await once(socket, 'message'))[0]).type, 'pong');
  await assert.rejects(fetch(`${origin.replace('https', 'http')}/health`));
});

// These are handed to the app directly, so the addresses are only labels.
const arriving = (remoteAddress, headers, request = { url: '/me' }) =>
  server.app.inject({ remoteAddress, headers, ...request });

test('behind a proxy, only what came through its TLS is served', async () => {
  const encrypted = { 'x-forwarded-proto': 'https' };
  assert.equal((await arriving('10.0.0.1', encrypted)).statusCode, 401);
  assert.equal((await arriving('10.0.0.1', { 'x-forwarded-proto': 'http' })).json().code, 'https_required');
  assert.equal((await arriving('10.0.0.2', encrypted)).json().code, 'https_required');
  assert.equal((await arriving('10.0.0.2', {}, { url: '/health' })).statusCode, 200);
});

test('tries are counted against the address that the proxy vouches for, and no other', async () => {
  const headers = { 'x-forwarded-proto': 'https', 'x-forwarded-for': '192.0.2.66, 192.0.2.7' };
  const guess = { method: 'POST', url: '/auth/verify', payload: { email: anyEmail(), code: '000000' } };
  for (const peer of ['10.0.0.1', '127.0.0.1']) await arriving(peer, headers, guess);
  const counters = await server.ctx.db.selectFrom('rateCounters').select('key').orderBy('key').execute();
  const addresses = counters.flatMap(({ key }) => /^guesses-from:(.+)/.exec(key)?.[1] ?? []);
  assert.deepEqual(addresses, ['127.0.0.1', '192.0.2.7']);
});

test('pages, data and refusals all carry the security headers', async () => {
  for (const path of ['/app/', '/health', '/me', '/nowhere']) {
    const { headers } = await server.visitor.request('GET', path);
    assert.match(headers.get('content-security-policy'), /^default-src 'self';/, path);
    assert.doesNotMatch(headers.get('content-security-policy'), /script-src|unsafe-eval/);
    assert.equal(headers.get('x-content-type-options'), 'nosniff');
    assert.equal(headers.get('referrer-policy'), 'no-referrer');
  }
});

test('the bare address leads to the web app', async () => {
  const { statusCode, headers } = await server.app.inject('/');
  assert.deepEqual([statusCode, headers.location], [302, '/app/']);
});

test('only a large reply is compressed', async () => {
  const owner = await server.addOwner(await server.addManager());
  const encoding = async () =>
    (await owner.request('GET', `/threads/${owner.threadId}/messages`)).headers.get('content-encoding');
  await sendMessage(owner, owner, { text: '確認' });
  assert.equal(await encoding(), null);
  for (const letter of '長文') await sendMessage(owner, owner, { text: letter.repeat(10_000) });
  assert.equal(await encoding(), 'gzip');
});

test('at its fullest, the log holds no token, code, link or address of a person', async (t) => {
  const deployment = await deploy(t);
  const logging = await deployment.serve({ LOG_LEVEL: 'info' });
  const { manager, owner } = await deployment.addCompany(logging);
  const invitation = await manager.post('/invitations', { ownerName: '鈴木 一郎' });
  const { url } = await owner.get(`/documents/${(await sendDocument(owner, owner)).documentId}/file`);
  const socket = await owner.openSocket();
  const visitor = new Client(logging.origin);
  for (const path of [url, `${url}x`, `/nowhere${url}`, `/%zz${url}`]) await visitor.request('GET', path);
  await visitor.post('/auth/request-code', { email: owner.user.email });
  const code = await deployment.mailbox.takeCode(owner.user.email);
  await visitor.post('/auth/verify', { email: owner.user.email, code });
  await logging.stop();

  assert.match(logging.output, /"route":"\/files"/);
  const tokens = [owner.token, manager.token, socket.url.split('=')[1], url.split('.').at(-1)];
  for (const secret of [...tokens, invitation.code, owner.user.email])
    assert.ok(!logging.output.includes(secret), secret);
  assert.doesNotMatch(logging.output, new RegExp(`\\b${code}\\b`));
});
