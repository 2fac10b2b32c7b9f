// Queues emails in the transaction of the change that causes them. `noticeMail.js` writes and sends them.
import { HOUR, nowInstant, shiftDay, tokyoDayStart } from '#common/calendar.js';
import { groupBy, indexBy, unique } from '#common/collections.js';
import { enqueue } from '../../models/jobs.js';
import { among, insertRows } from '../../models/rows.js';
import { findManagers } from '../../models/users.js';

const requestNotice = (topic, userId, { id }, runAt) => ({
  payload: { topic, userId, requestId: id },
  runAt,
});

const morningOf = (day) => new Date(Date.parse(tokyoDayStart(day)) + 9 * HOUR).toISOString();

function dueNotices(request) {
  const notice = (topic, days) =>
    requestNotice(topic, request.ownerId, request, morningOf(shiftDay(request.dueDate, days)));
  return [notice('dueSoon', -1), notice('overdue', 1)].filter(({ runAt }) => runAt > nowInstant());
}

/** One notice now, and one for the mornings before and after the due date. */
export const noticeOfRequest = (tx, request) =>
  enqueue(tx, 'mailRequestNotice', [
    requestNotice('sent', request.ownerId, request),
    ...(request.dueDate ? dueNotices(request) : []),
  ]);

export const noticeOfReminder = (tx, request) =>
  enqueue(tx, 'mailRequestNotice', [requestNotice('reminded', request.ownerId, request)]);

/** Goes to the manager who asked, or to the whole office if that manager has left. */
export async function noticeOfDecision(tx, request) {
  const managers = await findManagers(tx, [request.companyId]);
  const sender = managers.find(({ id }) => id === request.senderId);
  const notices = (sender ? [sender] : managers).map(({ id }) => requestNotice(request.status, id, request));
  await enqueue(tx, 'mailRequestNotice', notices);
}

const monthKey = ({ ownerId, month }) => `${ownerId}:${month}`;

/** Keeps the months that their owners have not been told of. A retraction makes its month news again. */
async function untoldMonths(tx, months) {
  const retracted = await tx.db
    .selectFrom('reports')
    .select(['ownerId', 'month'])
    .where('companyId', '=', months[0].companyId)
    .where(among(tx, 'ownerId', unique(months.map(({ ownerId }) => ownerId))))
    .where('status', '=', 'retracted')
    .execute();
  const retractions = groupBy(retracted, monthKey);
  const byKey = indexBy(
    months,
    (month) => `${monthKey(month)}:${retractions.get(monthKey(month))?.length ?? 0}`,
  );
  const rows = [...byKey.keys()].sort().map((key) => ({ key }));
  const added = await insertRows(tx, 'reportNotices', rows, (query) =>
    query.onConflict((conflict) => conflict.doNothing()).returning('key'),
  );
  return added.map(({ key }) => byKey.get(key));
}

/** One email for each owner and month, however many reports it has and whether or not they are published together. */
export async function noticeOfReports(tx, reports, { corrected = false } = {}) {
  if (reports.length === 0) return;
  const months = [...indexBy(reports, monthKey).values()];
  const topic = corrected ? 'corrected' : 'published';
  await enqueue(
    tx,
    'mailReportNotice',
    (corrected ? months : await untoldMonths(tx, months)).map(({ ownerId, month }) => ({
      payload: { topic, userId: ownerId, month },
    })),
  );
}
