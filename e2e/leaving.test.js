// What happens to unfinished work when a screen is left, by the app's buttons or the browser's.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { makeImage } from '../backend/tests/support/media.js';
import { addProperty } from '../backend/tests/support/records.js';
import { useApp } from './support/app.js';
import { DESK, PHONE } from './support/device.js';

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

async function attachPhoto(device) {
  await device.tap('chat-attach');
  const buffer = await makeImage(40, 30).jpeg().toBuffer();
  await device.pickFiles('attach-gallery', { name: '外壁.jpg', mimeType: 'image/jpeg', buffer });
  await device.byId('chat-picked').waitFor();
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
  await attachPhoto(office);
  await stayAtReload(office);

  await office.tap('back');
  await office.sees('Leave without sending?', 'dialog');
  await office.tap('dialog-cancel');
  await office.byId('chat-picked').waitFor();
  await office.tap('back');
  await office.confirm();
  await office.byId('thread-row').waitFor();
});

test('at a desk, an attached photo waits in its own thread while another is open', async () => {
  const staff = await app.addManager();
  const owners = [await app.addOwner(staff, '佐藤'), await app.addOwner(staff, '鈴木')];
  const desk = await app.open(staff, { path: 'chat', viewport: DESK });
  async function choose(name) {
    await desk.byId('thread-row').filter({ hasText: name }).click();
    await desk.page.getByRole('heading', { name }).waitFor();
  }
  await choose('佐藤');
  await attachPhoto(desk);
  await choose('鈴木');
  assert.equal(await desk.byId('chat-picked').count(), 0);
  await stayAtReload(desk);

  await desk.page.setViewportSize(PHONE);
  await desk.byId('conversation').waitFor({ state: 'detached' });
  await desk.page.setViewportSize(DESK);
  await desk.byId('conversation').waitFor();

  await choose('佐藤');
  await desk.tap('chat-send');
  await desk.byId('message').waitFor();
  await desk.byId('chat-picked').waitFor({ state: 'detached' });
  const kindsIn = async ({ threadId }) =>
    (await staff.get(`/threads/${threadId}/messages`)).items.map(({ kind }) => kind);
  assert.deepEqual(await Promise.all(owners.map(kindsIn)), [['media'], []]);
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
