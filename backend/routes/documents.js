import { z } from 'zod';
import { DOC_TYPES } from '#common/enums.js';
import { documentChanges } from '#common/schemas/documents.js';
import { byId, id, instant, listQuery, search } from '#common/schemas/fields.js';
import { changeDocument, listFolders, markOpened, readDocument } from '../app/services/documents.js';
import { listDocuments } from '../app/services/documentSearch.js';
import { listRecalls, recallDocument } from '../app/services/recall.js';

const folder = z.object({
  ownerId: id.optional(),
  propertyId: id.optional(),
  docType: z.enum(DOC_TYPES).optional(),
  year: z.string().regex(/^\d{4}$/).optional(),
});
const documentsQuery = listQuery.extend({ ...folder.shape, q: search, sha256: z.hash('sha256').optional() });
const recallsQuery = listQuery.extend({ since: instant.optional() });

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

  app.get('/documents/:id', { schema: { params: byId } }, ({ actor, params }) =>
    readDocument(ctx, actor, params.id),
  );
  app.patch('/documents/:id', { schema: { params: byId, body: documentChanges } }, ({ actor, params, body }) =>
    changeDocument(ctx, actor, params.id, body),
  );
  app.post('/documents/:id/opened', { schema: { params: byId } }, ({ actor, params }) =>
    markOpened(ctx, actor, params.id),
  );
  app.post('/documents/:id/recall', { schema: { params: byId } }, ({ actor, params }) =>
    recallDocument(ctx, actor, params.id),
  );
}
