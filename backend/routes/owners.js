import { listQuery, search } from '#common/schemas/fields.js';
import { MANAGERS } from '../app/http/access.js';
import { listOwners } from '../app/services/owners.js';

export default async function ownerRoutes(app, { ctx }) {
  app.get(
    '/owners',
    { config: MANAGERS, schema: { querystring: listQuery.extend({ q: search }) } },
    ({ actor, query }) => listOwners(ctx, actor, query),
  );
}
