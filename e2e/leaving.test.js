// What happens to unfinished work when a screen is left, by the app's buttons or the browser's.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { makeImage } from '../backend/tests/support/media.js';
import { addProperty } from '../backend/tests/support/records.js';
import { useApp } from './support/app.js';

const app = await useApp();
const manager = await app.addManager();
const owner = await app.addOwner(manager);
await addProperty(manager, owner);

/** Reloads, and answers the browser's question with "stay". */
async function stayAtReload({ page }) {
  const asked = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => window.location.reload()));
  const dialog = await asked;
  assert.equal(dialog.type(), 'beforeunload');
  await dialog.dismiss();
}

test('the browser asks before it reloads a half-written request', async () => {
  const office = await app.open(manager, { path: 'requests' });
  await office.tap('request-new');
  await office.fill('field-title', 'エアコンの交換');
  await stayAtReload(office);
  assert.equal(await office.byId('field-title').inputValue(), 'エアコンの交換');
});

test('a photo that is attached but not sent goes only after a question', async () => {
  const office = await app.open(manager, { path: 'chat' });
  await office.tap('thread-row');
  await office.tap('chat-attach');
  const buffer = await makeImage(40, 30).jpeg().toBuffer();
  await office.pickFiles('attach-gallery', { name: '外壁.jpg', mimeType: 'image/jpeg', buffer });
  await office.byId('chat-picked').waitFor();
  await stayAtReload(office);

  await office.tap('back');
  await office.sees('Leave without sending?', 'dialog');
  await office.tap('dialog-cancel');
  await office.byId('chat-picked').waitFor();
  await office.tap('back');
  await office.confirm();
  await office.byId('thread-row').waitFor();
});

test('a sheet closes when the browser goes back to another tab', async () => {
  const phone = await app.open(owner);
  await phone.tap('tab-chat');
  await phone.tap('chat-attach');
  await phone.byId('attach-files').waitFor();
  await phone.page.goBack();
  await phone.page.getByTestId('attach-files').waitFor({ state: 'detached' });
  await phone.sees('No reports yet');
});
