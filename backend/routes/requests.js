import { z } from 'zod';
import { REQUEST_STATUSES } from '#common/enums.js';
import { byId, listQuery, search } from '#common/schemas/fields.js';
import { newDecision, newRequest, withdrawal } from '#common/schemas/requests.js';
import { forManagers, languageOf, OWNERS } from '../app/http/access.js';
import { sendMadeFile } from '../app/http/download.js';
import { readRequestFigures } from '../app/services/requests/requestFigures.js';
import { countRequests, listRequests, readRequest } from '../app/services/requests/requestLists.js';
import { printRequest } from '../app/services/requests/requestRecord.js';
import { decideRequest, remindOfRequest, withdrawRequest } from '../app/services/requests/requests.js';
import { sendRequest } from '../app/services/requests/sendRequest.js';

const filter = listQuery.extend({ q: search, status: z.enum(REQUEST_STATUSES).optional() });
const one = { schema: { params: byId } };

export default async function requestRoutes(app, { ctx }) {
  app.get('/requests', { schema: { querystring: filter } }, ({ actor, query }) =>
    listRequests(ctx, actor, query),
  );
  app.get(
    '/requests/counts',
    { schema: { querystring: filter.pick({ ownerId: true, q: true }) } },
    ({ actor, query }) => countRequests(ctx, actor, query),
  );
  app.get('/requests/:id', one, ({ actor, params }) => readRequest(ctx, actor, params.id));
  app.get('/requests/:id/figures', one, ({ actor, params }) => readRequestFigures(ctx, actor, params.id));
  app.get('/requests/:id/record', one, async (request, reply) =>
    sendMadeFile(reply, await printRequest(ctx, request.actor, request.params.id, languageOf(request))),
  );

  app.post('/requests', forManagers({ body: newRequest }), ({ actor, body }) =>
    sendRequest(ctx, actor, body),
  );
  app.post(
    '/requests/:id/decision',
    { config: OWNERS, schema: { params: byId, body: newDecision } },
    ({ actor, params, body }) => decideRequest(ctx, actor, params.id, body),
  );
  app.post(
    '/requests/:id/withdraw',
    forManagers({ params: byId, body: withdrawal }),
    ({ actor, params, body }) => withdrawRequest(ctx, actor, params.id, body),
  );
  app.post('/requests/:id/remind', forManagers({ params: byId }), ({ actor, params }) =>
    remindOfRequest(ctx, actor, params.id),
  );
}
