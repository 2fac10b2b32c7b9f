import { api } from '../services/api';
import { postMessage } from '../services/threads';

/** How each kind of outbox item reaches the server. The cache is updated before the item leaves the outbox. */
export const createSenders = ({ queryClient, socket, histories }) => ({
  async message({ id, payload: { document, ...fields } }, { mediaIds, signal }) {
    const attached = document ? { document: { ...document, mediaId: mediaIds[0] } } : { mediaIds };
    const body = { ...fields, ...attached, clientId: id };
    // Whatever the socket does not acknowledge, REST settles: it stores the message once, or says why not.
    histories.receive((await socket.sendMessage(body)) ?? (await postMessage(body, { signal })));
  },

  async decision({ id, payload: { requestId, decision, comment } }, { signal }) {
    const refetch = () => queryClient.invalidateQueries({ queryKey: ['requests'] });
    try {
      await api.post(`/requests/${requestId}/decision`, { clientId: id, decision, comment }, { signal });
    } catch (error) {
      if (!error.temporary) await refetch();
      throw error;
    }
    await refetch();
  },
});
