import pino from 'pino';

// An error's other fields are left out: a database's `detail` quotes the row, and a mail error the letter.
const err = ({ name, message, code, stack }) => ({ name, message, code, stack });

export const createLog = (level) =>
  pino({ level, serializers: { err }, timestamp: pino.stdTimeFunctions.isoTime }, process.stderr);

/** At level `info`, one line a request. It names the route and not the address, which may hold a token. */
export function logRequests(app, log) {
  if (!log.isLevelEnabled('info')) return;
  app.addHook('onResponse', async ({ method, routeOptions, ip, actor }, { statusCode }) =>
    log.info({ method, route: routeOptions.url, status: statusCode, ip, userId: actor?.id }, 'Answered'),
  );
}
