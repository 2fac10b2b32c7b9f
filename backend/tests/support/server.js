import { randomUUID } from 'node:crypto';
import { after } from 'node:test';
import { createCompany } from '../../app/services/accounts/companies.js';
import { readSettings } from '../../config/settings.js';
import { startServer } from '../../server.js';
import { Client } from './client.js';
import { createEnvironment } from './environment.js';

export const anyEmail = () => `${randomUUID().slice(0, 13)}@example.com`;

/** The real server, in this process, for one test file. It is stopped when the file's tests end. */
export async function useServer(overrides = {}) {
  const { variables, mailbox, remove } = await createEnvironment();
  const start = (more) => startServer(readSettings({ ...variables, ...overrides, ...more }));
  const server = { ...(await start()), variables, mailbox };
  const visitor = new Client(server.origin);
  after(async () => {
    await server.stop();
    await remove();
  });

  async function signIn(email = anyEmail()) {
    await visitor.post('/auth/request-code', { email });
    const session = await visitor.post('/auth/verify', { email, code: await mailbox.takeCode(email) });
    return Object.assign(new Client(server.origin, session), { email });
  }

  return Object.assign(server, {
    visitor,
    signIn,

    /** The first manager of a new company. */
    async addManager(name = 'さくら管理') {
      const email = anyEmail();
      await createCompany(server.ctx, { name, manager: email });
      return signIn(email);
    },

    /** A linked owner, with `threadId`. */
    async addOwner(manager, ownerName = '佐藤 花子') {
      const owner = await signIn();
      owner.user = await owner.post('/invitations/accept', await manager.post('/invitations', { ownerName }));
      owner.threadId = (await owner.all('/threads'))[0].id;
      return owner;
    },

    /** Stops the server, runs `meanwhile`, and starts it again on the same port and data. */
    async restart(meanwhile) {
      await server.stop();
      await meanwhile?.();
      Object.assign(server, await start({ PORT: new URL(server.origin).port }));
    },
  });
}
