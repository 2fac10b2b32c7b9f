import { groupBy } from './collections.js';
import { DOC_TYPES } from './enums.js';
import { compareNames } from './text.js';

/** Stands for the General folder wherever a property's id would go in an address or a key. */
export const GENERAL = 'general';

export const placeOf = ({ propertyId }) => propertyId ?? GENERAL;

/** Each part of the filter is optional, and `propertyId` may be GENERAL. */
export const isInFolder = (document, { propertyId, docType, year }) =>
  (!propertyId || placeOf(document) === propertyId) &&
  (!docType || document.docType === docType) &&
  (!year || document.year === year);

const rankOf = ({ propertyId, propertyArchived }) => (propertyArchived ? 2 : Number(!propertyId));

/** Folders by property: current properties by name, then General, then archived ones. */
export const shelvesOf = (folders) =>
  [...groupBy(folders, placeOf)]
    .map(([id, group]) => ({
      id,
      propertyId: group[0].propertyId,
      propertyName: group[0].propertyName,
      propertyArchived: group[0].propertyArchived,
      count: group.reduce((sum, { count }) => sum + count, 0),
      folders: DOC_TYPES.flatMap((type) => group.filter(({ docType }) => docType === type)),
    }))
    .sort((a, b) => rankOf(a) - rankOf(b) || compareNames(a.propertyName ?? '', b.propertyName ?? ''));
