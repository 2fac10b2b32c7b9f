import { nameChange } from '#common/schemas/accounts.js';
import { byId, listQuery, search } from '#common/schemas/fields.js';
import { forManagers } from '../app/http/access.js';
import { listOwners, readOwner, renameOwner, unlinkOwner } from '../app/services/accounts/owners.js';

export default async function ownerRoutes(app, { ctx }) {
  app.get('/owners', forManagers({ querystring: listQuery.extend({ q: search }) }), ({ actor, query }) =>
    listOwners(ctx, actor, query),
  );
  app.get('/owners/:id', forManagers({ params: byId }), ({ actor, params }) =>
    readOwner(ctx, actor, params.id),
  );
  app.patch('/owners/:id', forManagers({ params: byId, body: nameChange }), ({ actor, params, body }) =>
    renameOwner(ctx, actor, params.id, body),
  );
  app.post('/owners/:id/unlink', forManagers({ params: byId }), ({ actor, params }) =>
    unlinkOwner(ctx, actor, params.id),
  );
}
