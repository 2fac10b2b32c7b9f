// Reading what counts: the latest revision of each published report. A scope is `{ownerId?, propertyId?, roomId?}`.
import { setImmediate } from 'node:timers/promises';
import { chunks, idsOf } from '#common/collections.js';
import { notFound } from '../support/refusal.js';
import { among } from './rows.js';
import { visible } from './visibility.js';

const REPORTS_PER_READ = 60;

/** Checks that the actor may see the room or property, and fills in what it belongs to. */
export async function resolveScope(ctx, actor, { ownerId, propertyId, roomId }) {
  if (roomId)
    return visible(ctx, actor, 'rooms', ownerId)
      .select(['ownerId', 'propertyId', 'id as roomId', 'label as roomLabel'])
      .where((eb) => eb.and({ id: roomId, propertyId }))
      .executeTakeFirstOrThrow(notFound);
  if (propertyId)
    return visible(ctx, actor, 'properties', ownerId)
      .select(['ownerId', 'id as propertyId'])
      .where('id', '=', propertyId)
      .executeTakeFirstOrThrow(notFound);
  return { ownerId };
}

export function selectPublished(ctx, actor, { ownerId, propertyId }, months) {
  let query = visible(ctx, actor, 'reports', ownerId);
  // An owner sees no others, and SQLite would check the second condition on every row.
  if (actor.role !== 'owner') query = query.where('reports.status', '=', 'published');
  if (propertyId) query = query.where('reports.propertyId', '=', propertyId);
  if (months) query = query.where((eb) => eb.between('reports.month', months[0], months.at(-1)));
  return query;
}

const edgeMonth = (eb, order) =>
  eb
    .selectFrom('reports as edge')
    .select('edge.month')
    .whereRef('edge.propertyId', '=', 'properties.id')
    .where('edge.status', '=', 'published')
    .orderBy('edge.month', order)
    .limit(1);

/** The scope's properties by name, archived ones included, with what `isExpected` reads. */
export const selectReportable = (ctx, actor, { ownerId, propertyId }) =>
  visible(ctx, actor, 'properties', ownerId)
    .$if(Boolean(propertyId), (query) => query.where('properties.id', '=', propertyId))
    .select((eb) => [
      'properties.id',
      'properties.name',
      'properties.createdAt',
      'properties.archivedAt',
      edgeMonth(eb, 'asc').as('firstMonth'),
      edgeMonth(eb, 'desc').as('lastMonth'),
    ])
    .orderBy('properties.sortKey')
    .orderBy('properties.id');

/**
 * The rows of `shape(lines)`, over the lines of every revision of `reports`. A published revision never changes,
 * so they are read a few reports at a time, and other users are served in between.
 */
export async function readLinesOf(ctx, reports, shape) {
  const batches = [];
  for (const batch of chunks(reports, REPORTS_PER_READ)) {
    const ids = idsOf(batch);
    batches.push(await shape(ctx.db.selectFrom('reportLines').where(among(ctx, 'reportId', ids))).execute());
    await setImmediate();
  }
  return batches.flat();
}
