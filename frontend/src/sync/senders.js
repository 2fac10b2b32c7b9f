import { api } from '../services/api';

/** How each kind of outbox item reaches the server. The cache is updated before the item leaves the outbox. */
export const createSenders = ({ queryClient }) => ({
  async message({ id, payload: { threadId, document, ...body } }, mediaIds) {
    const attached = document ? { document: { ...document, mediaId: mediaIds[0] } } : { mediaIds };
    await api.post(`/threads/${threadId}/messages`, { ...body, ...attached, clientId: id });
  },

  async decision({ id, payload: { requestId, decision, comment } }) {
    try {
      await api.post(`/requests/${requestId}/decision`, { clientId: id, decision, comment });
    } finally {
      await queryClient.invalidateQueries({ queryKey: ['requests'] });
    }
  },
});
