import { tokyoDay } from '#common/calendar.js';

// A sent message keeps the key that it had in the outbox, so its row stays put.
const keyOf = ({ id, senderId, clientId }) => (clientId ? `${senderId}:${clientId}` : id);

/** The stored messages as `{key, message, previous}`. */
export const storedRows = (messages) =>
  messages.map((message, index) => ({ key: keyOf(message), message, previous: messages[index - 1] }));

/** Adds `{key, unsent}` for each outbox item, except one that was stored although its reply was lost. */
export function withUnsent(rows, items, senderId) {
  if (items.length === 0) return rows;
  const stored = new Set(rows.map(({ key }) => key));
  const waiting = items.map((unsent) => ({ key: keyOf({ senderId, clientId: unsent.id }), unsent }));
  return [...rows, ...waiting.filter(({ key }) => !stored.has(key))];
}

export const startsDay = (message, previous) =>
  !previous || tokyoDay(previous.sentAt) !== tokyoDay(message.sentAt);
