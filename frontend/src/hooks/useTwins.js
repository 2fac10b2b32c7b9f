import { onlineManager, useQueries, useQueryClient } from '@tanstack/react-query';
import { TRANSIENT } from '../config/queryClient';
import { sha256Of } from '../services/device/digest';
import { fetchDocuments } from '../services/documents';
import { findSavedDocument } from '../sync/savedDocuments';

/** The owner's document that has this file's bytes, or null. Offline, only the saved lists can tell. */
async function findTwin(queryClient, ownerId, file) {
  const sha256 = await sha256Of(file);
  const twin = onlineManager.isOnline()
    ? (await fetchDocuments({ ownerId, sha256, limit: 1 })).items[0]
    : findSavedDocument(
        queryClient,
        (document) => document.ownerId === ownerId && document.sha256 === sha256,
      );
  return twin ?? null;
}

/** A query for each file, whose data is the document that this owner already has with the same bytes. */
export function useTwins(ownerId, files) {
  const queryClient = useQueryClient();
  return useQueries({
    queries: files.map((file) => ({
      queryKey: ['filing', 'twin', ownerId, file.id],
      queryFn: () => findTwin(queryClient, ownerId, file),
      enabled: Boolean(ownerId),
      networkMode: 'always',
      ...TRANSIENT,
    })),
  });
}
