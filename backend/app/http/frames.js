import { z } from 'zod';
import { messageFrame } from '#common/schemas/messages.js';
import { asRefusal, parseInput } from '../support/refusal.js';

/** What a client may send, and the frame that answers it. */
export const FRAME_HANDLERS = {
  ping: async () => ({ type: 'pong' }),

  async 'message.send'({ actor, language }, data, { sendMessage, log }) {
    try {
      return { type: 'message.ack', data: await sendMessage(actor, parseInput(messageFrame, data)) };
    } catch (error) {
      const refusal = asRefusal(error, log);
      return {
        type: 'message.refused',
        data: {
          clientId: typeof data.clientId === 'string' ? data.clientId : null,
          status: refusal.status,
          ...refusal.describe(language ?? actor.language),
        },
      };
    }
  },
};

const frameShape = z.object({
  type: z.enum(Object.keys(FRAME_HANDLERS)),
  data: z.looseObject({}).default({}),
});

/** `{type, data}`, or null if the bytes are no frame that a client may send. */
export function readFrame(bytes) {
  try {
    return frameShape.parse(JSON.parse(bytes));
  } catch {
    return null;
  }
}
