import { fileURLToPath } from 'node:url';
import autoload from '@fastify/autoload';
import multipart from '@fastify/multipart';
import fastifyStatic from '@fastify/static';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import Fastify from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { MAX_UPLOAD_BYTES, MB } from '#common/limits.js';
import { createMessageSender } from '../services/sendMessage.js';
import { guardAccess } from './access.js';
import { answerErrors } from './errors.js';
import { serveWebApp } from './webApp.js';

const ROUTES = fileURLToPath(new URL('../../routes', import.meta.url));

/** Builds the app without listening. Each file in `routes/` is loaded with `{ctx}`. */
export async function buildApp(ctx) {
  const app = Fastify({ bodyLimit: 4 * MB });
  app.decorate('sendMessage', createMessageSender(ctx));
  answerErrors(app, ctx);
  guardAccess(app, ctx);

  await app.register(swagger, {
    openapi: { info: { title: 'Owner Messaging', version: '1' } },
    transform: jsonSchemaTransform,
  });
  await app.register(websocket, { options: { maxPayload: 128 * 1024 } });
  await app.register(multipart, {
    limits: { files: 1, fields: 10, fieldSize: 1000, fileSize: MAX_UPLOAD_BYTES.video + 1 },
  });
  await app.register(fastifyStatic, { root: ctx.files.root, serve: false, preCompressed: true });
  await app.register(serveWebApp);
  await app.register(autoload, { dir: ROUTES, options: { ctx } });
  return app;
}
