import { DOC_TYPES } from '#common/enums.js';
import { GENERAL, placeOf } from '#common/folders.js';
import { Segmented } from '../../components/fields/Segmented';
import { SelectField } from '../../components/fields/SelectField';
import { useText } from '../../hooks/useText';

/** Up to this many places are all shown, so that any is one tap away. */
const FEW = 5;

/** Chooses the folder in `value`, `{propertyId, docType}`. `onChange` gets the one that changed. */
export function FolderFields({ properties, value, onChange }) {
  const { t } = useText();
  const places = [
    ...properties
      .filter(({ id, archivedAt }) => !archivedAt || id === value.propertyId)
      .map(({ id, name }) => ({ value: id, label: name })),
    { value: GENERAL, label: t('terms.general') },
  ];
  const PlaceField = places.length > FEW ? SelectField : Segmented;
  return (
    <>
      <PlaceField
        label={t('documents.property')}
        options={places}
        value={placeOf(value)}
        onChange={(place) => onChange({ propertyId: place === GENERAL ? null : place })}
        testID="filing-property"
      />
      <Segmented
        label={t('documents.type')}
        options={DOC_TYPES.map((type) => ({ value: type, label: t(`terms.docType.${type}`) }))}
        value={value.docType}
        onChange={(docType) => onChange({ docType })}
        testID="filing-type"
      />
    </>
  );
}
