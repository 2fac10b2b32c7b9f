import { pick } from '#common/collections.js';
import { canReissue, DOC_TYPE_OF_REQUEST } from '#common/requests.js';
import { searchTextOf } from '#common/text.js';
import { announce } from '../../events/announce.js';
import { findRequest, historyEntry, selectRequests } from '../../models/requests.js';
import { hasRows, insertRow } from '../../models/rows.js';
import { transact } from '../../models/transaction.js';
import { findVisible, ownershipOf } from '../../models/visibility.js';
import { requestResource } from '../../resources/request.js';
import { newId } from '../../support/ids.js';
import { invalidField, Refusal } from '../../support/refusal.js';
import { appendMessages } from '../chat/timeline.js';
import { fileAttachments } from '../documents/filing.js';
import { shareMedia } from '../files/attachments.js';
import { noticeOfRequest } from '../notices/notices.js';
import { lockOpenProperty } from '../properties/properties.js';
import { lockOpenRoom } from '../properties/rooms.js';
import { recordEvent } from './requests.js';

/** Sorts after every due date. */
const NO_DUE_DATE = '9999';

async function checkPlace(tx, actor, thread, { propertyId, roomId }) {
  await lockOpenProperty(tx, actor, propertyId, thread.ownerId);
  if (!roomId) return;
  if (!(await hasRows(tx, 'rooms', { id: roomId, propertyId })))
    throw invalidField('roomId', 'roomOfProperty');
  await lockOpenRoom(tx, actor, roomId);
}

/** Links the earlier request to the new one. Resolves to its photos and videos, which may be sent again. */
async function replaceRequest(tx, actor, thread, replacesId, replacedById) {
  const earlier = await findRequest(tx, actor, replacesId, thread.ownerId);
  if (!canReissue(earlier)) throw new Refusal(409, 'request_not_reissuable');
  return (await recordEvent(tx, earlier, historyEntry('reissued', actor), { replacedById })).media;
}

async function attachMedia(tx, actor, thread, mediaIds, earlierMedia) {
  const kept = earlierMedia.filter(({ id }) => mediaIds.includes(id));
  const added = mediaIds.filter((id) => !kept.some((media) => media.id === id));
  return [...kept, ...(await shareMedia(tx, actor, thread, added))];
}

async function attachDocuments(tx, actor, thread, requestId, { documents, propertyId, type }) {
  if (documents.length === 0) return [];
  const attachments = documents.map((document) => ({
    ...document,
    propertyId,
    docType: document.docType ?? DOC_TYPE_OF_REQUEST[type],
  }));
  const filed = await fileAttachments(tx, actor, thread, attachments, { requestId });
  return filed.map((document) => ({
    ...pick(document, ['id', 'title', 'mime', 'sha256']),
    recalledAt: null,
  }));
}

async function storeRequest(tx, actor, thread, input) {
  const id = newId();
  const sent = historyEntry('sent', actor);
  const earlierMedia = input.replacesId ? await replaceRequest(tx, actor, thread, input.replacesId, id) : [];
  await insertRow(tx, 'requests', {
    id,
    ...ownershipOf(thread),
    ...pick(input, ['clientId', 'threadId', 'propertyId', 'roomId', 'replacesId']),
    ...pick(input, ['type', 'title', 'body', 'amount', 'dueDate']),
    documents: JSON.stringify(await attachDocuments(tx, actor, thread, id, input)),
    media: JSON.stringify(await attachMedia(tx, actor, thread, input.mediaIds, earlierMedia)),
    history: JSON.stringify([sent]),
    status: 'pending',
    searchText: searchTextOf(input.title, input.body),
    sortKey: input.dueDate ?? NO_DUE_DATE,
    senderId: actor.id,
    createdAt: sent.at,
  });
  return requestResource(await findRequest(tx, actor, id));
}

/** The request, its filed documents, its chat card and its notices are stored together or not at all. */
export const sendRequest = (ctx, actor, input) =>
  transact(ctx, async (tx) => {
    const thread = await findVisible(tx, actor, 'threads', input.threadId, { lock: true });
    const replayed = await selectRequests(tx, actor)
      .where('requests.senderId', '=', actor.id)
      .where('requests.clientId', '=', input.clientId)
      .executeTakeFirst();
    if (replayed) return requestResource(replayed);

    await checkPlace(tx, actor, thread, input);
    const request = await storeRequest(tx, actor, thread, input);
    announce(tx, request, 'request.updated', request);
    await appendMessages(tx, [{ thread, sender: actor, kind: 'request', requestId: request.id }]);
    await noticeOfRequest(tx, request);
    return request;
  });
