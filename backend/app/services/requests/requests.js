// What can happen to a request once it is sent. Every change is made under its thread's lock.
import { tokyoDay } from '#common/calendar.js';
import { wasRemindedOn } from '#common/requests.js';
import { announce } from '../../events/announce.js';
import { historyEntry, lockRequest } from '../../models/requests.js';
import { updateRow } from '../../models/rows.js';
import { transact } from '../../models/transaction.js';
import { requestResource } from '../../resources/request.js';
import { Refusal } from '../../support/refusal.js';
import { appendMessages } from '../chat/timeline.js';
import { noticeOfDecision, noticeOfReminder } from '../notices/notices.js';

/** Adds a line to a request's history, along with what it changes, and tells both sides. */
export async function recordEvent(tx, request, entry, changes) {
  const history = JSON.stringify([...JSON.parse(request.history), entry]);
  const row = await updateRow(tx, 'requests', request.id, { ...changes, history });
  const changed = requestResource({ ...request, ...row });
  announce(tx, changed, 'request.updated', changed);
  return changed;
}

function requirePending({ status }) {
  if (status !== 'pending') throw new Refusal(409, `request_${status}`);
}

/** Ends a pending request as approved, rejected or withdrawn, and says so in chat. */
async function close(tx, actor, { thread, request }, { status, note, clientId }) {
  requirePending(request);
  const entry = historyEntry(status, actor, note);
  const closed = await recordEvent(tx, request, entry, {
    status,
    sortKey: entry.at,
    closingClientId: clientId,
    ...(status !== 'withdrawn' && { decisionComment: note, decidedAt: entry.at }),
  });
  const [message] = await appendMessages(tx, [
    { thread, sender: actor, kind: 'decision', text: note, requestId: request.id, clientId },
  ]);
  if (!message) throw new Refusal(409, 'client_id_used');
  if (status !== 'withdrawn') await noticeOfDecision(tx, closed);
  return closed;
}

/** A replay is looked for before the state is checked, so that a retry after a lost reply succeeds. */
const closeOnce = (ctx, actor, id, closing) =>
  transact(ctx, async (tx) => {
    const locked = await lockRequest(tx, actor, id);
    const { closingClientId, status } = locked.request;
    const closedByThisSide = (status === 'withdrawn') === (actor.role === 'manager');
    if (closedByThisSide && closingClientId === closing.clientId) return requestResource(locked.request);
    return close(tx, actor, locked, closing);
  });

export const decideRequest = (ctx, actor, id, { clientId, decision, comment }) =>
  closeOnce(ctx, actor, id, { status: decision, note: comment, clientId });

export const withdrawRequest = (ctx, actor, id, { clientId, note }) =>
  closeOnce(ctx, actor, id, { status: 'withdrawn', note, clientId });

/** Puts the request's card at the foot of the chat again, and mails the owner. */
export const remindOfRequest = (ctx, actor, id) =>
  transact(ctx, async (tx) => {
    const { thread, request } = await lockRequest(tx, actor, id);
    requirePending(request);
    if (wasRemindedOn(requestResource(request), tokyoDay())) throw new Refusal(409, 'request_reminded');
    await appendMessages(tx, [{ thread, sender: actor, kind: 'request', requestId: id }]);
    await noticeOfReminder(tx, request);
    return recordEvent(tx, request, historyEntry('reminded', actor));
  });

async function noteRecall(tx, actor, { id, requestId }) {
  const { request } = await lockRequest(tx, actor, requestId);
  const documents = JSON.parse(request.documents);
  const recalled = documents.find((document) => document.id === id);
  const entry = historyEntry('recalled', actor, recalled.title);
  recalled.recalledAt = entry.at;
  await recordEvent(tx, request, entry, { documents: JSON.stringify(documents) });
}

/** A request keeps the hash of a recalled document and notes the recall. One still pending is withdrawn. */
export async function onDocumentsRecalled(tx, actor, documents) {
  for (const document of documents.filter(({ requestId }) => requestId)) {
    await noteRecall(tx, actor, document);
    const locked = await lockRequest(tx, actor, document.requestId);
    if (locked.request.status === 'pending') await close(tx, actor, locked, { status: 'withdrawn' });
  }
}
