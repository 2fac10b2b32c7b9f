import { REQUEST_STATUSES } from '#common/enums.js';
import { searchWords } from '#common/text.js';
import { readPage } from '../../models/pages.js';
import { findRequest, requestsWithNames, selectRequests } from '../../models/requests.js';
import { contains } from '../../models/rows.js';
import { visible } from '../../models/visibility.js';
import { requestResource } from '../../resources/request.js';

const SEARCHED = ['requests.searchText', 'properties.searchText', 'users.searchText'];

/** Each word may be in the request, its property or its owner's name. */
const matching = (ctx, query, q) =>
  searchWords(q).reduce(
    (narrowed, word) => narrowed.where((eb) => eb.or(SEARCHED.map((column) => contains(ctx, column, word)))),
    query,
  );

/** Pending requests come by due date, so the overdue are first. Otherwise the latest are first. */
export function listRequests(ctx, actor, { ownerId, status, q, ...page }) {
  const matches = matching(ctx, selectRequests(ctx, actor, ownerId), q);
  return readPage(status ? matches.where('requests.status', '=', status) : matches, page, {
    by: status ? ['requests.sortKey', 'requests.id'] : ['requests.id'],
    direction: status === 'pending' ? 'asc' : 'desc',
    toItem: requestResource,
  });
}

/** How many there are of each status. */
export async function countRequests(ctx, actor, { ownerId, q }) {
  const matches = q
    ? matching(ctx, requestsWithNames(ctx, actor, ownerId), q)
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
