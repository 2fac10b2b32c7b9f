import pg from 'pg';
import { SECOND } from '#common/calendar.js';

/** A connection can die without closing, so it is asked something this often and must answer as quickly. */
const CHECK_EVERY = 5 * SECOND;
const RETRY_AFTER = SECOND / 2;

/**
 * Listens on a PostgreSQL channel, connecting again whenever the connection is lost. `onListening(notify)` is
 * called each time it is established. Resolves to a function that stops.
 */
export async function keepListening(connectionString, channel, { onPayload, onListening, onLost }) {
  let current = null;
  let timer = null;

  function drop() {
    const client = current;
    current = null;
    clearTimeout(timer);
    return client?.end();
  }

  async function connect() {
    const client = (current = new pg.Client({
      connectionString,
      application_name: 'owner-messaging listener',
      connectionTimeoutMillis: CHECK_EVERY,
      query_timeout: CHECK_EVERY,
    }));

    function lose(error) {
      if (client !== current) return;
      drop();
      onLost(error);
      timer = setTimeout(connect, RETRY_AFTER);
    }
    const notify = (payload) => client.query('select pg_notify($1, $2)', [channel, payload]).catch(lose);
    client.on('error', lose).on('notification', ({ payload }) => onPayload(payload, notify));

    try {
      await client.connect();
      await client.query(`listen ${client.escapeIdentifier(channel)}`);
    } catch (error) {
      return lose(error);
    }
    if (client !== current) return;
    timer = setInterval(() => client.query('select 1').catch(lose), CHECK_EVERY);
    onListening(notify);
  }

  await connect();
  return drop;
}
