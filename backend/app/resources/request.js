import { idsOf } from '#common/collections.js';
import { isOverdue } from '#common/requests.js';

const PRIVATE = { searchText: undefined, sortKey: undefined, closingClientId: undefined };

/** New keys come before the row: V8 takes twice as long over a list when keys are added to a copy, or left out of it. */
export function requestResource(row) {
  const [documents, media, history] = [row.documents, row.media, row.history].map((json) => JSON.parse(json));
  return {
    documentIds: idsOf(documents),
    mediaIds: idsOf(media),
    overdue: isOverdue(row),
    ...row,
    ...PRIVATE,
    documents,
    media,
    history,
  };
}
