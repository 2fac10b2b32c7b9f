import { invitationAcceptance, newInvitation } from '#common/schemas/accounts.js';
import { forManagers } from '../app/http/access.js';
import { acceptInvitation, invite } from '../app/services/accounts/invitations.js';

export default async function invitationRoutes(app, { ctx }) {
  app.post('/invitations', forManagers({ body: newInvitation }), ({ actor, body }) =>
    invite(ctx, actor, body),
  );
  app.post('/invitations/accept', { schema: { body: invitationAcceptance } }, ({ actor, body, ip }) =>
    acceptInvitation(ctx, actor, body, ip),
  );
}
