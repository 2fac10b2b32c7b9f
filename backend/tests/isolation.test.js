import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { unzipSync } from 'fflate';
import { FRAME_HANDLERS } from '../app/http/frames.js';
import { EVERY_CALL, SERVED_ROUTES } from './support/everyCall.js';
import { furnish, makeCall, mapValues, recordName, withIds } from './support/furnish.js';
import { sendMessage } from './support/records.js';
import { anyEmail, useServer } from './support/server.js';

const SECRET = 'confidential';
const REFUSED = [403, 404, 422];

const server = await useServer();
const manager = await server.addManager();
const neighbour = await furnish(server, manager, 'neighbour');
const rival = await furnish(server, await server.addManager(), 'rival');
const unlinked = await server.signIn();

// Opened first, so that they would hear of everything that is made for the victim.
const eavesdroppers = await Promise.all(
  [neighbour.owner, rival.manager, rival.owner, unlinked].map((client) => client.openSocket()),
);
const victim = await furnish(server, manager, SECRET);

const OUTSIDERS = {
  'another owner': [neighbour.owner, neighbour.ids],
  'another company’s manager': [rival.manager, rival.ids],
  'another company’s owner': [rival.owner, rival.ids],
  'an unlinked user': [unlinked, rival.ids],
};

function textOf(body) {
  if (!Buffer.isBuffer(body)) return JSON.stringify(body ?? null);
  return `${body.toString('latin1', 0, 2) === 'PK' ? Buffer.concat(Object.values(unzipSync(body))) : body}`;
}

function assertNothingOfVictim(text, context) {
  for (const secret of [SECRET, ...Object.values(victim.ids)])
    assert.ok(!text.includes(secret), `${context} was shown ${secret}`);
}

/** The call with each id in turn swapped for the victim's, as `[name, call]`. */
function intrusions(call, ownIds) {
  const places = [];
  mapValues(call, (value, index) => recordName(value) && places.push([recordName(value), index]));
  const swapping = (place) =>
    withIds(
      mapValues(call, (value, index) => (index === place ? victim.ids[recordName(value)] : value)),
      ownIds,
    );
  return places.map(([name, place]) => [name, swapping(place)]);
}

const withoutIds = (query = {}) =>
  Object.fromEntries(Object.entries(query).filter(([, value]) => !recordName(value)));

test('the table holds every route and frame that the server has', () => {
  const frames = Object.keys(FRAME_HANDLERS).map((type) => `FRAME ${type}`);
  assert.deepEqual(Object.keys(EVERY_CALL).sort(), [...SERVED_ROUTES, ...frames].sort());
});

for (const [route, call] of Object.entries(EVERY_CALL))
  test(`${route} keeps outsiders out`, async () => {
    const reads = route.startsWith('GET');
    const whole = withIds(call, victim.ids);
    const anonymous = await makeCall(server.visitor, route, whole);
    assertNothingOfVictim(textOf(anonymous.body), 'Nobody');
    if (call.open) return assert.ok(!call.refused || anonymous.status >= 400);
    assert.equal(anonymous.status, 401);

    for (const [who, [client, ownIds]] of call.own ? [] : Object.entries(OUTSIDERS)) {
      const single = intrusions(call, ownIds);
      const unfiltered = reads ? [['no filter', { ...whole, query: withoutIds(call.query) }]] : [];
      for (const [name, attempt] of [...single, ['every id', whole], ...unfiltered]) {
        const { status, body } = await makeCall(client, route, attempt);
        const context = `${who}, with the victim’s ${name},`;
        assert.ok(status < 500, `${context} got ${status}`);
        assertNothingOfVictim(textOf(body), context);
        // A foreign filter may give an empty list, but a foreign record is never read or written.
        const namesRecord = reads ? `${attempt.params}` !== `${withIds(call, ownIds).params}` : single.length;
        if (namesRecord)
          assert.ok([...REFUSED, call.alsoRefusedWith].includes(status), `${context} got ${status}`);
      }
    }

    // Were the call faulty in itself, those refusals would prove nothing.
    if (call.refused) return;
    const rightful = reads ? victim : await furnish(server, await server.addManager(), 'rightful');
    const { status, body } = await makeCall(
      rightful[call.by ?? 'manager'],
      route,
      withIds(call, rightful.ids),
    );
    assert.equal(status, 200, textOf(body).slice(0, 300));
  });

test('a manager cannot put one owner’s records into another’s', async () => {
  for (const [route, call] of Object.entries(EVERY_CALL)) {
    // An upload belongs to its sender until it is attached.
    const attempts = intrusions(call, neighbour.ids).filter(([name]) => !/upload/i.test(name));
    if (route.startsWith('GET') || attempts.length < 2) continue;
    for (const [name, attempt] of attempts) {
      const { status } = await makeCall(manager, route, attempt);
      assert.ok([...REFUSED, 409].includes(status), `${route}, with the victim’s ${name}, got ${status}`);
    }
  }
});

test('a foreign property named on an attachment is not where it is filed', async () => {
  const call = withIds(EVERY_CALL['POST /reports'], rival.ids);
  call.body.pdf.propertyId = victim.ids.property;
  const { id } = await rival.manager.post('/reports', call.body);
  await rival.manager.post(`/reports/${id}/publish`);
  assertNothingOfVictim(JSON.stringify(await rival.manager.all('/documents')), 'The rival');
});

test('an owner sees no draft and makes no manager’s call, even on their own records', async () => {
  const draft = await victim.owner.request('GET', `/reports/${victim.ids.draft}`);
  assert.equal(draft.status, 404);
  const forManagers =
    /^\w+ \/(owners|colleagues|reports\/(board|editor|imports))|^(?!GET)\w+ \/(prop|room|contr|rep)/;
  for (const [route, call] of Object.entries(EVERY_CALL).filter(([name]) => forManagers.test(name)))
    assert.equal((await makeCall(victim.owner, route, withIds(call, victim.ids))).status, 403, route);
});

test('no outsider’s socket heard anything of the victim', async () => {
  await sendMessage(manager, victim.owner, { text: SECRET });
  for (const socket of eavesdroppers) {
    socket.sendFrame('ping');
    await socket.received('pong');
    assertNothingOfVictim(JSON.stringify(socket.frames), 'A socket');
  }
});

test('a removed manager and an unlinked owner lose sessions, sockets and links at once', async () => {
  const email = anyEmail();
  const { id } = await manager.post('/colleagues', { email });
  const removals = [
    [await server.signIn(email), () => manager.delete(`/colleagues/${id}`)],
    [victim.owner, () => manager.post(`/owners/${victim.ids.owner}/unlink`)],
  ];
  for (const [client, remove] of removals) {
    const { url } = await client.get(`/documents/${victim.ids.document}/file`);
    const closed = once(await client.openSocket(), 'close');
    await remove();
    assert.equal((await closed)[0], 4401);
    assert.equal(await client.statusOf('GET', '/me'), 401);
    assert.equal(await server.visitor.statusOf('GET', url), 401);
  }
});

test('signing in answers alike for a known and an unknown address, up to the 429', async () => {
  async function answersFor(email) {
    const answers = [await server.visitor.request('POST', '/auth/request-code', { email })];
    const code = (await server.mailbox.takeCode(email)) === '000000' ? '111111' : '000000';
    while (answers.at(-1).status !== 429)
      answers.push(await server.visitor.request('POST', '/auth/verify', { email, code }));
    return answers.map(({ status, body }) => [status, body.code]);
  }
  assert.deepEqual(await answersFor(rival.manager.email), await answersFor(anyEmail()));
});
