import { z } from 'zod';
import { MAX_IMPORT_REPORTS } from '#common/limits.js';
import { byId, id, month, optional, text } from '#common/schemas/fields.js';
import { languageOf, MANAGERS } from '../app/http/access.js';
import { asDownload } from '../app/http/download.js';
import { withUploadedFile } from '../app/http/uploadedFile.js';
import { forgetAnswers, readRememberedAnswers } from '../app/services/importAnswers.js';
import { commitImport } from '../app/services/importCommit.js';
import {
  answerImport,
  makeTemplate,
  previewUpload,
  readImportedReport,
} from '../app/services/importPreview.js';

const XLSX = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const position = z.coerce.number().int().min(0).max(MAX_IMPORT_REPORTS);
const uploadFields = z.object({ month: optional(month) });
const answers = z.object({
  answers: z.record(id, text(100).nullable()).default({}),
  remember: z.boolean().default(true),
});
const commit = z.object({ add: z.array(position).max(MAX_IMPORT_REPORTS).default([]) });

export default async function importRoutes(app, { ctx }) {
  const route = (schema) => ({ config: MANAGERS, schema });

  app.post('/reports/imports', route(), (request) =>
    withUploadedFile(request, uploadFields, (upload) =>
      previewUpload(ctx, request.actor, upload, languageOf(request)),
    ),
  );
  app.post('/reports/imports/:id/answers', route({ params: byId, body: answers }), (request) =>
    answerImport(ctx, request.actor, request.params.id, request.body, languageOf(request)),
  );
  app.get(
    '/reports/imports/:id/reports/:position',
    route({ params: byId.extend({ position }) }),
    ({ actor, params }) => readImportedReport(ctx, actor, params.id, params.position),
  );
  app.post('/reports/imports/:id/commit', route({ params: byId, body: commit }), ({ actor, params, body }) =>
    commitImport(ctx, actor, params.id, body),
  );

  app.get('/reports/imports/answers', route(), async ({ actor }) => ({
    items: await readRememberedAnswers(ctx, actor),
    next: null,
  }));
  app.delete('/reports/imports/answers/:id', route({ params: byId }), ({ actor, params }) =>
    forgetAnswers(ctx, actor, [params.id]),
  );

  app.get(
    '/reports/imports/template',
    route({ querystring: z.object({ month }) }),
    async (request, reply) => {
      const bytes = await makeTemplate(ctx, request.actor, request.query.month, languageOf(request));
      return asDownload(reply, { fileName: `${request.query.month}.xlsx`, mime: XLSX }).send(bytes);
    },
  );
}
