import { pick } from '#common/collections.js';

/** What colleagues see of a user. */
export const personResource = (row) =>
  pick(row, ['id', 'authId', 'role', 'companyId', 'displayName', 'email', 'createdAt']);

/** What users see of themselves. */
export const accountResource = (row) => ({
  ...personResource(row),
  ...pick(row, ['companyName', 'language', 'pushToken']),
  notifyMessages: Boolean(row.notifyMessages),
  notifyRequests: Boolean(row.notifyRequests),
  notifyReports: Boolean(row.notifyReports),
});
