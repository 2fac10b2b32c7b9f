import { codeCheck, codeRequest, profileChange } from '#common/schemas/accounts.js';
import { languageOf, PUBLIC } from '../app/http/access.js';
import { accountResource } from '../app/resources/user.js';
import { changeProfile, deleteSignIn } from '../app/services/accounts/profile.js';
import { signOut } from '../app/services/accounts/sessions.js';
import { sendCode, verifyCode } from '../app/services/accounts/signIn.js';

const visitorOf = (request) => ({ ip: request.ip, language: languageOf(request) });

export default async function authRoutes(app, { ctx }) {
  app.post('/auth/request-code', { config: PUBLIC, schema: { body: codeRequest } }, (request) =>
    sendCode(ctx, request.body, visitorOf(request)),
  );
  app.post('/auth/verify', { config: PUBLIC, schema: { body: codeCheck } }, (request) =>
    verifyCode(ctx, request.body, visitorOf(request)),
  );
  app.post('/auth/sign-out', ({ actor }) => signOut(ctx, actor));

  app.get('/me', async ({ actor }) => accountResource(actor));
  app.patch('/me', { schema: { body: profileChange } }, ({ actor, body }) => changeProfile(ctx, actor, body));
  app.delete('/me', ({ actor }) => deleteSignIn(ctx, actor));
}
