import { api } from './api';

export const fetchThreads = (params) => api.get('/threads', { params });
export const fetchThread = (id) => api.get(`/threads/${id}`);
export const markThreadRead = (id, upTo) => api.post(`/threads/${id}/read`, { upTo });

/** `{items, next, clock}`. `params` may hold `before` or `since`. */
export const fetchMessages = (threadId, params) => api.get(`/threads/${threadId}/messages`, { params });
export const postMessage = ({ threadId, ...body }, options) =>
  api.post(`/threads/${threadId}/messages`, body, options);
export const deleteMessage = (id) => api.delete(`/messages/${id}`);
