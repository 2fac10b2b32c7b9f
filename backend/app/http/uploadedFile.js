import { invalidField, parseInput, Refusal } from '../support/refusal.js';

/** The options of a route that takes one file. A multipart body is streamed, so its `fields` cannot be in `schema`. */
export const takingFile = (config, fields) => ({ config: { ...config, uploadFields: fields } });

/**
 * Calls `use({stream, fileName, …fields})` with a multipart body's one file, and the fields that came before
 * it, checked as `takingFile` was told. Whatever `use` leaves unread is dropped, so that the client can read the reply.
 */
export async function withUploadedFile(request, use) {
  const part = await request.file().catch(() => {
    throw new Refusal(422, 'malformed');
  });
  if (!part) throw invalidField('file', 'required');
  try {
    const fields = Object.fromEntries(
      Object.entries(part.fields).map(([name, field]) => [name, field.value]),
    );
    const fileName = (fields.fileName ?? part.filename ?? '')
      .toWellFormed()
      .replace(/\p{Cc}/gu, '')
      .normalize('NFC')
      .slice(-255);
    return await use({
      ...parseInput(request.routeOptions.config.uploadFields, fields),
      stream: part.file,
      fileName,
    });
  } finally {
    part.file.resume();
  }
}
