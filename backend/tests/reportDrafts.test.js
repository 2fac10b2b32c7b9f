import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addContract,
  addProperty,
  attachPdf,
  decideRequest,
  draftReport,
  linesOf,
  makePdf,
  publishReport,
  sendRequest,
} from './support/records.js';
import { useServer } from './support/server.js';

const server = await useServer();
const manager = await server.addManager();
const owner = await server.addOwner(manager);
const { email } = await manager.post('/colleagues', { email: 'suzuki@example.com', displayName: '鈴木' });
const colleague = await server.signIn(email);
const month = '2025-03';

const worksheet = (property, at = month) =>
  manager.get('/reports/editor', { propertyId: property.id, month: at });

test('a draft keeps its lines as typed, and direction follows category', async () => {
  const property = await addProperty(manager, owner, 'さくらハイツ', ['101']);
  const draft = await draftReport(
    manager,
    property,
    month,
    [
      [
        'rent',
        '８０，０００円',
        property.rooms[101],
        { direction: 'income', label: '007', memo: '"<3月>" \\' },
      ],
      ['rent', '▲5,000'],
      ['repair', 999_999_999_999],
    ],
    { note: '退去あり', remittedAmount: '70,000', remittanceDate: '2025-04-10' },
  );
  assert.deepEqual(
    draft.lines.map(({ direction, amount, label, memo }) => [direction, amount, label, memo]),
    [
      ['income', 80000, '007', '"<3月>" \\'],
      ['income', -5000, null, null],
      ['expense', 999_999_999_999, null, null],
    ],
  );
  assert.deepEqual([draft.status, draft.income, draft.remittedAmount], ['draft', 75000, 70000]);
});

test('a line is refused for its direction, amount, room or request', async () => {
  const property = await addProperty(manager, owner);
  const other = await addProperty(manager, owner, '別館', ['101']);
  const pending = await sendRequest(manager, owner, property);
  const elsewhere = await decideRequest(owner, await sendRequest(manager, owner, other), 'approved');
  const faults = [
    ['direction', 'income'],
    ['amount', 1.5],
    ['roomId', other.rooms[101].id],
    ['requestId', pending.id],
    ['requestId', elsewhere.id],
  ];
  for (const [field, value] of faults) {
    const lines = [{ category: 'repair', amount: 1, [field]: value }];
    const { status, body } = await manager.request('POST', '/reports', {
      propertyId: property.id,
      month,
      lines,
    });
    assert.deepEqual([status, Object.keys(body.fields)], [422, [`lines.0.${field}`]]);
  }
});

test('amounts too large to add up exactly are refused, at the line that passes the limit', async () => {
  const lines = linesOf(Array.from({ length: 12 }, (_, index) => ['rent', (-1) ** index * 999_999_999_999]));
  const report = { propertyId: (await addProperty(manager, owner)).id, month, lines };
  const { status, body } = await manager.request('POST', '/reports', report);
  assert.deepEqual(
    [status, body.fields],
    [422, { 'lines.10.amount': 'The amounts of one report may add up to ¥9,999,999,999,999 at most' }],
  );
});

test('a property has one report a month, even when two are sent at once', async () => {
  const body = { propertyId: (await addProperty(manager, owner)).id, month, lines: [] };
  const statuses = await Promise.all(
    [manager, colleague].map((one) => one.statusOf('POST', '/reports', body)),
  );
  assert.deepEqual(statuses.sort(), [200, 409]);
});

test('colleagues cannot overwrite, delete or publish a version that they have not seen', async () => {
  const { id, version } = await draftReport(
    manager,
    await addProperty(manager, owner),
    month,
    [['rent', 1]],
    {
      note: '残す',
    },
  );
  await colleague.put(`/reports/${id}`, { version, lines: linesOf([['rent', 2]]) });
  for (const call of [
    ['PUT', `/reports/${id}`, { version, lines: [] }],
    ['DELETE', `/reports/${id}?version=${version}`],
    ['POST', `/reports/${id}/publish`, { version }],
    ['POST', '/reports/publish', { reportIds: [id], versions: { [id]: version } }],
  ]) {
    const { status, body } = await manager.request(...call);
    assert.deepEqual([status, body.code], [409, 'report_changed']);
    assert.match(body.message, /鈴木/);
  }
  const kept = await manager.get(`/reports/${id}`);
  assert.deepEqual([kept.income, kept.note], [2, '残す']);

  const save = (one) => one.statusOf('PUT', `/reports/${id}`, { version: kept.version, lines: [] });
  assert.deepEqual((await Promise.all([manager, colleague].map(save))).sort(), [200, 409]);
});

test('a deleted draft frees its month, and a published report cannot be edited or deleted', async () => {
  const property = await addProperty(manager, owner);
  await manager.delete(`/reports/${(await draftReport(manager, property, month, [['rent', 1]])).id}`);
  const { id, version } = await publishReport(manager, property, month, [['rent', 2]]);
  assert.equal(await manager.statusOf('PUT', `/reports/${id}`, { version, lines: [] }), 409);
  assert.equal(await manager.statusOf('DELETE', `/reports/${id}`), 409);
});

test('a draft and its PDF reach neither the owner nor another company', async () => {
  const reader = await server.addOwner(manager);
  const property = await addProperty(manager, reader);
  const socket = await reader.openSocket();
  const bytes = await makePdf('明細');
  const pdf = await attachPdf(manager, { bytes, title: '3月明細' });
  const { id, version } = await draftReport(manager, property, month, [['rent', 1]], { pdf });
  await colleague.put(`/reports/${id}`, { version, lines: [], pdf });
  assert.deepEqual(await colleague.get(`/reports/${id}/draft-pdf`), bytes);

  const stranger = await server.addManager('別の会社');
  const paths = {
    [`/reports/${id}`]: 404,
    [`/media/${pdf.mediaId}`]: 404,
    [`/reports/${id}/draft-pdf`]: 403,
    [`/reports/editor?propertyId=${property.id}&month=${month}`]: 403,
  };
  for (const [path, status] of Object.entries(paths)) {
    assert.equal(await reader.statusOf('GET', path), status, path);
    assert.equal(await stranger.statusOf('GET', path), 404, path);
  }
  assert.equal(await reader.statusOf('GET', `/reports/board?month=${month}`), 403);
  assert.equal(await stranger.statusOf('POST', `/reports/${id}/publish`), 404);
  assert.deepEqual(await reader.all('/documents/folders'), []);
  assert.deepEqual(await reader.all('/documents', { q: '明細' }), []);
  assert.equal((await reader.get('/home')).latest, null);

  // A write's events leave before its reply does, so any that there were are ahead of this pong.
  socket.sendFrame('ping');
  await socket.received('pong');
  assert.deepEqual(
    socket.frames.map(({ type }) => type),
    ['pong'],
  );

  const { pdfDocumentId } = await colleague.post(`/reports/${id}/publish`);
  assert.equal((await socket.received('report.published')).pdfDocumentId, pdfDocumentId);
  assert.deepEqual(await reader.download(`/documents/${pdfDocumentId}/file`), bytes);
  socket.close();
});

test('the editor starts from the last report or from the contracts in force', async () => {
  const property = await addProperty(manager, owner, 'さくらハイツ', ['101', '102']);
  await addContract(manager, property.rooms[101]);
  await addContract(manager, property.rooms[102], { startDate: '2025-04-01' });
  await publishReport(manager, property, '2025-01', [
    ['rent', 78000, property.rooms[101], { memo: '1月分' }],
    ['repair', 33000],
  ]);
  const { previous, contractLines, report } = await worksheet(property);
  const rent = { roomId: property.rooms[101].id, category: 'rent', amount: 78000 };
  assert.deepEqual(previous, { month: '2025-01', lines: [{ ...rent, label: null }] });
  assert.deepEqual(contractLines, [rent]);
  assert.equal(report, null);
});

test('an approved quotation is offered until a report bills it, and again once that is taken back', async () => {
  const property = await addProperty(manager, owner);
  await sendRequest(manager, owner, property);
  const approved = await decideRequest(owner, await sendRequest(manager, owner, property), 'approved');
  const offered = async () => (await worksheet(property, '2025-04')).quotations.map(({ id }) => id);
  assert.deepEqual(await offered(), [approved.id]);

  const { id } = await draftReport(manager, property, month, [
    ['repair', 180000, null, { requestId: approved.id }],
  ]);
  assert.deepEqual(await offered(), []);
  await manager.post(`/reports/${id}/publish`);
  assert.deepEqual(await offered(), []);
  await manager.post(`/reports/${id}/corrections`, { clientId: 'unbilled', reason: '来月に計上', lines: [] });
  assert.deepEqual(await offered(), [approved.id]);
});

test('the board lists every property by status, and finds them by name or owner', async () => {
  const office = await server.addManager();
  const [sato, tanaka] = [await server.addOwner(office), await server.addOwner(office, '田中 一郎')];
  await publishReport(office, await addProperty(office, sato, 'コーポ10'), month, [['rent', 5]]);
  const draft = await draftReport(office, await addProperty(office, sato, 'コーポ9'), month, [['tax', 3]]);
  await draftReport(office, await addProperty(office, tanaka, 'メゾン'), '2025-02', []);
  const shown = async (query) =>
    (await office.all('/reports/board', { month, limit: 2, ...query })).map(
      ({ name, status, report }) => `${name} ${status} ${report?.net}`,
    );

  assert.deepEqual(await shown(), [
    'コーポ9 draft -3',
    'コーポ10 published 5',
    'メゾン not_started undefined',
  ]);
  assert.deepEqual(await shown({ q: '田中一郎' }), await shown({ status: 'not_started' }));
  const { counts } = await office.get('/reports/board', { month, q: 'ｺｰﾎﾟ' });
  assert.deepEqual(counts, { not_started: 0, draft: 1, published: 1 });
  assert.deepEqual(await office.all('/reports/board/drafts', { month }), [
    { id: draft.id, version: 1, income: 0, expense: 3, net: -3 },
  ]);
});

test('the board counts what it lists, with archived properties and retracted reports among them', async () => {
  const office = await server.addManager();
  const [owner, other] = [await server.addOwner(office), await server.addOwner(office, '田中 一郎')];
  const publishedIn = async (name, when) =>
    publishReport(office, await addProperty(office, owner, name), when, [['rent', 5]]);
  for (const sold of [await publishedIn('売却 今月', month), await publishedIn('売却 先月', '2025-02')])
    await office.delete(`/properties/${sold.propertyId}`);
  const mistaken = await publishedIn('誤り', month);
  await office.post(`/reports/${mistaken.id}/retract`, { reason: '別の物件でした' });
  await draftReport(office, await addProperty(office, other, 'メゾン'), month, []);

  const countsOf = async (query) => (await office.get('/reports/board', { month, ...query })).counts;
  assert.deepEqual(await countsOf(), { not_started: 1, draft: 1, published: 1 });
  assert.deepEqual(await countsOf({ q: '売却' }), { not_started: 0, draft: 0, published: 1 });
  assert.deepEqual(await countsOf({ ownerId: other.user.id }), { not_started: 0, draft: 1, published: 0 });
});
