import { LANGUAGES } from '#common/enums.js';
import { actorOfToken } from '../services/accounts/sessions.js';
import { Refusal } from '../support/refusal.js';
import Negotiator from 'negotiator';

/** A route's `config`. Without one, a route needs a session and takes any user. */
export const PUBLIC = { access: 'public' };
export const OWNERS = { access: 'owner' };
export const LINKED = { access: 'linked' };

/** The options of a manager's route. */
export const forManagers = (schema) => ({ config: { access: 'manager' }, schema });

const ALLOWS = {
  manager: ({ role }) => role === 'manager',
  owner: ({ role }) => role === 'owner',
  linked: ({ companyId }) => companyId !== null,
};

export const languageOf = (request) => new Negotiator(request).language(LANGUAGES) ?? 'en';

/** Sets `request.actor` before the body is read. */
export function guardAccess(app, ctx) {
  app.decorateRequest('actor', null);
  app.addHook('onRequest', async (request) => {
    const { access } = request.routeOptions.config;
    if (access === 'public' || request.is404) return;
    request.actor = await actorOfToken(ctx, request.headers.authorization?.replace(/^Bearer /i, '') ?? '');
    if (access && !ALLOWS[access](request.actor)) throw new Refusal(403, `${access}_only`);
  });
}
