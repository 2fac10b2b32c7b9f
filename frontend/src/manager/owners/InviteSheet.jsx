import { newInvitation } from '#common/schemas/accounts.js';
import { Field } from '../../components/fields/Field';
import { TextField } from '../../components/fields/TextField';
import { FormSheet } from '../../components/FormSheet';
import { useRefresh } from '../../hooks/useAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useText } from '../../hooks/useText';
import { inviteOwner } from '../../services/owners';

export function InviteSheet({ onInvited, onClose }) {
  const { t } = useText();
  const refresh = useRefresh();
  const form = useSchemaForm(newInvitation, { ownerName: '' });
  async function invite(values) {
    const { ownerId } = await inviteOwner(values);
    refresh('owners', 'threads');
    onInvited(ownerId);
  }
  return (
    <FormSheet
      title={t('owners.invite')}
      submitLabel={t('owners.makeCode')}
      form={form}
      onSave={invite}
      onClose={onClose}
    >
      <Field
        form={form}
        name="ownerName"
        as={TextField}
        label={t('owners.name')}
        hint={t('owners.inviteHint')}
        autoFocus
      />
    </FormSheet>
  );
}
