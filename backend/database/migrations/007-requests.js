import { OWNED } from '../schemaBuilder.js';

export async function up({ table, index, unique }) {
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
    status: 'text',
    senderId: 'text',
    clientId: 'text',
    createdAt: 'text',
    decisionComment: 'text?',
    decidedAt: 'text?',
  });
  await unique('requests', ['senderId', 'clientId']);
  await index('requests', ['companyId', 'ownerId', 'status']);
  await index('requests', ['propertyId']);
  await index('requests', ['roomId']);
}
