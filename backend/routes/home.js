import { listQuery } from '#common/schemas/fields.js';
import { readHome } from '../app/services/figures/home.js';

export default async function homeRoutes(app, { ctx }) {
  app.get('/home', { schema: { querystring: listQuery.pick({ ownerId: true }) } }, ({ actor, query }) =>
    readHome(ctx, actor, query),
  );
}
