import { api } from './api';

export const fetchLedgerIndex = (ownerId) => api.get('/reports/ledger', { params: { ownerId } });

/** A packed year. `kept` is given back if the server says that it is still right. */
export async function fetchLedgerYear(ownerId, year, kept) {
  const reply = await api.get(`/reports/ledger/${year}`, { params: { ownerId, stamp: kept?.stamp } });
  return reply.stamp === kept?.stamp ? kept : reply;
}
