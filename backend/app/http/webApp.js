import { fileURLToPath } from 'node:url';
import { PUBLIC } from './access.js';

const BUILD = fileURLToPath(new URL('../../../frontend/dist', import.meta.url));

const isHashed = (file) => /^(_expo|assets)\//.test(file);

/** Serves the web build under /app/. An address without a file extension is a screen, and gets the page. */
export async function serveWebApp(app) {
  const options = { config: PUBLIC, schema: { hide: true } };
  for (const path of ['/', '/app']) app.get(path, options, (request, reply) => reply.redirect('/app/'));
  app.get('/app/*', options, (request, reply) => {
    const file = /\.\w+$/.test(request.params['*']) ? request.params['*'] : 'index.html';
    return reply.sendFile(file, BUILD, isHashed(file) ? { maxAge: '1y', immutable: true } : { maxAge: 0 });
  });
}
