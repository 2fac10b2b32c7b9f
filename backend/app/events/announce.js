// Each of these takes a transaction, and reaches sockets only after it commits.

/** Sends a frame to those who may see `record`: its owner and the company's managers. */
export function announce(tx, { companyId, ownerId }, type, data) {
  tx.pending.events.push({ companyId, ownerId, type, data });
}

/** Tells apps to fetch some resources again, by the first word of their query keys. Leave out `ownerId` to tell managers only. */
export function announceChange(tx, record, ...resources) {
  announce(tx, record, 'records.changed', { resources, ownerId: record.ownerId });
}

/** Closes the sockets of a sign-in, or of one of its sessions. */
export function closeSockets(tx, authId, sessionHash) {
  tx.pending.events.push({ control: 'close', authId, sessionHash });
}

/** Gives a sign-in's open sockets its changed user record. */
export function updateSockets(tx, account) {
  tx.pending.events.push({ control: 'update', authId: account.authId, account });
}
