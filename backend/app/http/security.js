import helmet from '@fastify/helmet';
import { isLoopback } from '../../config/network.js';
import { Refusal } from '../support/refusal.js';

const SELF = "'self'";

/** Files are shown from blobs, and React Native's web styles are inline. No script runs but the app's own. */
const APP_POLICY = {
  defaultSrc: [SELF],
  styleSrc: [SELF, "'unsafe-inline'"],
  imgSrc: [SELF, 'blob:', 'data:'],
  mediaSrc: [SELF, 'blob:'],
  connectSrc: [SELF, 'blob:', 'data:'],
  workerSrc: [SELF, 'blob:'],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: [SELF],
  frameAncestors: [SELF],
};

/** Behind a proxy the port itself speaks plain HTTP, so whoever reaches it without passing through TLS is turned away. */
async function refusePlainHttp(request) {
  const isProbe = request.routeOptions.url === '/health';
  if (request.protocol !== 'https' && !isProbe && !isLoopback(request.socket.remoteAddress))
    throw new Refusal(403, 'https_required');
}

export async function secure(app, { tls, trustProxy }) {
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: APP_POLICY },
    strictTransportSecurity: Boolean(tls || trustProxy) && { includeSubDomains: false },
  });
  if (trustProxy && !tls) app.addHook('onRequest', refusePlainHttp);
}
