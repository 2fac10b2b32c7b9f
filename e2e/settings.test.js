import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../backend/tests/support/eventually.js';
import { anyEmail } from '../backend/tests/support/server.js';
import { useApp } from './support/app.js';

const app = await useApp();
const manager = await app.addManager();

test('name, notices and language are saved, and hold after a restart', async () => {
  const owner = await app.addOwner(manager);
  const phone = await app.open(owner);
  await phone.tap('open-settings');
  await phone.tap('profile');
  await phone.fill('field-displayName', '佐藤 はな');
  await phone.tap('sheet-save');
  await phone.sees('佐藤 はな', 'profile');
  await phone.tap('notifyReports');
  await phone.tap('appearance-dark');
  await phone.checkAccess();
  await phone.tap('language-ja');
  await eventually(async () => {
    const { notifyReports, language } = await owner.get('/me');
    return !notifyReports && language === 'ja';
  });
  await phone.page.reload();
  await phone.sees('文字の大きさ');
});

test('deleting one’s sign-in returns to Sign-in', async () => {
  const owner = await app.addOwner(manager);
  const phone = await app.open(owner, { path: 'settings' });
  await phone.tap('delete-sign-in');
  await phone.confirm();
  await phone.byId('sign-in-email').waitFor();
  assert.equal((await manager.get(`/owners/${owner.user.id}`)).email, null);
});

test('a manager adds and removes a colleague', async () => {
  const email = anyEmail();
  const office = await app.open(manager, { path: 'settings' });
  await office.tap('colleagues');
  await office.tap('add-colleague');
  await office.fill('field-displayName', '鈴木 一郎');
  await office.fill('field-email', email);
  await office.tap('sheet-save');
  await office.sees(email);
  const colleague = await app.signIn(email);
  await office.tap('remove-colleague');
  await office.confirm();
  await office.stopsSeeing(email);
  assert.equal(await colleague.statusOf('GET', '/owners'), 401);
});
