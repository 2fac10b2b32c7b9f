import { z } from 'zod';
import { MEDIA_PURPOSES } from '#common/enums.js';
import { byId, id } from '#common/schemas/fields.js';
import { LINKED } from '../app/http/access.js';
import { BY_SIGNED_LINK, sendStoredFile } from '../app/http/download.js';
import { takingFile, withUploadedFile } from '../app/http/uploadedFile.js';
import { FILE_PATH, linkToFile, openFileLink } from '../app/services/files/fileLinks.js';
import { storeUpload } from '../app/services/files/uploads.js';

const uploadFields = z.object({
  mime: z.string(),
  size: z.coerce.number().int().min(0),
  clientId: id.optional(),
  purpose: z.enum(MEDIA_PURPOSES).optional(),
});

export default async function mediaRoutes(app, { ctx }) {
  app.post('/media', takingFile(LINKED, uploadFields), (request) =>
    withUploadedFile(request, (upload) => storeUpload(ctx, request.actor, upload)),
  );
  app.get('/media/:id', { schema: { params: byId } }, ({ actor, params }) =>
    linkToFile(ctx, actor, 'media', params.id),
  );
  app.get('/documents/:id/file', { schema: { params: byId } }, ({ actor, params }) =>
    linkToFile(ctx, actor, 'document', params.id),
  );

  app.get(FILE_PATH, BY_SIGNED_LINK, async ({ query }, reply) =>
    sendStoredFile(reply, await openFileLink(ctx, query.token)),
  );
}
