import { BUILDING_TYPES } from '#common/enums.js';
import { propertyFields } from '#common/schemas/properties.js';
import { Field } from '../../components/fields/Field';
import { SelectField } from '../../components/fields/SelectField';
import { TextField } from '../../components/fields/TextField';
import { useOwner } from '../../hooks/useOwners';
import { useProperty } from '../../hooks/useProperties';
import { useText } from '../../hooks/useText';
import { SideBySide } from '../parts/SideBySide';
import { RecordForm, RecordLoader } from './RecordForm';
import { useRecordForm } from './useRecordForm';

function PropertyForm({ property, navigation }) {
  const { t } = useText();
  const { id, ownerId, name = '', code, addressText = '', buildingType = 'apartment' } = property;
  const { data: owner } = useOwner(ownerId);
  const form = useRecordForm(propertyFields, { name, code: code ?? '', addressText, buildingType });
  return (
    <RecordForm
      kind="properties"
      {...{ id, form }}
      parent={{ ownerId }}
      title={t(id ? 'properties.editProperty' : 'properties.addProperty')}
      subtitle={owner?.displayName}
      onSaved={(saved) =>
        (id ? navigation.popTo : navigation.replace)('PropertyDetail', { propertyId: saved.id })
      }
      onDeleted={() => navigation.pop(2)}
    >
      <Field form={form} name="name" as={TextField} label={t('properties.name')} autoFocus={!id} />
      <Field form={form} name="addressText" as={TextField} label={t('properties.address')} optional />
      <SideBySide>
        <Field
          form={form}
          name="buildingType"
          as={SelectField}
          label={t('properties.buildingType')}
          options={BUILDING_TYPES.map((value) => ({ value, label: t(`terms.buildingType.${value}`) }))}
        />
        <Field
          form={form}
          name="code"
          as={TextField}
          label={t('properties.code')}
          hint={t('properties.codeHint')}
          autoCapitalize="characters"
          optional
        />
      </SideBySide>
    </RecordForm>
  );
}

export function PropertyFormScreen({ route: { params = {} }, navigation }) {
  const { t } = useText();
  const query = useProperty(params.propertyId);
  const formFor = (property) => <PropertyForm {...{ property, navigation }} />;
  return params.propertyId ? (
    <RecordLoader title={t('properties.editProperty')} query={query}>
      {formFor}
    </RecordLoader>
  ) : (
    formFor({ ownerId: params.ownerId })
  );
}
