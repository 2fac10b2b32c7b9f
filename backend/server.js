import { SECOND } from '#common/calendar.js';
import { closeContext, openContext } from './app/context.js';
import { openRelay } from './app/events/relay.js';
import { buildApp } from './app/http/app.js';
import { startJobs } from './app/jobs/runner.js';
import { blame } from './config/blame.js';

const DRAIN_LIMIT = 20 * SECOND;

/** Stops listening and lets requests in hand finish. Node would keep each one's connection alive afterwards. */
async function drain(app) {
  const closing = setInterval(() => app.server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => app.server.closeAllConnections(), DRAIN_LIMIT);
  await app.close();
  clearInterval(closing);
  clearTimeout(deadline);
}

/** Opens the database, listens and runs background jobs. `stop` lets work in hand finish. */
export async function startServer(settings, { seed } = {}) {
  const ctx = await openContext(settings);
  await seed?.(ctx);
  if (ctx.engine === 'postgres') ctx.relay = await openRelay(ctx);
  const app = await buildApp(ctx);
  const origin = await app.listen({ host: settings.host, port: settings.port }).catch(async (error) => {
    await closeContext(ctx);
    return blame('HOST and PORT cannot be listened on')(error);
  });
  settings.publicUrl ??= origin;
  const stopJobs = await startJobs(ctx);

  async function stop() {
    await Promise.all([drain(app), stopJobs()]);
    await closeContext(ctx);
  }
  return { app, ctx, origin, stop };
}
