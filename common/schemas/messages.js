import { z } from 'zod';
import { MAX_ATTACHMENTS, MAX_BODY } from '../limits.js';
import { attachment, id, optional, text } from './fields.js';

export const newMessage = z
  .object({
    clientId: id,
    text: optional(text(MAX_BODY)),
    mediaIds: z.array(id).max(MAX_ATTACHMENTS).default([]),
    document: attachment.nullish(),
    /** The request that a question is about. */
    requestId: optional(id),
  })
  .refine(({ text, mediaIds, document }) => text || mediaIds.length > 0 || document, {
    path: ['text'],
    message: 'required',
  });

export const messageFrame = newMessage.safeExtend({ threadId: id });
