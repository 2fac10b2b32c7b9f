import { asRefusal, invalidInput, notFound } from '../support/refusal.js';
import { languageOf } from './access.js';

export const errorAnswerer = (ctx) => (error, request, reply) => {
  const refusal = asRefusal(error, ctx.log);
  const body = refusal.describe(languageOf(request));
  if (body.retryAfterSec) reply.header('retry-after', body.retryAfterSec);
  return reply.code(refusal.status).type('application/json').send(body);
};

/** Validates with each route's Zod schemas, and gives every failure the same shape. */
export function answerErrors(app, ctx) {
  app.setValidatorCompiler(({ schema }) => (input) => {
    const { data, error } = schema.safeParse(input ?? {});
    return error ? { error: invalidInput(error.issues) } : { value: data };
  });

  // Clients often send a JSON content type with no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    parseJson(request, body || '{}', done),
  );

  app.setErrorHandler(errorAnswerer(ctx));
  app.setNotFoundHandler(async () => {
    throw notFound();
  });
}
