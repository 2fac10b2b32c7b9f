import { REQUEST_STATUSES } from '#common/enums.js';
import { readPage } from '../../models/pages.js';
import { findRequest, requestsWithNames, selectRequests } from '../../models/requests.js';
import { searching } from '../../models/rows.js';
import { visible } from '../../models/visibility.js';
import { requestResource } from '../../resources/request.js';

const SEARCHED = ['requests.searchText', 'properties.searchText', 'users.searchText'];

/** Pending requests come by due date, so the overdue are first. Otherwise the latest are first. */
export function listRequests(ctx, actor, { ownerId, status, q, ...page }) {
  const matches = searching(ctx, selectRequests(ctx, actor, ownerId), SEARCHED, q);
  return readPage(status ? matches.where('requests.status', '=', status) : matches, page, {
    by: status ? ['requests.sortKey', 'requests.id'] : ['requests.id'],
    direction: status === 'pending' ? 'asc' : 'desc',
    toItem: requestResource,
  });
}

/** How many there are of each status. */
export async function countRequests(ctx, actor, { ownerId, q }) {
  const matches = q
    ? searching(ctx, requestsWithNames(ctx, actor, ownerId), SEARCHED, q)
    : visible(ctx, actor, 'requests', ownerId);
  const rows = await matches
    .select((eb) => ['requests.status', eb.fn.countAll().as('count')])
    .groupBy('requests.status')
    .execute();
  return Object.fromEntries(
    REQUEST_STATUSES.map((status) => [status, rows.find((row) => row.status === status)?.count ?? 0]),
  );
}

export const readRequest = async (ctx, actor, id) => requestResource(await findRequest(ctx, actor, id));
