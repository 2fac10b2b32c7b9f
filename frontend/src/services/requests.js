import { api } from './api';

export const fetchRequests = (params) => api.get('/requests', { params });
export const fetchRequestCounts = (params) => api.get('/requests/counts', { params });
export const fetchRequest = (id) => api.get(`/requests/${id}`);
export const fetchRequestFigures = (id) => api.get(`/requests/${id}/figures`);
export const postRequest = (request) => api.post('/requests', request);
export const withdrawRequest = (id, withdrawal) => api.post(`/requests/${id}/withdraw`, withdrawal);
export const remindOfRequest = (id) => api.post(`/requests/${id}/remind`);
