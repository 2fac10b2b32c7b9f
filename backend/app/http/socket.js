import { z } from 'zod';
import { messageFrame } from '#common/schemas/messages.js';
import { sendFrame } from '../events/hub.js';
import { asRefusal, parseInput } from '../support/refusal.js';

/** With this many frames unanswered, the socket is not read until they are. */
const MAX_IN_FLIGHT = 100;
const BAD_FRAME = 1008;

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
          clientId: data.clientId,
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

function readFrame(bytes) {
  try {
    return frameShape.parse(JSON.parse(bytes));
  } catch {
    return null;
  }
}

export function attendSocket(client, services) {
  const { socket } = client;
  let inFlight = 0;

  socket.on('message', async (bytes) => {
    if (socket.readyState !== socket.OPEN) return;
    const frame = readFrame(bytes);
    if (!frame) return socket.close(BAD_FRAME, 'Unknown frame');
    if (++inFlight === MAX_IN_FLIGHT) socket.pause();
    sendFrame(client, JSON.stringify(await FRAME_HANDLERS[frame.type](client, frame.data, services)));
    if (--inFlight === 0 && socket.isPaused) socket.resume();
  });
}
