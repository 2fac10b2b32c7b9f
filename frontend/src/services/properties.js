import { api, getAll } from './api';

export const fetchProperties = (params) => getAll('/properties', params);
export const fetchProperty = (id) => api.get(`/properties/${id}`);
export const fetchRoom = (id) => api.get(`/rooms/${id}`);
