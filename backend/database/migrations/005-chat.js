import { sql } from 'kysely';
import { OWNED } from '../schemaBuilder.js';

export async function up({ table, unique }) {
  // `clock` is the last stamp given in the thread. The read markers are stamps too.
  await table('threads', {
    ...OWNED,
    clock: 'text',
    lastMessageAt: 'text?',
    readOwner: 'text',
    readManager: 'text',
    unreadOwner: 'int=0',
    unreadManager: 'int=0',
  });
  await unique('threads', ['companyId', 'ownerId']);

  // `media` is a JSON list that describes each photo and video. `erasedFileIds` lists what a deleted
  // message carried, so that devices can drop their copies.
  await table('messages', {
    id: 'text',
    threadId: 'threads.id',
    senderId: 'text',
    senderRole: 'text',
    senderName: 'text',
    clientId: 'text?',
    kind: 'text',
    text: 'text?',
    media: 'text?',
    documentId: 'text?',
    requestId: 'text?',
    sentAt: 'text',
    changedAt: 'text',
    deletedAt: 'text?',
    erasedFileIds: 'text?',
  });
  // The app's ids rise with time, so with them first, everyone's new messages share a page of this index.
  await unique('messages', ['clientId', 'senderId']);
  await unique('messages', ['threadId', 'sentAt']);
  // Only a deletion moves `changedAt` past `sentAt`, so a send need not write to this index.
  await unique('messages', ['threadId', 'changedAt'], sql`"deletedAt" is not null`);
}
