import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import fc from 'fast-check';
import sharp from 'sharp';
import { HOUR } from '#common/calendar.js';
import { eventually } from '../backend/tests/support/eventually.js';
import { sendMessage } from '../backend/tests/support/records.js';
import { useServer } from '../backend/tests/support/server.js';
import { openFaultyLink } from './support/faultyLink.js';
import { newDisk, startApp } from './support/screenlessApp.js';

/** Set FAULT_SEEDS=7,8,9 to try others. */
const SEEDS = (process.env.FAULT_SEEDS ?? '1,2,3').split(',').map(Number);
const STEPS = 90;

const server = await useServer();
const jpeg = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'green' } })
  .jpeg()
  .toBuffer();

const photo = () => ({
  id: randomUUID(),
  blob: new Blob([jpeg]),
  name: 'photo.jpg',
  mime: 'image/jpeg',
  size: jpeg.length,
  purpose: 'photo',
});

/** An owner and a manager, each with an app behind its own bad link. */
async function setUp(t) {
  const manager = await server.addManager();
  const owner = await server.addOwner(manager);
  const { threadId } = owner;

  async function deviceOf(client) {
    const link = await openFaultyLink(server.origin);
    const device = { client, link, disk: newDisk(), written: [] };
    device.restart = async (clockError) => {
      await device.app?.kill();
      device.app = await startApp(client, { origin: link.origin, disk: device.disk, clockError });
    };
    device.send = async (fields, files) => {
      const payload = { threadId, ...fields };
      const item = await device.app.outbox.add({
        kind: 'message',
        lane: `thread:${threadId}`,
        payload,
        files,
      });
      device.written.push(item.id);
    };
    device.history = () => device.app.histories.read(threadId);
    await device.restart();
    t.after(() => device.app.kill().then(link.close));
    return device;
  }

  return {
    manager,
    owner,
    devices: [await deviceOf(owner), await deviceOf(manager)],
    freshFetch: async () =>
      (await manager.all(`/threads/${threadId}/messages`, { limit: 200 })).sort(
        (a, b) => Date.parse(a.sentAt) - Date.parse(b.sentAt),
      ),
    burst: (count) =>
      Promise.all(
        Array.from({ length: count }, (_, index) => sendMessage(manager, owner, { text: `${index}` })),
      ),
  };
}

async function readWholeHistory(device, threadId) {
  await eventually(device.history);
  while (!device.history().complete) await device.app.histories.loadOlder(threadId).catch(() => pause(20));
}

for (const seed of SEEDS)
  test(`after random faults each app equals a fresh fetch, with each message stored once (seed ${seed})`, async (t) => {
    const { owner, devices, freshFetch, burst } = await setUp(t);
    const realNow = Date.now;
    let serverClockError = 0;
    t.mock.method(Date, 'now', () => realNow() + serverClockError);

    const actions = {
      text: [10, (device, roll) => device.send({ text: `${roll}` })],
      photo: [2, (device) => device.send({}, [photo()])],
      burst: [1, (device, roll) => burst(roll % 5 === 0 ? 230 : 60)],
      older: [2, (device) => void device.app.histories.loadOlder(owner.threadId).catch(() => {})],
      deleteElsewhere: [
        4,
        async ({ client }, roll) => {
          const own = (await freshFetch()).filter(({ senderRole }) => senderRole === client.user.role);
          if (own.length > 0) await client.delete(`/messages/${own[roll % own.length].id}`);
        },
      ],
      dropSockets: [2, ({ link }) => link.cut()],
      loseReplies: [3, ({ link }, roll) => (link.repliesToLose = 1 + (roll % 3))],
      goAway: [2, ({ link }) => Object.assign(link, { down: true }).cut()],
      comeBack: [6, ({ link, app }) => Object.assign(link, { down: false }) && app.wake()],
      restartApp: [2, (device, roll) => device.restart(((roll % 97) - 48) * HOUR)],
      restartServer: [1, () => server.restart()],
      moveServerClock: [1, (device, roll) => (serverClockError = ((roll % 5) - 2) * HOUR)],
      wait: [1, () => pause(250)],
    };
    const step = fc.record({
      name: fc.constantFrom(
        ...Object.entries(actions).flatMap(([name, [weight]]) => Array(weight).fill(name)),
      ),
      device: fc.constantFrom(...devices),
      roll: fc.nat(9999),
    });
    for (const { name, device, roll } of fc.sample(step, { seed, numRuns: STEPS, unbiased: true })) {
      await actions[name][1](device, roll);
      await pause(roll % 20);
    }

    // The apps are left to notice by themselves that the network is back.
    for (const { link } of devices) Object.assign(link, { down: false, repliesToLose: 0 });
    await eventually(() => devices.every(({ app }) => app.outbox.items.get().length === 0), 90_000);
    const stored = await freshFetch();
    for (const device of devices) {
      await readWholeHistory(device, owner.threadId);
      await eventually(() => isDeepStrictEqual(device.history().items, stored), 90_000).catch(() =>
        assert.deepEqual(device.history().items, stored),
      );
      const arrived = stored.map(({ clientId }) => clientId).filter((id) => device.written.includes(id));
      assert.deepEqual(arrived, device.written);
      assert.equal(device.disk.files.size, 0);
    }
  });

test('a live message does not move the cursor past a gap', async (t) => {
  const {
    manager,
    owner,
    devices: [device],
    freshFetch,
    burst,
  } = await setUp(t);
  await eventually(device.history);
  Object.assign(device.link, { down: true }).cut();
  await burst(3);
  device.app.histories.receive(await sendMessage(manager, owner, { text: 'after the gap' }));
  device.link.down = false;
  await eventually(() => device.history().items.length === 4);
  assert.deepEqual(device.history().items, await freshFetch());
});

test('a refused message fails visibly, survives a restart and lets the next one pass', async (t) => {
  const {
    devices: [device],
    freshFetch,
  } = await setUp(t);
  await device.send({ text: 'refused', requestId: 'unknown' });
  await device.send({ text: 'next' });
  await eventually(() => device.app.outbox.items.get().length === 1);
  await device.restart();
  const [{ status, error }] = device.app.outbox.items.get();
  assert.deepEqual([status, error.code], ['failed', 'not_found']);
  assert.deepEqual(
    (await freshFetch()).map(({ text }) => text),
    ['next'],
  );
});

test('a photo deleted while the app was away leaves its file cache', async (t) => {
  const {
    owner,
    devices: [, device],
    freshFetch,
  } = await setUp(t);
  const { id } = await owner.upload(jpeg, { name: 'photo.jpg', mime: 'image/jpeg' });
  await sendMessage(owner, owner, { mediaIds: [id] });
  Object.assign(device.link, { down: true }).cut();
  await owner.delete(`/messages/${(await freshFetch())[0].id}`);
  device.link.down = false;
  await eventually(() => device.disk.dropped.has(id));
});

test('with storage full, the cache makes way for a message, and one that still does not fit is refused', async (t) => {
  const {
    devices: [device],
    burst,
  } = await setUp(t);
  await burst(20);
  await eventually(() => [...device.disk.rows.values()].join('').length > 5000);
  Object.assign(device.link, { down: true }).cut();
  device.disk.room = 5000;
  await device.send({ text: 'fits' });
  await assert.rejects(device.send({ text: 'x'.repeat(5000) }, [photo()]));
  assert.deepEqual([device.app.outbox.items.get().length, device.disk.files.size], [1, 0]);
});
