import { isOverdue } from '#common/requests.js';

export function requestResource({ searchText, sortKey, closingClientId, ...row }) {
  const [documents, media, history] = [row.documents, row.media, row.history].map((json) => JSON.parse(json));
  return {
    ...row,
    documents,
    documentIds: documents.map(({ id }) => id),
    media,
    mediaIds: media.map(({ id }) => id),
    history,
    overdue: isOverdue(row),
  };
}
