import { useQuery } from '@tanstack/react-query';
import { TRANSIENT } from '../config/queryClient';
import { useUser } from '../contexts/SessionContext';
import { posterOf } from '../services/device/videoPoster';
import { openFile } from '../services/fileCache';
import { fetchVideoUri } from '../services/media';
import { useSyncStatus } from './useOutbox';

/** Runs offline too, since the device may hold the file. What has loaded stays put when the app catches up. */
function useFileQuery(key, queryFn, options) {
  const { offline } = useSyncStatus();
  const { data, error, isFetching, refetch } = useQuery({
    ...TRANSIENT,
    queryKey: ['files', ...key],
    queryFn,
    networkMode: 'always',
    structuralSharing: false,
    staleTime: ({ state }) => (state.data ? 'static' : 0),
    ...options,
  });
  return { data, error, isFetching, refetch, isPaused: Boolean(error) && offline };
}

export function useDocumentFile({ id }) {
  const user = useUser();
  return useFileQuery([id], () => openFile(user.id, id, `/documents/${id}/file`));
}

// The hooks below take a media record, or a picked file, which has a `uri` of its own.

const videoUriOf = async ({ id, uri }) => uri ?? fetchVideoUri(id);

/** A photo, or a video's first frame. */
export function usePicture(media) {
  const user = useUser();
  const { id, uri, purpose } = media;
  return useFileQuery([id, uri], async () => {
    if (purpose === 'video') return posterOf(await videoUriOf(media));
    return uri ? media : openFile(user.id, id, `/media/${id}`);
  });
}

/** The link expires, so each viewing asks for its own. */
export const useVideoUri = (media) =>
  useFileQuery([media.id, 'stream'], () => videoUriOf(media), { gcTime: 0 });
