import { z } from 'zod';
import { DOC_TYPES } from '#common/enums.js';
import { documentChanges } from '#common/schemas/documents.js';
import {
  byId,
  id,
  instant,
  listQuery,
  optional,
  requiredText,
  search,
  year,
} from '#common/schemas/fields.js';
import { languageOf } from '../app/http/access.js';
import { BY_SIGNED_LINK, sendMadeFile } from '../app/http/download.js';
import { ARCHIVE_PATH, linkToArchive, openArchive } from '../app/services/documents/documentArchive.js';
import {
  changeDocument,
  listFolders,
  markOpened,
  readDocument,
} from '../app/services/documents/documents.js';
import { listDocuments } from '../app/services/documents/documentSearch.js';
import { suggestFolder } from '../app/services/documents/filingSuggestions.js';
import { listRecalls, recallDocument } from '../app/services/documents/recall.js';

const folder = z.object({
  ownerId: id.optional(),
  propertyId: id.optional(),
  docType: z.enum(DOC_TYPES).optional(),
  year: year.optional(),
});
const documentsQuery = listQuery.extend({ ...folder.shape, q: search, sha256: z.hash('sha256').optional() });
const recallsQuery = listQuery.extend({ since: instant.optional() });
const pickedFile = z.object({ threadId: id, fileName: requiredText(2000), mediaId: optional(id) });

export default async function documentRoutes(app, { ctx }) {
  app.get('/documents', { schema: { querystring: documentsQuery } }, ({ actor, query }) =>
    listDocuments(ctx, actor, query),
  );
  app.get('/documents/folders', { schema: { querystring: listQuery } }, ({ actor, query }) =>
    listFolders(ctx, actor, query),
  );
  app.get('/documents/recalls', { schema: { querystring: recallsQuery } }, ({ actor, query }) =>
    listRecalls(ctx, actor, query),
  );
  app.post('/documents/suggestions', { schema: { body: pickedFile } }, ({ actor, body }) =>
    suggestFolder(ctx, actor, body),
  );

  app.get('/documents/archive', { schema: { querystring: folder } }, (request) =>
    linkToArchive(ctx, request.actor, languageOf(request), request.query),
  );
  app.get(ARCHIVE_PATH, BY_SIGNED_LINK, async ({ query }, reply) =>
    sendMadeFile(reply, await openArchive(ctx, query.token)),
  );

  app.get('/documents/:id', { schema: { params: byId } }, ({ actor, params }) =>
    readDocument(ctx, actor, params.id),
  );
  app.patch(
    '/documents/:id',
    { schema: { params: byId, body: documentChanges } },
    ({ actor, params, body }) => changeDocument(ctx, actor, params.id, body),
  );
  app.post('/documents/:id/opened', { schema: { params: byId } }, ({ actor, params }) =>
    markOpened(ctx, actor, params.id),
  );
  app.post('/documents/:id/recall', { schema: { params: byId } }, ({ actor, params }) =>
    recallDocument(ctx, actor, params.id),
  );
}
