import { useEffect } from 'react';
import { SelectField } from '../../components/fields/SelectField';
import { useOwners } from '../../hooks/useOwners';
import { useProperties } from '../../hooks/useProperties';
import { useText } from '../../hooks/useText';
import { SideBySide } from './SideBySide';

export const roomOptions = (t, rooms) => [
  { value: null, label: t('terms.wholeBuilding') },
  ...rooms.map(({ id, label }) => ({ value: id, label })),
];

/** One owner's properties, or the whole company's. The company's stand in while an owner's are on their way. */
function useChoices(ownerId) {
  const company = useProperties({ enabled: !ownerId });
  const own = useProperties({ ownerId, enabled: Boolean(ownerId) });
  if (!ownerId) return company;
  return { error: own.error, data: own.data ?? company.data?.filter((item) => item.ownerId === ownerId) };
}

/**
 * Picks `{ownerId, propertyId}` from either end: a property brings its owner, and an owner narrows the properties
 * and brings their only one.
 */
export function PropertyFields({ ownerId, propertyId, onChange, ownerFixed, error }) {
  const { t } = useText();
  const { data: owners = [] } = useOwners();
  const { data: properties, error: failure } = useChoices(ownerId);
  const only = ownerId && !propertyId && properties?.length === 1 && properties[0].id;

  useEffect(() => {
    if (only) onChange({ ownerId, propertyId: only });
  }, [only, ownerId, onChange]);

  const choose = (id) =>
    onChange({ propertyId: id, ownerId: properties.find((item) => item.id === id).ownerId });
  return (
    <SideBySide>
      <SelectField
        label={t('board.owner')}
        options={[
          { value: null, label: t('board.anyOwner') },
          ...owners.map(({ id, displayName }) => ({ value: id, label: displayName })),
        ]}
        value={ownerId}
        onChange={(chosen) => chosen !== ownerId && onChange({ ownerId: chosen, propertyId: null })}
        disabled={ownerFixed}
        testID="field-ownerId"
      />
      <SelectField
        label={t('board.property')}
        options={(properties ?? []).map(({ id, name, code, ownerName }) => ({
          value: id,
          label: name,
          hint: [ownerName, code].filter(Boolean).join(' · '),
        }))}
        value={propertyId}
        onChange={choose}
        disabled={!properties?.length}
        hint={properties?.length === 0 && t('board.addPropertyFirst')}
        error={error || (!properties && failure?.message)}
        testID="field-propertyId"
      />
    </SideBySide>
  );
}
