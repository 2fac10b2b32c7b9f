import { CONTRACT_STATUSES } from '#common/enums.js';
import { contractFields, withContractTerm } from '#common/schemas/properties.js';
import { DateField } from '../../components/fields/DateField';
import { Field } from '../../components/fields/Field';
import { Segmented } from '../../components/fields/Segmented';
import { TextField, YenField } from '../../components/fields/TextField';
import { useProperty, useRoom } from '../../hooks/useProperties';
import { useText } from '../../hooks/useText';
import { SideBySide } from '../parts/SideBySide';
import { RecordForm, RecordLoader } from './RecordForm';
import { useRecordForm } from './useRecordForm';

const schema = withContractTerm(contractFields);

function ContractForm({ room, id, title, navigation }) {
  const { t } = useText();
  const contract = (room.contracts ?? [room.contract]).find((candidate) => id && candidate?.id === id) ?? {};
  const {
    tenantLabel = '',
    startDate = '',
    endDate,
    rent = room.rent,
    deposit = 0,
    status = 'active',
  } = contract;
  const { data: property } = useProperty(room.propertyId);
  const form = useRecordForm(schema, {
    tenantLabel,
    startDate,
    endDate: endDate ?? '',
    rent,
    deposit,
    status,
  });
  const back = () => navigation.popTo('RoomDetail', { roomId: room.id });
  return (
    <RecordForm
      kind="contracts"
      {...{ id, form, title }}
      parent={{ roomId: room.id }}
      subtitle={[property?.name, room.label].filter(Boolean).join(' ')}
      onSaved={back}
      onDeleted={back}
    >
      <Field
        form={form}
        name="tenantLabel"
        as={TextField}
        label={t('properties.tenant')}
        hint={t('properties.tenantHint')}
        autoFocus={!id}
      />
      <SideBySide>
        <Field form={form} name="startDate" as={DateField} label={t('properties.startDate')} />
        <Field form={form} name="endDate" as={DateField} label={t('properties.endDate')} optional />
      </SideBySide>
      <SideBySide>
        <Field form={form} name="rent" as={YenField} label={t('properties.contractRent')} />
        <Field form={form} name="deposit" as={YenField} label={t('properties.deposit')} />
      </SideBySide>
      <Field
        form={form}
        name="status"
        as={Segmented}
        label={t('properties.status')}
        hint={t('properties.contractStatusHint')}
        options={CONTRACT_STATUSES.map((value) => ({ value, label: t(`terms.contractStatus.${value}`) }))}
      />
    </RecordForm>
  );
}

export function ContractFormScreen({ route: { params = {} }, navigation }) {
  const { t } = useText();
  const title = t(params.contractId ? 'properties.editContract' : 'properties.addContract');
  return (
    <RecordLoader title={title} query={useRoom(params.roomId)}>
      {(room) => <ContractForm id={params.contractId} {...{ room, title, navigation }} />}
    </RecordLoader>
  );
}
