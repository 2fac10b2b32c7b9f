import { nameChange } from '#common/schemas/accounts.js';
import { useSchemaForm } from '../hooks/useSchemaForm';
import { useText } from '../hooks/useText';
import { Field } from './fields/Field';
import { TextField } from './fields/TextField';
import { FormSheet } from './FormSheet';

/** Changes a person's name. */
export function NameSheet({ person, onSave, onClose }) {
  const { t } = useText();
  const form = useSchemaForm(nameChange, { displayName: person.displayName });
  return (
    <FormSheet title={t('settings.changeName')} {...{ form, onSave, onClose }}>
      <Field form={form} name="displayName" as={TextField} label={t('settings.name')} autoFocus />
    </FormSheet>
  );
}
