import { newColleague } from '#common/schemas/accounts.js';
import { byId, listQuery } from '#common/schemas/fields.js';
import { forManagers } from '../app/http/access.js';
import { addColleague, listColleagues, removeColleague } from '../app/services/accounts/colleagues.js';

export default async function colleagueRoutes(app, { ctx }) {
  app.get('/colleagues', forManagers({ querystring: listQuery }), ({ actor, query }) =>
    listColleagues(ctx, actor, query),
  );
  app.post('/colleagues', forManagers({ body: newColleague }), ({ actor, body }) =>
    addColleague(ctx, actor, body),
  );
  app.delete('/colleagues/:id', forManagers({ params: byId }), ({ actor, params }) =>
    removeColleague(ctx, actor, params.id),
  );
}
