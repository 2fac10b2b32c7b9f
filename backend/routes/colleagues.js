import { newColleague } from '#common/schemas/accounts.js';
import { byId, listQuery } from '#common/schemas/fields.js';
import { MANAGERS } from '../app/http/access.js';
import { addColleague, listColleagues, removeColleague } from '../app/services/colleagues.js';

export default async function colleagueRoutes(app, { ctx }) {
  app.get('/colleagues', { config: MANAGERS, schema: { querystring: listQuery } }, ({ actor, query }) =>
    listColleagues(ctx, actor, query),
  );
  app.post('/colleagues', { config: MANAGERS, schema: { body: newColleague } }, ({ actor, body }) =>
    addColleague(ctx, actor, body),
  );
  app.delete('/colleagues/:id', { config: MANAGERS, schema: { params: byId } }, ({ actor, params }) =>
    removeColleague(ctx, actor, params.id),
  );
}
