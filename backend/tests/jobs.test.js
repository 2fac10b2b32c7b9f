import assert from 'node:assert/strict';
import { once } from 'node:events';
import net from 'node:net';
import { test } from 'node:test';
import { instantIn, MINUTE, nowInstant } from '#common/calendar.js';
import { readSettings } from '../config/settings.js';
import { openDatabase } from '../database/connect.js';
import { deploy, via } from './support/deployment.js';
import { eventually } from './support/eventually.js';
import { addProperty, sendRequest } from './support/records.js';

test('a job cut short by kill -9 comes due again within a minute, and is finished', async (t) => {
  const deployment = await deploy(t);
  const first = await deployment.serve();
  const { manager, owner } = await deployment.addCompany(first);
  const property = await addProperty(manager, owner);
  await first.stop();

  // A mail server that never greets keeps the notice in hand.
  const silent = net.createServer((connection) => connection.on('error', () => {}));
  await once(silent.listen(0, '127.0.0.1'), 'listening');
  t.after(() => silent.close());
  const doomed = await deployment.serve({ SMTP_URL: `smtp://127.0.0.1:${silent.address().port}` });
  await Promise.all([once(silent, 'connection'), sendRequest(via(doomed, manager), owner, property)]);
  await doomed.stop('SIGKILL');

  const { db } = openDatabase(readSettings(deployment.variables), console);
  const { numUpdatedRows } = await db
    .updateTable('jobs')
    .set({ runAt: nowInstant() })
    .where('kind', '=', 'mailRequestNotice')
    .where('runAt', '<', instantIn(MINUTE))
    .executeTakeFirst();
  await db.destroy();
  assert.equal(Number(numUpdatedRows), 1);

  await deployment.serve();
  await eventually(() => deployment.mailbox.lettersTo(owner.user.email).length === 1);
});
