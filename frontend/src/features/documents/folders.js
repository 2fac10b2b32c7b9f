import { placeOf } from '#common/folders.js';

/** Each type's icon tile. */
export const TYPE_LOOKS = {
  statement: { icon: 'file-chart-outline', tone: 'green' },
  quotation: { icon: 'calculator-variant-outline', tone: 'amber' },
  inspection: { icon: 'clipboard-search-outline', tone: 'blue' },
  contract: { icon: 'file-sign', tone: 'purple' },
  application: { icon: 'file-account-outline', tone: 'blue' },
  other: { icon: 'file-document-outline', tone: 'grey' },
};

export const placeName = (t, { propertyName }) => propertyName ?? t('terms.general');

/** Such as "さくらハイツ › Quotation", after `ownerName` where several owners are shown. */
export const folderPath = (t, filed, ownerName) =>
  [ownerName, placeName(t, filed), t(`terms.docType.${filed.docType}`)].filter(Boolean).join(' › ');

/** The Folder screen's params for a folder, or for a document in it. */
export const folderParams = (filed) => ({
  ownerId: filed.ownerId,
  propertyId: placeOf(filed),
  docType: filed.docType,
});
