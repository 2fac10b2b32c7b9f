// The figures that an owner weighs a request against.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { shiftMonth, tokyoMonth } from '#common/calendar.js';
import {
  addContract,
  addProperty,
  decideRequest,
  draftReport,
  linesOf,
  publishReport,
  sendRequest,
} from './support/records.js';
import { useServer } from './support/server.js';

const server = await useServer();
const manager = await server.addManager();
const owner = await server.addOwner(manager);

async function setUp(name) {
  const property = await addProperty(manager, owner, name, ['101']);
  return { property, send: (fields) => sendRequest(manager, owner, property, fields) };
}

test('a repair is weighed against published months only, and shows its latest billing', async () => {
  const { property, send } = await setUp('さくらハイツ');
  const thisMonth = tokyoMonth();
  const monthsAgo = (months) => shiftMonth(thisMonth, -months);
  const request = await decideRequest(owner, await send(), 'approved');
  const bill = (amount) => ['repair', amount, null, { requestId: request.id }];
  await publishReport(manager, property, monthsAgo(14), [['repair', 999000]]);
  await publishReport(manager, property, monthsAgo(3), [
    ['rent', 300000],
    ['repair', 20000],
  ]);
  const report = await publishReport(manager, property, monthsAgo(2), [['rent', 300000], bill(170000)]);
  await manager.post(`/reports/${report.id}/corrections`, {
    clientId: randomUUID(),
    reason: '金額の誤り',
    lines: linesOf([['rent', 300000], bill(190000)]),
  });
  await draftReport(manager, property, monthsAgo(1), [bill(5000)]);

  for (const client of [owner, manager]) {
    const figures = await client.get(`/requests/${request.id}/figures`);
    assert.deepEqual(figures.property, { months: 2, averageNet: 195000, repairs: 210000 });
    assert.deepEqual(
      figures.billed.map(({ month, amount }) => [month, amount]),
      [[monthsAgo(2), 190000]],
    );
  }
});

test('the last 12 months end with the current one once it is published, whatever is missing between', async () => {
  const { property, send } = await setUp('メゾン髙橋');
  const { id } = await send();
  const repairs = async () => (await owner.get(`/requests/${id}/figures`)).property.repairs;
  await publishReport(manager, property, shiftMonth(tokyoMonth(), -12), [['repair', 500000]]);
  assert.equal(await repairs(), 500000);
  await publishReport(manager, property, tokyoMonth(), [['repair', 20000]]);
  assert.equal(await repairs(), 20000);
});

test("an application is weighed against the room's rents", async () => {
  const { property, send } = await setUp('コーポ青葉');
  await addContract(manager, property.rooms[101], { status: 'ended', endDate: '2025-03-31' });
  const { id } = await send({ type: 'occupancy_application', roomId: property.rooms[101].id, amount: 76000 });
  assert.deepEqual((await owner.get(`/requests/${id}/figures`)).room, { askingRent: 80000, lastRent: 78000 });
});
