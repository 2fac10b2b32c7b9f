import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addProperty, publishReport, sendDocument, sendRequest } from '../backend/tests/support/records.js';
import { useApp } from './support/app.js';
import { SMALL_PHONE } from './support/device.js';

const app = await useApp();
const manager = await app.addManager();
const LARGE_TEXT = { viewport: SMALL_PHONE, textScale: 2 };

test('from Home, approving takes three taps and reading a new document one', async () => {
  const owner = await app.addOwner(manager);
  const property = await addProperty(manager, owner);
  await sendRequest(manager, owner, property, { dueDate: '2025-03-10' });
  const phone = await app.open(owner);
  await phone.sees('No reports yet');
  await phone.sees(/給湯器の交換.*Overdue/, 'home-request');
  await phone.tap('tab-chat');
  await phone.sees('Overdue', 'request-card');
  await phone.tap('tab-home');

  for (const testId of ['home-request', 'request-approve', 'dialog-confirm']) await phone.tap(testId);
  await phone.sees('Approved', 'request-status');
  await phone.tap('back');
  await sendDocument(manager, owner, { title: '点検報告書' });
  await phone.sees('点検報告書', 'home-document');
  await phone.byId('home-request').waitFor({ state: 'detached' });
  await phone.tap('home-document');
  await phone.byId('pdf-page').waitFor();
});

test('a name too long for the header opens whole', async () => {
  const name = '有限会社勅使河原エステート 代表取締役 勅使河原 喜左衛門';
  const phone = await app.open(await app.addOwner(manager, name), LARGE_TEXT);
  await phone.tap('long-title');
  await phone.sees(name, 'sheet');
  await phone.checkAccess();
});

test('the month that Home opens stays on one line under large text', async () => {
  const owner = await app.addOwner(manager);
  await publishReport(manager, await addProperty(manager, owner), '2025-12', [['rent', 80000]]);
  for (const language of ['en', 'ja']) {
    const phone = await app.open(owner, { ...LARGE_TEXT, language });
    await phone.tap('home-latest');
    const lines = await phone
      .byId('month')
      .getByText('2025')
      .evaluate((text) => text.clientHeight / parseFloat(getComputedStyle(text).lineHeight));
    assert.equal(Math.floor(lines), 1);
  }
});

test('a screen that breaks offers a retry, and leaves the rest of the app working', async () => {
  const owner = await app.addOwner(manager);
  await publishReport(manager, await addProperty(manager, owner), '2025-03', [['rent', 80000]]);
  const phone = await app.open(owner, {
    path: 'reports',
    serviceWorkers: 'block',
    prepare: (context) =>
      context.route('**/reports/ledger/2025*', (route) =>
        route.fulfill({ json: { stamp: 'x', reports: 1 } }),
      ),
  });
  await phone.sees('Something went wrong on this screen');
  await phone.stopIntercepting();
  await phone.tap('tab-home');
  await phone.sees('¥80,000', 'home-net');
  await phone.tap('tab-reports');
  await phone.tapText('Retry');
  await phone.sees('¥80,000', 'report-net');
});
