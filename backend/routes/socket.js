import { z } from 'zod';
import { createHub } from '../app/events/hub.js';
import { languageOf, PUBLIC } from '../app/http/access.js';
import { attendSocket } from '../app/http/socket.js';
import { actorOfSocketToken } from '../app/services/sessions.js';

export default async function socketRoutes(app, { ctx }) {
  const hub = createHub(ctx.bus);
  const options = {
    websocket: true,
    config: PUBLIC,
    schema: { querystring: z.object({ token: z.string().default('') }) },
    async preHandler(request) {
      request.actor = await actorOfSocketToken(ctx, request.query.token);
    },
  };

  app.get('/ws', options, (socket, request) => {
    const client = {
      socket,
      connection: request.raw.socket,
      actor: request.actor,
      language: request.headers['accept-language'] && languageOf(request),
    };
    hub.join(client);
    socket.on('close', () => hub.leave(client));
    attendSocket(client, { sendMessage: app.sendMessage, log: ctx.log });
  });
}
