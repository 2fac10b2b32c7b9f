import { OWNED } from '../schemaBuilder.js';

export async function up({ table, index, unique }) {
  // `documents` and `media` are JSON lists of the attachments as sent, with their hashes. `history` is a JSON
  // list that only grows. `sortKey` is the due date while pending, and then the time of closing.
  // `closingClientId` belongs to the decision or withdrawal.
  await table('requests', {
    ...OWNED,
    threadId: 'threads.id',
    propertyId: 'properties.id',
    roomId: 'rooms.id?',
    type: 'text',
    title: 'text',
    body: 'text',
    amount: 'yen?',
    dueDate: 'text?',
    documents: 'text',
    media: 'text',
    history: 'text',
    status: 'text',
    searchText: 'text',
    sortKey: 'text',
    senderId: 'text',
    clientId: 'text',
    createdAt: 'text',
    replacesId: 'text?',
    replacedById: 'text?',
    closingClientId: 'text?',
    decisionComment: 'text?',
    decidedAt: 'text?',
  });
  await unique('requests', ['senderId', 'clientId']);
  await index('requests', ['companyId', 'ownerId', 'status', 'sortKey', 'id']);
  await index('requests', ['companyId', 'status', 'sortKey', 'id']);
  await index('requests', ['companyId', 'ownerId', 'id']);
  await index('requests', ['companyId', 'id']);
  await index('requests', ['propertyId']);
  await index('requests', ['roomId']);
}
