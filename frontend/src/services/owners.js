import { api, getAll } from './api';

export const fetchOwners = () => getAll('/owners');
export const fetchOwner = (id) => api.get(`/owners/${id}`);
export const inviteOwner = (body) => api.post('/invitations', body);
export const renameOwner = (id, body) => api.patch(`/owners/${id}`, body);
export const unlinkOwner = (id) => api.post(`/owners/${id}/unlink`, {});

export const fetchColleagues = () => getAll('/colleagues');
export const addColleague = (body) => api.post('/colleagues', body);
export const removeColleague = (id) => api.delete(`/colleagues/${id}`);
