import { closeContext, openContext } from './app/context.js';
import { buildApp } from './app/http/app.js';
import { startJobs } from './app/jobs/runner.js';

/** Opens the database, listens and runs background jobs. `stop` lets work in hand finish. */
export async function startServer(settings) {
  const ctx = await openContext(settings);
  const app = await buildApp(ctx);
  const origin = await app.listen({ host: settings.host, port: settings.port }).catch(async (error) => {
    await closeContext(ctx);
    throw error;
  });
  settings.publicUrl ??= origin;
  const stopJobs = await startJobs(ctx);

  async function stop() {
    await Promise.all([app.close(), stopJobs()]);
    await closeContext(ctx);
  }
  return { app, ctx, origin, stop };
}
