import { describeIssue } from '#common/schemas/fields.js';
import { outageOf } from './outages.js';
import { translator } from './translate.js';

/** A request that the rules refuse. `code` is a key under `errors` in the locales, filled from `values`. */
export class Refusal extends Error {
  constructor(status, code, values = {}) {
    super(translator('en')(`errors.${code}`, { replace: values }));
    Object.assign(this, { status, code, values });
  }

  /** The body that the client gets. */
  describe(language) {
    const t = translator(language);
    const { code, values, issues } = this;
    const fields =
      issues &&
      Object.fromEntries(
        issues.toReversed().map(({ path, message }) => [path.join('.'), describeIssue(t, message)]),
      );
    return {
      code,
      message: t(`errors.${code}`, { replace: values }),
      fields,
      retryAfterSec: values.retryAfterSec,
    };
  }
}

export const notFound = () => new Refusal(404, 'not_found');

/** `issues` are Zod's. */
export const invalidInput = (issues) =>
  Object.assign(new Refusal(422, 'invalid'), { issues: issues.slice(0, 100) });

/** `message` is a key under `invalid`. */
export const invalidField = (field, message) => invalidInput([{ path: [field], message }]);

export function parseInput(schema, input) {
  const { data, error } = schema.safeParse(input);
  if (error) throw invalidInput(error.issues);
  return data;
}

const BY_STATUS = { 404: 'not_found', 413: 'too_large', 415: 'unsupported_type', 416: 'malformed' };

/** Turns anything thrown into a refusal, and logs what was not expected. */
export function asRefusal(error, log) {
  if (error instanceof Refusal) return error;
  const status = error.statusCode;
  if (status >= 400 && status < 500)
    return BY_STATUS[status] ? new Refusal(status, BY_STATUS[status]) : new Refusal(422, 'malformed');
  log.error({ err: error }, 'A request failed');
  return new Refusal(...(outageOf(error) ?? [500, 'server_error']));
}
