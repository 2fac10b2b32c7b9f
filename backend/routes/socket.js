import { z } from 'zod';
import { languageOf, PUBLIC } from '../app/http/access.js';
import { createSocketTokens } from '../app/services/accounts/socketTokens.js';

export default async function socketRoutes(app, { ctx }) {
  const tokens = createSocketTokens(ctx);
  app.post('/auth/socket-token', ({ actor }) => tokens.issue(actor));

  const options = {
    websocket: true,
    config: PUBLIC,
    schema: { querystring: z.object({ token: z.string().default('') }) },
    async preHandler(request) {
      request.actor = await tokens.actorOf(request.query.token);
    },
  };
  app.get('/ws', options, (socket, request) =>
    app.sockets.attend({
      socket,
      connection: request.raw.socket,
      actor: request.actor,
      language: request.headers['accept-language'] && languageOf(request),
    }),
  );
}
