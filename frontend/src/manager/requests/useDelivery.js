import { useEffect, useRef, useState } from 'react';
import { newClientId } from '../../services/device/ids';
import { uploadMedia } from '../../services/media';
import { postRequest } from '../../services/requests';
import { fetchThreads } from '../../services/threads';
import { docTypeOf } from './docTypeOf';

const hashesOf = (files) => files.map(({ sha256 }) => sha256).join();

/** False for a request that an earlier attempt stored, unheard, before the form was edited. */
const isAsComposed = (request, fields, files) =>
  Object.entries(fields).every(([name, value]) => request[name] === (value ?? null)) &&
  hashesOf([...request.documents, ...request.media]) === hashesOf(files);

/**
 * Uploads and posts a composed request. A retry uploads no file twice and makes no second request. `deliver`
 * resolves to `{request, asComposed}`, or to null if the screen was left in time to send nothing.
 */
export function useDelivery(replacesId) {
  const [clientId] = useState(newClientId);
  const [progress, setProgress] = useState(null);
  const uploaded = useRef(new Map());
  const leaving = useRef(null);

  useEffect(() => {
    leaving.current = new AbortController();
    return () => leaving.current.abort();
  }, []);

  async function uploadAll(files, signal) {
    for (const [index, file] of files.entries()) {
      if (uploaded.current.has(file.id)) continue;
      const onProgress = (part) => setProgress(Math.round(((index + part) * 100) / files.length));
      uploaded.current.set(file.id, await uploadMedia(file, { onProgress, signal }));
    }
  }

  const mediaOf = ({ file, media }) => media ?? uploaded.current.get(file.id);

  async function deliver({ ownerId, documents, pictures, ...fields }) {
    const { signal } = leaving.current;
    const attachments = [...documents, ...pictures];
    const files = attachments.flatMap(({ file }) => file ?? []);
    await uploadAll(files, signal).finally(() => setProgress(null));
    const [thread] = (await fetchThreads({ ownerId, limit: 1 })).items;
    if (signal.aborted) return null;
    const request = await postRequest({
      ...fields,
      clientId,
      threadId: thread.id,
      replacesId,
      documents: documents.map((document) => ({
        mediaId: mediaOf(document).id,
        title: document.title,
        docType: docTypeOf(fields.type, document),
      })),
      mediaIds: pictures.map((picture) => mediaOf(picture).id),
    });
    return { request, asComposed: isAsComposed(request, fields, attachments.map(mediaOf)) };
  }

  return { deliver, progress };
}
