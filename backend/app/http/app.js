import { fileURLToPath } from 'node:url';
import autoload from '@fastify/autoload';
import compress from '@fastify/compress';
import multipart from '@fastify/multipart';
import fastifyStatic from '@fastify/static';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import Fastify from 'fastify';
import { HOUR, SECOND } from '#common/calendar.js';
import { MAX_UPLOAD_BYTES, MB } from '#common/limits.js';
import { createMessageSender } from '../services/chat/sendMessage.js';
import { logRequests } from '../support/log.js';
import { guardAccess } from './access.js';
import { answerErrors, errorAnswerer } from './errors.js';
import { OPEN_API } from './openApi.js';
import { secure } from './security.js';
import { createSockets } from './socket.js';
import { serveWebApp } from './webApp.js';

const ROUTES = fileURLToPath(new URL('../../routes', import.meta.url));

/** Builds the app without listening. Each file in `routes/` is loaded with `{ctx}`. */
export async function buildApp(ctx) {
  const app = Fastify({
    https: ctx.settings.tls,
    trustProxy: ctx.settings.trustProxy,
    bodyLimit: 4 * MB,
    requestTimeout: HOUR,
    return503OnClosing: false,
    frameworkErrors: errorAnswerer(ctx),
  });
  app.decorate('sendMessage', createMessageSender(ctx));
  app.decorate('sockets', createSockets(ctx, app.sendMessage));
  answerErrors(app, ctx);
  logRequests(app, ctx.log);
  // First, so that it also hangs up on an upgrade that a later hook refuses.
  await app.register(websocket, {
    options: { maxPayload: 128 * 1024, closeTimeout: 2 * SECOND },
    preClose: app.sockets.close,
  });
  await secure(app, ctx.settings);
  guardAccess(app, ctx);

  await app.register(swagger, OPEN_API);
  // Below the threshold, compressing takes longer than it saves.
  await app.register(compress, {
    threshold: 32 * 1024,
    encodings: ['gzip'],
    zlibOptions: { level: 1 },
    globalDecompression: false,
  });
  await app.register(multipart, {
    limits: { files: 1, fields: 10, fieldSize: 1000, fileSize: MAX_UPLOAD_BYTES.video + 1 },
  });
  await app.register(fastifyStatic, { root: ctx.files.root, serve: false, preCompressed: true });
  await app.register(serveWebApp);
  await app.register(autoload, { dir: ROUTES, options: { ctx } });
  return app;
}
