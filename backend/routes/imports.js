import { z } from 'zod';
import { MAX_IMPORT_REPORTS } from '#common/limits.js';
import { byId, id, month, optional, text } from '#common/schemas/fields.js';
import { forManagers, languageOf } from '../app/http/access.js';
import { sendMadeFile } from '../app/http/download.js';
import { takingFile, withUploadedFile } from '../app/http/uploadedFile.js';
import { forgetAnswers, readRememberedAnswers } from '../app/services/imports/importAnswers.js';
import { commitImport } from '../app/services/imports/importCommit.js';
import { answerImport, previewUpload, readImportedReport } from '../app/services/imports/importPreview.js';
import { makeTemplate } from '../app/services/imports/importTemplate.js';

const position = z.coerce.number().int().min(0).max(MAX_IMPORT_REPORTS);
const uploadFields = z.object({ month: optional(month) });
const answers = z.object({
  answers: z.record(id, text(100).nullable()).default({}),
  remember: z.boolean().default(true),
});
const commit = z.object({ add: z.array(position).max(MAX_IMPORT_REPORTS).default([]) });

export default async function importRoutes(app, { ctx }) {
  app.post('/reports/imports', takingFile(forManagers().config, uploadFields), (request) =>
    withUploadedFile(request, (upload) => previewUpload(ctx, request.actor, upload, languageOf(request))),
  );
  app.post('/reports/imports/:id/answers', forManagers({ params: byId, body: answers }), (request) =>
    answerImport(ctx, request.actor, request.params.id, request.body, languageOf(request)),
  );
  app.get(
    '/reports/imports/:id/reports/:position',
    forManagers({ params: byId.extend({ position }) }),
    ({ actor, params }) => readImportedReport(ctx, actor, params.id, params.position),
  );
  app.post(
    '/reports/imports/:id/commit',
    forManagers({ params: byId, body: commit }),
    ({ actor, params, body }) => commitImport(ctx, actor, params.id, body),
  );

  app.get('/reports/imports/answers', forManagers(), async ({ actor }) => ({
    items: await readRememberedAnswers(ctx, actor),
    next: null,
  }));
  app.delete('/reports/imports/answers/:id', forManagers({ params: byId }), ({ actor, params }) =>
    forgetAnswers(ctx, actor, [params.id]),
  );

  app.get(
    '/reports/imports/template',
    forManagers({ querystring: z.object({ month }) }),
    async (request, reply) =>
      sendMadeFile(reply, await makeTemplate(ctx, request.actor, request.query.month, languageOf(request))),
  );
}
