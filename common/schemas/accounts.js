import { z } from 'zod';
import { LANGUAGES } from '../enums.js';
import { INVITE_CODE_LENGTH } from '../limits.js';
import { id, line, optional, text, typedCode } from './fields.js';

// Japanese carriers once gave out addresses with a doubled or final dot before the @. The mailer puts those in quotes.
const ADDRESS = /^[\w'+-][\w'+.-]*@(?:[a-z\d][a-z\d-]*\.)+[a-z]{2,}$/;

export const email = typedCode
  .transform((value) => value.toLowerCase())
  .pipe(z.email({ pattern: ADDRESS, error: 'email' }).max(254));

// Codes are shown and read out in groups, so people type dashes between them.
const groupedCode = typedCode.transform((value) => value.replace(/[-‐−–ー]/g, '').toUpperCase());

export const codeRequest = z.object({ email });

export const codeCheck = z.object({
  email,
  code: groupedCode.pipe(z.string().regex(/^\d{6}$/, 'signInCode')),
});

export const profileChange = z
  .object({
    displayName: line(),
    language: z.enum(LANGUAGES),
    notifyMessages: z.boolean(),
    notifyRequests: z.boolean(),
    notifyReports: z.boolean(),
    pushToken: optional(text(1000)),
  })
  .partial();

export const newInvitation = z
  .object({ ownerName: line().optional(), ownerId: id.optional() })
  .refine(({ ownerName, ownerId }) => ownerName || ownerId, { path: ['ownerName'], message: 'required' });

export const invitationAcceptance = z.object({
  code: groupedCode.pipe(z.string().regex(new RegExp(`^[A-Z0-9]{${INVITE_CODE_LENGTH}}$`), 'inviteCode')),
});

export const newCompany = z.object({ name: line(), manager: email, managerName: line().optional() });

export const newColleague = z.object({ email, displayName: optional(line()) });

export const nameChange = z.object({ displayName: line() });
