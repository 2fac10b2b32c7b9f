import assert from 'node:assert/strict';
import { test } from 'node:test';
import { instantIn } from '#common/calendar.js';
import { anyEmail } from '../backend/tests/support/server.js';
import { useApp } from './support/app.js';

const app = await useApp();

async function askForCode(phone, email) {
  await phone.fill('sign-in-email', email);
  await phone.tap('sign-in-submit');
  return app.mailbox.takeCode(email);
}

async function enterCode(phone, code) {
  await phone.fill('sign-in-code', code);
  await phone.tap('sign-in-submit');
}

const wrongCode = (code) => (code === '000000' ? '111111' : '000000');

async function enterInvite(phone, code) {
  await phone.fill('invite-code', code);
  await phone.tap('invite-submit');
}

test('a newcomer waits for an invitation, then lands on an empty Home', async () => {
  const office = await app.open(await app.addManager());
  const phone = await app.open();
  await phone.sees('Sign in');
  await phone.checkAccess();
  await enterCode(phone, await askForCode(phone, anyEmail()));
  await phone.sees('Waiting for invitation');
  assert.equal(await phone.byId('tab-home').count(), 0);

  await office.tap('invite');
  await office.fill('field-ownerName', '佐藤 花子');
  await office.tap('sheet-save');
  await enterInvite(phone, (await office.byId('invitation-code').textContent()).toLowerCase());
  await phone.sees('No data yet from your management company');
  await phone.checkAccess();
  await office.sees('End access');
  await office.checkAccess();
});

test('a code can be entered after a reload, and is not asked for again after signing out', async () => {
  const phone = await app.open();
  const code = await askForCode(phone, anyEmail());
  await phone.byId('sign-in-code').waitFor();
  await phone.page.reload();
  await enterCode(phone, code);
  await phone.tap('sign-out');
  await phone.byId('sign-in-email').waitFor();
});

test('whoever is waiting is let in when added as a colleague, or when they accept on another device', async () => {
  const manager = await app.addManager();
  const [colleague, owner] = [await app.signIn(), await app.signIn()];
  const [office, phone] = [await app.open(colleague), await app.open(owner)];
  for (const device of [office, phone])
    await device.page.waitForFunction(() =>
      Object.keys(localStorage).some((key) => key.endsWith('syncedAt')),
    );
  await manager.post('/colleagues', { email: colleague.email });
  await office.byId('tab-owners').waitFor();
  await owner.post('/invitations/accept', await manager.post('/invitations', { ownerName: '佐藤 花子' }));
  await phone.byId('tab-home').waitFor();
});

test('a wrong code can be retried or resent, and too many tries show the wait', async () => {
  const phone = await app.open();
  const email = anyEmail();
  const first = await askForCode(phone, email);
  await enterCode(phone, wrongCode(first));
  await phone.sees('That code is wrong or has expired');
  await phone.tap('sign-in-resend');
  await phone.stopsSeeing('That code is wrong or has expired');
  assert.equal(await phone.byId('sign-in-code').inputValue(), '');
  const second = await app.mailbox.takeCode(email);
  await enterCode(phone, first);
  await phone.sees('That code is wrong or has expired');
  for (let guess = 0; guess < 8; guess += 1)
    await app.visitor.request('POST', '/auth/verify', { email, code: first });
  await enterCode(phone, second);
  await phone.sees(/Please wait (10|[1-9]) min/);
});

test('unknown, expired and used invite codes each say what is wrong', async () => {
  const manager = await app.addManager();
  const [expired, used] = await Promise.all(
    ['A', 'B'].map((ownerName) => manager.post('/invitations', { ownerName })),
  );
  await app.ctx.db
    .updateTable('invitations')
    .set({ expiresAt: instantIn(-1) })
    .where('code', '=', expired.code)
    .execute();
  await (await app.signIn()).post('/invitations/accept', used);

  const phone = await app.open(await app.signIn());
  for (const [code, text] of [
    ['ABCDEFGH', 'was not found'],
    [expired.code, 'has expired'],
    [used.code, 'already been used'],
  ]) {
    await enterInvite(phone, code);
    await phone.sees(text);
  }
});

test('ending an owner’s access signs their phone out at once', async () => {
  const manager = await app.addManager();
  const owner = await app.addOwner(manager);
  const phone = await app.open(owner);
  await phone.sees('No data yet');
  const office = await app.open(manager, { path: `owners/${owner.user.id}` });
  await office.tap('unlink');
  await office.confirm();
  await phone.sees('You have been signed out');
  await office.tap('reissue');
  await office.confirm();
  await enterCode(phone, await askForCode(phone, owner.email));
  await enterInvite(phone, await office.byId('invitation-code').textContent());
  await phone.sees('佐藤 花子');
});
