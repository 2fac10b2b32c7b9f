import { api } from './api';

export const fetchBoard = (params) => api.get('/reports/board', { params });
export const fetchBoardDrafts = async (params) => (await api.get('/reports/board/drafts', { params })).items;
export const fetchWorksheet = (params) => api.get('/reports/editor', { params });

/** `report` is the draft as last seen, or null if the month has none. */
export const saveDraft = (report, { propertyId, month, ...content }) =>
  report
    ? api.put(`/reports/${report.id}`, { ...content, version: report.version })
    : api.post('/reports', { ...content, propertyId, month });

export const deleteDraft = ({ id, version }) => api.delete(`/reports/${id}`, { params: { version } });
export const publishDraft = ({ id, version }) => api.post(`/reports/${id}/publish`, { version });

export const publishDrafts = (drafts) =>
  api.post('/reports/publish', {
    reportIds: drafts.map(({ id }) => id),
    versions: Object.fromEntries(drafts.map(({ id, version }) => [id, version])),
  });

export const correctReport = ({ id, version }, content) =>
  api.post(`/reports/${id}/corrections`, { ...content, version });

export const retractReport = ({ id, version }, reason) =>
  api.post(`/reports/${id}/retract`, { reason, version });
