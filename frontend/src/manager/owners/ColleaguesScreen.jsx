import { useState } from 'react';
import { newColleague } from '#common/schemas/accounts.js';
import { Button, IconButton } from '../../components/Button';
import { Group, ListRow } from '../../components/Card';
import { Field } from '../../components/fields/Field';
import { TextField } from '../../components/fields/TextField';
import { FormSheet } from '../../components/FormSheet';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/States';
import { useConfirm } from '../../contexts/DialogContext';
import { useUser } from '../../contexts/SessionContext';
import { useAction, useRefresh } from '../../hooks/useAction';
import { useColleagues } from '../../hooks/useOwners';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useText } from '../../hooks/useText';
import { addColleague, removeColleague } from '../../services/owners';

function AddSheet({ onClose }) {
  const { t } = useText();
  const refresh = useRefresh();
  const form = useSchemaForm(newColleague, { email: '', displayName: '' });
  return (
    <FormSheet
      title={t('owners.addColleague')}
      form={form}
      onSave={(values) => addColleague(values).then(() => refresh('colleagues'))}
      onClose={onClose}
    >
      <Field
        form={form}
        name="email"
        as={TextField}
        label={t('entry.email')}
        hint={t('owners.addColleagueHint')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
      <Field form={form} name="displayName" as={TextField} label={t('settings.name')} optional />
    </FormSheet>
  );
}

export function ColleaguesScreen() {
  const { t } = useText();
  const user = useUser();
  const confirm = useConfirm();
  const [adding, setAdding] = useState(false);
  const removal = useAction(removeColleague, { refresh: ['colleagues'] });

  function removeButton({ id, displayName }) {
    const title = t('owners.removeColleague', { name: displayName });
    async function remove() {
      if (
        await confirm({
          title,
          message: t('owners.removeColleagueHint'),
          confirmLabel: t('app.delete'),
          danger: true,
        })
      )
        removal.mutate(id);
    }
    return (
      id !== user.id && (
        <IconButton
          icon="account-remove-outline"
          color="danger"
          label={title}
          onPress={remove}
          testID="remove-colleague"
        />
      )
    );
  }

  return (
    <Screen
      title={t('owners.colleagues')}
      footer={
        <Button
          icon="account-plus-outline"
          label={t('owners.addColleague')}
          onPress={() => setAdding(true)}
          testID="add-colleague"
        />
      }
    >
      <Loaded query={useColleagues()}>
        {(colleagues) => (
          <Group>
            {colleagues.map((person) => (
              <ListRow
                key={person.id}
                icon="account-tie-outline"
                title={person.displayName}
                subtitle={person.email}
                trailing={removeButton(person)}
              />
            ))}
          </Group>
        )}
      </Loaded>
      {adding && <AddSheet onClose={() => setAdding(false)} />}
    </Screen>
  );
}
