import { api } from './api';

export const requestCode = (body) => api.post('/auth/request-code', body);
export const verifyCode = (body) => api.post('/auth/verify', body);
export const endSession = () => api.post('/auth/sign-out', {});
export const fetchSocketToken = async () => (await api.post('/auth/socket-token', {})).token;
export const fetchMe = () => api.get('/me');
export const changeMe = (changes) => api.patch('/me', changes);
export const acceptInvitation = (body) => api.post('/invitations/accept', body);
export const deleteMe = () => api.delete('/me');
