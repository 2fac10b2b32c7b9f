import { ROOM_STATUSES } from '#common/enums.js';
import { roomFields } from '#common/schemas/properties.js';
import { Field } from '../../components/fields/Field';
import { Segmented } from '../../components/fields/Segmented';
import { TextField, YenField } from '../../components/fields/TextField';
import { useProperty, useRoom } from '../../hooks/useProperties';
import { useText } from '../../hooks/useText';
import { SideBySide } from '../parts/SideBySide';
import { RecordForm, RecordLoader } from './RecordForm';
import { useRecordForm } from './useRecordForm';

/** 101, in either width, is followed by 102. A name with no number suggests nothing. */
function nextLabel(typed) {
  const label = typed.replace(/[０-９]/g, (digit) => digit.normalize('NFKC'));
  return /\d/.test(label)
    ? label.replace(/\d+(?=\D*$)/, (digits) => String(Number(digits) + 1).padStart(digits.length, '0'))
    : '';
}

function RoomForm({ room, navigation }) {
  const { t } = useText();
  const { id, propertyId, label = '', areaM2, layout, rent = '', status = 'vacant' } = room;
  const { data: property } = useProperty(propertyId);
  const form = useRecordForm(roomFields, { label, areaM2: areaM2 ?? '', layout: layout ?? '', rent, status });
  return (
    <RecordForm
      kind="rooms"
      {...{ id, form }}
      parent={{ propertyId }}
      title={t(id ? 'properties.editRoom' : 'properties.addRoom')}
      subtitle={property?.name}
      onSaved={() =>
        id
          ? navigation.popTo('RoomDetail', { roomId: id })
          : navigation.popTo('PropertyDetail', { propertyId })
      }
      onSavedMore={!id && ((saved) => form.reset({ ...form.getValues(), label: nextLabel(saved.label) }))}
      onDeleted={() => navigation.popTo('PropertyDetail', { propertyId })}
    >
      <SideBySide>
        <Field form={form} name="label" as={TextField} label={t('properties.roomLabel')} autoFocus={!id} />
        <Field form={form} name="rent" as={YenField} label={t('properties.askingRent')} />
      </SideBySide>
      <SideBySide>
        <Field
          form={form}
          name="layout"
          as={TextField}
          label={t('properties.layout')}
          hint={t('properties.layoutHint')}
          autoCapitalize="characters"
          optional
        />
        <Field
          form={form}
          name="areaM2"
          as={TextField}
          label={t('properties.areaM2')}
          inputMode="decimal"
          optional
        />
      </SideBySide>
      {!room.contract && (
        <Field
          form={form}
          name="status"
          as={Segmented}
          label={t('properties.status')}
          options={ROOM_STATUSES.map((value) => ({ value, label: t(`terms.roomStatus.${value}`) }))}
        />
      )}
    </RecordForm>
  );
}

export function RoomFormScreen({ route: { params = {} }, navigation }) {
  const { t } = useText();
  const query = useRoom(params.roomId);
  const formFor = (room) => <RoomForm {...{ room, navigation }} />;
  return params.roomId ? (
    <RecordLoader title={t('properties.editRoom')} query={query}>
      {formFor}
    </RecordLoader>
  ) : (
    formFor({ propertyId: params.propertyId })
  );
}
