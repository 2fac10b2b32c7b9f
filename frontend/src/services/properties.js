import { api, getAll } from './api';

export const fetchProperties = (params) => getAll('/properties', params);
export const fetchProperty = (id) => api.get(`/properties/${id}`);
export const fetchRoom = (id) => api.get(`/rooms/${id}`);
export const searchProperties = (params) => api.get('/properties', { params });

/** `kind` is properties, rooms or contracts. Without an `id` the record is created. */
export const saveRecord = (kind, id, fields) =>
  id ? api.patch(`/${kind}/${id}`, fields) : api.post(`/${kind}`, fields);
export const deleteRecord = (kind, id) => api.delete(`/${kind}/${id}`);
