import { fileURLToPath } from 'node:url';
import { PUBLIC } from '../app/http/access.js';

const FOLDER = fileURLToPath(new URL('../../frontend/dist/assets/generated', import.meta.url));

/** The page that opens users' PDFs gets an origin of its own, away from the session. Its markup forbids the rest. */
export default async function viewerRoutes(app) {
  app.get(
    '/app/assets/generated/viewer.:hash(^\\w+).html',
    { config: PUBLIC, schema: { hide: true } },
    ({ params }, reply) =>
      reply
        .header('content-security-policy', "sandbox allow-scripts; frame-ancestors 'self'")
        .header('x-frame-options', 'SAMEORIGIN')
        .sendFile(`viewer.${params.hash}.html`, FOLDER, { maxAge: '1y', immutable: true }),
  );
}
