import { z } from 'zod';
import { byId, instant, listQuery, search } from '#common/schemas/fields.js';
import { newMessage } from '#common/schemas/messages.js';
import { deleteMessage } from '../app/services/chat/deleteMessage.js';
import { findThread, listMessages, listThreads, markRead } from '../app/services/chat/threads.js';

const history = listQuery.extend({ since: instant.optional(), before: instant.optional() });

export default async function threadRoutes(app, { ctx }) {
  app.get('/threads', { schema: { querystring: listQuery.extend({ q: search }) } }, ({ actor, query }) =>
    listThreads(ctx, actor, query),
  );
  app.get('/threads/:id', { schema: { params: byId } }, ({ actor, params }) =>
    findThread(ctx, actor, params.id),
  );
  app.get(
    '/threads/:id/messages',
    { schema: { params: byId, querystring: history } },
    ({ actor, params, query }) => listMessages(ctx, actor, params.id, query),
  );
  app.post(
    '/threads/:id/messages',
    { schema: { params: byId, body: newMessage } },
    ({ actor, params, body }) => app.sendMessage(actor, { ...body, threadId: params.id }),
  );
  app.post(
    '/threads/:id/read',
    { schema: { params: byId, body: z.object({ upTo: instant }) } },
    ({ actor, params, body }) => markRead(ctx, actor, params.id, body),
  );
  app.delete('/messages/:id', { schema: { params: byId } }, ({ actor, params }) =>
    deleteMessage(ctx, actor, params.id),
  );
}
