import { z } from 'zod';
import { EXPORT_MIMES } from '#common/reportYear.js';
import { id, month, year } from '#common/schemas/fields.js';
import { languageOf } from '../app/http/access.js';
import { sendMadeFile } from '../app/http/download.js';
import { readLedgerIndex, readLedgerYear } from '../app/services/figures/ledger.js';
import { readSummary } from '../app/services/figures/summaries.js';
import { exportYear } from '../app/services/figures/yearlyExport.js';

const ofOwner = z.object({ ownerId: id.optional() });
const scope = ofOwner.extend({ propertyId: id.optional(), roomId: id.optional() });
const exportQuery = scope.extend({ year, format: z.enum(Object.keys(EXPORT_MIMES)) });

export default async function summaryRoutes(app, { ctx }) {
  app.get('/reports/summary', { schema: { querystring: scope.extend({ month }) } }, ({ actor, query }) =>
    readSummary(ctx, actor, query),
  );
  app.get('/reports/ledger', { schema: { querystring: ofOwner } }, ({ actor, query }) =>
    readLedgerIndex(ctx, actor, query),
  );
  app.get(
    '/reports/ledger/:year',
    { schema: { params: z.object({ year }), querystring: ofOwner.extend({ stamp: id.optional() }) } },
    ({ actor, params, query }) => readLedgerYear(ctx, actor, params.year, query),
  );
  app.get('/reports/export', { schema: { querystring: exportQuery } }, async (request, reply) =>
    sendMadeFile(reply, await exportYear(ctx, request.actor, languageOf(request), request.query)),
  );
}
