import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { unpackReports } from '#common/reportPacking.js';
import { billedUpTo } from '#common/reportScope.js';
import {
  addProperty,
  decideRequest,
  draftReport,
  linesOf,
  publishReport,
  sendMessage,
  sendRequest,
} from './support/records.js';
import { useServer } from './support/server.js';
import { addWorkedExample, EXAMPLE_MONTH as month } from './support/workedExample.js';

const server = await useServer();
const manager = await server.addManager();

async function example() {
  const owner = await server.addOwner(manager);
  return { owner, ...(await addWorkedExample(manager, owner)) };
}
const totals = (income, expense) => ({ income, expense, net: income - expense });

test('the worked example comes out in every scope', async () => {
  const { owner, sakura, maison, third } = await example();
  const summary = (scope) => owner.get('/reports/summary', { month, ...scope });
  for (const [scope, expected] of [
    [{ roomId: sakura.rooms[101].id }, totals(85000, 0)],
    [{ roomId: sakura.rooms[102].id }, totals(130000, 0)],
    [{ roomId: sakura.rooms[103].id }, totals(0, 0)],
    [{ propertyId: sakura.id }, totals(215000, 41250)],
    [{ propertyId: maison.id }, totals(100000, 250000)],
    [{ propertyId: third.id }, null],
    [{}, totals(315000, 291250)],
  ])
    assert.deepEqual((await summary(scope)).totals, expected);

  const all = await summary();
  assert.deepEqual([all.reported, all.expected, all.missing], [2, 3, [{ id: third.id, name: third.name }]]);
  assert.deepEqual(all.categories[0], { category: 'rent', direction: 'income', amount: 240000 });
  assert.deepEqual(all.series.at(0), { month: '2024-04', totals: null });
  assert.deepEqual(await manager.get('/reports/summary', { month, ownerId: owner.user.id }), all);
});

test('Home gives the counts and the latest published month', async () => {
  const { owner, sakura, third } = await example();
  await sendMessage(manager, owner, { text: 'こんにちは' });
  await sendRequest(manager, owner, sakura);
  assert.deepEqual(await owner.get('/home'), {
    unread: 2,
    pendingRequests: 1,
    latest: {
      month,
      ...totals(315000, 291250),
      reported: 2,
      expected: 3,
      missing: [{ id: third.id, name: third.name }],
    },
  });
  assert.deepEqual(await manager.get('/home'), { unread: 0, pendingRequests: 1, latest: null });
  const newcomer = await server.signIn();
  assert.deepEqual(await newcomer.get('/home'), { unread: 0, pendingRequests: 0, latest: null });
});

test('an archived property keeps its past, and is expected only up to its last report', async () => {
  const { owner, third } = await example();
  await manager.delete(`/properties/${third.id}`);
  const march = await owner.get('/reports/summary', { month });
  assert.deepEqual([march.reported, march.expected], [2, 2]);
  assert.deepEqual(march.series.at(-2).totals, totals(60000, 0));
});

test('nobody reads the figures of another owner or company', async () => {
  const { owner, sakura, maison } = await example();
  const roomId = sakura.rooms[101].id;
  const ownerId = owner.user.id;
  for (const other of [await server.addOwner(manager), await server.addManager('別の管理会社')]) {
    for (const scope of [`propertyId=${sakura.id}`, `roomId=${roomId}`])
      for (const route of [`summary?month=${month}`, 'export?year=2025&format=csv'])
        assert.equal(await other.statusOf('GET', `/reports/${route}&${scope}`), 404);
    assert.equal((await other.get('/reports/summary', { month, ownerId })).totals, null);
    assert.equal((await other.get('/home', { ownerId })).latest, null);
    assert.deepEqual((await other.get('/reports/ledger', { ownerId })).properties, []);
    assert.deepEqual((await other.get('/reports/ledger/2025', { ownerId })).reports, []);
  }
  const mismatch = `/reports/summary?month=${month}&propertyId=${maison.id}&roomId=${roomId}`;
  assert.equal(await owner.statusOf('GET', mismatch), 404);
  assert.equal(await owner.statusOf('GET', '/reports/summary?month=2025-13'), 422);
  assert.equal(await manager.statusOf('GET', '/reports/ledger'), 422);
});

test('the ledger tells what a correction changed, and sends a year again only once it has changed', async () => {
  const owner = await server.addOwner(manager);
  const property = await addProperty(manager, owner, 'さくらハイツ', ['101']);
  const room = property.rooms[101];
  const report = await publishReport(manager, property, month, [
    ['rent', 80000, room],
    ['repair', 33000],
    ['tax', 1000],
  ]);
  const { stamp } = await owner.get('/reports/ledger/2024');
  await manager.post(`/reports/${report.id}/corrections`, {
    clientId: randomUUID(),
    reason: '修繕費の誤り',
    remittedAmount: 52000,
    lines: linesOf([
      ['rent', 80000, room],
      ['repair', 30000],
      ['parking', 2000, room],
    ]),
  });
  assert.deepEqual(await owner.get('/reports/ledger/2024', { stamp }), { stamp });

  const [{ corrections, totals: sums }] = unpackReports(await owner.get('/reports/ledger/2025', { stamp }));
  const [{ reason, net, changes, details }] = corrections;
  assert.deepEqual([reason, net, sums.net], ['修繕費の誤り', { before: 46000, after: 52000 }, 52000]);
  assert.deepEqual(
    changes.map(({ category, before, after }) => [category, before, after]),
    [
      ['repair', 33000, 30000],
      ['parking', null, 2000],
      ['tax', 1000, null],
    ],
  );
  assert.deepEqual(details, [{ field: 'remittedAmount', before: null, after: 52000 }]);
});

test('a request billed in parts adds up over every year, and follows a correction of an earlier one', async () => {
  const owner = await server.addOwner(manager);
  const property = await addProperty(manager, owner);
  const { id: requestId } = await decideRequest(
    owner,
    await sendRequest(manager, owner, property),
    'approved',
  );
  const billing = (...amounts) => [
    ...amounts.map((amount) => ['repair', amount, null, { requestId }]),
    ['repair', 7],
  ];
  const first = await publishReport(manager, property, '2022-12', billing(1000, 200));
  await publishReport(manager, property, '2025-01', billing(30));
  await publishReport(manager, property, '2025-02', billing(4));
  await draftReport(manager, property, '2024-06', billing(50000));
  const sumsIn = ({ requests }) => ['2025-01', '2025-02'].map((upTo) => billedUpTo(requests[0], upTo));

  const year = await owner.get('/reports/ledger/2025');
  assert.deepEqual(sumsIn(year), [1230, 1234]);
  assert.deepEqual((await owner.get('/reports/ledger/2024')).requests, []);
  const correction = { clientId: randomUUID(), reason: '着手金の誤り', lines: linesOf(billing(2000)) };
  await manager.post(`/reports/${first.id}/corrections`, correction);
  const asked = { ownerId: owner.user.id, stamp: year.stamp };
  assert.deepEqual(sumsIn(await manager.get('/reports/ledger/2025', asked)), [2030, 2034]);
});
