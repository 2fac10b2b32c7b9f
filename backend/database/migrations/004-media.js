import { sql } from 'kysely';

export async function up({ table, index, unique }) {
  // `ownerId` is set when a photo or video is shared with that owner; `usedAt` when any upload is attached.
  await table('media', {
    id: 'text',
    companyId: 'companies.id',
    ownerId: 'users.id?',
    uploaderId: 'users.id',
    clientId: 'text?',
    purpose: 'text',
    fileName: 'text',
    storageKey: 'text',
    mime: 'text',
    sizeBytes: 'int',
    sha256: 'text',
    width: 'int?',
    height: 'int?',
    durationSec: 'real?',
    status: 'text',
    createdAt: 'text',
    usedAt: 'text?',
  });
  await unique('media', ['uploaderId', 'clientId']);
  await index('media', ['storageKey']);
  await index('media', ['createdAt'], sql`"usedAt" is null`);
}
