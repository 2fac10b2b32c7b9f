import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { isInFolder } from '#common/folders.js';
import { matchesSearch, searchTextOf } from '#common/text.js';
import { TRANSIENT } from '../config/queryClient';
import { useUser } from '../contexts/SessionContext';
import { fetchDocument, fetchDocuments, fetchFolders, fetchNewest } from '../services/documents';
import { catchUpOnRecalls, detailKey, findSavedDocument, LISTS_KEY } from '../sync/savedDocuments';
import { usePagedQuery } from './usePagedQuery';

/** How many of the newest documents are kept, so that folders can be read offline without having been opened. */
const KEPT = { owner: 300, company: 50 };

/** An owner's own queries carry no `ownerId`, so that they have one key whatever link led to them. */
function useScope(ownerId) {
  const own = useUser().role === 'owner';
  return { ownerId: own ? undefined : ownerId, kept: own || ownerId ? KEPT.owner : KEPT.company };
}

/** One document. Until its details come, or offline, what a saved list says of it. `gone` once it is recalled. */
export function useDocument(id) {
  const queryClient = useQueryClient();
  const query = useQuery({ queryKey: detailKey(id), queryFn: () => fetchDocument(id), enabled: Boolean(id) });
  const gone = query.error?.status === 404;
  const known = query.data ?? findSavedDocument(queryClient, (document) => document.id === id);
  return { ...query, gone, data: gone ? undefined : known };
}

export function useFolders(forOwnerId, options) {
  const { ownerId } = useScope(forOwnerId);
  return useQuery({
    queryKey: ['documents', 'folders', { ownerId }],
    queryFn: () => fetchFolders(ownerId),
    ...options,
  });
}

/** The newest of one owner's documents, or of the company's. */
function useNewestDocuments(forOwnerId, options) {
  const { ownerId, kept } = useScope(forOwnerId);
  return usePagedQuery({
    queryKey: [...LISTS_KEY, 'newest', { ownerId }],
    fetchPage: () => fetchNewest(ownerId, kept),
    ...options,
  });
}

/** Those among the newest that the other side sent and this side has not opened. */
export const useUnopenedDocuments = (ownerId) =>
  (useNewestDocuments(ownerId).data ?? []).filter(({ isNew }) => isNew);

function useDocumentList(filter, options) {
  const params = { ...filter, ownerId: useScope(filter.ownerId).ownerId };
  return usePagedQuery({
    queryKey: [...LISTS_KEY, params],
    fetchPage: (cursor) => fetchDocuments({ ...params, cursor }),
    ...options,
  });
}

const cannotLoad = ({ isPaused, isError }) => isPaused || isError;

/**
 * A folder's files. Where the newest documents were synced later than the folder itself, they give its top.
 * `partial` says that the server could not be asked for the rest.
 */
export function useFolderFiles({ ownerId, propertyId, docType, year }) {
  const folder = useDocumentList({ ownerId, propertyId, docType, year });
  const { data: newest, dataUpdatedAt } = useNewestDocuments(ownerId);
  const partial = cannotLoad(folder);
  const outdated = Boolean(newest) && (!folder.data || (partial && dataUpdatedAt > folder.dataUpdatedAt));

  const data = useMemo(() => {
    if (!outdated) return folder.data;
    const top = newest.filter((document) => isInFolder(document, { propertyId, docType, year }));
    const rest = (folder.data ?? []).filter(({ createdAt }) => createdAt < newest.at(-1)?.createdAt);
    return top.length + rest.length > 0 ? [...top, ...rest] : undefined;
  }, [outdated, newest, folder.data, propertyId, docType, year]);

  return { ...folder, data, partial };
}

/** Without the server, a search covers the titles of the newest documents, and is `partial`. */
export function useDocumentSearch(ownerId, q) {
  const search = useDocumentList({ ownerId, q }, TRANSIENT);
  const newest = useNewestDocuments(ownerId);
  if (search.data || !newest.data || !cannotLoad(search)) return search;
  return {
    ...search,
    partial: true,
    data: newest.data.filter(({ title }) => matchesSearch(searchTextOf(title), q)),
  };
}

/** For as long as someone is signed in: clears recalled documents off the device, and keeps an owner's lists on it. */
export function useDocumentSync() {
  const { id, role } = useUser();
  const queryClient = useQueryClient();
  const unseen = { notifyOnChangeProps: [] };
  useQuery({
    queryKey: ['documents', 'recalls'],
    queryFn: () => catchUpOnRecalls(queryClient, id),
    ...TRANSIENT,
    ...unseen,
  });
  useFolders(undefined, { ...unseen, enabled: role === 'owner' });
  useNewestDocuments(undefined, { ...unseen, enabled: role === 'owner' });
}
