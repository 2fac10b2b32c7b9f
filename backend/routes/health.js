import { sql } from 'kysely';
import { PUBLIC } from '../app/http/access.js';

export default async function healthRoutes(app, { ctx }) {
  app.get('/health', { config: PUBLIC }, async () => {
    await sql`select 1`.execute(ctx.db);
    return { status: 'ready' };
  });

  app.get('/openapi.json', { config: PUBLIC, schema: { hide: true } }, async () => app.swagger());
}
