import { useState } from 'react';
import { Button } from '../../components/Button';
import { MonthField } from '../../components/fields/MonthField';
import { Sheet } from '../../components/Sheet';
import { useText } from '../../hooks/useText';
import { PropertyFields } from '../parts/PropertyFields';

/** Picks the owner, property and month of a report. */
export function PlaceSheet({ initial, onChoose, onClose }) {
  const { t } = useText();
  const [{ ownerId, propertyId }, setPlace] = useState(initial);
  const [month, setMonth] = useState(initial.month);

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
      <PropertyFields {...{ ownerId, propertyId }} onChange={setPlace} />
      <MonthField label={t('board.month')} value={month} onChange={setMonth} testID="place-month" />
    </Sheet>
  );
}
