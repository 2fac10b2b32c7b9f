import { OWNED } from '../schemaBuilder.js';

export async function up({ table, index }) {
  await table('documents', {
    ...OWNED,
    propertyId: 'properties.id?',
    docType: 'text',
    title: 'text',
    searchText: 'text',
    fileName: 'text',
    storageKey: 'text',
    mime: 'text',
    sizeBytes: 'int',
    sha256: 'text',
    senderId: 'text',
    senderRole: 'text',
    senderName: 'text',
    messageId: 'text?',
    requestId: 'text?',
    reportId: 'text?',
    createdAt: 'text',
    supersededAt: 'text?',
    recalledAt: 'text?',
  });
  await index('documents', ['companyId', 'ownerId', 'createdAt', 'id']);
  await index('documents', ['propertyId']);
}
