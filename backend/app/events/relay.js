import { sql } from 'kysely';
import { chunks } from '#common/collections.js';
import { keepListening } from '../../database/listen.js';
import { newId } from '../support/ids.js';

const CHANNEL = 'events';
const GREETING = 'hello';

/** PostgreSQL takes payloads under 8,000 bytes. */
const PIECE_LENGTH = 7900;

/** Each payload is `sender left piece`, where `left` counts the pieces still to come. */
function payloadsOf(sender, events) {
  const pieces = chunks(Buffer.from(JSON.stringify(events)).toString('base64'), PIECE_LENGTH);
  return pieces.map((piece, index) => `${sender} ${pieces.length - 1 - index} ${piece}`);
}

/**
 * Passes events between the servers that share a PostgreSQL database. `publish` notifies from inside a
 * transaction, so its events go out exactly if it commits, even when this server dies the next instant.
 * Servers greet each other on arrival, and one that has heard nobody spares itself the notifying.
 */
export async function openRelay({ settings, bus, log }) {
  const serverId = newId();
  let alone = true;
  let pieces = [];

  // The pieces of one transaction arrive together and in order.
  function onPayload(payload, notify) {
    const [sender, left, piece] = payload.split(' ');
    if (sender === serverId) return;
    alone = false;
    if (left === GREETING) return notify(payloadsOf(serverId, [])[0]);
    pieces.push(piece);
    if (left === '0') bus.emit('events', JSON.parse(Buffer.from(pieces.splice(0).join(''), 'base64')));
  }

  const close = await keepListening(settings.databaseUrl, CHANNEL, {
    onPayload,
    onListening(notify) {
      notify(`${serverId} ${GREETING}`);
      bus.emit('eventsMissed');
    },
    onLost(error) {
      log.warn({ err: error }, 'The connection that listens for other servers was lost');
      // Another server may arrive unheard.
      alone = false;
      pieces = [];
    },
  });

  async function publish(db, events) {
    if (alone || events.length === 0) return;
    const payloads = payloadsOf(serverId, events);
    await sql`select count(pg_notify(${CHANNEL}, piece)) from unnest(${payloads}::text[]) piece`.execute(db);
  }
  return { publish, close };
}
