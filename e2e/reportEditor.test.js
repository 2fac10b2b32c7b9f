import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../backend/tests/support/eventually.js';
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
} from '../backend/tests/support/records.js';
import { useApp } from './support/app.js';
import { DESK } from './support/device.js';

const app = await useApp();
const month = '2025-03';

async function addCompany() {
  const manager = await app.addManager();
  return { manager, owner: await app.addOwner(manager) };
}

const openEditor = (manager, property, options) =>
  app.open(manager, { path: `report-editor/${property.id}/${month}`, ...options });

/** Each line is `[direction, category, room, amount, label?]`, in the words on screen. */
async function enterLines(office, lines) {
  for (const [index, [direction, category, room, amount, label]] of lines.entries()) {
    await office.tap(`add-${direction}`);
    await office.choose(`line-${index}-category`, category);
    await office.choose(`line-${index}-roomId`, room);
    await office.fill(`line-${index}-amount`, amount);
    if (label) await office.fill(`line-${index}-label`, label);
  }
}

async function publish(office) {
  await office.tap('report-publish');
  await office.confirm();
  await office.byId('screen-Reports').waitFor();
}

test('the worked example, entered by hand, shows exactly to the owner', async () => {
  const { manager, owner } = await addCompany();
  const sakura = await addProperty(manager, owner, 'さくらハイツ', ['101', '102', '103']);
  const maison = await addProperty(manager, owner, 'メゾン髙橋');
  const third = await addProperty(manager, owner, '青葉荘');
  await publishReport(manager, third, '2025-02', [['rent', 50000]]);
  await draftReport(manager, third, month, [['rent', 999000]]);

  const desk = await app.open(manager, { path: `reports?month=${month}`, viewport: DESK });
  await desk.tap(`board-${sakura.id}`);
  await enterLines(desk, [
    ['income', 'Rent', '101', '80,000'],
    ['income', 'Common fee', '101', '５０００'],
    ['income', 'Rent', '102', '70000円'],
    ['income', 'Rent', '102', '▲10,000'],
    ['income', 'Other income', '102', '70000', '礼金'],
    ['expense', 'Management fee', 'Whole building', '8250'],
    ['expense', 'Repair', 'Whole building', '33000'],
  ]);
  await desk.sees('¥215,000', 'editor-income');
  await desk.sees('¥41,250', 'editor-expense');
  await desk.sees('¥173,750', 'editor-net');
  await desk.checkAccess();
  await desk.tap('report-preview');
  await desk.sees('¥173,750', 'preview');
  await desk.tap('sheet-close');
  await publish(desk);

  const office = await app.open(manager, { path: `reports?month=${month}` });
  await office.tap('new-report');
  await office.choose('field-propertyId', maison.name);
  await office.tap('place-open');
  await enterLines(office, [
    ['income', 'Rent', 'Whole building', '100000'],
    ['expense', 'Repair', 'Whole building', '250000'],
  ]);
  await office.sees('-¥150,000', 'editor-net');
  await office.checkAccess();
  await publish(office);

  const phone = await app.open(owner, { path: 'reports' });
  await phone.sees('¥23,750', 'report-net');
  for (const text of ['¥315,000', '¥291,250', '2 of 3 properties reported', '¥173,750', '-¥150,000'])
    await phone.sees(text);
  const netOf = async (label) =>
    (await owner.get('/reports/summary', { month, roomId: sakura.rooms[label].id })).totals.net;
  assert.deepEqual(await Promise.all(['101', '102', '103'].map(netOf)), [85000, 130000, 0]);
});

test('an approved quotation becomes a report line that leads back to the approval', async () => {
  const { manager, owner } = await addCompany();
  const property = await addProperty(manager, owner);
  const request = await sendRequest(manager, owner, property, { documents: [await attachPdf(manager)] });
  await decideRequest(owner, request, 'approved', 'お願いします');

  const office = await openEditor(manager, property, { viewport: DESK });
  await office.sees('給湯器の交換', 'quotation');
  await office.tap('bill-quotation');
  await office.stopsSeeing('Approved repairs not yet billed');
  await office.sees('¥180,000', 'editor-expense');
  await office.fill('line-0-amount', '185000');
  await office.sees('Approved ¥180,000, difference ¥5,000');
  await publish(office);

  const phone = await app.open(owner, { path: 'reports' });
  await phone.sees('-¥185,000', 'report-net');
  await phone.tap('category-repair');
  await phone.sees('¥180,000', 'line-approval');
  await phone.sees('¥5,000', 'line-approval');
  await phone.tap('line-request');
  await phone.sees('お願いします', 'screen-RequestDetail');
  await phone.sees('御見積書', 'document-card');
  await phone.sees('¥5,000', 'billed-difference');
  await phone.tap('billed-line');
  await phone.sees('-¥185,000', 'screen-OwnerReports');
});

test('typing survives a bad amount, a failed save and a reload', async () => {
  const { manager, owner } = await addCompany();
  const property = await addProperty(manager, owner, 'さくらハイツ', ['101']);
  await addContract(manager, property.rooms[101]);
  const office = await openEditor(manager, property);
  await office.tap('start-contracts');
  await office.tap('line-0');
  await office.fill('line-0-amount', '78.5');
  await office.tap('report-save');
  await office.sees('Enter whole yen in digits');
  await office.fill('line-0-amount', '79000');
  await office.fill('field-note', '更新しました');
  const pdf = { name: '3月明細.pdf', mimeType: 'application/pdf', buffer: await makePdf() };
  await office.pickFiles('attach-pdf', pdf);
  await office.byId('remove-pdf').waitFor();

  await office.setOffline(true);
  await office.tap('report-save');
  await office.sees('could not be reached', 'report-failure');
  await office.setOffline(false);
  await office.page.reload();
  await office.sees('¥79,000', 'editor-net');
  await office.tap('report-save');
  await office.stopsSeeing('Unsaved changes');
  const { report } = await manager.get('/reports/editor', { propertyId: property.id, month });
  assert.deepEqual([report.net, report.note, report.pdf.title], [79000, '更新しました', '3月明細']);
  assert.deepEqual((await office.download('draft-pdf-save')).bytes, pdf.buffer);

  await office.tap('report-remove');
  await office.confirm();
  await office.sees('Not started', 'board-row');
});

test('a save that fails its check goes to the field at fault, however far away', async () => {
  const { manager, owner } = await addCompany();
  const property = await addProperty(manager, owner);
  await publishReport(manager, property, month, Array(30).fill(['rent', 1000]));
  const office = await openEditor(manager, property);
  const focusOn = (testId) => office.byId(testId).and(office.page.locator(':focus')).waitFor();
  await office.tap('start-correction');
  await office.tap('line-29');
  await office.fill('line-29-amount', '1.5');
  await office.tap('line-0');
  await office.tap('report-correct');
  await focusOn('line-29-amount');
  await office.fill('line-29-amount', '1500');
  await office.tap('report-correct');
  await focusOn('field-reason');
});

test("a colleague's save is never overwritten without a choice", async () => {
  const { manager, owner } = await addCompany();
  const property = await addProperty(manager, owner);
  const { id } = await draftReport(manager, property, month, [['rent', 1000]]);
  const saveElsewhere = async (amount) =>
    manager.put(`/reports/${id}`, {
      ...(await manager.get(`/reports/${id}`)),
      lines: linesOf([['rent', amount]]),
    });
  const office = await openEditor(manager, property, { viewport: DESK });
  await office.fill('line-0-amount', '2000');

  await saveElsewhere(3000);
  await office.sees('saved this report while you were editing', 'conflict');
  assert.equal(await office.byId('report-save').count(), 0);
  await office.tap('conflict-compare');
  await office.sees('Your net¥2,000', 'sheet');
  await office.tap('conflict-theirs');
  await office.sees('¥3,000', 'editor-net');

  await office.fill('line-0-amount', '4000');
  await saveElsewhere(5000);
  await office.tap('conflict-compare');
  await office.tap('conflict-mine');
  await office.tap('report-save');
  await eventually(async () => (await manager.get(`/reports/${id}`)).net === 4000);
});

test('a published report is corrected, retracted and then made afresh', async () => {
  const { manager, owner } = await addCompany();
  const property = await addProperty(manager, owner);
  const { id } = await publishReport(manager, property, month, [['rent', 1000]]);
  const office = await openEditor(manager, property, { viewport: DESK });
  await office.tap('start-correction');
  await office.fill('line-0-amount', '2000');
  await office.tap('report-correct');
  await office.sees('Please fill this in');
  await office.fill('field-reason', '入金の計上もれ');
  await office.tap('report-preview');
  await office.sees('入金の計上もれ', 'preview');
  await office.sees(/Rent.*¥1,000.*¥2,000/s, 'report-change');
  assert.equal(await office.byId('report-change').count(), 2);
  await office.tap('sheet-close');
  await office.tap('report-correct');
  await office.confirm();
  await office.sees('Corrected', 'board-row');
  assert.equal((await owner.get(`/reports/${id}`)).correctionReason, '入金の計上もれ');

  await office.tap(`board-${property.id}`);
  await office.tap('report-retract');
  await office.fill('field-reason', '別の物件でした');
  await office.tap('sheet-save');
  await office.tap('start-retracted');
  assert.equal((await owner.get('/reports/summary', { month })).totals, null);
  await publish(office);
  assert.equal((await owner.get('/reports/summary', { month })).totals.net, 2000);
});

test('the board publishes the drafts that a search finds, and no others', async () => {
  const { manager, owner } = await addCompany();
  for (const name of ['コーポA', 'コーポB', 'メゾンC'])
    await draftReport(manager, await addProperty(manager, owner, name), month, [['rent', 1000]]);
  const office = await app.open(manager, { path: `reports?month=${month}` });
  await office.sees('Select all 3 drafts');
  await office.checkAccess();
  await office.fill('search', 'ｺｰﾎﾟ');
  await office.tapText('Select all 2 drafts');
  await office.tap('publish-selected');
  await office.sees('¥2,000', 'dialog');
  await office.confirm();
  await office.sees('Published 2', 'status-published');
  await office.fill('search', '');
  await office.tap('status-draft');
  await office.stopsSeeing('コーポA');
  await office.sees('メゾンC', 'board-row');
});

test('Enter starts the next room’s rent, and after the last room the whole building’s', async () => {
  const { manager, owner } = await addCompany();
  const property = await addProperty(manager, owner, 'さくらハイツ', ['101', '102']);
  const { id } = await draftReport(manager, property, month, [['rent', 1000, property.rooms[101]]]);
  const desk = await openEditor(manager, property, { viewport: DESK });
  for (const index of [0, 1]) {
    await desk.byId(`line-${index}-amount`).press('Enter');
    await desk.fill(`line-${index + 1}-amount`, '2000');
  }
  await publish(desk);
  const { lines } = await manager.get(`/reports/${id}`);
  assert.deepEqual(
    lines.map(({ roomId }) => roomId),
    [property.rooms[101].id, property.rooms[102].id, null],
  );
});

test('at a desk the board’s headings stay in view', async () => {
  const manager = await app.addManager();
  const owner = await app.addOwner(manager);
  for (let number = 1; number <= 30; number += 1) await addProperty(manager, owner, `コーポ${number}`);
  const desk = await app.open(manager, { path: 'reports', viewport: DESK });
  await desk.byId('board-row').first().hover();
  await desk.page.mouse.wheel(0, 3000);
  await desk.sees('コーポ30');
  assert.ok((await desk.byId('table-headings').boundingBox()).y > 0);
});
