import { z } from 'zod';
import { BOARD_STATUSES } from '#common/enums.js';
import { byId, id, listQuery, month, search } from '#common/schemas/fields.js';
import {
  asSeen,
  bulkPublication,
  correction,
  draftChange,
  newReport,
  retraction,
} from '#common/schemas/reports.js';
import { forManagers } from '../app/http/access.js';
import { sendStoredFile } from '../app/http/download.js';
import { readReport } from '../app/services/reports/readReport.js';
import { correctReport, retractReport } from '../app/services/reports/reportAmendments.js';
import { listBoardDrafts, readBoard } from '../app/services/reports/reportBoard.js';
import { changeDraft, createDraft, deleteDraft, findDraftPdf } from '../app/services/reports/reportDrafts.js';
import { publishReport, publishReports } from '../app/services/reports/reportPublishing.js';
import { readWorksheet } from '../app/services/reports/reportWorksheet.js';

const boardFilter = z.object({ month, ownerId: id.optional(), q: search });
const boardQuery = listQuery.extend({ ...boardFilter.shape, status: z.enum(BOARD_STATUSES).optional() });
const worksheetQuery = z.object({ propertyId: id, month });
const versionQuery = z.object({ version: z.coerce.number().pipe(asSeen.shape.version.unwrap()).optional() });

export default async function reportRoutes(app, { ctx }) {
  app.get('/reports/board', forManagers({ querystring: boardQuery }), ({ actor, query }) =>
    readBoard(ctx, actor, query),
  );
  app.get('/reports/board/drafts', forManagers({ querystring: boardFilter }), ({ actor, query }) =>
    listBoardDrafts(ctx, actor, query),
  );
  app.get('/reports/editor', forManagers({ querystring: worksheetQuery }), ({ actor, query }) =>
    readWorksheet(ctx, actor, query),
  );
  app.get('/reports/:id', { schema: { params: byId } }, ({ actor, params }) =>
    readReport(ctx, actor, params.id),
  );
  app.get('/reports/:id/draft-pdf', forManagers({ params: byId }), async ({ actor, params }, reply) =>
    sendStoredFile(reply, await findDraftPdf(ctx, actor, params.id)),
  );

  app.post('/reports', forManagers({ body: newReport }), ({ actor, body }) => createDraft(ctx, actor, body));
  app.put('/reports/:id', forManagers({ params: byId, body: draftChange }), ({ actor, params, body }) =>
    changeDraft(ctx, actor, params.id, body),
  );
  app.delete(
    '/reports/:id',
    forManagers({ params: byId, querystring: versionQuery }),
    ({ actor, params, query }) => deleteDraft(ctx, actor, params.id, query),
  );

  app.post('/reports/publish', forManagers({ body: bulkPublication }), ({ actor, body }) =>
    publishReports(ctx, actor, body),
  );
  app.post('/reports/:id/publish', forManagers({ params: byId, body: asSeen }), ({ actor, params, body }) =>
    publishReport(ctx, actor, params.id, body),
  );
  app.post(
    '/reports/:id/corrections',
    forManagers({ params: byId, body: correction }),
    ({ actor, params, body }) => correctReport(ctx, actor, params.id, body),
  );
  app.post(
    '/reports/:id/retract',
    forManagers({ params: byId, body: retraction }),
    ({ actor, params, body }) => retractReport(ctx, actor, params.id, body),
  );
}
