import { z } from 'zod';
import { REQUEST_TYPES } from '../enums.js';
import { MAX_ATTACHMENTS, MAX_BODY, MAX_NOTE, MAX_TITLE } from '../limits.js';
import { attachment, day, id, line, optional, text, unsignedYen } from './fields.js';

/** What the composer asks for. */
export const requestFields = z.object({
  type: z.enum(REQUEST_TYPES),
  propertyId: id,
  roomId: optional(id),
  title: line(MAX_TITLE),
  body: text(MAX_BODY).default(''),
  amount: optional(unsignedYen),
  dueDate: optional(day),
});

export const newRequest = requestFields.extend({
  clientId: id,
  threadId: id,
  /** The rejected or withdrawn request that this one follows. */
  replacesId: optional(id),
  documents: z.array(attachment).max(MAX_ATTACHMENTS).default([]),
  mediaIds: z.array(id).max(MAX_ATTACHMENTS).default([]),
});

export const decisionFields = z
  .object({ decision: z.enum(['approved', 'rejected']), comment: optional(text(MAX_NOTE)) })
  .refine(({ decision, comment }) => decision === 'approved' || comment, {
    path: ['comment'],
    message: 'rejectComment',
  });

export const newDecision = decisionFields.safeExtend({ clientId: id });

export const withdrawal = z.object({ clientId: id.optional(), note: optional(text(MAX_NOTE)) });
