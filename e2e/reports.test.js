import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addProperty, linesOf, publishReport } from '../backend/tests/support/records.js';
import { addWorkedExample } from '../backend/tests/support/workedExample.js';
import { useApp } from './support/app.js';
import { SMALL_PHONE } from './support/device.js';
import { brokenTexts, overflowing, withJapaneseFont } from './support/inspect.js';

const app = await useApp();

async function openExample(prepare, options) {
  const manager = await app.addManager();
  const owner = await app.addOwner(manager);
  const example = await addWorkedExample(manager, owner);
  await prepare?.(manager, example);
  const device = await app.open(owner, { path: 'reports', ...options });
  await device.sees('¥23,750', 'report-net');
  return { manager, device, ...example };
}

async function seesTotals(device, ...amounts) {
  for (const [index, figure] of ['income', 'expense', 'net'].entries())
    await device.sees(new RegExp(`^${amounts[index]}$`), `report-${figure}`);
}

test('the worked example shows in every scope, with no network', async () => {
  const { device } = await openExample();
  await device.checkAccess();
  await device.setOffline(true);
  await seesTotals(device, '¥315,000', '¥291,250', '¥23,750');
  await device.sees(/2 of 3 properties reported.*コーポ青葉/, 'report-coverage');

  await device.byId('property-row').filter({ hasText: 'さくらハイツ' }).click();
  await seesTotals(device, '¥215,000', '¥41,250', '¥173,750');
  await device.sees('-¥41,250', 'whole-building');
  await device.tap('scope-room');
  await seesTotals(device, '¥85,000', '¥0', '¥85,000');
  await device.choose('scope-room-picker', '102');
  await seesTotals(device, '¥130,000', '¥0', '¥130,000');
  await device.tap('category-rent');
  await device.sees(/-¥10,000.*家賃返金/s, 'report-line');
  await device.choose('scope-room-picker', '103');
  await seesTotals(device, '¥0', '¥0', '¥0');
  await device.sees('no income or expense', 'report-no-lines');

  await device.tap('scope-property');
  await device.choose('scope-property-picker', 'メゾン髙橋');
  await seesTotals(device, '¥100,000', '¥250,000', '-¥150,000');
  await device.choose('scope-property-picker', 'コーポ青葉');
  await device.sees('No report', 'report-net');
  await device.tap('chart-2025-02');
  await device.sees('¥60,000', 'report-net');

  await device.tap('tab-home');
  await device.tap('tab-reports');
  await device.sees('¥60,000', 'report-net');
});

test('a publication and a correction appear live', async () => {
  const { device, manager, draft } = await openExample();
  await manager.post(`/reports/${draft.id}/publish`);
  await device.sees('¥1,023,749', 'report-net');
  await manager.post(`/reports/${draft.id}/corrections`, {
    clientId: randomUUID(),
    reason: '家賃の入力誤り',
    lines: linesOf([['rent', 60000]]),
  });
  await device.sees('¥83,750', 'report-net');
  await device.sees('家賃の入力誤り', 'report-correction');
  await device.tap('show-changes');
  await device.sees(/Rent.*¥999,999.*¥60,000/s, 'report-change');
});

test('a new month is never called "No report" before its figures have come', async () => {
  const { device, manager, sakura } = await openExample(null, { serviceWorkers: 'block' });
  await device.intercept('**/reports/ledger/2025*', (route) => route.abort());
  await publishReport(manager, sakura, '2025-04', [['rent', 77000]]);
  await device.sees('April 2025', 'month');
  assert.equal(await device.byId('report-net').count(), 0);
  await device.stopIntercepting();
  await device.page.reload();
  await device.sees('¥77,000', 'report-net');
});

test('the scope and month survive a reload, also after a visit to another tab', async () => {
  const { device } = await openExample();
  await device.tap('scope-property');
  await device.choose('scope-property-picker', 'コーポ青葉');
  await device.tap('chart-previous');
  await device.sees('¥60,000', 'report-net');
  await device.tap('tab-home');
  await device.tap('tab-reports');
  await device.page.waitForURL(/reports\?.*month=2025-02/);
  await device.page.reload();
  await device.sees('¥60,000', 'report-net');
  await device.sees('コーポ青葉', 'scope-property-picker');

  await device.tap('tab-home');
  await device.tap('home-net');
  await device.sees('¥23,750', 'report-net');
});

test('the tables of one scope are never seen under the totals of another', async () => {
  const { device } = await openExample();
  await device.sees('¥240,000', 'category-rent');
  const rentSeen = await device.page.evaluate(async () => {
    const find = (id) => document.querySelector(`[data-testid="${id}"]`);
    find('scope-room').click();
    await Promise.resolve();
    const rent = find('category-rent');
    return rent?.checkVisibility({ opacityProperty: true }) ? rent.textContent : '';
  });
  assert.doesNotMatch(rentSeen, /¥240,000/);
});

test('an old month loads on demand, and a year names its gaps and exports', async () => {
  const { device } = await openExample((manager, { sakura }) =>
    publishReport(manager, sakura, '2021-06', [['rent', 55000]]),
  );
  await device.chooseMonth('2021-06');
  await device.sees('¥55,000', 'report-net');
  await device.tap('month-latest');
  await device.tap('open-yearly');
  await device.sees('¥83,750', 'yearly-net');
  await device.sees('No report: Jan, Apr', 'yearly-gaps');
  await device.sees('礼金', 'year-label');
  await device.checkAccess();
  await device.tap('export-format-csv');
  const { name, bytes } = await device.download('export-save');
  assert.match(name, /^2025 .*\.csv$/);
  assert.match(bytes.toString(), /さくらハイツ,Net,.*173750/);
});

test('a large loss keeps its sign on its line, at 200% in Japanese on a small phone', async () => {
  const manager = await app.addManager();
  const owner = await app.addOwner(manager);
  const property = await addProperty(manager, owner);
  await publishReport(manager, property, '2025-02', [['rent', 20_000_000]]);
  const report = await publishReport(manager, property, '2025-03', [['repair', 100_000_000]]);
  await manager.post(`/reports/${report.id}/corrections`, {
    clientId: randomUUID(),
    reason: '修繕費の計上漏れ',
    lines: linesOf([['repair', 123_456_789]]),
  });
  const device = await app.open(owner, {
    path: 'reports',
    language: 'ja',
    viewport: SMALL_PHONE,
    textScale: 2,
  });
  await device.sees('-¥143,456,789', 'report-lastMonth');
  await device.sees('¥123,456,789', 'category-repair');
  await device.tap('show-changes');
  await device.sees('-¥100,000,000', 'report-change');
  await withJapaneseFont(device);
  assert.deepEqual(await brokenTexts(device, /^(-?¥[\d,]+|2025年3月)$/), []);
  assert.deepEqual(await overflowing(device), []);
});

test('a manager sees whose figures they are', async () => {
  const manager = await app.addManager();
  const owner = await app.addOwner(manager, '鈴木 一郎');
  await addWorkedExample(manager, owner);
  const device = await app.open(manager, { path: `owner-reports?ownerId=${owner.user.id}` });
  await device.sees('¥23,750', 'report-net');
  await device.sees('鈴木 一郎 / March 2025 / All properties');
});
