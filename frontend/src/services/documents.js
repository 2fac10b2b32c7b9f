import { MAX_PAGE } from '#common/limits.js';
import { api, getAll } from './api';

export const fetchFolders = (ownerId) => getAll('/documents/folders', { ownerId });
export const fetchDocuments = (params) => api.get('/documents', { params });
export const fetchDocument = (id) => api.get(`/documents/${id}`);
export const fetchRecalls = (since) => getAll('/documents/recalls', { since });
export const fetchSuggestion = (body) => api.post('/documents/suggestions', body);

export const changeDocument = (id, changes) => api.patch(`/documents/${id}`, changes);
export const markOpened = (id) => api.post(`/documents/${id}/opened`);
export const recallDocument = (id) => api.post(`/documents/${id}/recall`);

/** The newest `count` documents, as one page. */
export async function fetchNewest(ownerId, count) {
  const items = [];
  let cursor;
  do {
    const page = await fetchDocuments({ ownerId, cursor, limit: Math.min(MAX_PAGE, count - items.length) });
    items.push(...page.items);
    cursor = page.next;
  } while (cursor && items.length < count);
  return { items, next: null };
}
