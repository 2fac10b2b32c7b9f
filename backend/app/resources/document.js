import { DAY, instantIn } from '#common/calendar.js';
import { GENERAL } from '#common/folders.js';

const NEW_FOR = 30 * DAY;

/** Shapes rows for one reader. A document is new to the side that received it until they open it, for a month at most. */
export function documentResourceFor({ role }) {
  const recently = instantIn(-NEW_FOR);
  return (row) =>
    Object.assign(row, { isNew: row.senderRole !== role && !row.openedAt && row.createdAt > recently });
}

export const folderResource = ({ ownerId, place, propertyName, archivedAt, docType, count, years }) => ({
  ownerId,
  propertyId: place === GENERAL ? null : place,
  propertyName,
  propertyArchived: Boolean(archivedAt),
  docType,
  count,
  years: years.split(',').sort().reverse(),
});

export const changeResource = ({ id, changerName, before, after, changedAt }) => ({
  id,
  changerName,
  before: JSON.parse(before),
  after: JSON.parse(after),
  changedAt,
});
