// One company's year through the screens alone, with the manager's phone beside the owner's.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { makePdf } from '../backend/tests/support/records.js';
import { anyEmail } from '../backend/tests/support/server.js';
import { csv, HEADINGS } from '../backend/tests/support/statements.js';
import { useApp } from './support/app.js';

const app = await useApp();

const pdfNamed = async (name) => ({ name, mimeType: 'application/pdf', buffer: await makePdf(name) });

async function tapAll(device, ...ids) {
  for (const id of ids) await device.tap(id);
}

async function openProperty(office, name) {
  await office.goTo('');
  await office.tap('view-properties');
  await office.tapText(name);
}

async function setUp({ office, phone }) {
  await office.tap('invite');
  await office.fill('field-ownerName', '佐藤 花子');
  await office.tap('sheet-save');
  const code = await office.byId('invitation-code').textContent();
  for (const name of ['さくらハイツ', 'メゾン髙橋', '青葉荘']) {
    await office.tap('add-property');
    await office.fill('field-name', name);
    await tapAll(office, 'save', 'add-room');
    await office.fill('field-label', '101');
    await office.fill('field-rent', '80000');
    await office.tap('save');
    await office.sees('Vacant', 'room-101');
    await office.tap('back');
  }

  const email = anyEmail();
  await phone.fill('sign-in-email', email);
  await phone.tap('sign-in-submit');
  await phone.fill('sign-in-code', await app.mailbox.takeCode(email));
  await phone.tap('sign-in-submit');
  await phone.fill('invite-code', code);
  await phone.tap('invite-submit');
  await phone.sees('3 properties', 'home-properties');
}

async function importMarch({ office, phone }) {
  const rows = [
    ['さくらハイツ', '101', '家賃', '300,000'],
    ['さくらハイツ', '', '修繕費', '50,000'],
    ['メゾン髙橋', '101', '家賃', '90,000'],
    ['青葉荘', '101', '家賃', '60,000'],
  ];
  const file = csv([
    HEADINGS,
    ...rows.map(([property, room, ...line]) => [property, room, '2025-03', ...line, '']),
  ]);
  await office.goTo('reports?month=2025-03');
  await office.tap('open-import');
  await office.pickFiles('import-choose', {
    name: '3月.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(file),
  });
  await tapAll(
    office,
    'import-save',
    'import-to-board',
    'select-drafts',
    'publish-selected',
    'dialog-confirm',
  );

  await phone.sees('¥400,000', 'home-net');
  await tapAll(phone, 'home-latest', 'scope-property');
  await phone.choose('scope-property-picker', 'さくらハイツ');
  await phone.sees('¥250,000', 'report-net');
  await phone.tap('scope-room');
  await phone.sees('¥300,000', 'report-net');
  await phone.tap('month-previous');
  await phone.sees('No report', 'report-net');
  await tapAll(phone, 'tab-home', 'home-latest');
  await phone.sees('¥400,000', 'report-net');
}

async function correctMarch({ office, phone }) {
  await office.tapText('メゾン髙橋');
  await tapAll(office, 'start-correction', 'line-0');
  await office.fill('line-0-amount', '95000');
  await office.fill('field-reason', '入金の計上もれ');
  await tapAll(office, 'report-correct', 'dialog-confirm');
  await phone.sees('¥405,000', 'report-net');
  await phone.sees('入金の計上もれ');
}

async function ask(office, { type, property, title, amount, file }) {
  await office.goTo('requests');
  await tapAll(office, 'request-new', `field-type-${type}`);
  await office.choose('field-ownerId', '佐藤 花子');
  await office.choose('field-propertyId', property);
  await office.choose('field-roomId', '101');
  await office.fill('field-title', title);
  await office.fill('field-amount', amount);
  await office.tap('request-attach');
  await office.pickFiles('attach-files', await pdfNamed(file));
  await office.sees('Document title');
  await tapAll(office, 'request-send', 'dialog-confirm');
  await office.sees('Pending', 'request-status');
}

async function replaceHeater({ office, phone }) {
  await ask(office, {
    type: 'repair_quote',
    property: 'さくらハイツ',
    title: '給湯器の交換',
    amount: '176,000',
    file: '給湯器見積書.pdf',
  });
  await tapAll(phone, 'tab-requests', 'request-row', 'request-approve', 'dialog-confirm');
  await office.sees('Approved', 'request-status');

  await office.goTo('reports?month=2025-04');
  await office.tapText('さくらハイツ');
  await tapAll(office, 'bill-quotation', 'report-publish', 'dialog-confirm');
  await phone.tap('billed-line');
  await phone.sees('-¥176,000', 'report-net');
  await tapAll(phone, 'back', 'back');
}

async function fillVacancyOffline({ office, phone }) {
  await ask(office, {
    type: 'occupancy_application',
    property: 'メゾン髙橋',
    title: '入居のお申し込み',
    amount: '80,000',
    file: '入居申込書.pdf',
  });
  await phone.tapText('入居のお申し込み');
  await phone.setOffline(true);
  await tapAll(phone, 'request-approve', 'dialog-confirm');
  await phone.sees(/queued/i);
  await app.restart();
  await phone.setOffline(false);
  await office.sees('Approved', 'request-status');

  await openProperty(office, 'メゾン髙橋');
  await tapAll(office, 'room-101', 'add-contract');
  await office.fill('field-tenantLabel', 'C. E.');
  await office.fill('field-startDate', '2025-06-01');
  await office.tap('save');
  await tapAll(phone, 'back', 'tab-home');
  await phone.sees('33% (1/3 rooms)', 'home-properties');
}

async function misfileAndRecall({ office, phone }) {
  await office.goTo('chat');
  await tapAll(office, 'thread-row', 'chat-attach');
  await office.pickFiles('attach-files', await pdfNamed('青葉荘 点検報告書.pdf'));
  await office.sees('Will be filed in 青葉荘 › Inspection');
  await office.tap('filing-send');
  await phone.tap('tab-documents');
  await phone.sees('Inspection');

  await office.tapText('青葉荘 点検報告書');
  await tapAll(office, 'document-details', 'document-refile', 'filing-type-contract', 'sheet-save');
  await phone.sees('Contract');
  await office.byId('refile-sheet').waitFor({ state: 'detached' });
  await tapAll(office, 'document-recall', 'dialog-confirm');
  await phone.stopsSeeing('Contract');
}

async function sellAndPrepareTax({ office, phone }) {
  await openProperty(office, '青葉荘');
  await tapAll(office, 'edit-property', 'delete', 'dialog-confirm');
  await office.sees('Archived', 'toast');
  await phone.tap('tab-home');
  await phone.sees('2 properties', 'home-properties');

  // The address that a report's email links to.
  await phone.goTo('reports?month=2025-03');
  await phone.sees('¥405,000', 'report-net');
  await phone.tap('open-yearly');
  await phone.sees('¥229,000', 'yearly-net');
  await phone.tap('export-format-csv');
  assert.match((await phone.download('export-save')).bytes.toString(), /青葉荘,Net,.*60000/);
}

test('a year of three buildings, from the invitation to the tax figures', async () => {
  const devices = { office: await app.open(await app.addManager()), phone: await app.open() };
  for (const step of [
    setUp,
    importMarch,
    correctMarch,
    replaceHeater,
    fillVacancyOffline,
    misfileAndRecall,
    sellAndPrepareTax,
  ])
    await step(devices);
});
