import contentDisposition from 'content-disposition';

/** Marks a reply as a file to save. A user's file must never run as a page of the app. */
export const asDownload = (reply, { fileName, mime }) =>
  reply.type(mime).headers({
    'content-disposition': contentDisposition(fileName.replace(/[\\/]/g, '_'), { fallback: false }),
    'content-security-policy': "default-src 'none'; sandbox",
    'x-content-type-options': 'nosniff',
    'cache-control': 'private, no-store',
  });
