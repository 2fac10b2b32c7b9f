import { useState } from 'react';
import { Button } from '../../components/Button';
import { MonthField } from '../../components/fields/MonthField';
import { SelectField } from '../../components/fields/SelectField';
import { Sheet } from '../../components/Sheet';
import { Loaded } from '../../components/States';
import { useOwners } from '../../hooks/useOwners';
import { useProperties } from '../../hooks/useProperties';
import { useText } from '../../hooks/useText';

/** Picks the owner, property and month of a report. An owner's only property is picked for them. */
export function PlaceSheet({ initial, onChoose, onClose }) {
  const { t } = useText();
  const [place, setPlace] = useState(initial);
  const { ownerId, month } = place;
  const owners = useOwners();
  const query = useProperties({ ownerId, enabled: Boolean(ownerId) });
  const properties = (ownerId && query.data) || [];
  const propertyId = place.propertyId ?? (properties.length === 1 ? properties[0].id : null);

  function choose() {
    onClose();
    onChoose({ propertyId, month });
  }

  return (
    <Sheet
      title={t('board.choosePlace')}
      onClose={onClose}
      footer={<Button label={t('board.open')} disabled={!propertyId} onPress={choose} testID="place-open" />}
    >
      <Loaded query={owners} rows={2}>
        {(people) => (
          <SelectField
            label={t('board.owner')}
            options={people.map(({ id, displayName }) => ({ value: id, label: displayName }))}
            value={ownerId}
            onChange={(chosen) => setPlace({ ownerId: chosen, month })}
            testID="place-owner"
          />
        )}
      </Loaded>
      <SelectField
        label={t('board.property')}
        options={properties.map(({ id, name, code }) => ({ value: id, label: name, hint: code }))}
        value={propertyId}
        onChange={(chosen) => setPlace({ ...place, propertyId: chosen })}
        disabled={properties.length === 0}
        hint={ownerId && query.data?.length === 0 && t('board.ownerHasNone')}
        error={query.error?.message}
        testID="place-property"
      />
      <MonthField
        label={t('board.month')}
        value={month}
        onChange={(chosen) => setPlace({ ...place, month: chosen })}
        testID="place-month"
      />
    </Sheet>
  );
}
