import contentDisposition from 'content-disposition';
import { z } from 'zod';
import { PUBLIC } from './access.js';

/** The options of a route that a signed link leads to. */
export const BY_SIGNED_LINK = { config: PUBLIC, schema: { querystring: z.object({ token: z.string() }) } };

/** Marks a reply as a file to save. A user's file must never run as a page of the app. */
const asDownload = (reply, { fileName, mime }) =>
  reply.type(mime).headers({
    'content-disposition': contentDisposition(fileName.replace(/[\\/]/g, '_'), { fallback: false }),
    'content-security-policy': "default-src 'none'; sandbox",
    'x-content-type-options': 'nosniff',
    'cache-control': 'private, no-store',
  });

/** Answers with a file that was made for this request. `bytes` is a buffer or a stream. */
export const sendMadeFile = (reply, file) => asDownload(reply, file).send(file.bytes);

/** Answers with a file from the store, or the range of it that was asked for. */
export const sendStoredFile = (reply, file) =>
  asDownload(reply, file).sendFile(file.storageKey, { contentType: false, cacheControl: false });
